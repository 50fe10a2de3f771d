import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {partitionStops, type StopPartition} from '@domain/optimization';
import {getDriverHours, type RoutePlan} from '@domain/route';
import {getPlanStops} from '@domain/routePlan';
import type {DriverHours} from '@domain/schedule';
import {isStopOpen, type RouteStop} from '@domain/stop';
import {MINUTE_MS, type Instant} from '@domain/time';
import {getDepartureTime, getRoutedStops, type PlanInput} from '../routes/calculatePlan';

/** A stop, or with `id` null the start of the route. */
export type TourPoint = LatLon & {id: string | null};

/** The part of a route that is still to be driven. */
export interface RemainingTour extends StopPartition {
  origin: TourPoint;
  departAt: Instant;
  /** The stop to which the vehicle has been driving for `elapsedMin`. Any other is reached that much later. */
  nextStop: RouteStop;
  elapsedMin: number;
  driverHours: DriverHours | null;
  fuelCostPerKm: number;
}

/** Returns the last finished stop, or the start. */
export function findOrigin({fields, stops}: PlanInput): TourPoint {
  return getPlanStops(stops).findLast(stop => !isStopOpen(stop)) ?? {...fields.start, id: null};
}

/** `plan` belongs to `input`, which must have an open stop. */
export function createRemainingTour(input: PlanInput, plan: RoutePlan, now: Date): RemainingTour {
  const {fields, stops, vehicle} = input;
  const departAt = getDepartureTime(fields, getRoutedStops(stops, plan.directions), now.toISOString());
  return {
    ...partitionStops({start: fields.start, stops}),
    origin: findOrigin(input),
    departAt,
    nextStop: getItem(stops.filter(isStopOpen), 0),
    elapsedMin: fields.startedAt ? Math.max(0, now.getTime() - Date.parse(departAt)) / MINUTE_MS : 0,
    driverHours: getDriverHours(fields.drivenMin),
    fuelCostPerKm: (vehicle.fuelLPer100 / 100) * plan.fuelPrice.price,
  };
}

/** Fills the positions of the movable stops with `stopOrder`. */
export function applyStopOrder(stops: readonly RouteStop[], stopOrder: readonly RouteStop[]): RouteStop[] {
  let nextIndex = 0;
  return stops.map(stop => (stopOrder.includes(stop) ? getItem(stopOrder, nextIndex++) : stop));
}
