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
import {adaptPenalty, getCostPerTime, getPenaltyLimit, MAX_PENALTY} from './warpPenalty';

export interface SearchOptions {
  /** The search ends when this reaches 1. */
  getUsedBudget: () => number;
  /** A good tour to refine before new ones are built. It must respect precedence and capacity. */
  initialStopIndices?: number[];
}

interface Search {
  tour: Tour;
  localSearch: LocalSearch;
  costPerTime: number;
  solutions: Solution[];
  getUsedBudget: () => number;
}

interface TourSnapshot {
  stopOrder: TourNode[];
  cost: number;
  warp: number;
}

interface RunSettings {
  /** A multiple of the mean cost of an arc of the best tour. */
  startTemperature: number;
  startPenalty: number;
}

/** Windows hardly count at first, because they would freeze the tour's overall shape before it is cheap. */
const EXPLORATION_RUN: RunSettings = {startTemperature: 2, startPenalty: 0.02};
const FEASIBILITY_RUN: RunSettings = {startTemperature: 2, startPenalty: MAX_PENALTY};
const REFINEMENT_RUN: RunSettings = {startTemperature: 0.2, startPenalty: 10};

const RANDOM_SEED = 1;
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

/** Completes `initialOrder` to a tour and cools down, for a number of iterations or until the budget ends. */
function runAnnealing(
  search: Search,
  {startTemperature, startPenalty}: RunSettings,
  initialOrder: TourNode[] = [],
): void {
  const {tour, solutions, costPerTime, getUsedBudget} = search;
  // A small tour converges early, and gains more from another start than from a longer run.
  const maxIterationCount = Math.max(500, 2 * tour.stops.length ** 2);
  const startBudget = getUsedBudget();
  let penalty = startPenalty;
  let progress = 0;
  let hasBeenFeasible = false;

  tour.warpPenalty = penalty * costPerTime;
  setStopOrder(tour, initialOrder);
  recreateTour(
    tour,
    tour.requests.filter(request => !initialOrder.includes(request)),
  );
  recordSolution(search);
  let current = takeSnapshot(tour);

  for (let batchCount = 1; progress < 1; batchCount++) {
    const meanArcCost = Math.min(solutions[0]?.cost ?? Infinity, current.cost) / (tour.stops.length + 1);
    const temperature = meanArcCost * startTemperature * (END_TEMPERATURE / startTemperature) ** progress;
    let feasibleCount = 0;
    for (let iteration = 0; iteration < BATCH_ITERATION_COUNT; iteration++) {
      current = runIteration(search, current, temperature);
      if (current.warp === 0) feasibleCount++;
    }

    const usedBudget = getUsedBudget();
    if (usedBudget >= 1) return;
    const budgetProgress = (usedBudget - startBudget) / (1 - startBudget);
    progress = Math.max(budgetProgress, (batchCount * BATCH_ITERATION_COUNT) / maxIterationCount);

    hasBeenFeasible ||= feasibleCount > 0;
    const limit = getPenaltyLimit(startPenalty, progress);
    penalty = hasBeenFeasible ? adaptPenalty(penalty, feasibleCount / BATCH_ITERATION_COUNT, limit) : limit;
    tour.warpPenalty = penalty * costPerTime;
  }
}

/** Returns the cheapest feasible tours that it finds within the budget. */
export function searchHeuristically(
  problem: TourProblem,
  {getUsedBudget, initialStopIndices}: SearchOptions,
): Solution[] {
  const tour = createEmptyTour(problem, createSeededRandom(RANDOM_SEED));
  const costPerTime = getCostPerTime(problem);
  const solutions: Solution[] = [];
  const search = {tour, localSearch: createLocalSearch(tour), costPerTime, solutions, getUsedBudget};

  const initialOrder = initialStopIndices?.map(index => getItem(tour.stops, index - 1));
  runAnnealing(search, initialOrder ? REFINEMENT_RUN : EXPLORATION_RUN, initialOrder);
  while (getUsedBudget() < 1) runAnnealing(search, solutions.length > 0 ? EXPLORATION_RUN : FEASIBILITY_RUN);
  return solutions;
}
