import type {LayerSpecification} from 'maplibre-gl';
import type {MapColors} from './colors';
import {interpolateZoom, matchClass, ROUND_LINE, selectTileLayer} from './expressions';

/** Below this zoom, the bundled countries and cities are drawn. */
export const MAX_EUROPE_ZOOM = 8;

function selectEuropeFeature(className: 'sea' | 'countries') {
  return {source: 'countries', maxzoom: MAX_EUROPE_ZOOM, filter: matchClass(className)};
}

export function createGroundLayers(colors: MapColors): LayerSpecification[] {
  const {retail, residential, industrial, wood, allotments, farmland, grass} = colors;
  return [
    {id: 'background', type: 'background', paint: {'background-color': colors.land}},
    // The sea comes from the countries' source, so that it is never drawn before the land that covers it.
    {id: 'sea', type: 'fill', ...selectEuropeFeature('sea'), paint: {'fill-color': colors.sea}},
    {id: 'country', type: 'fill', ...selectEuropeFeature('countries'), paint: {'fill-color': colors.land}},
    {
      id: 'country-outline',
      type: 'line',
      ...selectEuropeFeature('countries'),
      paint: {'line-color': colors.border, 'line-width': 0.7},
    },
    {
      id: 'landuse',
      type: 'fill',
      ...selectTileLayer('landuse'),
      paint: {
        'fill-antialias': false,
        'fill-color': ['match', ['get', 'class'], 'retail', retail, 'residential', residential, industrial],
      },
    },
    {
      id: 'landcover',
      type: 'fill',
      ...selectTileLayer('landcover'),
      paint: {
        'fill-color': [
          'match',
          ['get', 'class'],
          'wood',
          wood,
          'allotments',
          allotments,
          'farmland',
          farmland,
          grass,
        ],
      },
    },
    {
      id: 'waterway',
      type: 'line',
      ...selectTileLayer('waterway'),
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.water,
        'line-width': interpolateZoom([9, 1], [16, ['match', ['get', 'class'], 'stream', 2.5, 6]]),
      },
    },
    {id: 'water', type: 'fill', ...selectTileLayer('water'), paint: {'fill-color': colors.water}},
    {
      id: 'boundary',
      type: 'line',
      ...selectTileLayer('boundary'),
      minzoom: MAX_EUROPE_ZOOM,
      paint: {'line-color': colors.border, 'line-width': 1.4, 'line-dasharray': [3, 2]},
    },
    {
      id: 'building',
      type: 'fill',
      ...selectTileLayer('building'),
      minzoom: 14,
      paint: {'fill-color': colors.building},
    },
  ];
}

export function createBuildingExtrusionLayer(colors: MapColors): LayerSpecification {
  return {
    id: 'building-extrusion',
    type: 'fill-extrusion',
    ...selectTileLayer('building'),
    minzoom: 15,
    paint: {
      'fill-extrusion-color': colors.extrusion,
      // Buildings at their true height would hide the side streets.
      'fill-extrusion-height': ['min', 16, ['*', 0.55, ['to-number', ['get', 'render_height']]]],
    },
  };
}
