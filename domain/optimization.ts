import type {RouteRecord} from './route';
import {isStopOpen, type RouteStop} from './stop';

export const MAX_OPTIMIZED_STOP_COUNT = 100;

/**
 * - `cheaper`: the submitted order was feasible, and the result costs less.
 * - `repaired`: the submitted order violated a window or the payload. The result does not, but it can cost more.
 * - `unchanged`: the submitted order is feasible, and no cheaper one was found.
 * - `infeasible`: no feasible order was found, so the submitted one is kept.
 */
export const OPTIMIZATION_OUTCOMES = ['cheaper', 'repaired', 'unchanged', 'infeasible'] as const;
export type OptimizationOutcome = (typeof OPTIMIZATION_OUTCOMES)[number];

/** The open stops of a route, in order. */
export interface StopPartition {
  /** Up to the stop at which the vehicle stands, and the fuel and break stops that come next. */
  leadingStops: RouteStop[];
  movableStops: RouteStop[];
  returnStop: RouteStop | null;
}

type Tour = Pick<RouteRecord, 'start' | 'stops'>;

/** A return to the start is a final waypoint at the coordinates of the start. */
export function findReturnStop({start, stops}: Tour): RouteStop | null {
  const stop = stops.at(-1);
  return stop?.kind === 'waypoint' && stop.lat === start.lat && stop.lon === start.lon ? stop : null;
}

/** Separates the stops that Optimise may reorder from those that keep their position. */
export function partitionStops(tour: Tour): StopPartition {
  const openStops = tour.stops.filter(isStopOpen);
  const returnStop = findReturnStop({start: tour.start, stops: openStops});
  const stops = openStops.filter(stop => stop !== returnStop);
  const arrivedIndex = stops.map(stop => stop.status).lastIndexOf('arrived');
  // A driver who plans to refuel or rest next may not have the fuel or the hours to do it later.
  const firstMovableIndex = stops.findIndex(
    ({kind}, index) => index > arrivedIndex && kind !== 'fuel' && kind !== 'break',
  );
  const leadingCount = firstMovableIndex === -1 ? stops.length : firstMovableIndex;
  return {leadingStops: stops.slice(0, leadingCount), movableStops: stops.slice(leadingCount), returnStop};
}
