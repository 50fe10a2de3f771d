import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import type {Instant} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {EngineRefusalError} from './engine/routingEngine';
import {
  ADDRESS_SEARCH_FILTER,
  createCosting,
  createDateTime,
  MAX_SNAP_DISTANCE_M,
} from './engine/valhallaRequest';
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
  departAt: Instant;
}

/** Indexed by origin, then destination. A cell is null when the engine found no path. */
export interface TravelMatrix {
  durationsMin: (number | null)[][];
  distancesKm: (number | null)[][];
}

interface Cell {
  time: number | null;
  distance: number | null;
}

const RETRY_RADIUS_M = 500;
const UNCONNECTED_REGIONS_CODE = 170;

/** Returns the indexes of the points that cannot reach, or be reached from, at least half of the others. */
function findIsolatedIndexes(rows: Cell[][]): number[] {
  const isMostlyNull = (cells: Cell[]) => cells.filter(cell => cell.time === null).length * 2 >= cells.length;
  return rows.flatMap((row, index) =>
    isMostlyNull(row) || isMostlyNull(rows.map(otherRow => getItem(otherRow, index))) ? index : [],
  );
}

/**
 * Returns estimates for choosing a stop order. They are unverified and ignore traffic, so the chosen order
 * must go through `calculateRoute`. Refuses like `calculateRoute`.
 */
export async function calculateMatrix(
  {db, routingEngine}: Dependencies,
  {points, vehicle, hazmat, departAt}: MatrixRequest,
): Promise<TravelMatrix> {
  assertStopCount(points);
  const region = await getActiveRegion(db);
  const costing = createCosting(vehicle, hazmat);
  const locations = points.map(({lat, lon}, index) => ({
    lat,
    lon,
    radius: 0,
    search_cutoff: MAX_SNAP_DISTANCE_M,
    search_filter: {exclude_restricted: true, ...(index > 0 && ADDRESS_SEARCH_FILTER)},
  }));

  const [unmatchedIndex] = await findUnmatchedIndexes(routingEngine, region, locations, costing);
  if (unmatchedIndex !== undefined) {
    await assertStopsInRegion(routingEngine, region, points);
    throw createNoLegalRouteError(points, unmatchedIndex);
  }

  // With a time, Valhalla uses an algorithm that is faster and needs far less memory for large matrices.
  const options = {...costing, date_time: createDateTime(getItem(points, 0), Date.parse(departAt))};

  async function requestCells(sources: object[], targets: object[]): Promise<Cell[][]> {
    try {
      const request = {sources, targets, ...options};
      return (
        await routingEngine.runAction<{sources_to_targets: Cell[][]}>(region, 'sources_to_targets', request)
      ).sources_to_targets;
    } catch (error) {
      if (!(error instanceof EngineRefusalError && error.valhallaCode === UNCONNECTED_REGIONS_CODE))
        throw error;
      return sources.map(() => targets.map(() => ({time: null, distance: null})));
    }
  }

  const rows = await requestCells(locations, locations);
  const isolatedIndexes = findIsolatedIndexes(rows);
  if (isolatedIndexes.length > 0) {
    // As in a route, a stop whose nearest road is cut off is served from another road nearby.
    const isolatedLocations = isolatedIndexes.map(index => getItem(locations, index));
    for (const location of isolatedLocations) location.radius = RETRY_RADIUS_M;
    const [outboundRows, inboundRows] = await Promise.all([
      requestCells(isolatedLocations, locations),
      requestCells(locations, isolatedLocations),
    ]);
    isolatedIndexes.forEach((pointIndex, retryIndex) => {
      rows[pointIndex] = getItem(outboundRows, retryIndex);
      rows.forEach(
        (row, rowIndex) => (row[pointIndex] = getItem(getItem(inboundRows, rowIndex), retryIndex)),
      );
    });
  }

  return {
    durationsMin: rows.map(row => row.map(({time}) => (time === null ? null : time / 60))),
    distancesKm: rows.map(row => row.map(({distance}) => distance)),
  };
}
