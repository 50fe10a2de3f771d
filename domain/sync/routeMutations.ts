import {createOrderStop} from '../order';
import {getRouteOrderIds, type RouteFields, type RouteRecord} from '../route';
import {createRouteStop, isOrderStopKind, type RouteStop, type RouteStopFields} from '../stop';
import {getLaterInstant} from '../time';
import {
  MutationError,
  type Actor,
  type MutationContext,
  type MutationEffect,
  type MutationOfType,
} from './mutation';
import {canDispatch, canManageRoute, getOrderViewerIds, requirePermission} from './permissions';
import {createRouteClosedError, createRouteEffect, requireRoute, requireValidRoute} from './routeEffect';
import {applyStopEdit, type StopEdit} from './stopEdits';

/** Takes a pickup or delivery from the current order, because the client's copy may be out of date. */
function resolveStop({actor, orders, routes}: MutationContext, stop: RouteStopFields): RouteStop {
  if (!isOrderStopKind(stop.kind)) return createRouteStop({...stop, orderId: null});

  const order = stop.orderId === null ? undefined : orders.get(stop.orderId);
  const orderRoute = order?.routeId ? routes.get(order.routeId) : undefined;
  const viewerIds = order ? getOrderViewerIds(order, orderRoute ? [orderRoute] : []) : [];
  if (!order || !(canDispatch(actor) || viewerIds.includes(actor.id)))
    throw new MutationError('order_not_found', `orderId ${stop.orderId} does not exist`, {name: stop.name});
  return createOrderStop(order, stop.kind);
}

function applyStopEdits(
  context: MutationContext,
  stops: RouteStop[],
  edits: readonly StopEdit[],
): RouteStop[] {
  return edits
    .map(edit => (edit.type === 'insertStop' ? {...edit, stop: resolveStop(context, edit.stop)} : edit))
    .reduce(applyStopEdit, stops);
}

/** The assigned driver decides how a route is driven, but not who drives it or what it carries. */
function isDriverEdit(actor: Actor, previousRoute: RouteRecord, route: RouteRecord): boolean {
  const serializeLoad = ({stops, declaredHazmat: {hasHazmat, tunnelCode, avoidWaterZones}}: RouteRecord) =>
    JSON.stringify([getRouteOrderIds({stops}).sort(), hasHazmat, tunnelCode, avoidWaterZones]);
  return route.driverId === actor.id && serializeLoad(route) === serializeLoad(previousRoute);
}

/** Throws if someone has edited one of the mutation's fields later. Edits of different fields do not conflict. */
function getFieldUpdatedAt(
  {fieldUpdatedAt}: RouteRecord,
  {fields, createdAt}: MutationOfType<'updateRoute'>,
): RouteRecord['fieldUpdatedAt'] {
  const fieldNames = Object.keys(fields) as (keyof RouteFields)[];
  const supersededName = fieldNames.find(name => createdAt < (fieldUpdatedAt[name] ?? createdAt));
  if (supersededName)
    throw new MutationError(
      'superseded',
      `createdAt ${createdAt} precedes the last edit of ${supersededName}`,
    );
  return {...fieldUpdatedAt, ...Object.fromEntries(fieldNames.map(name => [name, createdAt]))};
}

export function createRoute(
  context: MutationContext,
  {routeId, fields, stops, createdAt}: MutationOfType<'createRoute'>,
): MutationEffect {
  const {actor} = context;
  if (context.routes.has(routeId))
    throw new MutationError('validation_failed', `routeId ${routeId} already exists`);

  const route: RouteRecord = {
    ...fields,
    id: routeId,
    stops: stops.map(stop => resolveStop(context, stop)),
    status: 'draft',
    startedAt: null,
    cancelledAt: null,
    planError: null,
    formerDriverIds: [],
    formerOrderIds: [],
    createdBy: actor.id,
    updatedAt: createdAt,
    fieldUpdatedAt: {},
  };
  requirePermission(canManageRoute(actor, route), actor, `assign driverId ${route.driverId}`);
  requireValidRoute(context, route);
  return createRouteEffect(context, route);
}

/** Applies all fields and stop edits or none, and checks the rules once, on the result. */
export function updateRoute(
  context: MutationContext,
  mutation: MutationOfType<'updateRoute'>,
): MutationEffect {
  const {actor} = context;
  const {routeId, fields, stopEdits, createdAt} = mutation;
  const previousRoute = requireRoute(context, routeId);
  const canEdit = canManageRoute(actor, previousRoute) || previousRoute.driverId === actor.id;
  requirePermission(canEdit, actor, `edit routeId ${routeId}`);
  if (previousRoute.cancelledAt !== null || previousRoute.status === 'completed')
    throw createRouteClosedError(previousRoute);

  const route: RouteRecord = {
    ...previousRoute,
    ...fields,
    stops: applyStopEdits(context, previousRoute.stops, stopEdits),
    updatedAt: getLaterInstant(previousRoute.updatedAt, createdAt),
    fieldUpdatedAt: getFieldUpdatedAt(previousRoute, mutation),
  };
  const isPermitted = canManageRoute(actor, route) || isDriverEdit(actor, previousRoute, route);
  requirePermission(isPermitted, actor, `change the driver or the load of routeId ${routeId}`);
  requireValidRoute(context, route);
  return createRouteEffect(context, route);
}

export function cancelRoute(
  context: MutationContext,
  {routeId, createdAt}: MutationOfType<'cancelRoute'>,
): MutationEffect {
  const route = requireRoute(context, routeId);
  requirePermission(canManageRoute(context.actor, route), context.actor, `cancel routeId ${routeId}`);
  if (route.status === 'completed') throw createRouteClosedError(route);
  return route.cancelledAt === null ? createRouteEffect(context, {...route, cancelledAt: createdAt}) : {};
}
