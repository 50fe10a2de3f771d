import type {ExpressionSpecification, LayerSpecification} from 'maplibre-gl';
import {SIGN_COLORS, type MapColors} from './colors';
import {interpolateZoom, ROUND_LINE} from './expressions';

export const OVERLAY_SOURCES = ['alternatives', 'route-far', 'route-near', 'turn-arrow', 'markers'] as const;
export type OverlaySource = (typeof OVERLAY_SOURCES)[number];

/** From bottom to top, where a route overlaps itself. */
const SECTION_KINDS = ['later', 'empty', 'route', 'slow', 'jam'] as const;
const SECTION_KIND_INDEX: ExpressionSpecification = ['index-of', ['get', 'kind'], ['literal', SECTION_KINDS]];

export const PRESSABLE_LAYER_IDS = ['alternatives-casing', 'route-far-casing'];

const MIN_TURN_ARROW_ZOOM = 14.5;
const LINE_WIDTHS = {
  casing: interpolateZoom([9, 6.5], [14, 10], [17, 21]),
  fill: interpolateZoom([9, 4.3], [14, 7], [17, 16]),
};
const ARROW_WIDTHS = {
  casing: interpolateZoom([14, 10], [17, 16]),
  fill: interpolateZoom([14, 7], [17, 11.5]),
};

type LinePart = keyof typeof LINE_WIDTHS;

function createLineLayer(
  source: OverlaySource,
  part: LinePart,
  color: string | ExpressionSpecification,
): LayerSpecification {
  return {
    id: `${source}-${part}`,
    type: 'line',
    source,
    layout: {...ROUND_LINE, 'line-sort-key': SECTION_KIND_INDEX},
    paint: {'line-color': color, 'line-width': LINE_WIDTHS[part]},
  };
}

function createArrowShaftLayer(part: LinePart, color: string): LayerSpecification {
  return {
    id: `turn-arrow-${part}`,
    type: 'line',
    source: 'turn-arrow',
    minzoom: MIN_TURN_ARROW_ZOOM,
    layout: ROUND_LINE,
    paint: {'line-color': color, 'line-width': ARROW_WIDTHS[part]},
  };
}

const ARROW_HEAD_LAYER: LayerSpecification = {
  id: 'turn-arrow-head',
  type: 'symbol',
  source: 'turn-arrow',
  minzoom: MIN_TURN_ARROW_ZOOM,
  filter: ['has', 'bearingDeg'],
  layout: {
    'icon-image': 'arrow-head',
    'icon-size': interpolateZoom([14, 0.7], [17, 1.1]),
    'icon-rotate': ['get', 'bearingDeg'],
    'icon-rotation-alignment': 'map',
    'icon-allow-overlap': true,
  },
};

export const TURN_ARROW_LAYERS = [
  createArrowShaftLayer('casing', SIGN_COLORS.navy),
  ARROW_HEAD_LAYER,
  createArrowShaftLayer('fill', SIGN_COLORS.white),
];

function selectSectionColor(colors: MapColors, suffix: '' | 'Casing'): ExpressionSpecification {
  const sectionColors = SECTION_KINDS.map(kind => colors[`${kind}${suffix}`]);
  return ['to-color', ['at', SECTION_KIND_INDEX, ['literal', sectionColors]]];
}

export function createRouteLayers(colors: MapColors): LayerSpecification[] {
  const casingColor = selectSectionColor(colors, 'Casing');
  const fillColor = selectSectionColor(colors, '');
  return [
    createLineLayer('alternatives', 'casing', colors.alternativeCasing),
    createLineLayer('alternatives', 'fill', colors.alternative),
    createLineLayer('route-far', 'casing', casingColor),
    createLineLayer('route-near', 'casing', casingColor),
    createLineLayer('route-far', 'fill', fillColor),
    createLineLayer('route-near', 'fill', fillColor),
  ];
}
