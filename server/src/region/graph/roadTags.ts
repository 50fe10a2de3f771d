import {parseRestrictions, RESTRICTION_KEY} from '../../modules/routing/restrictions/parseRestrictions';
import type {Tags} from '../osm/types';

const ROAD_HIGHWAY =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|track|road)$/;
const VEHICLE_ACCESS_KEY = /^(hgv|motorcar|motor_vehicle|vehicle)/;
const DESCRIPTIVE_KEY =
  /^(toll|ref$|tunnel|bridge|maxspeed|source:maxspeed$|zone:(traffic|maxspeed)$|motorroad$|oneway$)/;
// Valhalla applies these to gates and bollards itself.
const NODE_ACCESS_KEY = /^(access|vehicle|motor_vehicle|motorcar)$/;
// Valhalla blocks a road at bollards, blocks, chains and fences, but not at these.
const BLOCKING_BARRIER =
  /^(bus_trap|log|fallen_tree|stone|rock|planter|ditch|tank_trap|guard_rail|handrail|(horse_|(full-height_)?turn)?stile)$/;

function filterTags(tags: Tags, isRetained: (key: string) => boolean): Tags {
  return Object.fromEntries(Object.entries(tags).filter(([key]) => isRetained(key)));
}

export function isRoad({highway = ''}: Tags): boolean {
  return ROAD_HIGHWAY.test(highway);
}

/** Includes ferries, and paths whose tags might admit a motor vehicle. */
export function isRoutableWay(tags: Tags): boolean {
  if (isRoad(tags) || tags.route === 'ferry' || tags.route === 'shuttle_train') return true;
  return 'highway' in tags && Object.keys(tags).some(key => VEHICLE_ACCESS_KEY.test(key));
}

/** Returns the tags that `region_ways` keeps. */
export function selectStoredTags(tags: Tags): Tags {
  return filterTags(tags, key => RESTRICTION_KEY.test(key) || DESCRIPTIVE_KEY.test(key));
}

/** Returns the tags of a node that Valhalla would ignore, or null when they restrict nothing. */
export function selectNodeRestrictionTags(tags: Tags): Tags | null {
  if (!Object.keys(tags).some(key => RESTRICTION_KEY.test(key))) return null;
  const hasAccessTag = Object.keys(tags).some(key => NODE_ACCESS_KEY.test(key));
  const impliedTags = BLOCKING_BARRIER.test(tags.barrier ?? '') && !hasAccessTag && {motor_vehicle: 'no'};
  const restrictionTags = filterTags(tags, key =>
    key === 'width' ? 'barrier' in tags : RESTRICTION_KEY.test(key) && !NODE_ACCESS_KEY.test(key),
  );
  const nodeTags = {...restrictionTags, ...impliedTags};
  return parseRestrictions({tags: {}, nodeTags}, 'truck', 'forward').length > 0 ? nodeTags : null;
}
