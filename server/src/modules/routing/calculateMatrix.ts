import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import type {Dependencies} from '../../dependencies';
import type {Region} from '../../region/repository';
import {EngineRefusalError, type RoutingEngine} from './engine/routingEngine';
import {ADDRESS_SEARCH_FILTER, createCosting, MAX_SNAP_DISTANCE_M} from './engine/valhallaRequest';
import {
  assertStopCount,
  assertStopsInRegion,
  createNoLegalRouteError,
  findUnmatchedIndexes,
} from './refusals';
import {getActiveRegion, type RoutingProfile} from './routingContext';

export interface MatrixRequest extends RoutingProfile {
  /** The start, then the stops. */
  points: readonly LatLon[];
}

/** Indexed by origin, then destination. A cell is null when the engine found no path. */
export interface TravelMatrix {
  durationsMin: (number | null)[][];
  distancesKm: (number | null)[][];
}

/** In seconds and kilometres. */
type Cell = {time: number; distance: number} | {time: null; distance: null};

/** Returns one row of cells per source. */
export type CellRequester = (sources: object[], targets: object[]) => Promise<Cell[][]>;

const WIDE_RADIUS_M = 500;
const UNCONNECTED_REGIONS_CODE = 170;
const MAX_UNSPLIT_SOURCE_COUNT = 30;

export function createCellRequester(
  routingEngine: RoutingEngine,
  region: Region,
  costing: object,
): CellRequester {
  return async (sources, targets) => {
    try {
      // With date_time, Valhalla searches the whole road network once per source, which is far slower.
      const request = {sources, targets, ...costing};
      const response = await routingEngine.runAction<{sources_to_targets: Cell[][]}>(
        region,
        'sources_to_targets',
        request,
      );
      return response.sources_to_targets;
    } catch (error) {
      if (!(error instanceof EngineRefusalError && error.valhallaCode === UNCONNECTED_REGIONS_CODE))
        throw error;
      return sources.map(() => targets.map(() => ({time: null, distance: null})));
    }
  };
}

/** Two engine processes share a large matrix. */
function splitSources(sources: object[]): object[][] {
  if (sources.length <= MAX_UNSPLIT_SOURCE_COUNT) return [sources];
  const middleIndex = Math.ceil(sources.length / 2);
  return [sources.slice(0, middleIndex), sources.slice(middleIndex)];
}

/** Returns for each location whether a round trip from the first one exists. */
async function checkRoundTrips(locations: object[], requestCells: CellRequester): Promise<boolean[]> {
  const start = locations.slice(0, 1);
  const [outboundRows, inboundRows] = await Promise.all([
    requestCells(start, locations),
    requestCells(locations, start),
  ]);
  const inboundCells = inboundRows.flat();
  return outboundRows
    .flat()
    .map((cell, index) => cell.time !== null && getItem(inboundCells, index).time !== null);
}

/** As in a route, a stop whose nearest road is cut off for the vehicle is served from another road nearby. */
async function widenIsolatedLocations(locations: object[], requestCells: CellRequester): Promise<object[]> {
  const widenLocation = (location: object) => ({...location, radius: WIDE_RADIUS_M});
  let checkedLocations = locations;
  let hasRoundTrip = await checkRoundTrips(locations, requestCells);

  const isStartIsolated = hasRoundTrip.filter(Boolean).length <= locations.length / 2;
  if (isStartIsolated) {
    checkedLocations = locations.with(0, widenLocation(getItem(locations, 0)));
    hasRoundTrip = await checkRoundTrips(checkedLocations, requestCells);
  }
  return checkedLocations.map((location, index) =>
    hasRoundTrip[index] ? location : widenLocation(location),
  );
}

/**
 * Returns estimates for choosing a stop order. They are unverified and ignore time bans and traffic, so the
 * chosen order must go through `calculateRoute`. Refuses like `calculateRoute`.
 */
export async function calculateMatrix(
  {db, routingEngine}: Dependencies,
  {points, vehicle, hazmat}: MatrixRequest,
): Promise<TravelMatrix> {
  assertStopCount(points);
  const region = await getActiveRegion(db);
  const costing = createCosting(vehicle, hazmat);
  const locations = points.map(({lat, lon}, index) => ({
    lat,
    lon,
    search_cutoff: MAX_SNAP_DISTANCE_M,
    search_filter: {exclude_restricted: true, ...(index > 0 && ADDRESS_SEARCH_FILTER)},
  }));

  const [unmatchedIndex] = await findUnmatchedIndexes(routingEngine, region, locations, costing);
  if (unmatchedIndex !== undefined) {
    await assertStopsInRegion(routingEngine, region, points);
    throw createNoLegalRouteError(points, unmatchedIndex);
  }

  const requestCells = createCellRequester(routingEngine, region, costing);
  const reachableLocations = await widenIsolatedLocations(locations, requestCells);
  const rowGroups = await Promise.all(
    splitSources(reachableLocations).map(sources => requestCells(sources, reachableLocations)),
  );
  const rows = rowGroups.flat();
  return {
    durationsMin: rows.map(row => row.map(({time}) => (time === null ? null : time / 60))),
    distancesKm: rows.map(row => row.map(({distance}) => distance)),
  };
}
