import {getPlanStops} from '@domain/routePlan';
import {getLegLoads} from '@domain/routeRules';
import {getLatenessMin} from '@domain/schedule';
import {applyEtas, isStopOpen, type RouteStop} from '@domain/stop';
import type {Dependencies} from '../../dependencies';
import {
  calculatePlan,
  createPlan,
  createRouteRequest,
  type PlanInput,
  type PlanResult,
} from '../routes/calculatePlan';
import {calculateRouteWithLegTolls} from '../routing/calculateRoute';
import {getScore} from '../routing/choice/candidate';
import {nameRefusedStop} from './refusals';
import type {OptimizedPlan} from './schemas';

/** One order of the stops with its verified roads, tolls, traffic and breaks. */
export interface PricedTour extends PlanResult, Pick<OptimizedPlan, 'violatedWindows'> {
  stops: RouteStop[];
  legTollCosts: number[];
  isFeasible: boolean;
}

function listPointIds({stops}: PlanInput): (string | null)[] {
  return [null, ...getPlanStops(stops).map(stop => stop.id)];
}

export function previewPlan(dependencies: Dependencies, input: PlanInput): Promise<PlanResult> {
  return nameRefusedStop(calculatePlan(dependencies, input), listPointIds(input));
}

function findViolatedWindows(stops: readonly RouteStop[]): PricedTour['violatedWindows'] {
  return stops.flatMap(stop => {
    if (stop.status !== 'pending' || !stop.eta) return [];
    const latenessMin = getLatenessMin(stop.eta, stop);
    return latenessMin > 0 ? {stopId: stop.id, eta: stop.eta, latenessMin} : [];
  });
}

/** Legs that have been driven do not count. */
function isOverloaded({stops, orders, vehicle}: PlanInput): boolean {
  const planStops = getPlanStops(stops);
  const finishedCount = planStops.filter(stop => !isStopOpen(stop)).length;
  return getLegLoads(planStops, orders)
    .slice(finishedCount)
    .some(load => load.weightKg > vehicle.payloadKg);
}

export async function priceTour(dependencies: Dependencies, input: PlanInput): Promise<PricedTour> {
  const {stops} = input;
  const now = dependencies.clock.getNow().toISOString();
  const {directions, legTollCosts} = await nameRefusedStop(
    calculateRouteWithLegTolls(dependencies, createRouteRequest(input, now)),
    listPointIds(input),
  );
  const {plan, etas} = await createPlan(dependencies, input, directions, now);
  const violatedWindows = findViolatedWindows(applyEtas(stops, etas));
  const isFeasible = violatedWindows.length === 0 && !isOverloaded(input);
  return {stops, plan, etas, legTollCosts, violatedWindows, isFeasible};
}

/** Counts a toll of unknown price as expensive, so that exchanging a known toll for it is no saving. */
function getComparableCost({plan}: PricedTour): number {
  return plan.fuelCost + getScore(plan.directions, 'lowest_toll', 0);
}

export function isBetterTour(tour: PricedTour, other: PricedTour): boolean {
  if (!tour.isFeasible) return false;
  if (!other.isFeasible) return true;
  return tour.plan.totalCost < other.plan.totalCost && getComparableCost(tour) < getComparableCost(other);
}
