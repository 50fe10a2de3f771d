import {SECOND_MS, type Clock} from '@domain/time';

export interface TimeBudget {
  /** Returns false when a round as long as the previous one would exceed the budget. The first round always starts. */
  startRound(hasFeasibleTour: boolean): boolean;
}

const MIN_BUDGET_MS = 1.5 * SECOND_MS;
const BUDGET_PER_STOP_MS = 100;
/** For the first rounds, and while no feasible tour is known. The app's timeout is 15 s. */
const MAX_BUDGET_MS = 12 * SECOND_MS;
/** Long legs make a round slow, and their tolls make another round worthwhile. */
const MIN_ROUND_COUNT = 3;

const MIN_SOLVER_CPU_TIME_MS = 50;
const SOLVER_CPU_TIME_PER_ARC_MS = 0.08;
const REFINEMENT_CPU_TIME_FRACTION = 0.3;

export function startTimeBudget(clock: Clock, stopCount: number): TimeBudget {
  const startTimeMs = clock.getNow().getTime();
  const budgetMs = Math.max(MIN_BUDGET_MS, stopCount * BUDGET_PER_STOP_MS);
  let roundCount = 0;
  let roundStartMs = 0;

  return {
    startRound(hasFeasibleTour) {
      const elapsedMs = clock.getNow().getTime() - startTimeMs;
      const previousRoundMs = elapsedMs - roundStartMs;
      const limitMs = hasFeasibleTour && roundCount >= MIN_ROUND_COUNT ? budgetMs : MAX_BUDGET_MS;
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
