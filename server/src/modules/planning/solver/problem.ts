import {getItem, sumBy} from '@domain/arrays';

/** Stands for a missing `windowEnd` or `capacity`. Unlike Infinity, it survives JSON and subtraction. */
export const UNBOUNDED = 1e15;

export interface ProblemStop {
  /** Service starts within the window. An earlier arrival waits. */
  windowStart: number;
  windowEnd: number;
  serviceTime: number;
  /** Positive at a pickup, negative at a delivery. The goods of a delivery without a pair start on board. */
  demand: number;
}

/**
 * A single-vehicle pickup and delivery problem with time windows, in any consistent units.
 *
 * Index 0 is both ends of the tour. Row 0 of a matrix holds the legs from the origin, and column 0 the legs to the
 * destination, which are 0 for a tour that ends at its last stop. The vehicle departs at `stops[0].windowStart`
 * and must reach the destination by `stops[0].windowEnd`.
 */
export interface TourProblem {
  stops: ProblemStop[];
  costs: number[][];
  durations: number[][];
  pairs: [pickupIndex: number, deliveryIndex: number][];
  capacity: number;
}

export interface Solution {
  /** The order of the stops, without index 0. */
  stopIndices: number[];
  cost: number;
}

/** The demands of a pair cancel out, which leaves those of the deliveries that start on board. */
export function getInitialLoad({stops}: TourProblem): number {
  return -sumBy(stops, stop => stop.demand);
}

/** True when some order respects `capacity`: unloading everything first, then serving one pair at a time. */
export function isCapacitySufficient(problem: TourProblem): boolean {
  const pickupDemands = problem.pairs.map(([pickupIndex]) => getItem(problem.stops, pickupIndex).demand);
  return Math.max(getInitialLoad(problem), ...pickupDemands) <= problem.capacity;
}
