import {searchHeuristically, type SearchOptions} from './heuristic/searchHeuristically';
import {isCapacitySufficient, type Solution, type TourProblem} from './problem';
import {searchExactly} from './searchExactly';

export const MAX_EXACT_STOP_COUNT = 10;

/** Returns feasible tours, cheapest first, or none. The exact search always runs to its end and ignores `options`. */
export function solveTour(problem: TourProblem, options: SearchOptions): Solution[] {
  if (!isCapacitySufficient(problem)) return [];
  const stopCount = problem.stops.length - 1;
  return stopCount <= MAX_EXACT_STOP_COUNT ? searchExactly(problem) : searchHeuristically(problem, options);
}
