// Ruin and recreate under simulated annealing (Christiaens and Vanden Berghe, 2020): remove some requests, insert
// them again, improve the result locally, and accept a worse tour with a probability that falls over time.
import {getItem} from '@domain/arrays';
import {createSeededRandom} from '@domain/random';
import type {Solution, TourProblem} from '../problem';
import {addSolution, getAdmissionCost} from '../solutionList';
import type {TourNode} from '../tourNode';
import {createLocalSearch, runLocalSearch, type LocalSearch} from './localSearch';
import {recreateTour} from './recreateTour';
import {ruinTour} from './ruinTour';
import {createEmptyTour, getStopOrder, setStopOrder, type Tour} from './tour';
import {adaptPenalty, getPenaltyRange, type PenaltyRange} from './warpPenalty';

export interface SearchOptions {
  /** The search ends when this reaches 1. */
  getUsedBudget: () => number;
  /** A good tour to refine before new ones are built. It must respect precedence and capacity. */
  initialStopIndices?: number[];
}

interface Search {
  tour: Tour;
  localSearch: LocalSearch;
  penaltyRange: PenaltyRange;
  solutions: Solution[];
  getUsedBudget: () => number;
}

interface TourSnapshot {
  stopOrder: TourNode[];
  cost: number;
  warp: number;
}

const RANDOM_SEED = 1;
// Temperatures are multiples of the mean cost of an arc of the best tour.
const START_TEMPERATURE = 2;
const REFINEMENT_START_TEMPERATURE = 0.2;
const END_TEMPERATURE = 0.03;
/** The temperature, the penalty and the used budget are updated once per batch. */
const BATCH_ITERATION_COUNT = 32;

function takeSnapshot(tour: Tour): TourSnapshot {
  return {stopOrder: getStopOrder(tour), cost: tour.cost, warp: tour.end.prefixWarp};
}

function recordSolution({tour, solutions}: Search): void {
  const {cost, end} = tour;
  if (end.prefixWarp > 0 || cost >= getAdmissionCost(solutions)) return;
  // An equal cost nearly always means the same tour, or one that differs only among stops at one address.
  if (solutions.some(solution => solution.cost === cost)) return;
  addSolution(solutions, {stopIndices: getStopOrder(tour).map(node => node.index), cost});
}

/** Returns the tour with which the search continues: a variation of `current`, or `current` itself. */
function runIteration(search: Search, current: TourSnapshot, temperature: number): TourSnapshot {
  const {tour} = search;
  recreateTour(tour, ruinTour(tour, current.stopOrder));
  runLocalSearch(search.localSearch, current.stopOrder);
  recordSolution(search);

  const increase = tour.cost - current.cost + tour.warpPenalty * (tour.end.prefixWarp - current.warp);
  return increase <= -temperature * Math.log(tour.random()) ? takeSnapshot(tour) : current;
}

/** Cools down from the current tour, over a number of iterations or the rest of the budget, whichever ends first. */
function runAnnealing(search: Search, startTemperature: number): void {
  const {tour, solutions, getUsedBudget} = search;
  // A small tour converges early, and gains more from another start than from a longer run.
  const maxIterationCount = Math.max(500, 2 * tour.stops.length ** 2);
  const startBudget = getUsedBudget();
  let current = takeSnapshot(tour);
  let progress = 0;
  recordSolution(search);

  for (let batchCount = 1; progress < 1; batchCount++) {
    const meanArcCost = Math.min(solutions[0]?.cost ?? Infinity, current.cost) / (tour.stops.length + 1);
    const temperature = meanArcCost * startTemperature * (END_TEMPERATURE / startTemperature) ** progress;
    let feasibleCount = 0;
    for (let iteration = 0; iteration < BATCH_ITERATION_COUNT; iteration++) {
      current = runIteration(search, current, temperature);
      if (current.warp === 0) feasibleCount++;
    }
    tour.warpPenalty = adaptPenalty(
      tour.warpPenalty,
      feasibleCount / BATCH_ITERATION_COUNT,
      search.penaltyRange,
    );

    const usedBudget = getUsedBudget();
    if (usedBudget >= 1) return;
    const budgetProgress = (usedBudget - startBudget) / (1 - startBudget);
    progress = Math.max(budgetProgress, (batchCount * BATCH_ITERATION_COUNT) / maxIterationCount);
  }
}

/** Returns the cheapest feasible tours that it finds within the budget. */
export function searchHeuristically(
  problem: TourProblem,
  {getUsedBudget, initialStopIndices}: SearchOptions,
): Solution[] {
  const tour = createEmptyTour(problem, createSeededRandom(RANDOM_SEED));
  const penaltyRange = getPenaltyRange(problem);
  const solutions: Solution[] = [];
  const search = {tour, localSearch: createLocalSearch(tour), penaltyRange, solutions, getUsedBudget};

  if (initialStopIndices) {
    tour.warpPenalty = penaltyRange.initial;
    setStopOrder(
      tour,
      initialStopIndices.map(index => getItem(tour.stops, index - 1)),
    );
    runAnnealing(search, REFINEMENT_START_TEMPERATURE);
  }

  let isFeasibilityInDoubt = false;
  do {
    tour.warpPenalty = isFeasibilityInDoubt ? penaltyRange.max : penaltyRange.initial;
    setStopOrder(tour, []);
    recreateTour(tour, tour.requests);
    runAnnealing(search, START_TEMPERATURE);
    isFeasibilityInDoubt = solutions.length === 0;
  } while (getUsedBudget() < 1);
  return solutions;
}
