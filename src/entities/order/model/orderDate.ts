import type {Order} from '@domain/order';
import type {Instant} from '@domain/time';
import {getCachedDayIndex} from './cachedDayIndex';

/** `dayIndex` is the result of `getLocalDayIndex`. Both are null for an order without a date. */
export interface OrderDate {
  epochMs: number | null;
  dayIndex: number | null;
}

/** Dates an order by its first window, or else by `fallback`. */
export function getOrderDate(order: Order, fallback?: Instant): OrderDate {
  const stop = [order.pickup, order.delivery].find(({windowStart, windowEnd}) => windowStart ?? windowEnd);
  const instant = stop?.windowStart ?? stop?.windowEnd ?? fallback;
  if (!instant) return {epochMs: null, dayIndex: null};
  const epochMs = Date.parse(instant);
  return {epochMs, dayIndex: getCachedDayIndex(epochMs, (stop ?? order.pickup).timeZone)};
}
