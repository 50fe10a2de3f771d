import {getItem, sumBy} from '@domain/arrays';
import {calculateSchedule, type ScheduledBreak, type ScheduleStop} from '@domain/schedule';
import type {RouteStop} from '@domain/stop';
import {estimateLeg, type Calibration, type LegTable} from './legTable';
import type {RemainingTour, TourPoint} from './remainingTour';

/** Estimates tours without the routing engine. */
export interface TourModel {
  tour: RemainingTour;
  legTable: LegTable;
  calibration: Calibration;
}

export interface Arc {
  /** Fuel and tolls. */
  cost: number;
  legDurationMin: number;
}

export interface TourEstimate {
  cost: number;
  breaks: ScheduledBreak[];
  meetsWindows: boolean;
}

export function estimateArc({tour, legTable, calibration}: TourModel, from: TourPoint, to: RouteStop): Arc {
  const {distanceKm, durationMin, tollCost} = estimateLeg(legTable, calibration, from, to);
  const delayMin = from === tour.origin && to !== tour.nextStop ? tour.elapsedMin : 0;
  return {cost: distanceKm * tour.fuelCostPerKm + tollCost, legDurationMin: durationMin + delayMin};
}

/** Adds to each of `stops` the arc that leads to it, beginning at the tour's origin. */
export function addArcs(model: TourModel, stops: readonly RouteStop[]): (ScheduleStop & Arc)[] {
  return stops.map((stop, index) => ({
    ...stop,
    ...estimateArc(model, stops[index - 1] ?? model.tour.origin, stop),
  }));
}

/** `stopOrder` is an order of the movable stops. */
export function estimateTour(model: TourModel, stopOrder: readonly RouteStop[]): TourEstimate {
  const {leadingStops, returnStop, departAt, driverHours} = model.tour;
  const stops = [...leadingStops, ...stopOrder, ...(returnStop ? [returnStop] : [])];
  const arcs = addArcs(model, stops);
  const schedule = calculateSchedule(departAt, arcs, driverHours);
  const meetsWindows = stops.every(
    (stop, index) => stop.status === 'arrived' || getItem(schedule.stops, index).windowStatus !== 'late',
  );
  return {cost: sumBy(arcs, arc => arc.cost), breaks: schedule.breaks, meetsWindows};
}
