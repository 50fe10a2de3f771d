import {getNoise, type Range} from '../geometry/noise';
import {getDistance, type Point} from '../geometry/point';
import type {Settlement} from '../layout/settlements';
import {findEstate, OLD_TOWN_RATIO} from './zones';

export interface BuildingStyle {
  /** The value of the `building` tag. */
  type: string;
  frontageM: Range;
  depthM: Range;
  /** From the side of the road. */
  setbackM: Range;
  /** To the next building along the road. */
  gapM: Range;
  levelCount: Range;
  lShapeProbability: number;
}

export const BUILDING_STYLES = {
  terrace: {
    type: 'residential',
    frontageM: [14, 28],
    depthM: [12, 19],
    setbackM: [1.5, 2.5],
    gapM: [0.5, 1.5],
    levelCount: [3, 5],
    lShapeProbability: 0.4,
  },
  apartments: {
    type: 'apartments',
    frontageM: [26, 54],
    depthM: [12, 19],
    setbackM: [4, 8],
    gapM: [7, 14],
    levelCount: [3, 6],
    lShapeProbability: 0.25,
  },
  house: {
    type: 'house',
    frontageM: [11, 19],
    depthM: [9, 15],
    setbackM: [3, 9],
    gapM: [9, 22],
    levelCount: [1, 3],
    lShapeProbability: 0.2,
  },
  hall: {
    type: 'industrial',
    frontageM: [35, 115],
    depthM: [26, 62],
    setbackM: [10, 20],
    gapM: [14, 34],
    levelCount: [2, 5],
    lShapeProbability: 0.45,
  },
  farm: {
    type: 'farm',
    frontageM: [13, 36],
    depthM: [11, 24],
    setbackM: [5, 30],
    gapM: [6, 30],
    levelCount: [1, 3],
    lShapeProbability: 0.4,
  },
} satisfies Record<string, BuildingStyle>;

/** Buildings become lower and further apart from a town's centre outwards. */
export function getBuildingStyle({kind, center, radiusM}: Settlement, point: Point): BuildingStyle {
  if (findEstate(point)) return BUILDING_STYLES.hall;
  if (kind === 'village') return BUILDING_STYLES.house;
  const distanceRatio = getDistance(center, point) / radiusM;
  if (distanceRatio < OLD_TOWN_RATIO * 1.25) return BUILDING_STYLES.terrace;
  return distanceRatio < 1.25 * getNoise(point, 350) ? BUILDING_STYLES.apartments : BUILDING_STYLES.house;
}
