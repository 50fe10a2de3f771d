import type {Solution} from './problem';

/** The caller rejects solutions for reasons that the solver does not model, so it needs more than the cheapest. */
const MAX_SOLUTION_COUNT = 100;

/** Returns the cost below which a solution enters `solutions`. */
export function getAdmissionCost(solutions: readonly Solution[]): number {
  return solutions.at(MAX_SOLUTION_COUNT - 1)?.cost ?? Infinity;
}

/** Keeps `solutions` sorted by cost, and drops the most expensive one when the list is full. */
export function addSolution(solutions: Solution[], solution: Solution): void {
  solutions.splice(solutions.findLastIndex(({cost}) => cost <= solution.cost) + 1, 0, solution);
  solutions.splice(MAX_SOLUTION_COUNT);
}
