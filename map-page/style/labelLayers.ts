// A later layer has priority where symbols collide.
import type {LayerSpecification, SymbolLayerSpecification} from 'maplibre-gl';
import type {MapColors} from './colors';
import {interpolateZoom, matchClass, selectTileLayer} from './expressions';
import {BOLD_FONT, MEDIUM_FONT} from './fonts';
import {MAX_EUROPE_ZOOM} from './groundLayers';
import {MOTORWAY_SHIELD_LAYER} from './signLayers';

type SymbolLayout = SymbolLayerSpecification['layout'];

const MIN_METROPOLIS_POPULATION = 900_000;

const NAME_LAYOUT: SymbolLayout = {'text-field': ['get', 'name'], 'text-font': [MEDIUM_FONT]};

const LINE_NAME_LAYOUT: SymbolLayout = {
  ...NAME_LAYOUT,
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-pitch-alignment': 'viewport',
  'text-max-angle': 25,
  'text-padding': 14,
};

const PLACE_NAME_LAYOUT: SymbolLayout = {
  ...NAME_LAYOUT,
  'text-max-width': 8,
  'symbol-sort-key': ['-', ['to-number', ['get', 'population']]],
};

/** Moves a name aside when a marker covers its position. */
const MOVABLE_NAME_LAYOUT: SymbolLayout = {
  ...PLACE_NAME_LAYOUT,
  // prettier-ignore
  'text-variable-anchor-offset': [
    'center', [0, 0], 'top', [0, 1.4], 'bottom', [0, -1.4], 'left', [1.6, 0], 'right', [-1.6, 0],
    'top', [0, 2.6], 'bottom', [0, -2.6],
  ],
};

// Invisible symbols reserve collision boxes, so that no label is half covered by the route or by a marker.
const COLLISION_LAYOUT: SymbolLayout = {'icon-image': 'transparent', 'icon-allow-overlap': true};

export const COLLISION_LAYERS: LayerSpecification[] = [
  {
    id: 'route-collision',
    type: 'symbol',
    source: 'route-far',
    maxzoom: 14,
    layout: {...COLLISION_LAYOUT, 'symbol-placement': 'line', 'symbol-spacing': 8, 'icon-padding': 0},
  },
  {
    id: 'marker-collision',
    type: 'symbol',
    source: 'markers',
    layout: {
      ...COLLISION_LAYOUT,
      'icon-padding': 12,
      // A pin stands above its point.
      'icon-offset': ['case', ['get', 'isPin'], ['literal', [0, -20]], ['literal', [0, 0]]],
    },
  },
];

function createTextPaint(colors: MapColors, color: string) {
  return {'text-color': color, 'text-halo-color': colors.textHalo, 'text-halo-width': 1.4};
}

export function createLineNameLayers(colors: MapColors): LayerSpecification[] {
  const createRoadNameLayer = (id: string, classes: string[], maxTextSize: number): LayerSpecification => ({
    id,
    type: 'symbol',
    ...selectTileLayer('transportation_name'),
    minzoom: 13,
    filter: matchClass(...classes),
    layout: {...LINE_NAME_LAYOUT, 'text-size': interpolateZoom([13, 10.5], [16, maxTextSize])},
    paint: createTextPaint(colors, colors.roadText),
  });
  return [
    {
      id: 'waterway-name',
      type: 'symbol',
      ...selectTileLayer('waterway'),
      minzoom: 13,
      layout: {...LINE_NAME_LAYOUT, 'symbol-spacing': 500, 'text-size': 12},
      paint: {'text-color': colors.waterText},
    },
    createRoadNameLayer('minor-road-name', ['minor'], 12),
    createRoadNameLayer('major-road-name', ['tertiary', 'secondary', 'primary', 'trunk'], 14),
  ];
}

export function createPlaceNameLayers(colors: MapColors): LayerSpecification[] {
  const europeCities = {
    type: 'symbol',
    source: 'cities',
    maxzoom: MAX_EUROPE_ZOOM,
    paint: createTextPaint(colors, colors.placeText),
  } as const;
  return [
    {
      id: 'lake-name',
      type: 'symbol',
      ...selectTileLayer('water_name'),
      minzoom: 10,
      // tilemaker repeats a lake's centroid in all of its tiles, and MapLibre warns when it lies far outside one.
      maxzoom: 13,
      layout: {...NAME_LAYOUT, 'text-size': 12, 'text-max-width': 7},
      paint: {'text-color': colors.waterText},
    },
    {
      id: 'district-name',
      type: 'symbol',
      ...selectTileLayer('place'),
      minzoom: 9,
      maxzoom: 15,
      filter: matchClass('suburb', 'village', 'hamlet'),
      layout: {...PLACE_NAME_LAYOUT, 'text-size': interpolateZoom([10, 11], [13, 14]), 'text-padding': 12},
      paint: createTextPaint(colors, colors.districtText),
    },
    MOTORWAY_SHIELD_LAYER,
    {
      id: 'town-name',
      type: 'symbol',
      ...selectTileLayer('place'),
      minzoom: MAX_EUROPE_ZOOM,
      maxzoom: 14,
      filter: matchClass('city', 'town'),
      layout: {
        ...MOVABLE_NAME_LAYOUT,
        'text-font': [BOLD_FONT],
        'text-size': ['match', ['get', 'class'], 'city', 16, 13],
      },
      paint: createTextPaint(colors, colors.placeText),
    },
    {
      id: 'europe-city-name',
      ...europeCities,
      filter: ['<', ['get', 'population'], MIN_METROPOLIS_POPULATION],
      // At these zooms, a moved name would be up to 200 km from its city.
      layout: {...PLACE_NAME_LAYOUT, 'text-size': 11, 'text-padding': 9},
    },
    {
      id: 'europe-metropolis-name',
      ...europeCities,
      filter: ['>=', ['get', 'population'], MIN_METROPOLIS_POPULATION],
      layout: {
        ...PLACE_NAME_LAYOUT,
        'text-variable-anchor-offset': ['center', [0, 0], 'left', [1.4, 0], 'right', [-1.4, 0]],
        'text-size': 13,
      },
    },
  ];
}
