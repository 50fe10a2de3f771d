import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import type {Dependencies} from '../../dependencies';
import type {Region} from '../../region/repository';
import {EngineRefusalError, type RoutingEngine} from './engine/routingEngine';
import {ADDRESS_SEARCH_FILTER, createCosting, MAX_SNAP_DISTANCE_M} from './engine/valhallaRequest';
import {
  assertNoPolarStop,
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
type CellRequester = (sources: object[], targets: object[]) => Promise<Cell[][]>;

const WIDE_RADIUS_M = 500;
const UNCONNECTED_REGIONS_CODE = 170;

function createCellRequester(routingEngine: RoutingEngine, region: Region, costing: object): CellRequester {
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

/** Returns the indexes of the locations that have a round trip to at most half of all locations. */
function findIsolatedIndexes(rows: Cell[][]): number[] {
  return rows.flatMap((row, index) => {
    const roundTrips = row.filter(
      (cell, otherIndex) => cell.time !== null && getItem(getItem(rows, otherIndex), index).time !== null,
    );
    return roundTrips.length <= rows.length / 2 ? index : [];
  });
}

/** As in a route, a stop whose nearest road is cut off for the vehicle is served from another road nearby. */
async function requestRows(locations: object[], requestCells: CellRequester): Promise<Cell[][]> {
  const rows = await requestCells(locations, locations);
  const isolatedIndexes = findIsolatedIndexes(rows);
  if (isolatedIndexes.length === 0) return rows;

  const correctedLocations = locations.map((location, index) =>
    isolatedIndexes.includes(index) ? {...location, radius: WIDE_RADIUS_M} : location,
  );
  const widenedLocations = isolatedIndexes.map(index => getItem(correctedLocations, index));
  const [outboundRows, inboundRows] = await Promise.all([
    requestCells(widenedLocations, correctedLocations),
    requestCells(correctedLocations, widenedLocations),
  ]);
  return rows.map(
    (row, sourceIndex) =>
      outboundRows[isolatedIndexes.indexOf(sourceIndex)] ??
      row.map(
        (cell, targetIndex) =>
          getItem(inboundRows, sourceIndex)[isolatedIndexes.indexOf(targetIndex)] ?? cell,
      ),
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
  assertNoPolarStop(points);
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

  const rows = await requestRows(locations, createCellRequester(routingEngine, region, costing));
  return {
    durationsMin: rows.map(row => row.map(({time}) => (time === null ? null : time / 60))),
    distancesKm: rows.map(row => row.map(({distance}) => distance)),
  };
}
