import type {RouteStop} from '@domain/stop';
import {formatInstant, getLaterInstant, MINUTE_MS, type Instant} from '@domain/time';

/** The time during which a route occupies its vehicle and its driver. */
export interface RoutePeriod {
  startAt: Instant;
  /** Null while no stop has an ETA. */
  endAt: Instant | null;
}

function getDepartureTime({finishedAt, eta, windowStart, serviceMin}: RouteStop): Instant | null {
  if (finishedAt || !eta) return finishedAt;
  return formatInstant(Date.parse(getLaterInstant(eta, windowStart ?? eta)) + serviceMin * MINUTE_MS);
}

export function getRoutePeriod(startAt: Instant, stops: readonly RouteStop[]): RoutePeriod {
  const departureTimes = stops.flatMap(stop => getDepartureTime(stop) ?? []);
  return {startAt, endAt: departureTimes.length > 0 ? departureTimes.reduce(getLaterInstant) : null};
}

export function doPeriodsOverlap(first: RoutePeriod, second: RoutePeriod): boolean {
  if (!first.endAt || !second.endAt) return false;
  return first.startAt < second.endAt && second.startAt < first.endAt;
}
