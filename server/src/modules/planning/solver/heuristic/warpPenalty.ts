// The constants are multiples of the problem's mean cost per unit of time, so they hold in any units.
import {sumBy} from '@domain/arrays';
import type {TourProblem} from '../problem';

const INITIAL_PENALTY = 10;
const MIN_PENALTY = 0.01;
const MAX_PENALTY = 10_000;
const TARGET_FEASIBLE_FRACTION = 0.3;
const INCREASE_FACTOR = 1.2;
const DECREASE_FACTOR = 0.85;

export interface PenaltyRange {
  initial: number;
  min: number;
  max: number;
}

function sumMatrix(matrix: number[][]): number {
  return sumBy(matrix, row => sumBy(row, value => value));
}

export function getPenaltyRange({costs, durations}: TourProblem): PenaltyRange {
  const ratio = sumMatrix(costs) / sumMatrix(durations);
  const costPerTime = ratio > 0 && Number.isFinite(ratio) ? ratio : 1;
  return {
    initial: INITIAL_PENALTY * costPerTime,
    min: MIN_PENALTY * costPerTime,
    max: MAX_PENALTY * costPerTime,
  };
}

/** Keeps the search near the boundary of feasibility, where the cheapest feasible tours are. */
export function adaptPenalty(penalty: number, feasibleFraction: number, {min, max}: PenaltyRange): number {
  return feasibleFraction < TARGET_FEASIBLE_FRACTION
    ? Math.min(max, penalty * INCREASE_FACTOR)
    : Math.max(min, penalty * DECREASE_FACTOR);
}
