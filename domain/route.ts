import type {Cost} from './cost';
import type {Directions, RoutePreference} from './directions';
import type {LatLon} from './geometry';
import {getHazmatProfile, TUNNEL_CODES, type HazmatProfile} from './hazmat';
import type {OrderLoadsById, OrdersById} from './order';
import type {Place} from './place';
import type {DriverHours, ScheduledBreak} from './schedule';
import {isStopOpen, type RouteStop} from './stop';
import type {Instant} from './time';
import {MAX_LIGHT_VEHICLE_WEIGHT_T, type Vehicle} from './vehicle';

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
  /** The coordinates that were routed: the start, then each of `stopIds`. */
  points: LatLon[];
  directions: Directions;
  breaks: ScheduledBreak[];
  /** With waiting, service time and breaks. */
  durationMin: number;
  loadedKm: number;
  emptyKm: number;
  fuelPrice: FuelPriceQuote;
}

/** A route without its plan. The two are stored and synchronised apart, because a plan is large and changes rarely. */
export interface RouteRecord extends RouteFields {
  id: string;
  stops: RouteStop[];
  status: RouteStatus;
  startedAt: Instant | null;
  cancelledAt: Instant | null;
  planError: {code: string; stopId: string | null} | null;
  /** A driver who was offline during a reassignment or a removal can still report the stops that they served. */
  formerDriverIds: string[];
  formerOrderIds: string[];
  createdBy: string;
  /** The time of the last edit. Stop events and ETA reports are not edits. */
  updatedAt: Instant;
  /** The time of the last edit of each field that has changed since creation. */
  fieldUpdatedAt: Partial<Record<keyof RouteFields, Instant>>;
}

export interface Route extends RouteRecord {
  /** Null until the server has routed the stops, and when no legal route exists. */
  plan: RoutePlan | null;
}

export function isRouteLive({status}: Pick<Route, 'status'>): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

/** True for a trip to one address, without orders, that `userId` has created to drive themselves. */
export function isOwnTrip({createdBy, driverId, stops}: RouteRecord, userId: string): boolean {
  const destinations = stops.filter(({kind}) => kind !== 'fuel' && kind !== 'break');
  const hasOneAddress = destinations.length === 1 && destinations[0]?.kind === 'waypoint';
  return hasOneAddress && createdBy === userId && driverId === userId;
}

export function getNextOpenStop({stops}: Pick<Route, 'stops'>): RouteStop | undefined {
  return stops.find(isStopOpen);
}

export function getRouteOrderIds({stops}: Pick<Route, 'stops'>): string[] {
  return [...new Set(stops.flatMap(stop => stop.orderId ?? []))];
}

export function getRouteOrders<OrderType>(
  route: Pick<Route, 'stops'>,
  orders: ReadonlyMap<string, OrderType>,
): OrderType[] {
  return getRouteOrderIds(route).flatMap(orderId => orders.get(orderId) ?? []);
}

/** Combines the declared goods with every order of the route. The strictest tunnel code applies to all legs. */
export function getRouteHazmatProfile(
  route: Pick<Route, 'stops' | 'declaredHazmat'>,
  orders: OrderLoadsById,
): HazmatProfile {
  const profiles = [route.declaredHazmat, getHazmatProfile(getRouteOrders(route, orders))];
  return {
    hasHazmat: profiles.some(profile => profile.hasHazmat),
    tunnelCode: TUNNEL_CODES.find(code => profiles.some(profile => profile.tunnelCode === code)) ?? null,
    avoidWaterZones: profiles.some(profile => profile.avoidWaterZones),
  };
}

/** Returns the finished pickups whose goods `stops` have not delivered. */
export function getUndeliveredPickups({stops}: Pick<Route, 'stops'>): RouteStop[] {
  const doneStops = stops.filter(({status}) => status === 'done');
  const deliveredOrderIds = doneStops.flatMap(({kind, orderId}) => (kind === 'delivery' ? [orderId] : []));
  return doneStops.filter(({kind, orderId}) => kind === 'pickup' && !deliveredOrderIds.includes(orderId));
}

/** The goods of a failed delivery stay on board. */
function isOrderOnBoard({orderId, kind, status}: RouteStop, orders: OrdersById): boolean {
  const orderStatus = orderId === null ? undefined : orders.get(orderId)?.status;
  return orderStatus === 'in_transit' || (orderStatus === 'failed' && kind === 'pickup' && status === 'done');
}

/** Adds to the route's profile the orders that its vehicle has picked up on other routes and still carries. */
export function getOnBoardHazmatProfile(
  route: RouteRecord,
  routes: Iterable<RouteRecord>,
  orders: OrdersById,
): HazmatProfile {
  const onBoardStops = [...routes]
    .filter(({status, vehicleId}) => status === 'active' && vehicleId === route.vehicleId)
    .flatMap(({stops}) => stops)
    .filter(stop => isOrderOnBoard(stop, orders));
  return getRouteHazmatProfile({...route, stops: [...route.stops, ...onBoardStops]}, orders);
}

/** Returns null for a vehicle to which the driving-time rules do not apply. */
export function getInitialDrivenMin({grossWeightT}: Vehicle): number | null {
  return grossWeightT > MAX_LIGHT_VEHICLE_WEIGHT_T ? 0 : null;
}

/** Converts `RouteFields.drivenMin` to the hours with which a schedule starts. */
export function getDriverHours(drivenMin: number | null): DriverHours | null {
  if (drivenMin === null) return null;
  return {continuousDrivingMin: drivenMin, dailyDrivingMin: drivenMin, dutyMin: drivenMin};
}
