import {getItem} from '@domain/arrays';
import {MAX_ROUTE_POINT_COUNT} from '@domain/directions';
import type {LatLon} from '@domain/geometry';
import {ApiError} from '../../http/apiError';
import type {Region} from '../../region/repository';
import type {RoutingEngine} from './engine/routingEngine';
import {MAX_SNAP_DISTANCE_M, UNRESTRICTED_COSTING} from './engine/valhallaRequest';

// Near a pole, the search radius spans every longitude and Valhalla runs into its timeout.
const MAX_LATITUDE_DEG = 89;

function describeStop(stops: readonly LatLon[], stopIndex: number): string {
  const {lat, lon} = getItem(stops, stopIndex);
  return `stops[${stopIndex}] (${lat}, ${lon})`;
}

export function createNoLegalRouteError(stops: readonly LatLon[], stopIndex: number): ApiError {
  const message = `No legal route connects ${describeStop(stops, stopIndex)} for this vehicle and load`;
  return new ApiError(422, 'no_legal_route', message, {stopIndex});
}

function createOutsideRegionError(stops: readonly LatLon[], stopIndex: number): ApiError {
  const message = `${describeStop(stops, stopIndex)} is more than ${MAX_SNAP_DISTANCE_M} m from any road of the region`;
  return new ApiError(422, 'stop_outside_region', message, {stopIndex});
}

export function assertNoPolarStop(stops: readonly LatLon[]): void {
  const stopIndex = stops.findIndex(({lat}) => Math.abs(lat) > MAX_LATITUDE_DEG);
  if (stopIndex !== -1) throw createOutsideRegionError(stops, stopIndex);
}

export function assertStopCount({length}: readonly LatLon[]): void {
  const max = MAX_ROUTE_POINT_COUNT;
  if (length <= max) return;
  const message = `stops.length must be at most ${max}, got ${length}; stops[${max}] is the first in excess`;
  throw new ApiError(422, 'too_many_stops', message, {stopIndex: max, max});
}

/** Returns the indexes of the Valhalla `locations` that have no usable road nearby. */
export async function findUnmatchedIndexes(
  engine: RoutingEngine,
  region: Region,
  locations: object[],
  costing: object,
): Promise<number[]> {
  const results = await engine.runAction<{edges: unknown[] | null}[]>(region, 'locate', {
    locations,
    ...costing,
  });
  return results.flatMap(({edges}, index) => (edges?.length ? [] : index));
}

export async function assertStopsInRegion(
  engine: RoutingEngine,
  region: Region,
  stops: readonly LatLon[],
): Promise<void> {
  const locations = stops.map(({lat, lon}) => ({
    lat,
    lon,
    search_cutoff: MAX_SNAP_DISTANCE_M,
    minimum_reachability: 0,
  }));
  const [stopIndex] = await findUnmatchedIndexes(engine, region, locations, UNRESTRICTED_COSTING);
  if (stopIndex !== undefined) throw createOutsideRegionError(stops, stopIndex);
}
