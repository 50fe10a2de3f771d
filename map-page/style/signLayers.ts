import type {LayerSpecification, SymbolLayerSpecification} from 'maplibre-gl';
import {SIGN_COLORS} from './colors';
import {interpolateZoom, matchClass, selectTileLayer} from './expressions';
import {BOLD_FONT} from './fonts';

export const RESTRICTION_LAYER_ID = 'truck-restriction';

const UPRIGHT_LAYOUT = {
  'text-rotation-alignment': 'viewport',
  'icon-rotation-alignment': 'viewport',
} as const;

function createShieldLayout(image: string): SymbolLayerSpecification['layout'] {
  return {
    ...UPRIGHT_LAYOUT,
    'text-font': [BOLD_FONT],
    'text-size': interpolateZoom([9, 9.5], [15, 12]),
    'icon-image': image,
    'icon-text-fit': 'both',
    'icon-text-fit-padding': [1.5, 4, 1.5, 4],
  };
}

function createShieldLayer(
  image: string,
  classes: string[],
  minzoom: number,
  textColor: string,
): LayerSpecification {
  return {
    id: image,
    type: 'symbol',
    ...selectTileLayer('transportation_name'),
    minzoom,
    filter: ['all', ['has', 'ref'], matchClass(...classes)],
    layout: {
      ...createShieldLayout(image),
      'symbol-placement': 'line',
      'symbol-spacing': interpolateZoom([9, 150], [15, 600]),
      'text-field': ['get', 'ref'],
      'text-max-angle': 180,
      'text-padding': interpolateZoom([10, 14], [15, 55]),
    },
    paint: {'text-color': textColor},
  };
}

export const MOTORWAY_SHIELD_LAYER = createShieldLayer('motorway-shield', ['motorway'], 8, SIGN_COLORS.white);

export const SIGN_LAYERS: LayerSpecification[] = [
  {
    id: 'point-of-interest',
    type: 'symbol',
    ...selectTileLayer('poi'),
    minzoom: 13,
    filter: matchClass('fuel', 'truck_parking'),
    layout: {'icon-image': ['match', ['get', 'class'], 'fuel', 'fuel', 'parking']},
  },
  createShieldLayer('main-road-shield', ['trunk', 'primary'], 11, SIGN_COLORS.black),
  {
    id: 'exit-number',
    type: 'symbol',
    ...selectTileLayer('transportation_name'),
    minzoom: 13,
    filter: ['to-boolean', ['get', 'exit_ref']],
    layout: {...createShieldLayout('exit-shield'), 'text-field': ['get', 'exit_ref'], 'text-padding': 24},
    paint: {'text-color': SIGN_COLORS.navy},
  },
  {
    id: RESTRICTION_LAYER_ID,
    type: 'symbol',
    ...selectTileLayer('truck_restriction'),
    minzoom: 14,
    filter: matchClass('maxheight', 'maxweight'),
    layout: {
      ...UPRIGHT_LAYOUT,
      'icon-image': 'restriction-sign',
      'icon-padding': 16,
      'text-field': ['concat', ['get', 'value'], ['match', ['get', 'class'], 'maxheight', 'm', 't']],
      'text-font': [BOLD_FONT],
      'text-size': 9,
    },
    paint: {'text-color': SIGN_COLORS.black},
  },
];
