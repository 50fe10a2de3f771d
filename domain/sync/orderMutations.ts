import {isOrderDeletable, validateOrder, type Order} from '../order';
import {getRouteOrders, isRouteLive, type RouteRecord} from '../route';
import {isOrderStopKind, isStopOpen} from '../stop';
import {MutationError, type MutationContext, type MutationEffect, type MutationOfType} from './mutation';
import {canEditOrder, requirePermission} from './permissions';
import {indexById} from './protocol';
import {removeOrderFromRoute, requireValidRoute} from './routeEffect';

function requireEditableOrder({actor}: MutationContext, order: Order, createdAt: string): void {
  requirePermission(canEditOrder(actor, order), actor, `edit orderId ${order.id}`);
  if (createdAt < order.updatedAt)
    throw new MutationError('superseded', `createdAt ${createdAt} precedes updatedAt ${order.updatedAt}`);
}

/** Copies an edited order to its open stops. A finished stop keeps the address that was served. */
function updateOrderStops(context: MutationContext, order: Order): RouteRecord[] {
  const previousRoute = order.routeId === null ? undefined : context.routes.get(order.routeId);
  if (!previousRoute || !isRouteLive(previousRoute)) return [];

  const stops = previousRoute.stops.map(stop =>
    stop.orderId === order.id && isOrderStopKind(stop.kind) && isStopOpen(stop)
      ? {...stop, ...order[stop.kind], name: order.customer}
      : stop,
  );
  const route = {...previousRoute, stops};
  requireValidRoute(context, route, indexById([...getRouteOrders(route, context.orders), order]));
  return [route];
}

/** Creates or replaces an order. An edit that is later than the order's deletion restores it. */
export function saveOrder(
  context: MutationContext,
  {orderId, fields, createdAt}: MutationOfType<'saveOrder'>,
): MutationEffect {
  const issues = validateOrder(fields);
  if (issues.length > 0)
    throw new MutationError('validation_failed', `fields of orderId ${orderId} are invalid`, {issues});

  const previousOrder = context.orders.get(orderId) ?? context.deletedOrders.get(orderId);
  if (!previousOrder) {
    const createdBy = context.actor.id;
    return {
      orders: [{...fields, id: orderId, status: 'draft', routeId: null, createdBy, updatedAt: createdAt}],
    };
  }

  requireEditableOrder(context, previousOrder, createdAt);
  const {status, routeId, createdBy} = previousOrder;
  const order: Order = {
    ...fields,
    id: orderId,
    // Routes and stop events refer to these IDs.
    pickup: {...fields.pickup, id: previousOrder.pickup.id},
    delivery: {...fields.delivery, id: previousOrder.delivery.id},
    status,
    routeId,
    createdBy,
    updatedAt: createdAt,
  };
  return {orders: [order], routes: updateOrderStops(context, order)};
}

export function deleteOrder(
  context: MutationContext,
  {orderId, createdAt}: MutationOfType<'deleteOrder'>,
): MutationEffect {
  const order = context.orders.get(orderId);
  if (!order) return {};
  requireEditableOrder(context, order, createdAt);
  if (!isOrderDeletable(order))
    throw new MutationError('order_not_deletable', `orderId ${orderId} has status ${order.status}`);

  return {
    deletedOrders: [{...order, status: 'draft', routeId: null, updatedAt: createdAt}],
    routes: removeOrderFromRoute(context, orderId, order.routeId),
  };
}
