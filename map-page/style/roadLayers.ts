import type {ExpressionSpecification, LayerSpecification} from 'maplibre-gl';
import {getItem} from '@domain/arrays';
import type {MapColors} from './colors';
import {interpolateZoom, matchClass, selectTileLayer} from './expressions';

const WIDTH_ZOOMS = [8, 10, 12, 14, 16, 18];
const CASING_WIDTHS = [1, 1.2, 1.5, 1.8, 2, 3];
/** Width in points at each of `WIDTH_ZOOMS`. The classes are in drawing order. */
const ROAD_WIDTHS = {
  track: [0, 0, 0, 0.2, 1.5, 6],
  service: [0, 0, 0, 0.6, 3.5, 11],
  minor: [0, 0, 0.9, 3, 9, 28],
  tertiary: [0, 0.7, 1.8, 4.5, 12, 36],
  secondary: [0.5, 1.1, 2.4, 5.5, 14, 42],
  primary: [1, 1.8, 3.2, 6.5, 16, 46],
  trunk: [1.2, 2, 3.4, 6.5, 16, 48],
  motorway: [1.6, 2.4, 3.6, 7, 18, 54],
};
const ROAD_CLASSES = Object.keys(ROAD_WIDTHS);
const CLASS_INDEX: ExpressionSpecification = ['index-of', ['get', 'class'], ['literal', ROAD_CLASSES]];
const RAMP_FACTOR: ExpressionSpecification = ['case', ['has', 'ramp'], 0.62, 1];

function createRoadWidth(part: 'casing' | 'fill'): ExpressionSpecification {
  return interpolateZoom(
    ...WIDTH_ZOOMS.map((zoom, zoomIndex): [number, ExpressionSpecification] => {
      const classWidths = Object.values(ROAD_WIDTHS).map(widths => getItem(widths, zoomIndex));
      const casingWidth = part === 'casing' ? getItem(CASING_WIDTHS, zoomIndex) : 0;
      return [zoom, ['+', casingWidth, ['*', RAMP_FACTOR, ['at', CLASS_INDEX, ['literal', classWidths]]]]];
    }),
  );
}

function selectRoadColor(minor: string, major: string, motorway: string): ExpressionSpecification {
  return [
    'match',
    ['get', 'class'],
    ['motorway', 'trunk'],
    motorway,
    ['minor', 'service', 'track'],
    minor,
    major,
  ];
}

function createLevelLayers(colors: MapColors, level: 'tunnel' | 'surface' | 'bridge'): LayerSpecification[] {
  const isAtLevel: ExpressionSpecification = ['==', ['coalesce', ['get', 'brunnel'], 'surface'], level];
  const partColors = {
    casing: selectRoadColor(colors.minorRoadCasing, colors.majorRoadCasing, colors.motorwayCasing),
    fill: selectRoadColor(colors.minorRoad, colors.majorRoad, colors.motorway),
  };
  return (['casing', 'fill'] as const).map(part => ({
    id: `road-${level}-${part}`,
    type: 'line',
    ...selectTileLayer('transportation'),
    filter: ['all', matchClass(...ROAD_CLASSES), isAtLevel],
    layout: {
      'line-join': 'round',
      'line-cap': part === 'fill' && level !== 'tunnel' ? 'round' : 'butt',
      'line-sort-key': CLASS_INDEX,
    },
    paint: {
      'line-color': partColors[part],
      'line-width': createRoadWidth(part),
      'line-opacity': level === 'tunnel' ? 0.45 : 1,
    },
  }));
}

export function createRoadLayers(colors: MapColors): LayerSpecification[] {
  return [
    ...createLevelLayers(colors, 'tunnel'),
    ...createLevelLayers(colors, 'surface'),
    {
      id: 'rail',
      type: 'line',
      ...selectTileLayer('transportation'),
      filter: matchClass('rail'),
      paint: {'line-color': colors.rail, 'line-width': interpolateZoom([12, 0.8], [17, 3])},
    },
    ...createLevelLayers(colors, 'bridge'),
  ];
}
