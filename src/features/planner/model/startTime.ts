import {sumBy} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import type {RouteStop} from '@domain/stop';
import {formatInstant, HOUR_MS, MINUTE_MS, type Instant} from '@domain/time';

const ROUNDING_MS = 5 * MINUTE_MS;
const APPROACH_MS = 30 * MINUTE_MS;
/** Along the straight line, and slow enough to include the daily rests of a long trip. */
const ASSUMED_SPEED_KMH = 20;

/** Returns when loading can begin, or without a pickup window, when it must begin to meet the delivery window. */
function getLoadingTimeMs(pickup: RouteStop, stops: readonly RouteStop[]): number {
  if (pickup.windowStart) return Date.parse(pickup.windowStart);
  const delivery = stops.find(({kind, orderId}) => kind === 'delivery' && orderId === pickup.orderId);
  if (pickup.windowEnd || !delivery?.windowStart) return -Infinity;
  const drivingMs = (getDistanceM(pickup, delivery) / 1000 / ASSUMED_SPEED_KMH) * HOUR_MS;
  const totalLoadingMin = sumBy(stops, stop => (stop.kind === 'pickup' ? stop.serviceMin : 0));
  return Date.parse(delivery.windowStart) - drivingMs - totalLoadingMin * MINUTE_MS;
}

/** Returns `now` rounded up, or a later time if the windows of every order would make the vehicle wait. */
export function suggestStartTime(stops: readonly RouteStop[], now: Instant): Instant {
  const nowMs = Date.parse(now);
  const departuresMs = stops
    .filter(stop => stop.kind === 'pickup')
    .map(pickup => getLoadingTimeMs(pickup, stops) - APPROACH_MS);
  const startMs = departuresMs.length > 0 ? Math.max(nowMs, Math.min(...departuresMs)) : nowMs;
  return formatInstant(Math.ceil(startMs / ROUNDING_MS) * ROUNDING_MS);
}
