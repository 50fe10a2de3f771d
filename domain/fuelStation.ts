import type {FuelPrices} from './cost';
import {postponeEtas} from './etaProjection';
import type {Place} from './place';
import {getLatenessMin} from './schedule';
import type {RouteStop} from './stop';
import {MINUTE_MS, type Instant} from './time';
import type {FuelType} from './vehicle';

/** The greatest straight-line distance of a station from the route. */
export const FUEL_CORRIDOR_RADIUS_M = 5000;

const REFUELLING_MIN = 15;
const CHARGING_MIN = 45;

/** A fuel station or charger, as seen from one route. */
export interface FuelStation extends Place {
  id: string;
  /** Empty when the map has neither a name nor a brand. */
  name: string;
  /** Holds the vehicle's fuel type if that has a fresh price. */
  prices: Partial<FuelPrices>;
  updatedAt: Instant | null;
  /** Driven distance from the vehicle. */
  distanceKm: number;
  /** Driving that a stop here adds to the route. */
  detourKm: number;
  detourMin: number;
  /** The station lies on the leg that leads to this stop. */
  beforeStopId: string;
}

export interface LateStop {
  name: string;
  latenessMin: number;
}

export function getFuelServiceMin(fuelType: FuelType): number {
  return fuelType === 'electric' ? CHARGING_MIN : REFUELLING_MIN;
}

/** Returns the stops that miss their window only because of `delayMin` on the leg to `beforeStopId`. */
export function findNewlyLateStops(
  stops: readonly RouteStop[],
  beforeStopId: string,
  delayMin: number,
): LateStop[] {
  const firstIndex = stops.findIndex(stop => stop.id === beforeStopId);
  if (firstIndex < 0) return [];

  const getStopLatenessMin = (stop: RouteStop) => (stop.eta ? getLatenessMin(stop.eta, stop) : 0);
  const lateStopIds = new Set(stops.filter(stop => getStopLatenessMin(stop) > 0).map(stop => stop.id));
  return postponeEtas(stops.slice(firstIndex), delayMin * MINUTE_MS)
    .filter(stop => getStopLatenessMin(stop) > 0 && !lateStopIds.has(stop.id))
    .map(stop => ({name: stop.name, latenessMin: getStopLatenessMin(stop)}));
}
