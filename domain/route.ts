import type {Cost} from './cost';
import type {Directions, RoutePreference} from './directions';
import type {HazmatProfile} from './hazmat';
import type {Place} from './place';
import type {ScheduledBreak} from './schedule';
import type {RouteStop} from './stop';
import type {Instant} from './time';
import type {Vehicle} from './vehicle';

export const ROUTE_STATUSES = ['draft', 'assigned', 'active', 'completed', 'cancelled'] as const;
export type RouteStatus = (typeof ROUTE_STATUSES)[number];

/** The part of a route, apart from its stops, that a user edits. */
export interface RouteFields {
  vehicleId: string;
  driverId: string | null;
  start: Place;
  startAt: Instant;
  preference: RoutePreference;
  /** Dangerous goods on board that belong to no order of the route. */
  declaredHazmat: HazmatProfile;
  /** Driving time since the last break at `startAt`; null when no breaks are planned. */
  drivenMin: number | null;
}

export interface FuelPriceQuote {
  price: number;
  /** Null for the team's fallback price. */
  station: {name: string; updatedAt: Instant} | null;
}

/** The geometry and costs that the server has calculated for a route. */
export interface RoutePlan extends Cost {
  /** The vehicle and the load for which `directions` is legal. */
  vehicle: Vehicle;
  hazmat: HazmatProfile;
  /** `directions.legs[n]` ends at `stopIds[n]`. */
  stopIds: string[];
  directions: Directions;
  breaks: ScheduledBreak[];
  /** With waiting, service time and breaks. */
  durationMin: number;
  loadedKm: number;
  emptyKm: number;
  fuelPrice: FuelPriceQuote;
}

export interface Route extends RouteFields {
  id: string;
  stops: RouteStop[];
  status: RouteStatus;
  /** Null until the server has routed the stops, and when routing has failed. */
  plan: RoutePlan | null;
  planError: {code: string; stopId: string | null} | null;
  createdBy: string;
  updatedAt: Instant;
}
