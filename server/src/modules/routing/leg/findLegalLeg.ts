import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {UNRESTRICTED_COSTING} from '../engine/valhallaRequest';
import type {PathEdge} from '../path/roadPath';
import {searchPath} from '../path/searchPath';
import {findUnmatchedIndexes} from '../refusals';
import type {RoutingContext} from '../routingContext';
import {createExcludedLocations, createLegRequest, type Endpoint, type LegQuery} from './legRequest';
import {createRouteLeg, type RouteLeg} from './routeLeg';

interface Solution {
  leg: RouteLeg;
  /** The query with the corrections that led to `leg`. */
  query: LegQuery;
}

const MAX_SEARCH_COUNT = 20;
const MAX_TRANSIT_SEARCH_COUNT = 6;
// With both search counts, this stays below max_exclude_locations in valhalla.json.
const MAX_EXCLUSIONS_PER_SEARCH = 40;
const MAX_REMOVED_TRANSIT_COUNT = 5;
// A point within this distance of a motorway or a tunnel is meant to be on it.
const ON_ROAD_TOLERANCE_M = 8;

/** Radii of origin and destination. A larger one is tried when the nearest road is cut off for the vehicle. */
// prettier-ignore
const RADIUS_PAIRS_M = [[0, 0], [0, 200], [200, 0], [0, 500], [500, 0], [500, 500], [0, 1000]] as const;

function isAddressOnThroughRoad(endpoint: Endpoint, edge: PathEdge, snappedPoint: LatLon): boolean {
  if (endpoint.snapMode !== 'nearest' || typeof endpoint.headingDeg === 'number') return false;
  const isThroughRoad = edge.roadClass === 'motorway' || edge.isFerry || edge.tags.tunnel === 'yes';
  return isThroughRoad && getDistanceM(endpoint, snappedPoint) > ON_ROAD_TOLERANCE_M;
}

/** Returns a query that avoids the first fault of `leg`, or null when it has none. */
function correctQuery(query: LegQuery, leg: RouteLeg, rejectedEdges: PathEdge[]): LegQuery | null {
  const {origin, destination} = query;
  const firstEdge = getItem(leg.edges, 0);
  const lastEdge = getLastItem(leg.edges);
  if (isAddressOnThroughRoad(origin, firstEdge, firstEdge.start))
    return {...query, origin: {...origin, snapMode: 'address'}};
  if (isAddressOnThroughRoad(destination, lastEdge, lastEdge.end))
    return {...query, destination: {...destination, snapMode: 'address'}};

  if (rejectedEdges.length === 0) return null;
  if (leg.hasTimeBan && !query.isTimeDependent) return {...query, isTimeDependent: true};
  const excludedLocations = createExcludedLocations(leg, rejectedEdges.slice(0, MAX_EXCLUSIONS_PER_SEARCH));
  return {...query, excludedLocations: [...query.excludedLocations, ...excludedLocations]};
}

/** Searches, verifies and excludes the rejected edges, until a leg has none. */
async function searchUntilAccepted(
  context: RoutingContext,
  initialQuery: LegQuery,
  maxSearchCount: number,
  listRejectedEdges: (leg: RouteLeg) => PathEdge[],
): Promise<Solution | null> {
  const {snapMode, headingDeg} = initialQuery.origin;
  const cacheName = snapMode !== 'exact' && typeof headingDeg === 'number' ? 'fromVehicles' : 'fromStops';
  let query = initialQuery;
  for (let searchCount = 0; searchCount < maxSearchCount; searchCount++) {
    const path = await searchPath(context, 'route', createLegRequest(context, query), cacheName);
    if (!path) return null;
    const leg = createRouteLeg(context, path, query.clock);
    const correctedQuery = correctQuery(query, leg, listRejectedEdges(leg));
    if (!correctedQuery) return {leg, query};
    query = correctedQuery;
  }
  return null;
}

function listTransitEdges(leg: RouteLeg): PathEdge[] {
  return leg.transitRuns.flatMap(run => run.edges);
}

/**
 * When a stop lies behind an access-only road, Valhalla opens all such roads. Each one in mid-leg is
 * therefore kept only if the stop cannot be reached without it or another in its place.
 */
async function removeAvoidableTransit(context: RoutingContext, initialSolution: Solution): Promise<RouteLeg> {
  let solution = initialSolution;
  for (const run of initialSolution.leg.transitRuns.slice(0, MAX_REMOVED_TRANSIT_COUNT)) {
    const toleratedWayIds = new Set(listTransitEdges(solution.leg).map(edge => edge.wayId));
    for (const {wayId} of run.edges) toleratedWayIds.delete(wayId);
    const betterSolution = await searchUntilAccepted(
      context,
      solution.query,
      MAX_TRANSIT_SEARCH_COUNT,
      leg => [
        ...leg.prohibitedEdges,
        ...listTransitEdges(leg).filter(edge => !toleratedWayIds.has(edge.wayId)),
      ],
    );
    solution = betterSolution ?? solution;
  }
  return solution.leg;
}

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
    const widenedQuery = {
      ...query,
      origin: {...query.origin, radiusM: originRadiusM},
      destination: {...query.destination, radiusM: destinationRadiusM},
    };
    const solution = await searchUntilAccepted(
      context,
      widenedQuery,
      MAX_SEARCH_COUNT,
      leg => leg.prohibitedEdges,
    );
    if (solution) return removeAvoidableTransit(context, solution);
  }
  return null;
}
