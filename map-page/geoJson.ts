import type {Feature, GeoJsonProperties} from 'geojson';
import type {GeoJSONSource, Map as MapLibreMap} from 'maplibre-gl';
import type {LatLon} from '@domain/geometry';
import type {OverlaySource} from './style/routeLayers';

export function createLineFeature(points: readonly LatLon[], properties: GeoJsonProperties = {}): Feature {
  const coordinates = points.map(({lat, lon}) => [lon, lat]);
  return {type: 'Feature', properties, geometry: {type: 'LineString', coordinates}};
}

export function createPointFeature({lat, lon}: LatLon, properties: GeoJsonProperties = {}): Feature {
  return {type: 'Feature', properties, geometry: {type: 'Point', coordinates: [lon, lat]}};
}

export function setFeatures(map: MapLibreMap, source: OverlaySource, features: Feature[]): void {
  void map.getSource<GeoJSONSource>(source)?.setData({type: 'FeatureCollection', features});
}
