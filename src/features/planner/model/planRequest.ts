import type {OrdersById} from '@domain/order';
import {getRouteOrders} from '@domain/route';
import {getPlanStops} from '@domain/routePlan';
import {getLaterInstant} from '@domain/time';
import type {Schemas} from '@/shared/api/types';
import type {RouteDraft} from './useRouteDraft';

export type PlanRequest = Schemas['PlanDraft'];

/** The violations despite which the server calculates a plan. */
const PREVIEWABLE_ISSUE_CODES = ['vehicle_not_hazmat_capable', 'payload_exceeded', 'order_already_planned'];

/** Returns null for a draft that cannot be routed. */
export function createPlanRequest(
  {route, completeFields, stops, issues, openedAt}: RouteDraft,
  ordersById: OrdersById,
): PlanRequest | null {
  if (!completeFields || issues.some(({code}) => !PREVIEWABLE_ISSUE_CODES.includes(code))) return null;
  const {driverId, startAt, ...fields} = completeFields;
  const planStops = getPlanStops(stops);
  return {
    fields: {...fields, startAt: getLaterInstant(startAt, openedAt), startedAt: route?.startedAt},
    // Without the ETA, a driver's ETA report does not change the request.
    stops: planStops.map(({eta, arrivedAt, failNote, ...stop}) => stop),
    orders: getRouteOrders({stops: planStops}, ordersById).map(({id, weightKg, hazardClass, tunnelCode}) => ({
      id,
      weightKg,
      hazardClass,
      tunnelCode,
    })),
  };
}
