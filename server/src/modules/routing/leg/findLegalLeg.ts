import {UNRESTRICTED_COSTING} from '../engine/valhallaRequest';
import {findUnmatchedIndexes} from '../refusals';
import type {RoutingContext} from '../routingContext';
import {improveLeg} from './improveLeg';
import type {Endpoint, LegQuery} from './legRequest';
import type {RouteLeg} from './routeLeg';
import {ON_ROAD_TOLERANCE_M, searchUntilAccepted} from './searchUntilAccepted';

const MAX_SEARCH_COUNT = 20;

/** Radii of origin and destination. A larger one is tried when the nearest road is cut off for the vehicle. */
// prettier-ignore
const RADIUS_PAIRS_M = [[0, 0], [0, 200], [200, 0], [0, 500], [500, 0], [500, 500], [0, 1000]] as const;

/** A vehicle that is moving or on a motorway cannot change to a nearby road, so it gets a refusal instead. */
async function canMoveOrigin({dependencies, region}: RoutingContext, origin: Endpoint): Promise<boolean> {
  if (origin.snapMode === 'exact' || typeof origin.headingDeg === 'number') return false;
  const {lat, lon} = origin;
  const motorwayLocation = {
    lat,
    lon,
    search_cutoff: ON_ROAD_TOLERANCE_M,
    search_filter: {min_road_class: 'motorway'},
  };
  const unmatchedIndexes = await findUnmatchedIndexes(
    dependencies.routingEngine,
    region,
    [motorwayLocation],
    UNRESTRICTED_COSTING,
  );
  return unmatchedIndexes.length > 0;
}

/** Returns a leg that has passed verification, or null. No restriction is ever relaxed. */
export async function findLegalLeg(context: RoutingContext, query: LegQuery): Promise<RouteLeg | null> {
  for (const [originRadiusM, destinationRadiusM] of RADIUS_PAIRS_M) {
    if (originRadiusM > 0 && !(await canMoveOrigin(context, query.origin))) continue;
    if (destinationRadiusM > 0 && query.destination.snapMode === 'exact') continue;
    const widenedQuery: LegQuery = {
      ...query,
      origin: {...query.origin, radiusM: originRadiusM},
      destination: {...query.destination, radiusM: destinationRadiusM},
      // A narrow search can miss the only access.
      scope: originRadiusM + destinationRadiusM > 0 ? 'medium' : query.scope,
    };
    const solution = await searchUntilAccepted(context, widenedQuery, MAX_SEARCH_COUNT);
    if (solution) return improveLeg(context, solution);
  }
  return null;
}
