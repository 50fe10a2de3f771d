// Mutations that report what happens on the road. They are facts rather than edits, so they leave `updatedAt` alone.
import {createOrderStop, type Order, type OrderStatus} from '../order';
import {getRouteOrderIds, isRouteLive, type RouteRecord} from '../route';
import {deriveOrderFromRoute} from '../routeStatus';
import {applyEtas, isStopOpen, type RouteStop} from '../stop';
import {applyStopEvent} from '../stopEvent';
import {MutationError, type MutationContext, type MutationEffect, type MutationOfType} from './mutation';
import {canManageRoute, canReportProgress, requirePermission} from './permissions';
import {createRouteClosedError, createRouteEffect, removeOrderFromRoute, requireRoute} from './routeEffect';

/** When two routes report on one order, the status that is later in this list counts. */
const STATUS_PRECEDENCE: OrderStatus[] = ['draft', 'failed', 'planned', 'in_transit', 'delivered'];

export function requireReportableRoute(context: MutationContext, routeId: string): RouteRecord {
  const route = requireRoute(context, routeId);
  requirePermission(canReportProgress(context.actor, route), context.actor, `drive routeId ${routeId}`);
  return route;
}

/** Also finds an order that has been removed from the route or deleted. */
export function findStopOrder(
  context: MutationContext,
  route: RouteRecord,
  stopId: string,
): Order | undefined {
  const stop = route.stops.find(({id}) => id === stopId);
  return (stop ? getRouteOrderIds({stops: [stop]}) : route.formerOrderIds)
    .flatMap(orderId => context.orders.get(orderId) ?? context.deletedOrders.get(orderId) ?? [])
    .find(order => order.pickup.id === stopId || order.delivery.id === stopId);
}

function restoreOrderStops(stops: readonly RouteStop[], order: Order): RouteStop[] {
  const orderStops = [createOrderStop(order, 'pickup'), createOrderStop(order, 'delivery')];
  return [...stops.filter(stop => !isStopOpen(stop)), ...orderStops, ...stops.filter(isStopOpen)];
}

/** Returns an order to the route on which it was served while a dispatcher removed, replanned or deleted it. */
function reclaimOrder(context: MutationContext, route: RouteRecord, order: Order): MutationEffect {
  const {routes} = createRouteEffect(context, route);
  const servedOrder = deriveOrderFromRoute(order, route);
  if (STATUS_PRECEDENCE.indexOf(servedOrder.status) <= STATUS_PRECEDENCE.indexOf(order.status))
    return {routes};

  const otherRoutes =
    order.status === 'planned' ? removeOrderFromRoute(context, order.id, order.routeId) : [];
  return {routes: [...routes, ...otherRoutes], orders: [servedOrder]};
}

/** Starting an unassigned route assigns it to the actor. */
export function startRoute(
  context: MutationContext,
  {routeId, createdAt}: MutationOfType<'startRoute'>,
): MutationEffect {
  const {actor} = context;
  const route = requireReportableRoute(context, routeId);
  if (route.status === 'cancelled') throw createRouteClosedError(route);

  const driverId = route.driverId ?? (canManageRoute(actor, route) ? actor.id : null);
  if (route.startedAt !== null && route.driverId === driverId) return {};
  return createRouteEffect(context, {...route, driverId, startedAt: route.startedAt ?? createdAt});
}

export function recordStopEvent(
  context: MutationContext,
  {routeId, stopId, event, createdAt}: MutationOfType<'recordStopEvent'>,
): MutationEffect {
  const previousRoute = requireReportableRoute(context, routeId);
  const order = findStopOrder(context, previousRoute, stopId);
  const isOnRoute = previousRoute.stops.some(stop => stop.id === stopId);
  if (!isOnRoute && !order)
    throw new MutationError('not_found', `stopId ${stopId} is not on routeId ${routeId}`);
  if (!isOnRoute && event.type !== 'done') return {};

  const stops = order && !isOnRoute ? restoreOrderStops(previousRoute.stops, order) : previousRoute.stops;
  const route: RouteRecord = {
    ...previousRoute,
    stops: applyStopEvent(stops, stopId, event, createdAt),
    startedAt: previousRoute.startedAt ?? createdAt,
  };
  const isReclaimed = order && order.routeId !== routeId && event.type === 'done';
  return isReclaimed ? reclaimOrder(context, route, order) : createRouteEffect(context, route);
}

export function reportEtas(
  context: MutationContext,
  {routeId, etas}: MutationOfType<'reportEtas'>,
): MutationEffect {
  const route = requireReportableRoute(context, routeId);
  if (route.driverId !== context.actor.id || !isRouteLive(route)) return {};
  return {routes: [{...route, stops: applyEtas(route.stops, etas)}]};
}
