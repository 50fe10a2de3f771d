import {getNoise} from '../geometry/noise';
import {getDistance, type Circle, type Point} from '../geometry/point';
import {getSegmentDistance} from '../geometry/segment';
import {getExtentDepth} from '../layout/extent';
import {ESTATES, TOWNS, type IndustrialEstate, type Settlement} from '../layout/settlements';
import {LAKES} from '../layout/waters';

/** The radius of a town's ring road, as a fraction of the town's. */
export const OLD_TOWN_RATIO = 0.24;
/** No part of a zone is further from its centre than this multiple of its radius. */
export const MAX_ZONE_RATIO = 1.45;

const MIN_ZONE_RATIO = 0.55;
// Houses continue along the through roads beyond the side streets.
const RIBBON_RATIO = 1.1;
const TOWN_LIST = Object.values(TOWNS);
const ESTATE_LIST = Object.values(ESTATES);

/** The `DepthField` of a circle with an irregular outline. */
export function getZoneDepth({center, radiusM}: Circle, point: Point): number {
  const ratio = MIN_ZONE_RATIO + (MAX_ZONE_RATIO - MIN_ZONE_RATIO) * getNoise(point, radiusM * 0.8);
  return radiusM * ratio - getDistance(center, point);
}

export function isInZone(zone: Circle, point: Point): boolean {
  return getDistance(zone.center, point) < zone.radiusM * MAX_ZONE_RATIO && getZoneDepth(zone, point) > 0;
}

export function findEstate(point: Point): IndustrialEstate | undefined {
  return ESTATE_LIST.find(estate => isInZone(estate, point));
}

export function isInSettlement(settlement: Settlement, point: Point): boolean {
  return (
    getDistance(settlement.center, point) < settlement.radiusM * RIBBON_RATIO ||
    isInZone(settlement, point) ||
    findEstate(point)?.settlement === settlement
  );
}

export function getParkDepth(settlement: Settlement, point: Point): number {
  if (settlement.kind !== 'town' || findEstate(point)) return -settlement.radiusM;
  const oldTownDistanceM = getDistance(settlement.center, point) - settlement.radiusM * OLD_TOWN_RATIO;
  return Math.min(
    (getNoise(point, 330, 1) - 0.8) * 400,
    getZoneDepth(settlement, point),
    oldTownDistanceM - 60,
  );
}

/** The `DepthField` of the forests before any clearing. They thin out near towns and the region's sides. */
export function getWoodlandDepth(point: Point): number {
  const townDistanceM = Math.min(
    ...TOWN_LIST.map(({center, radiusM}) => getDistance(center, point) - radiusM),
  );
  const thinningM =
    0.25 * Math.max(0, 1200 - townDistanceM) + 0.4 * Math.max(0, 1500 - getExtentDepth(point));
  return (getNoise(point, 2300, 5) - 0.545) * 2600 - thinningM;
}

export function getLakeDepth(lake: (typeof LAKES)[number], point: Point): number {
  return (
    lake.radiusM * (0.3 + 1.3 * getNoise(point, lake.radiusM * 1.3, 3)) - getSegmentDistance(lake, point)
  );
}

export function isNearLake(point: Point, distanceM: number): boolean {
  return LAKES.some(
    lake =>
      getSegmentDistance(lake, point) < 2 * lake.radiusM + distanceM &&
      getLakeDepth(lake, point) > -distanceM,
  );
}
