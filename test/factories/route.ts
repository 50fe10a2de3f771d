import {randomUUID} from 'node:crypto';
import {getItem, sumBy} from '@domain/arrays';
import {calculateCost} from '@domain/cost';
import type {Directions} from '@domain/directions';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {NO_HAZMAT} from '@domain/hazmat';
import {createOrderStop, type Order} from '@domain/order';
import {encodePolyline} from '@domain/polyline';
import type {Route, RoutePlan, RouteRecord} from '@domain/route';
import {getPlanStops, getRoutingInput} from '@domain/routePlan';
import {getRouteStatus} from '@domain/routeStatus';
import {calculateSchedule} from '@domain/schedule';
import {createRouteStop, type RouteStop} from '@domain/stop';
import {indexById} from '@domain/sync/protocol';
import type {Vehicle} from '@domain/vehicle';
import {buildManeuver} from './drive';
import {buildStop} from './order';
import {TEST_NOW} from './time';
import {buildVehicle} from './vehicle';

export function buildRouteStop(overrides: Partial<RouteStop> = {}): RouteStop {
  const stop = createRouteStop({...buildStop(), kind: 'waypoint', orderId: null, name: 'Westhafen'});
  return {...stop, ...overrides};
}

/** Connects `points` with straight lines, driven at 60 km/h. */
export function buildStraightDirections(points: LatLon[]): Directions {
  let endOffsetM = 0;
  const legs = points.slice(1).map((point, index) => {
    const startOffsetM = endOffsetM;
    endOffsetM += getDistanceM(getItem(points, index), point);
    const distanceKm = (endOffsetM - startOffsetM) / 1000;
    const maneuvers = [buildManeuver('depart', startOffsetM), buildManeuver('arrive', endOffsetM)];
    return {distanceKm, durationMin: distanceKm, trafficDelayMin: 0, endOffsetM, shortfallM: 0, maneuvers};
  });
  return {
    polyline: encodePolyline(points),
    startGapM: 0,
    distanceKm: sumBy(legs, leg => leg.distanceKm),
    durationMin: sumBy(legs, leg => leg.durationMin),
    tollCost: 0,
    tolls: [],
    hazards: [],
    speedLimits: [],
    drivingBans: [],
    hasLiveTraffic: false,
    legs,
  };
}

export function buildPlan(
  route: RouteRecord,
  {
    orders = [],
    vehicle = buildVehicle({id: route.vehicleId}),
    ...overrides
  }: Partial<RoutePlan> & {orders?: Order[]} = {},
): RoutePlan {
  const input = getRoutingInput(route, indexById(orders), vehicle);
  const directions = overrides.directions ?? buildStraightDirections(input.points);
  return {
    ...input,
    ...calculateCost({...directions, fuelLPer100: vehicle.fuelLPer100, fuelPrice: 1.8}),
    directions,
    breaks: [],
    durationMin: directions.durationMin + sumBy(route.stops, stop => stop.serviceMin),
    loadedKm: 0,
    emptyKm: directions.distanceKm,
    fuelPrice: {price: 1.8, station: null},
    ...overrides,
  };
}

function addMissingEtas(route: RouteRecord, {directions, stopIds}: RoutePlan): RouteStop[] {
  const scheduleStops = getPlanStops(route.stops).map((stop, index) => ({
    ...stop,
    legDurationMin: directions.legs[index]?.durationMin ?? 0,
  }));
  const schedule = calculateSchedule(route.startAt, scheduleStops, null);
  return route.stops.map(stop => ({
    ...stop,
    eta: stop.eta ?? schedule.stops[stopIds.indexOf(stop.id)]?.eta ?? null,
  }));
}

/** The stops default to the pickup and delivery of each of `orders`, or to one waypoint. */
export function buildRoute({
  orders = [],
  vehicle,
  ...overrides
}: Partial<Route> & {orders?: Order[]; vehicle?: Vehicle} = {}): Route {
  const orderStops = orders.flatMap(order => [
    createOrderStop(order, 'pickup'),
    createOrderStop(order, 'delivery'),
  ]);
  const fields = {
    id: randomUUID(),
    vehicleId: vehicle?.id ?? randomUUID(),
    driverId: null,
    start: {address: 'Depotstraße 1, Berlin', lat: 52.5, lon: 13.4, timeZone: 'Europe/Berlin'},
    startAt: TEST_NOW,
    preference: 'fastest' as const,
    declaredHazmat: NO_HAZMAT,
    drivenMin: null,
    stops: orders.length > 0 ? orderStops : [buildRouteStop()],
    startedAt: overrides.status === 'active' ? TEST_NOW : null,
    cancelledAt: overrides.status === 'cancelled' ? TEST_NOW : null,
    planError: null,
    formerDriverIds: [],
    formerOrderIds: [],
    createdBy: randomUUID(),
    updatedAt: TEST_NOW,
    fieldUpdatedAt: {},
    ...overrides,
  };
  const route = {status: getRouteStatus(fields), ...fields};
  const plan = overrides.plan === undefined ? buildPlan(route, {orders, vehicle}) : overrides.plan;
  return {...route, plan, stops: plan ? addMissingEtas(route, plan) : route.stops};
}
