import {hasRole} from '../account';
import type {Order} from '../order';
import type {Pod} from '../pod';
import type {RouteRecord} from '../route';
import {MutationError, type Actor} from './mutation';

type RouteOwnership = Pick<RouteRecord, 'createdBy' | 'driverId'>;

export function canDispatch(actor: Actor): boolean {
  return hasRole(actor.role, 'dispatcher');
}

/** Returns the users who see the route whatever their role. Dispatchers see everything. */
export function getRouteViewerIds({createdBy, driverId}: RouteOwnership): string[] {
  return driverId === null || driverId === createdBy ? [createdBy] : [createdBy, driverId];
}

/** `routes` are the routes that hold a stop of the order. */
export function getOrderViewerIds(
  order: Pick<Order, 'createdBy'>,
  routes: readonly RouteOwnership[],
): string[] {
  return [...new Set([order.createdBy, ...routes.flatMap(getRouteViewerIds)])];
}

/** The driver who captured a POD keeps it when the route is reassigned. */
export function getPodViewerIds(pod: Pod, route: RouteOwnership, order: Order | undefined): string[] {
  const viewerIds = order ? getOrderViewerIds(order, [route]) : getRouteViewerIds(route);
  return pod.capturedBy === null ? viewerIds : [...new Set([...viewerIds, pod.capturedBy])];
}

export function canEditOrder(actor: Actor, order: Pick<Order, 'createdBy'>): boolean {
  return canDispatch(actor) || order.createdBy === actor.id;
}

/** A driver manages a route that they have created, until a dispatcher assigns it to someone else. */
export function canManageRoute(actor: Actor, route: RouteOwnership): boolean {
  return canDispatch(actor) || getRouteViewerIds(route).every(userId => userId === actor.id);
}

export function canReportProgress(actor: Actor, route: RouteRecord): boolean {
  return (
    canManageRoute(actor, route) || route.driverId === actor.id || route.formerDriverIds.includes(actor.id)
  );
}

export function requirePermission(isPermitted: boolean, actor: Actor, action: string): void {
  if (!isPermitted)
    throw new MutationError('forbidden', `User ${actor.id} with role ${actor.role} may not ${action}`);
}
