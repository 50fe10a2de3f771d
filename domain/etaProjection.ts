import type {BanConflict} from './banConflicts';
import type {Leg} from './directions';
import {calculateForecast} from './guidance/etas';
import {getPlanItinerary} from './guidance/itinerary';
import {getDriverHours, isRouteLive, type Route} from './route';
import {calculateSchedule} from './schedule';
import {isStopOpen, type RouteStop} from './stop';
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

/** Derives the position on `leg` from the time that remains until the ETA of its stop. */
function estimateOffsetM(leg: Leg, {status, eta}: RouteStop, now: Date): number {
  const remainingMin = eta ? (Date.parse(eta) - now.getTime()) / MINUTE_MS : Infinity;
  if (status === 'arrived' || remainingMin <= 0) return leg.endOffsetM;
  return leg.endOffsetM - Math.min(1, remainingMin / leg.durationMin) * leg.distanceKm * 1000;
}

/** Returns the bans that the rest of the plan meets from `now`, or null while the planned times still hold. */
export function projectBanConflicts(route: Route, now: Date): BanConflict[] | null {
  const {plan} = route;
  const isActive = route.status === 'active';
  if (!plan || (!isActive && now.getTime() <= Date.parse(route.startAt))) return null;

  const openStops = route.stops.filter(isStopOpen);
  const [nextStop] = openStops;
  const legIndex = plan.stopIds.findIndex(stopId => stopId === nextStop?.id);
  const leg = plan.directions.legs[legIndex];
  if (!nextStop || !leg) return [];

  const offsetM = isActive ? estimateOffsetM(leg, nextStop, now) : 0;
  return calculateForecast(
    {itinerary: getPlanItinerary(plan), legIndex},
    {offsetM, openStops, hours: getDriverHours(route.drivenMin), nowMs: now.getTime()},
  ).banConflicts;
}
