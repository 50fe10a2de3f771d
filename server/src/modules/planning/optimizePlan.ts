import {roundToCents} from '@domain/cost';
import {MAX_OPTIMIZED_STOP_COUNT, partitionStops, type OptimizationOutcome} from '@domain/optimization';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import type {PlanInput} from '../routes/calculatePlan';
import {loadLegTable} from './legTable';
import {priceTour, type PricedTour} from './priceTour';
import {createRemainingTour} from './remainingTour';
import type {OptimizedPlan} from './schemas';
import {startTimeBudget} from './timeBudget';
import {findBestTour} from './tourSearch';

function assertStopCount(stopCount: number): void {
  const max = MAX_OPTIMIZED_STOP_COUNT;
  if (stopCount <= max) return;
  throw new ApiError(
    422,
    'too_many_stops_to_optimize',
    `At most ${max} stops can be reordered, got ${stopCount}`,
    {max},
  );
}

function getOutcome(submitted: PricedTour, best: PricedTour): OptimizationOutcome {
  if (best === submitted) return submitted.isFeasible ? 'unchanged' : 'infeasible';
  return submitted.isFeasible ? 'cheaper' : 'repaired';
}

function createResponse(submitted: PricedTour, best: PricedTour): OptimizedPlan {
  const {stops, plan, etas, violatedWindows} = best;
  const saving = {
    totalCost: roundToCents(submitted.plan.totalCost - plan.totalCost),
    distanceKm: submitted.plan.directions.distanceKm - plan.directions.distanceKm,
    durationMin: submitted.plan.durationMin - plan.durationMin,
  };
  const stopIds = stops.map(stop => stop.id);
  return {outcome: getOutcome(submitted, best), stopIds, plan, etas, saving, violatedWindows};
}

/** Minimizes fuel plus tolls under the windows, pickup before delivery, and the payload. Stores nothing. */
export async function optimizePlan(dependencies: Dependencies, input: PlanInput): Promise<OptimizedPlan> {
  const stopCount = partitionStops({start: input.fields.start, stops: input.stops}).movableStops.length;
  assertStopCount(stopCount);
  if (stopCount < 2) {
    const onlyTour = await priceTour(dependencies, input);
    return createResponse(onlyTour, onlyTour);
  }

  const timeBudget = startTimeBudget(dependencies.clock, stopCount);
  const [submitted, legTable] = await Promise.all([
    priceTour(dependencies, input),
    loadLegTable(dependencies, input),
  ]);
  const tour = createRemainingTour(input, submitted.plan, dependencies.clock.getNow());
  return createResponse(
    submitted,
    await findBestTour({dependencies, input, tour, legTable, timeBudget}, submitted),
  );
}
