// A change requests a plan under the team's lock. The plan is calculated after the commit, and stored under the lock
// again unless its input has changed meanwhile.
import type {OrdersById} from '@domain/order';
import {getRouteHazmatProfile, getRouteOrderIds, type RouteRecord} from '@domain/route';
import {getPlanStops, getRoutingInput, serializeRoutingInput} from '@domain/routePlan';
import {applyEtas, isStopOpen, type RouteStop} from '@domain/stop';
import {indexById} from '@domain/sync/protocol';
import {SECOND_MS} from '@domain/time';
import type {Vehicle} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {hashText} from '../../hash';
import {ApiError} from '../../http/apiError';
import {listOrders} from '../orders/repository';
import {createRouteChange, recordChanges, runTeamTransaction, type TeamTransaction} from '../sync/changeLog';
import {findTeamRow} from '../teams/repository';
import {findVehicle} from '../vehicles/repository';
import {calculatePlan, type PlanResult} from './calculatePlan';
import {PLAN_DETAIL_RETENTION_MS} from './compactPlans';
import {
  deletePlan,
  findPlanRequest,
  listDuePlanRequests,
  updatePlanDueAt,
  updatePlanInputHash,
  upsertPlan,
  type RouteKey,
} from './planRepository';
import {upsertRoute} from './repository';

export const PLAN_RETRY_DELAY_MS = 10 * SECOND_MS;
// No calculation starts after this time, so that a request stays within the app's timeout. The job does the rest.
const CALCULATION_BUDGET_MS = 5 * SECOND_MS;
const MAX_JOB_ROUTE_COUNT = 200;
const UNAVAILABLE_CODE = 'service_unavailable';

type PlanError = NonNullable<RouteRecord['planError']>;

function getRetryTime(now: Date): Date {
  return new Date(now.getTime() + PLAN_RETRY_DELAY_MS);
}

/** Progress, ETAs and the driver are left out, so that they cause no new plan. */
function hashPlanInput(route: RouteRecord, orders: OrdersById, vehicle: Vehicle): Buffer {
  const routingInput = serializeRoutingInput(getRoutingInput(route, orders, vehicle));
  const stopTimes = getPlanStops(route.stops).map(stop => [stop.windowStart, stop.serviceMin]);
  return hashText(
    JSON.stringify([routingInput, stopTimes, vehicle, route.startAt, route.preference, route.drivenMin]),
  );
}

/** Requests a plan if its input has changed, and returns whether it did. */
export async function requestPlan(
  {db, teamId, now}: TeamTransaction,
  route: RouteRecord,
  orders: OrdersById,
  vehicle: Vehicle | undefined,
): Promise<boolean> {
  const inputHash = vehicle && route.status !== 'cancelled' ? hashPlanInput(route, orders, vehicle) : null;
  const isChanged = await updatePlanInputHash(db, teamId, route.id, inputHash, getRetryTime(now));
  return isChanged && inputHash !== null;
}

async function tryCalculatePlan(
  dependencies: Dependencies,
  teamId: string,
  route: RouteRecord,
): Promise<PlanResult | PlanError> {
  const {db, logger} = dependencies;
  const team = await findTeamRow(db, teamId);
  const vehicle = await findVehicle(db, teamId, route.vehicleId);
  const orders = indexById(await listOrders(db, teamId, getRouteOrderIds(route)));
  if (!team || !vehicle) return {code: 'vehicle_not_found', stopId: null};
  if (getRouteHazmatProfile(route, orders).hasHazmat && !vehicle.hazmatCapable)
    return {code: 'vehicle_unsuitable', stopId: null};

  try {
    return await calculatePlan(dependencies, {team, fields: route, stops: route.stops, orders, vehicle});
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) {
      // stopIndex 0 is the start.
      const stop = getPlanStops(route.stops)[Number(error.details?.stopIndex) - 1];
      return {code: error.code, stopId: stop?.id ?? null};
    }
    logger.warn({err: error, routeId: route.id}, 'Plan calculation failed and will be retried');
    return {code: UNAVAILABLE_CODE, stopId: null};
  }
}

async function storePlan(
  transaction: TeamTransaction,
  route: RouteRecord,
  {plan, etas}: PlanResult,
): Promise<void> {
  const {db, teamId, now} = transaction;
  await upsertPlan(db, teamId, route.id, plan, new Date(now.getTime() + PLAN_DETAIL_RETENTION_MS));
  await upsertRoute(db, teamId, {...route, stops: applyEtas(route.stops, etas), planError: null});
  await updatePlanDueAt(db, teamId, route.id, null);
  await recordChanges(transaction, [createRouteChange('routes', route), createRouteChange('plans', route)]);
}

function clearOpenEtas(stops: readonly RouteStop[]): RouteStop[] {
  return stops.map(stop => (isStopOpen(stop) ? {...stop, eta: null} : stop));
}

/** While the engine is unavailable the previous plan stays, and the app decides whether it is still legal. */
async function storePlanError(
  transaction: TeamTransaction,
  route: RouteRecord,
  planError: PlanError,
): Promise<void> {
  const {db, teamId, now} = transaction;
  const isTemporary = planError.code === UNAVAILABLE_CODE;
  await updatePlanDueAt(db, teamId, route.id, isTemporary ? getRetryTime(now) : null);
  if (isTemporary && route.planError?.code === UNAVAILABLE_CODE) return;

  const stops = isTemporary ? route.stops : clearOpenEtas(route.stops);
  await upsertRoute(db, teamId, {...route, stops, planError});
  await recordChanges(transaction, [createRouteChange('routes', route)]);
  if (isTemporary) return;
  await deletePlan(db, teamId, route.id);
  await recordChanges(transaction, [createRouteChange('plans', route)]);
}

async function processPlanRequest(
  dependencies: Dependencies,
  teamId: string,
  routeId: string,
): Promise<void> {
  const request = await findPlanRequest(dependencies.db, teamId, routeId);
  if (!request) return;
  const outcome = await tryCalculatePlan(dependencies, teamId, request.route);

  await runTeamTransaction(dependencies, teamId, async transaction => {
    const currentRequest = await findPlanRequest(transaction.db, teamId, routeId);
    if (!currentRequest?.inputHash.equals(request.inputHash)) return;
    if ('plan' in outcome) await storePlan(transaction, currentRequest.route, outcome);
    else await storePlanError(transaction, currentRequest.route, outcome);
  });
}

async function processWithinBudget(dependencies: Dependencies, requests: readonly RouteKey[]): Promise<void> {
  const deadlineMs = performance.now() + CALCULATION_BUDGET_MS;
  for (const {teamId, routeId} of requests) {
    if (performance.now() > deadlineMs) return;
    await processPlanRequest(dependencies, teamId, routeId);
  }
}

/** Calculates the plans that a committed transaction has requested. */
export function processPlanRequests(
  dependencies: Dependencies,
  teamId: string,
  routeIds: readonly string[],
): Promise<void> {
  return processWithinBudget(
    dependencies,
    [...new Set(routeIds)].map(routeId => ({teamId, routeId})),
  );
}

/** Calculates the plans that are left over after an outage, a restart or a large batch. */
export async function processDuePlanRequests(dependencies: Dependencies): Promise<void> {
  const {db, clock} = dependencies;
  await processWithinBudget(dependencies, await listDuePlanRequests(db, clock.getNow(), MAX_JOB_ROUTE_COUNT));
}
