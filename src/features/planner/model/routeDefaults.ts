import {v4 as generateUuid} from 'uuid';
import type {Order} from '@domain/order';
import type {Place} from '@domain/place';
import type {Route} from '@domain/route';
import {createPlaceStop, type RouteStop} from '@domain/stop';
import {getReturnStop, isSameSite, type Tour} from './stopSequence';

export function createReturnStop(start: Place): RouteStop {
  const [name = start.address] = start.address.split(',');
  return createPlaceStop(generateUuid(), 'waypoint', {...start, name});
}

/** Returns an empty tour with the start and the return of the last route with orders that `userId` has planned. */
export function createDefaultTour(routes: readonly Route[], userId: string): Tour {
  const [latestRoute] = routes
    .filter(({createdBy, stops}) => createdBy === userId && stops.some(stop => stop.orderId))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
  if (!latestRoute) return {start: null, stops: []};
  const {start} = latestRoute;
  return {start, stops: getReturnStop(latestRoute) ? [createReturnStop(start)] : []};
}

/** Returns null unless all `orders` are picked up at one site. */
export function findSharedPickup([order, ...otherOrders]: readonly Order[]): Place | null {
  if (!order || otherOrders.some(other => !isSameSite(other.pickup, order.pickup))) return null;
  const {lat, lon, address, timeZone} = order.pickup;
  return {lat, lon, address, timeZone};
}
