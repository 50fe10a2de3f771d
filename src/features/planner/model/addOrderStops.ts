import {createOrderStop, type Order, type OrdersById} from '@domain/order';
import {getRouteOrderIds} from '@domain/route';
import {getLegLoads} from '@domain/routeRules';
import type {RouteStop} from '@domain/stop';
import {isSameSite, omitReturnStop, type Tour} from './stopSequence';

interface LoadLimit {
  payloadKg: number;
  ordersById: OrdersById;
}

function canLoadTogether(stop: RouteStop, pickup: RouteStop): boolean {
  const hasSameWindow = stop.windowStart === pickup.windowStart && stop.windowEnd === pickup.windowEnd;
  return stop.kind === 'pickup' && stop.status === 'pending' && hasSameWindow && isSameSite(stop, pickup);
}

function addOrder(stops: RouteStop[], order: Order, {payloadKg, ordersById}: LoadLimit): RouteStop[] {
  const pickup = createOrderStop(order, 'pickup');
  const delivery = createOrderStop(order, 'delivery');
  const appendedStops = [...stops, pickup, delivery];
  const sharedIndex = stops.map(stop => canLoadTogether(stop, pickup)).lastIndexOf(true);
  if (sharedIndex === -1) return appendedStops;
  const groupedStops = [
    ...stops.slice(0, sharedIndex + 1),
    pickup,
    ...stops.slice(sharedIndex + 1),
    delivery,
  ];
  const isOverloaded = getLegLoads(groupedStops, ordersById).some(load => load.weightKg > payloadKg);
  return isOverloaded ? appendedStops : groupedStops;
}

/**
 * Appends each order's pickup and delivery. A pickup joins a pending one with the same site and window instead,
 * if the payload permits. A return to the start stays last.
 */
export function addOrderStops(tour: Tour, orders: readonly Order[], limit: LoadLimit): RouteStop[] {
  const presentOrderIds = getRouteOrderIds(tour);
  const outboundStops = omitReturnStop(tour);
  const extendedStops = orders
    .filter(order => !presentOrderIds.includes(order.id))
    .reduce((stops, order) => addOrder(stops, order, limit), outboundStops);
  return [...extendedStops, ...tour.stops.slice(outboundStops.length)];
}
