import {getItem, sumBy} from '@domain/arrays';
import {getPlanStops} from '@domain/routePlan';
import {getLegLoads} from '@domain/routeRules';
import {calculateSchedule, type ScheduledBreak} from '@domain/schedule';
import type {RouteStop} from '@domain/stop';
import {MINUTE_MS, type Instant} from '@domain/time';
import type {PlanInput} from '../routes/calculatePlan';
import {addArcs, estimateArc, type Arc, type TourModel} from './estimateTour';
import {UNBOUNDED, type TourProblem} from './solver/problem';

const FREE_ARC: Arc = {cost: 0, legDurationMin: 0};

/** Whole grams add up without rounding errors, which could exceed an exactly filled payload. */
function convertToGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

function getDemand({orders}: PlanInput, {kind, orderId}: RouteStop): number {
  const weightG = convertToGrams(orders.get(orderId ?? '')?.weightKg ?? 0);
  return kind === 'delivery' ? -weightG : weightG;
}

/** The payload without the goods that no movable stop unloads, such as those of a failed delivery. */
function getCapacity(input: PlanInput, movableStops: readonly RouteStop[]): number {
  const planStops = getPlanStops(input.stops);
  const {weightKg} = getItem(
    getLegLoads(planStops, input.orders),
    planStops.indexOf(getItem(movableStops, 0)),
  );
  const finalLoadG = convertToGrams(weightKg) + sumBy(movableStops, stop => getDemand(input, stop));
  return convertToGrams(input.vehicle.payloadKg) - finalLoadG;
}

function findPairs(stops: readonly RouteStop[]): TourProblem['pairs'] {
  return stops.flatMap(({kind, orderId}, index): TourProblem['pairs'] => {
    if (kind !== 'delivery' || orderId === null) return [];
    const pickupIndex = stops.findIndex(other => other.kind === 'pickup' && other.orderId === orderId);
    return pickupIndex === -1 ? [] : [[pickupIndex + 1, index + 1]];
  });
}

/** Returns the minutes from `departAt` to `instant` on a clock that stands still during `breaks`. */
function getWorkingTimeMin(departAt: Instant, instant: Instant, breaks: readonly ScheduledBreak[]): number {
  const getMinutesSince = (start: Instant) => (Date.parse(instant) - Date.parse(start)) / MINUTE_MS;
  const breakTimeMin = sumBy(breaks, ({startsAt, durationMin}) =>
    Math.min(durationMin, Math.max(0, getMinutesSince(startsAt))),
  );
  return getMinutesSince(departAt) - breakTimeMin;
}

/**
 * Stop index n of the problem is `movableStops[n - 1]`. The solver knows no breaks, so `expectedBreaks` are cut out
 * of its time axis, which brings the later windows forward.
 */
export function createProblem(
  input: PlanInput,
  model: TourModel,
  expectedBreaks: readonly ScheduledBreak[],
): TourProblem {
  const {origin, departAt, leadingStops, movableStops, returnStop} = model.tour;
  const convertInstant = (instant: Instant | null | undefined, fallback: number) =>
    instant ? getWorkingTimeMin(departAt, instant, expectedBreaks) : fallback;

  const ends = {
    windowStart: calculateSchedule(departAt, addArcs(model, leadingStops), null).durationMin,
    windowEnd: convertInstant(returnStop?.windowEnd, UNBOUNDED),
    serviceTime: 0,
    demand: 0,
  };
  const stops = movableStops.map(stop => ({
    windowStart: convertInstant(stop.windowStart, 0),
    windowEnd: convertInstant(stop.windowEnd, UNBOUNDED),
    serviceTime: stop.serviceMin,
    demand: getDemand(input, stop),
  }));
  const arcs = [leadingStops.at(-1) ?? origin, ...movableStops].map(from =>
    [returnStop, ...movableStops].map(to => (to ? estimateArc(model, from, to) : FREE_ARC)),
  );

  return {
    stops: [ends, ...stops],
    costs: arcs.map(row => row.map(arc => arc.cost)),
    durations: arcs.map(row => row.map(arc => arc.legDurationMin)),
    pairs: findPairs(movableStops),
    capacity: getCapacity(input, movableStops),
  };
}
