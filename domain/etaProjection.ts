import {getDriverHours, isRouteLive, type Route} from './route';
import {calculateSchedule} from './schedule';
import type {RouteStop} from './stop';
import {formatInstant, MINUTE_MS} from './time';

function scheduleFromNow(route: Route, now: Date): RouteStop[] {
  const {plan, stops} = route;
  const legDurationsMin = stops.map(
    stop => plan?.directions.legs[plan.stopIds.indexOf(stop.id)]?.durationMin,
  );
  if (legDurationsMin.includes(undefined)) return stops;

  const scheduleStops = stops.map((stop, index) => ({...stop, legDurationMin: legDurationsMin[index] ?? 0}));
  const schedule = calculateSchedule(now.toISOString(), scheduleStops, getDriverHours(route.drivenMin));
  return stops.map((stop, index) => ({...stop, eta: schedule.stops[index]?.eta ?? null}));
}

/** Delays the pending stops. Waiting for a window absorbs the delay. */
export function postponeEtas(stops: readonly RouteStop[], initialDelayMs: number): RouteStop[] {
  let delayMs = initialDelayMs;
  return stops.map(stop => {
    if (delayMs < MINUTE_MS || stop.status !== 'pending' || !stop.eta) return stop;
    const etaMs = Date.parse(stop.eta);
    const eta = formatInstant(etaMs + delayMs);
    if (stop.windowStart) delayMs -= Math.max(0, Date.parse(stop.windowStart) - etaMs);
    return {...stop, eta};
  });
}

/** Moves the first pending ETA to `now` if it has passed. */
function postponeOverdueEtas(stops: RouteStop[], now: Date): RouteStop[] {
  const firstEta = stops.find(stop => stop.status === 'pending')?.eta;
  return postponeEtas(stops, firstEta ? now.getTime() - Date.parse(firstEta) : 0);
}

/**
 * Returns the stops with ETAs that are still attainable at `now`. The stored ETAs assume a departure at
 * `startAt`, and are refreshed only during guidance.
 */
export function projectStopEtas(route: Route, now: Date): RouteStop[] {
  if (!isRouteLive(route)) return route.stops;
  if (route.status === 'active') return postponeOverdueEtas(route.stops, now);
  return now.getTime() > Date.parse(route.startAt) ? scheduleFromNow(route, now) : route.stops;
}
