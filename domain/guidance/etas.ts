import {getItem, sumBy} from '../arrays';
import {findBanConflicts, type BanConflict} from '../banConflicts';
import {calculateSchedule, type DriverHours, type ScheduledBreak} from '../schedule';
import type {RouteStop, StopEta} from '../stop';
import {formatInstant, MINUTE_MS, type Instant} from '../time';
import {getLegStartOffsetM} from './course';
import {isSameStop, type ActiveLeg} from './itinerary';

export interface Forecast {
  etas: StopEta[];
  breaks: ScheduledBreak[];
  banConflicts: BanConflict[];
}

type ItineraryLeg = Pick<ActiveLeg, 'itinerary' | 'legIndex'>;

interface ForecastInput {
  offsetM: number;
  openStops: readonly RouteStop[];
  hours: DriverHours | null;
  nowMs: number;
}

function getRemainingDrivingMin({itinerary: {directions}, legIndex}: ItineraryLeg, offsetM: number): number {
  const legDurationsMin = directions.legs.slice(0, legIndex + 1).map((leg, index) => {
    const remainingKm = (leg.endOffsetM - Math.max(offsetM, getLegStartOffsetM(directions, index))) / 1000;
    return remainingKm > 0 ? leg.durationMin * Math.min(1, remainingKm / leg.distanceKm) : 0;
  });
  return sumBy(legDurationsMin, durationMin => durationMin);
}

function getRemainingServiceMin({arrivedAt, windowStart, serviceMin}: RouteStop, nowMs: number): number {
  if (!arrivedAt) return serviceMin;
  const serviceStartMs = Math.max(Date.parse(arrivedAt), Date.parse(windowStart ?? arrivedAt));
  return Math.max(0, serviceMin - Math.max(0, nowMs - serviceStartMs) / MINUTE_MS);
}

/** Lateness is rounded up too, so the displayed time and the displayed lateness agree. */
function roundUpToMinute(instant: Instant): Instant {
  return formatInstant(Math.ceil(Date.parse(instant) / MINUTE_MS) * MINUTE_MS);
}

/** Schedules the open stops as far as the itinerary connects them in their present order. */
export function calculateForecast(
  leg: ItineraryLeg,
  {offsetM, openStops, hours, nowMs}: ForecastInput,
): Forecast {
  const {itinerary, legIndex} = leg;
  const {legs, timedBans = []} = itinerary.directions;
  const unroutedIndex = openStops.findIndex(
    (stop, index) => !isSameStop(itinerary.stops[legIndex + index], stop),
  );
  const stops = (unroutedIndex === -1 ? openStops : openStops.slice(0, unroutedIndex)).map((stop, index) => ({
    ...stop,
    serviceMin: getRemainingServiceMin(stop, nowMs),
    endOffsetM: getItem(legs, legIndex + index).endOffsetM,
    legDurationMin:
      index === 0 ? getRemainingDrivingMin(leg, offsetM) : getItem(legs, legIndex + index).durationMin,
  }));

  const schedule = calculateSchedule(formatInstant(nowMs), stops, hours);
  const etas = schedule.stops.map(({eta}, index) => ({
    stopId: getItem(stops, index).id,
    eta: roundUpToMinute(eta),
  }));
  const banConflicts = findBanConflicts(timedBans, {start: {offsetM, timeMs: nowMs}, legs: stops, schedule});
  return {etas, breaks: schedule.breaks, banConflicts};
}
