import type {StyleSpecification} from 'maplibre-gl';
import {MAX_TILE_ZOOM, MIN_TILE_ZOOM} from '@/shared/map/tiles/tileAddress';
import {TILE_URL_TEMPLATE} from '../tileProtocol';
import {DAY_COLORS, NIGHT_COLORS} from './colors';
import {BASEMAP_SOURCE} from './expressions';
import {FONT_FACES} from './fonts';
import {createBuildingExtrusionLayer, createGroundLayers, MAX_EUROPE_ZOOM} from './groundLayers';
import {COLLISION_LAYERS, createLineNameLayers, createPlaceNameLayers} from './labelLayers';
import {createRoadLayers} from './roadLayers';
import {createRouteLayers, OVERLAY_SOURCES, TURN_ARROW_LAYERS} from './routeLayers';
import {SIGN_LAYERS} from './signLayers';

type Sources = StyleSpecification['sources'];

/** Passes `geoJson` by URL, so that MapLibre's worker parses it. */
function createEuropeSource(geoJson: string): Sources[string] {
  return {type: 'geojson', data: URL.createObjectURL(new Blob([geoJson])), maxzoom: MAX_EUROPE_ZOOM};
}

export function createSources(): Sources {
  const sources: Sources = {
    [BASEMAP_SOURCE]: {
      type: 'vector',
      tiles: [TILE_URL_TEMPLATE],
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
      sparse: true,
    },
    countries: createEuropeSource(COUNTRIES_GEOJSON),
    cities: createEuropeSource(CITIES_GEOJSON),
  };
  for (const id of OVERLAY_SOURCES)
    sources[id] = {type: 'geojson', data: {type: 'FeatureCollection', features: []}};
  return sources;
}

export function createStyle(isDark: boolean, sources: Sources): StyleSpecification {
  const colors = isDark ? NIGHT_COLORS : DAY_COLORS;
  return {
    version: 8,
    'font-faces': FONT_FACES,
    transition: {duration: 0},
    light: {anchor: 'viewport', intensity: isDark ? 0.2 : 0.14, position: [1.3, 210, 35]},
    sources,
    layers: [
      ...createGroundLayers(colors),
      ...createRoadLayers(colors),
      createBuildingExtrusionLayer(colors),
      ...createLineNameLayers(colors),
      ...createRouteLayers(colors),
      ...SIGN_LAYERS,
      ...createPlaceNameLayers(colors),
      ...COLLISION_LAYERS,
      ...TURN_ARROW_LAYERS,
    ],
  };
}
