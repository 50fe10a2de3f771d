import type {Tags} from '../../../region/osm/types';
import {parseAccess} from './parseAccess';
import {parseHazmat} from './parseHazmat';
import {parseLimits} from './parseLimits';
import {DIRECTIONS, type Direction, type Restriction, type VehicleClass} from './restriction';

export const RESTRICTION_KEY =
  /^(max(height|width|length|(gc|bogie)?weight|axle)|hazmat|hgv|goods|trailer|motorcar|(motor_)?vehicle|access|oneway:(conditional|hgv|goods|motor|vehicle)|width$|barrier$)/;

function parseTags(tags: Tags, vehicleClass: VehicleClass, direction: Direction): Restriction[] {
  if (!Object.keys(tags).some(key => RESTRICTION_KEY.test(key))) return [];
  return [
    ...parseLimits(tags, vehicleClass, direction),
    ...parseAccess(tags, vehicleClass, direction),
    ...parseHazmat(tags, direction),
  ];
}

/** Returns the restrictions that the original tags of a way put on one class of vehicles in one direction. */
export function parseRestrictions(
  {tags, nodeTags}: {tags: Tags; nodeTags: Tags},
  vehicleClass: VehicleClass,
  direction: Direction,
): Restriction[] {
  return [
    ...parseTags(tags, vehicleClass, direction),
    // The ways that meet at a node can point in opposite directions.
    ...DIRECTIONS.flatMap(nodeDirection => parseTags(nodeTags, vehicleClass, nodeDirection)),
  ];
}
