import type {ExpressionSpecification} from 'maplibre-gl';

type ZoomStop = [zoom: number, value: number | ExpressionSpecification];

export const BASEMAP_SOURCE = 'basemap';
export const ROUND_LINE = {'line-cap': 'round', 'line-join': 'round'} as const;

export function interpolateZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

export function selectTileLayer(name: string) {
  return {source: BASEMAP_SOURCE, 'source-layer': name};
}
