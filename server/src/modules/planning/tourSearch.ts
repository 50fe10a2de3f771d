// The solver sees estimated legs and no breaks, and a plan is too slow to calculate for many tours. Each round
// therefore solves, checks the solutions with breaks, and calculates the plan of the cheapest one that passes.
// Its exact legs replace their estimates in the next round.
import {getItem} from '@domain/arrays';
import type {ScheduledBreak} from '@domain/schedule';
import type {RouteStop} from '@domain/stop';
import type {Dependencies} from '../../dependencies';
import type {PlanInput} from '../routes/calculatePlan';
import {createProblem} from './createProblem';
import {estimateTour, type TourModel} from './estimateTour';
import {measureCalibration, recordExactLegs, type Calibration, type LegTable} from './legTable';
import {isBetterTour, priceTour, type PricedTour} from './priceTour';
import {isRoutingRefusal} from './refusals';
import {applyStopOrder, type RemainingTour} from './remainingTour';
import {MAX_EXACT_STOP_COUNT} from './solver/solveTour';
import {getSolverCpuTimeMs, type TimeBudget} from './timeBudget';

interface SearchContext {
  dependencies: Dependencies;
  input: PlanInput;
  tour: RemainingTour;
  legTable: LegTable;
  timeBudget: TimeBudget;
}

/** An order of the movable stops. */
type StopOrder = RouteStop[];

interface TourSearch extends SearchContext {
  /** The submitted tour until a better one has been priced. */
  best: PricedTour;
  pricedOrders: StopOrder[];
  /** The tours that met their windows by the estimates, but not in their plan. */
  lateTourCount: number;
}

const MAX_ROUND_COUNT = 20;
const MIN_SAVING_EUR = 0.01;
const DURATION_MARGIN_PER_LATE_TOUR = 0.15;

function getExpectedCalibration({legTable, lateTourCount}: TourSearch): Calibration {
  const calibration = measureCalibration(legTable);
  const margin = lateTourCount * DURATION_MARGIN_PER_LATE_TOUR;
  return {...calibration, durationFactor: calibration.durationFactor * (1 + margin)};
}

/** Takes every unpriced leg for free of tolls and delays, so that no tour is overlooked for its estimate. */
function getOptimisticCalibration({legTable}: TourSearch): Calibration {
  const {distanceFactor, durationFactor} = measureCalibration(legTable);
  return {
    distanceFactor: Math.min(1, distanceFactor),
    durationFactor: Math.min(1, durationFactor),
    tollCostPerKm: 0,
  };
}

function findBestOrder({best, tour}: TourSearch): StopOrder | undefined {
  return best.isFeasible ? best.stops.filter(stop => tour.movableStops.includes(stop)) : undefined;
}

function isPriced({pricedOrders}: TourSearch, stopOrder: StopOrder): boolean {
  return pricedOrders.some(pricedOrder => pricedOrder.every((stop, index) => stop === stopOrder[index]));
}

/** Returns the unpriced orders that the model rates cheaper than the best tour, cheapest first. */
async function findCandidates(
  search: TourSearch,
  model: TourModel,
  expectedBreaks: ScheduledBreak[],
): Promise<StopOrder[]> {
  const {dependencies, input, pricedOrders} = search;
  const {movableStops} = search.tour;
  const problem = createProblem(input, model, expectedBreaks);
  const bestOrder = findBestOrder(search);
  const maxCost = bestOrder ? estimateTour(model, bestOrder).cost - MIN_SAVING_EUR : Infinity;

  async function runSolver(initialOrder?: StopOrder): Promise<StopOrder[]> {
    const solutions = await dependencies.solverPool.solveTour({
      problem,
      cpuTimeMs: getSolverCpuTimeMs(movableStops.length, initialOrder !== undefined),
      initialStopIndices: initialOrder?.map(stop => movableStops.indexOf(stop) + 1),
    });
    return solutions
      .filter(({cost}) => cost <= maxCost)
      .map(({stopIndices}) => stopIndices.map(index => getItem(movableStops, index - 1)))
      .filter(stopOrder => !isPriced(search, stopOrder));
  }

  if (pricedOrders.length > 0) return runSolver(bestOrder ?? pricedOrders.at(-1));
  // The submitted order is worth refining only when a search from scratch cannot beat it.
  const candidates = await runSolver();
  return candidates.length === 0 && bestOrder ? runSolver(bestOrder) : candidates;
}

async function priceCandidate(search: TourSearch, stopOrder: StopOrder): Promise<void> {
  const {dependencies, input} = search;
  search.pricedOrders.push(stopOrder);
  try {
    const pricedTour = await priceTour(dependencies, {
      ...input,
      stops: applyStopOrder(input.stops, stopOrder),
    });
    recordExactLegs(search.legTable, pricedTour);
    if (pricedTour.violatedWindows.length > 0) search.lateTourCount++;
    if (isBetterTour(pricedTour, search.best)) search.best = pricedTour;
  } catch (error) {
    // Another order can be legal where this one is not, for example because of a night ban.
    if (!isRoutingRefusal(error)) throw error;
  }
}

async function runRounds(
  search: TourSearch,
  getCalibration: (search: TourSearch) => Calibration,
): Promise<void> {
  const {tour, legTable, timeBudget} = search;
  let expectedBreaks: ScheduledBreak[] = [];

  for (let round = 0; round < MAX_ROUND_COUNT && timeBudget.startRound(search.best.isFeasible); round++) {
    const model = {tour, legTable, calibration: getCalibration(search)};
    const candidates = await findCandidates(search, model, expectedBreaks);
    if (candidates.length === 0) return;

    const candidate = candidates.find(stopOrder => estimateTour(model, stopOrder).meetsWindows);
    if (candidate) {
      await priceCandidate(search, candidate);
    } else {
      // The breaks make every candidate late. They fall at about the same times in other tours.
      expectedBreaks = estimateTour(model, getItem(candidates, 0)).breaks;
    }
  }
}

/** Returns `submitted` unless it finds a feasible tour that is cheaper, or one at all where `submitted` is not. */
export async function findBestTour(context: SearchContext, submitted: PricedTour): Promise<PricedTour> {
  const search: TourSearch = {...context, best: submitted, pricedOrders: [], lateTourCount: 0};
  recordExactLegs(search.legTable, submitted);
  await runRounds(search, getExpectedCalibration);

  // A long route has too many legs to price all that look good without their tolls.
  const isSmallRoute = search.tour.movableStops.length <= MAX_EXACT_STOP_COUNT;
  if (isSmallRoute || !search.best.isFeasible) await runRounds(search, getOptimisticCalibration);
  return search.best;
}
