import type {Random} from '@domain/random';
import type {DepthField} from '../geometry/contours';
import {pickNumber, type Range} from '../geometry/noise';
import {createAxis} from '../geometry/polyline';
import {closeRing, type Ring} from '../geometry/ring';
import {findIntersection} from '../geometry/segment';
import {SIDES, type Roadside} from './buildingRows';
import type {MapModel} from './mapModel';

const FRONTAGE_M: Range = [170, 420];
const DEPTH_M: Range = [300, 520];
// A field that does not fit is tried again with less depth.
const DEPTH_FACTORS = [1, 0.7, 0.5];
const MARGIN_M = 7;
const MEADOW_PROBABILITY = 0.07;

/** Lines the rural roads and the railway with fields, where `getFarmlandDepth` is positive. */
export function addFields(map: MapModel, random: Random, getFarmlandDepth: DepthField): void {
  const ruralLines = map.network.lines.filter(({edges}) => edges.some(({tags}) => !tags.name));
  for (const {edges, halfWidthM} of ruralLines) {
    const axis = createAxis(edges);
    for (const side of SIDES) addFieldRow(map, random, {axis, halfWidthM, side}, getFarmlandDepth);
  }
}

function addFieldRow(map: MapModel, random: Random, roadside: Roadside, getFarmlandDepth: DepthField): void {
  for (let startM = 0; startM < roadside.axis.lengthM - FRONTAGE_M[0];) {
    const endM = startM + pickNumber(random, FRONTAGE_M);
    const depthM = pickNumber(random, DEPTH_M);
    const outline = DEPTH_FACTORS.map(factor =>
      createOutline(roadside, [startM, endM], depthM * factor),
    ).find(ring => ring?.every(corner => getFarmlandDepth(corner) > 0) && map.isVacant(ring));
    if (outline) map.addFootprint(outline, {landuse: random() < MEADOW_PROBABILITY ? 'meadow' : 'farmland'});
    startM = outline ? endM + MARGIN_M : startM + FRONTAGE_M[0];
  }
}

/** Returns null on the inside of a bend, where the field's sides would cross. */
function createOutline(
  {axis, halfWidthM, side}: Roadside,
  [startM, endM]: Range,
  depthM: number,
): Ring | null {
  const frontM = side * (halfWidthM + 2 * MARGIN_M);
  const createSide = (offsetM: number) => ({
    start: axis.getPoint(offsetM, frontM),
    end: axis.getPoint(offsetM, side * depthM),
  });
  const first = createSide(startM);
  const last = createSide(endM);
  if (findIntersection(first, last)) return null;
  return closeRing([
    first.end,
    first.start,
    axis.getPoint((startM + endM) / 2, frontM),
    last.start,
    last.end,
  ]);
}
