import {getNextOpenStop} from '@domain/route';
import {isStopOpen} from '@domain/stop';
import type {Member} from '@/entities/user/model/member';
import type {StopContext} from './useRouteStop';

/** Returns what `member` may do at a stop. Everyone but the route's driver only reads it. */
export function getStopActions({route, stop, order}: StopContext, {user, isReadOnly}: Member) {
  const isDriver = route.driverId === user.id && route.status !== 'cancelled';
  const isBlockedByTrial = isDriver && isReadOnly && route.startedAt === null;
  const pickup = route.stops.find(other => other.kind === 'pickup' && other.orderId === stop.orderId);
  const isAwaitingPickup = stop.kind === 'delivery' && pickup?.status !== 'done';
  // A failed stop can be served after all, until its order is planned on another route.
  const isRetryable = stop.status === 'failed' && order?.routeId === route.id;
  const canComplete = isDriver && !isBlockedByTrial && !isAwaitingPickup && (isStopOpen(stop) || isRetryable);

  return {
    canComplete,
    canFail: canComplete && isStopOpen(stop) && order !== undefined,
    canNavigate: canComplete && stop.status === 'pending' && getNextOpenStop(route) === stop,
    isBlockedByTrial,
    openPickup: isDriver && isAwaitingPickup && isStopOpen(stop) ? pickup : undefined,
  };
}
