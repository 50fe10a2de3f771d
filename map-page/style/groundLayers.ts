import type {LayerSpecification} from 'maplibre-gl';
import type {MapColors} from './colors';
import {interpolateZoom, ROUND_LINE, selectTileLayer} from './expressions';

/** Below this zoom, the bundled countries and cities are drawn. */
export const MAX_EUROPE_ZOOM = 8;

export function createGroundLayers(colors: MapColors): LayerSpecification[] {
  const countries = {source: 'countries', maxzoom: MAX_EUROPE_ZOOM};
  const {retail, residential, industrial, wood, allotments, farmland, grass} = colors;
  return [
    {
      id: 'background',
      type: 'background',
      paint: {'background-color': ['step', ['zoom'], colors.sea, MAX_EUROPE_ZOOM, colors.land]},
    },
    {id: 'country', type: 'fill', ...countries, paint: {'fill-color': colors.land}},
    {
      id: 'country-outline',
      type: 'line',
      ...countries,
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
