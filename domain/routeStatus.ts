import type {Order, OrderStatus} from './order';
import type {RouteRecord, RouteStatus} from './route';
import {isStopOpen, type OrderStopKind} from './stop';

export function getRouteStatus(
  route: Pick<RouteRecord, 'stops' | 'driverId' | 'startedAt' | 'cancelledAt'>,
): RouteStatus {
  // A route loses its last stops when its only order is deleted.
  if (route.cancelledAt !== null || route.stops.length === 0) return 'cancelled';
  if (!route.stops.some(isStopOpen)) return 'completed';
  if (route.startedAt !== null) return 'active';
  return route.driverId === null ? 'draft' : 'assigned';
}

/** Returns the status that the stops of `route` give the order. */
function getOrderStatus(route: RouteRecord, orderId: string): OrderStatus {
  const getStopStatus = (kind: OrderStopKind) =>
    route.stops.find(stop => stop.orderId === orderId && stop.kind === kind)?.status;
  const deliveryStatus = getStopStatus('delivery');
  const isPickedUp = getStopStatus('pickup') === 'done';

  if (deliveryStatus === undefined) return 'draft';
  if (deliveryStatus === 'done') return 'delivered';
  if (deliveryStatus === 'failed') return 'failed';
  if (route.cancelledAt !== null) return isPickedUp ? 'failed' : 'draft';
  return isPickedUp ? 'in_transit' : 'planned';
}

/** Returns `order` with the status that `route` gives it; the same object if nothing changes. */
export function deriveOrderFromRoute(order: Order, route: RouteRecord): Order {
  const status = getOrderStatus(route, order.id);
  const routeId = status === 'draft' ? null : route.id;
  return status === order.status && routeId === order.routeId ? order : {...order, status, routeId};
}
