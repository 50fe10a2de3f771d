import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import type {PathEdge} from '../path/roadPath';
import {searchPath} from '../path/searchPath';
import type {RoutingContext} from '../routingContext';
import {createExcludedLocations, createLegRequest, type Endpoint, type LegQuery} from './legRequest';
import {createRouteLeg, type RouteLeg} from './routeLeg';

export interface Solution {
  leg: RouteLeg;
  /** The query with the corrections that led to `leg`. */
  query: LegQuery;
}

// Times the searches for one leg, this stays below max_exclude_locations in valhalla.json.
const MAX_EXCLUSIONS_PER_SEARCH = 40;
// A point within this distance of a motorway or a tunnel is meant to be on it.
export const ON_ROAD_TOLERANCE_M = 8;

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

/** Searches, verifies and excludes the prohibited and the avoided edges, until a leg has none. */
export async function searchUntilAccepted(
  context: RoutingContext,
  initialQuery: LegQuery,
  maxSearchCount: number,
  listAvoidedEdges: (leg: RouteLeg) => PathEdge[] = () => [],
): Promise<Solution | null> {
  const {snapMode, headingDeg} = initialQuery.origin;
  const cacheName = snapMode !== 'exact' && typeof headingDeg === 'number' ? 'fromVehicles' : 'fromStops';
  let query = initialQuery;
  for (let searchCount = 0; searchCount < maxSearchCount; searchCount++) {
    const path = await searchPath(context, 'route', createLegRequest(context, query), cacheName);
    if (!path) return null;
    const leg = createRouteLeg(context, path, query.clock);
    const correctedQuery = correctQuery(query, leg, [...leg.prohibitedEdges, ...listAvoidedEdges(leg)]);
    if (!correctedQuery) return {leg, query};
    query = correctedQuery;
  }
  return null;
}
