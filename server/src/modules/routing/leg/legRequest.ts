import type {LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset} from '@domain/measuredLine';
import {MINUTE_MS} from '@domain/time';
import {
  ADDRESS_SEARCH_FILTER,
  createCosting,
  createDateTime,
  MAX_SNAP_DISTANCE_M,
} from '../engine/valhallaRequest';
import type {PathEdge, RoadPath} from '../path/roadPath';
import type {SearchRequest} from '../path/searchPath';
import type {RoutingProfile} from '../routingContext';
import type {LegClock} from './timeline';

export interface Endpoint extends LatLon {
  headingDeg?: number | null;
  /**
   * `nearest` snaps to any road, `address` to one that can serve an address, and `exact` continues from the
   * end of the previous leg.
   */
  snapMode: 'nearest' | 'address' | 'exact';
  /** Every road within this distance is a candidate, besides the nearest. */
  radiusM: number;
}

/** Changes the choice among legal roads. */
export interface LegPreferences {
  costingOptions: object;
  costFactors: {shape: string; factor: number}[];
}

/** How far from the ends of a leg the search considers roads below the tertiary class. */
export const LOCAL_ROAD_RANGES_M = {narrow: 2000, medium: 5000, wide: 20_000};

export interface LegQuery extends LegPreferences {
  origin: Endpoint;
  destination: Endpoint;
  clock: LegClock;
  excludedLocations: object[];
  /** Without a time, the engine ignores time bans and its result can be reused at any hour. */
  isTimeDependent: boolean;
  /** A wide search takes twice as long as a medium one, and eight times as long when it finds nothing. */
  scope: keyof typeof LOCAL_ROAD_RANGES_M;
}

export const NO_PREFERENCES: LegPreferences = {costingOptions: {}, costFactors: []};

// Includes the other carriageway, to which a GPS fix is often nearer.
const GPS_RADIUS_M = 20;
// The heading tolerance forbids only a U-turn.
const EXACT_LOCATION_OPTIONS = {
  search_cutoff: 5,
  minimum_reachability: 0,
  node_snap_tolerance: 1,
  heading_tolerance: 120,
};
// Consecutive refreshes share a time-dependent search. Verification uses the exact time.
const TIME_BUCKET_MS = 10 * MINUTE_MS;

function createLocation({lat, lon, headingDeg, snapMode, radiusM}: Endpoint) {
  const heading = typeof headingDeg === 'number' ? Math.round(headingDeg) % 360 : undefined;
  const location = {
    lat,
    lon,
    heading,
    search_filter: {exclude_restricted: true, ...(snapMode === 'address' && ADDRESS_SEARCH_FILTER)},
  };
  if (snapMode === 'exact') return {...location, ...EXACT_LOCATION_OPTIONS};
  return {
    ...location,
    search_cutoff: MAX_SNAP_DISTANCE_M,
    radius: Math.max(radiusM, heading === undefined ? 0 : GPS_RADIUS_M),
  };
}

/** Returns the Valhalla locations that close `edges` in the direction of `path`. */
export function createExcludedLocations({line}: RoadPath, edges: readonly PathEdge[]): object[] {
  return edges.map(({offsetM, lengthM}) => ({
    ...getPointAtOffset(line, offsetM + lengthM / 2),
    heading: Math.round(getBearingAtOffsetDeg(line, offsetM + lengthM / 2)) % 360,
    // Either default would also close neighbouring roads.
    node_snap_tolerance: 0,
    minimum_reachability: 0,
  }));
}

/** The keys are Valhalla's road levels. All values but the range of local roads are its defaults. */
function createHierarchyLimits({scope}: Pick<LegQuery, 'scope'>) {
  return {
    1: {max_up_transitions: 400, expand_within_distance: 20_000},
    2: {max_up_transitions: 100, expand_within_distance: LOCAL_ROAD_RANGES_M[scope]},
  };
}

export function createLegRequest({vehicle, hazmat}: RoutingProfile, query: LegQuery): SearchRequest {
  const bucketTimeMs = (Math.floor(query.clock.departureTimeMs / TIME_BUCKET_MS) + 0.5) * TIME_BUCKET_MS;
  return {
    locations: [createLocation(query.origin), createLocation(query.destination)],
    ...createCosting(vehicle, hazmat, {
      ...query.costingOptions,
      hierarchy_limits: createHierarchyLimits(query),
    }),
    ...(query.costFactors.length > 0 && {linear_cost_factors: query.costFactors}),
    ...(query.excludedLocations.length > 0 && {exclude_locations: query.excludedLocations}),
    ...(query.isTimeDependent && {
      date_time: createDateTime(query.origin, bucketTimeMs),
      prioritize_bidirectional: true,
    }),
  };
}
