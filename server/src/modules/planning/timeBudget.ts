import {SECOND_MS, type Clock} from '@domain/time';

export interface TimeBudget {
  /** Returns false when a round as long as the previous one would exceed the budget. The first round always starts. */
  startRound(hasFeasibleTour: boolean): boolean;
}

const MIN_BUDGET_MS = 1.5 * SECOND_MS;
const BUDGET_PER_STOP_MS = 100;
const MAX_BUDGET_MS = 9 * SECOND_MS;
/** Applies while no feasible tour is known, so that a slow server does not report a feasible route as infeasible. */
const FEASIBILITY_BUDGET_MS = 60 * SECOND_MS;
/** These rounds get `MAX_BUDGET_MS`: long legs make a round slow, and their tolls make another one worthwhile. */
const MIN_ROUND_COUNT = 3;

const MIN_SOLVER_CPU_TIME_MS = 50;
const SOLVER_CPU_TIME_PER_ARC_MS = 0.08;
const REFINEMENT_CPU_TIME_FRACTION = 0.3;

export function startTimeBudget(clock: Clock, stopCount: number): TimeBudget {
  const startTimeMs = clock.getNow().getTime();
  const budgetMs = Math.min(MAX_BUDGET_MS, Math.max(MIN_BUDGET_MS, stopCount * BUDGET_PER_STOP_MS));
  let roundCount = 0;
  let roundStartMs = 0;

  return {
    startRound(hasFeasibleTour) {
      const elapsedMs = clock.getNow().getTime() - startTimeMs;
      const previousRoundMs = elapsedMs - roundStartMs;
      const refinementLimitMs = roundCount < MIN_ROUND_COUNT ? MAX_BUDGET_MS : budgetMs;
      const limitMs = hasFeasibleTour ? refinementLimitMs : FEASIBILITY_BUDGET_MS;
      if (roundCount > 0 && elapsedMs + previousRoundMs > limitMs) return false;
      roundCount++;
      roundStartMs = elapsedMs;
      return true;
    },
  };
}

export function getSolverCpuTimeMs(stopCount: number, isRefinement: boolean): number {
  const cpuTimeMs = SOLVER_CPU_TIME_PER_ARC_MS * stopCount ** 2;
  return MIN_SOLVER_CPU_TIME_MS + cpuTimeMs * (isRefinement ? REFINEMENT_CPU_TIME_FRACTION : 1);
}
