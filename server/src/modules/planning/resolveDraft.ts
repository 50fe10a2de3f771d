import {getPlanStops} from '@domain/routePlan';
import {validateRoute} from '@domain/routeRules';
import {createRouteStop, isOrderStopKind, type RouteStop} from '@domain/stop';
import {indexById} from '@domain/sync/protocol';
import type {ValidationIssue} from '@domain/validation';
import type {Database} from '../../db/database';
import {ApiError} from '../../http/apiError';
import type {PlanInput} from '../routes/calculatePlan';
import type {Team} from '../teams/schemas';
import {findVehicle} from '../vehicles/repository';
import type {PlanDraft} from './schemas';

function convertStop(stop: PlanDraft['stops'][number]): RouteStop {
  return {...createRouteStop(stop), ...stop, orderId: isOrderStopKind(stop.kind) ? stop.orderId : null};
}

/** A saved route cannot have these faults, because it derives its stops from the orders and their events. */
function validateDraftStops(stops: readonly RouteStop[]): ValidationIssue[] {
  if (getPlanStops(stops).length === 0) return [{path: ['stops'], code: 'stops_required'}];
  return stops.flatMap(({kind, orderId, name}, index) => {
    const isRepeated = stops.findIndex(other => other.orderId === orderId && other.kind === kind) < index;
    return orderId && isRepeated ? {path: ['stops', index], code: 'duplicate_stop', params: {name}} : [];
  });
}

/** Refuses a draft whose stops form no tour. The vehicle's rules are left to Save, so that an overload can be previewed. */
export async function resolveDraft(db: Database, team: Team, draft: PlanDraft): Promise<PlanInput> {
  const {fields} = draft;
  const stops = draft.stops.map(convertStop);
  const orders = indexById(draft.orders.map(order => ({...order, status: 'draft' as const, routeId: null})));

  const [issue] = [...validateRoute({...fields, stops}, orders, undefined), ...validateDraftStops(stops)];
  if (issue)
    throw new ApiError(422, issue.code, `${issue.path.join('.')} violates ${issue.code}`, issue.params);

  const vehicle = await findVehicle(db, team.id, fields.vehicleId);
  if (!vehicle) throw new ApiError(404, 'vehicle_not_found', `vehicleId ${fields.vehicleId} does not exist`);
  return {team, fields, stops, orders, vehicle};
}
