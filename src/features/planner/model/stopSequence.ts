// Pure edits of the stop list of a route that is being planned.
import {getItem} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {findReturnStop} from '@domain/optimization';
import {createOrderStop, type OrdersById} from '@domain/order';
import type {Place} from '@domain/place';
import {isOrderStopKind, isStopOpen, type RouteStop} from '@domain/stop';
import type {StopEdit} from '@domain/sync/stopEdits';

export interface Tour {
  start: Place | null;
  stops: RouteStop[];
}

// A company, its street address and its gate have different coordinates.
const MAX_SITE_DISTANCE_M = 150;

export function isSameSite(first: LatLon, second: LatLon): boolean {
  return getDistanceM(first, second) <= MAX_SITE_DISTANCE_M;
}

export function getReturnStop({start, stops}: Tour): RouteStop | null {
  return start && findReturnStop({start, stops});
}

export function omitReturnStop(tour: Tour): RouteStop[] {
  const returnStop = getReturnStop(tour);
  return tour.stops.filter(stop => stop !== returnStop);
}

/** Returns the stop with `stopId` and the other stop of its order. */
function getPairedStops(stops: readonly RouteStop[], stopId: string): RouteStop[] {
  const orderId = stops.find(stop => stop.id === stopId)?.orderId;
  return stops.filter(stop => (orderId ? stop.orderId === orderId : stop.id === stopId));
}

export function canRemoveStop(stops: readonly RouteStop[], stopId: string): boolean {
  return getPairedStops(stops, stopId).every(isStopOpen);
}

export function removeStop(stops: readonly RouteStop[], stopId: string): RouteStop[] {
  const removedStops = getPairedStops(stops, stopId);
  return stops.filter(stop => !removedStops.includes(stop));
}

export function isStopMovable(tour: Tour, stop: RouteStop): boolean {
  return stop.status === 'pending' && stop !== getReturnStop(tour);
}

function hasDeliveryBeforePickup(stops: readonly RouteStop[], stopId: string): boolean {
  return getPairedStops(stops, stopId)[0]?.kind === 'delivery';
}

type MoveResult = {outcome: 'moved'; stops: RouteStop[]} | {outcome: 'unchanged' | 'delivery_before_pickup'};

/** Clamps `toIndex` to the range of the movable stops. */
export function moveStop(tour: Tour, fromIndex: number, toIndex: number): MoveResult {
  const movedStop = getItem(tour.stops, fromIndex);
  if (!isStopMovable(tour, movedStop)) return {outcome: 'unchanged'};

  const movableFlags = tour.stops.map(stop => isStopMovable(tour, stop));
  const index = Math.min(Math.max(toIndex, movableFlags.indexOf(true)), movableFlags.lastIndexOf(true));
  if (index === fromIndex) return {outcome: 'unchanged'};

  const stops = tour.stops.filter(stop => stop !== movedStop);
  stops.splice(index, 0, movedStop);
  return hasDeliveryBeforePickup(stops, movedStop.id)
    ? {outcome: 'delivery_before_pickup'}
    : {outcome: 'moved', stops};
}

/** Sorts the open stops by their index in `stopIds`, after the finished stops. */
export function sortOpenStops(stops: readonly RouteStop[], stopIds: readonly string[]): RouteStop[] {
  const openStops = stops
    .filter(isStopOpen)
    .sort((first, second) => stopIds.indexOf(first.id) - stopIds.indexOf(second.id));
  return [...stops.filter(stop => !isStopOpen(stop)), ...openStops];
}

/**
 * Adapts unsaved edits to concurrent changes. An added order follows its edits and its deletion, and an order
 * that has been picked up stays on the route.
 */
export function rebaseStopEdits(
  edits: readonly StopEdit[],
  savedStops: readonly RouteStop[],
  orders: OrdersById,
): StopEdit[] {
  return edits.flatMap((edit): StopEdit[] => {
    if (edit.type === 'removeStop') return canRemoveStop(savedStops, edit.stopId) ? [edit] : [];
    if (edit.type === 'moveStop') return [edit];

    const {kind, orderId} = edit.stop;
    if (orderId === null || !isOrderStopKind(kind)) return [edit];
    const order = orders.get(orderId);
    return order ? [{...edit, stop: createOrderStop(order, kind)}] : [];
  });
}
