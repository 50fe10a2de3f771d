import type {Random} from '@domain/random';
import {pickNumber} from '../geometry/noise';
import {getHeading, movePoint, type Point} from '../geometry/point';
import type {Axis} from '../geometry/polyline';
import {closeRing, type Ring} from '../geometry/ring';
import type {BuildingStyle} from './buildingStyles';
import type {Area, MapModel} from './mapModel';

export interface Building {
  area: Area;
  center: Point;
}

export interface Roadside {
  axis: Axis;
  halfWidthM: number;
  side: (typeof SIDES)[number];
}

/** Left and right, as factors of a distance to the right. */
export const SIDES = [-1, 1] as const;

const RETRY_DISTANCE_M = 9;

/** Lines one side of a road with buildings, except where `findStyle` returns null or the site is occupied. */
export function addBuildingRow(
  map: MapModel,
  random: Random,
  {axis, halfWidthM, side}: Roadside,
  findStyle: (point: Point) => BuildingStyle | null,
): Building[] {
  const buildings = [];
  for (let offsetM = 0; offsetM < axis.lengthM - RETRY_DISTANCE_M;) {
    const start = axis.getPoint(offsetM);
    const style = findStyle(axis.getPoint(offsetM, side * 20));
    if (!style) {
      offsetM += RETRY_DISTANCE_M;
      continue;
    }
    const frontageM = pickNumber(random, style.frontageM);
    const depthM = pickNumber(random, style.depthM);
    const frontM = halfWidthM + pickNumber(random, style.setbackM);
    const heading = getHeading(start, axis.getPoint(offsetM + frontageM));
    const getCorner = (along: number, back: number) =>
      movePoint(start, heading, along * frontageM, side * (frontM + back * depthM));

    const outline = createOutline(random, style, getCorner);
    if (!map.isVacant(outline)) {
      offsetM += RETRY_DISTANCE_M;
      continue;
    }
    const levelCount = Math.round(pickNumber(random, style.levelCount));
    const area = map.addFootprint(outline, {building: style.type, 'building:levels': String(levelCount)});
    buildings.push({area, center: getCorner(0.5, 0.5)});
    offsetM += frontageM + pickNumber(random, style.gapM);
  }
  return buildings;
}

/** `getCorner` takes fractions of the frontage and of the depth. */
function createOutline(
  random: Random,
  style: BuildingStyle,
  getCorner: (along: number, back: number) => Point,
): Ring {
  const sharedCorners = [getCorner(0, 1), getCorner(0, 0), getCorner(1, 0)];
  if (random() >= style.lShapeProbability) return closeRing([...sharedCorners, getCorner(1, 1)]);
  const along = pickNumber(random, [0.35, 0.7]);
  const back = pickNumber(random, [0.55, 0.75]);
  return closeRing([...sharedCorners, getCorner(1, back), getCorner(along, back), getCorner(along, 1)]);
}
