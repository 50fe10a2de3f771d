// A penalty is a multiple of the problem's mean cost per unit of time, so the constants hold in any units.
import {sumBy} from '@domain/arrays';
import type {TourProblem} from '../problem';

const MIN_PENALTY = 0.01;
export const MAX_PENALTY = 10_000;
const TARGET_FEASIBLE_FRACTION = 0.3;
const INCREASE_FACTOR = 1.2;
const DECREASE_FACTOR = 0.85;
/** Above 1, so that the limit stays low for longer. */
const LIMIT_PROGRESS_EXPONENT = 1.5;

function sumMatrix(matrix: number[][]): number {
  return sumBy(matrix, row => sumBy(row, value => value));
}

export function getCostPerTime({costs, durations}: TourProblem): number {
  const ratio = sumMatrix(costs) / sumMatrix(durations);
  return ratio > 0 && Number.isFinite(ratio) ? ratio : 1;
}

/** Rises from `startPenalty` to `MAX_PENALTY` as `progress` goes from 0 to 1. */
export function getPenaltyLimit(startPenalty: number, progress: number): number {
  return startPenalty * (MAX_PENALTY / startPenalty) ** (progress ** LIMIT_PROGRESS_EXPONENT);
}

/** Keeps the search near the boundary of feasibility, where the cheapest feasible tours are. */
export function adaptPenalty(penalty: number, feasibleFraction: number, limit: number): number {
  return feasibleFraction < TARGET_FEASIBLE_FRACTION
    ? Math.min(limit, penalty * INCREASE_FACTOR)
    : Math.max(MIN_PENALTY, penalty * DECREASE_FACTOR);
}
