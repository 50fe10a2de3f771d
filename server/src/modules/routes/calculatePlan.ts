import {getItem, sumBy} from '@domain/arrays';
import {calculateCost} from '@domain/cost';
import type {Directions} from '@domain/directions';
import type {OrderLoadsById} from '@domain/order';
import {getDriverHours, type RouteFields, type RoutePlan} from '@domain/route';
import {getPlanStops, getRoutingInput} from '@domain/routePlan';
import {getLegLoads} from '@domain/routeRules';
import {calculateSchedule, type ScheduleStop} from '@domain/schedule';
import {isStopOpen, type RouteStop, type StopEta} from '@domain/stop';
import {formatInstant, getLaterInstant, MINUTE_MS, type Instant} from '@domain/time';
import {getVehicleProfile, type Vehicle} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {calculateRoute} from '../routing/calculateRoute';
import type {RequestStop, RouteRequest} from '../routing/schemas';
import type {Team} from '../teams/schemas';
import {getFuelPrice} from './fuelPrice';

export interface PlanInput {
  team: Pick<Team, 'fuelPrices'>;
  /** `startedAt` is set for a route that is under way. */
  fields: Omit<RouteFields, 'vehicleId' | 'driverId'> & {startedAt?: Instant | null};
  stops: RouteStop[];
  orders: OrderLoadsById;
  vehicle: Vehicle;
}

export interface PlanResult {
  plan: RoutePlan;
  /** One for each open stop. */
  etas: StopEta[];
}

type RoutedStop = RouteStop & ScheduleStop;

/** The remaining legs start at `now`, so that their time bans are checked for the present. */
function createRequestStops(planStops: RouteStop[], now: Instant): RequestStop[] {
  const lastFinishedIndex = planStops.findIndex(isStopOpen) - 1;
  return planStops.map((stop, index) => {
    const {lat, lon, serviceMin, windowStart, finishedAt} = stop;
    if (isStopOpen(stop)) return {lat, lon, serviceMin, windowStart};
    return {lat, lon, serviceMin: 0, windowStart: index === lastFinishedIndex ? now : finishedAt};
  });
}

/** Under way, the vehicle left when its last stop was finished, but it reaches the next one no earlier than `now`. */
export function getDepartureTime(
  {startAt, startedAt}: PlanInput['fields'],
  stops: RoutedStop[],
  now: Instant,
): Instant {
  if (!startedAt) return startAt;
  const nextLegMs = (stops.find(isStopOpen)?.legDurationMin ?? 0) * MINUTE_MS;
  const finishTimes = stops.flatMap(stop => stop.finishedAt ?? []);
  return [startedAt, ...finishTimes, formatInstant(Date.parse(now) - nextLegMs)].reduce(getLaterInstant);
}

function calculateEtas(fields: PlanInput['fields'], stops: RoutedStop[], now: Instant): StopEta[] {
  const openStops = stops.filter(isStopOpen);
  const schedule = calculateSchedule(
    getDepartureTime(fields, stops, now),
    openStops,
    getDriverHours(fields.drivenMin),
  );
  return openStops.map((stop, index) => ({stopId: stop.id, eta: getItem(schedule.stops, index).eta}));
}

export function createRouteRequest(
  {team, fields, stops, orders, vehicle}: PlanInput,
  now: Instant,
): RouteRequest {
  const {points, hazmat} = getRoutingInput({...fields, stops}, orders, vehicle);
  const planStops = getPlanStops(stops);
  const isOnFirstLeg = Boolean(fields.startedAt) && planStops.every(isStopOpen);
  return {
    stops: [getItem(points, 0), ...createRequestStops(planStops, now)],
    vehicle: getVehicleProfile(vehicle),
    ...hazmat,
    departAt: isOnFirstLeg ? now : (fields.startedAt ?? fields.startAt),
    preference: fields.preference,
    fuelCostPerKm: (vehicle.fuelLPer100 / 100) * team.fuelPrices[vehicle.fuelType],
    driverHours: getDriverHours(fields.drivenMin),
  };
}

/** Returns the stops of a plan, each with the duration of the leg that leads to it. */
export function getRoutedStops(stops: readonly RouteStop[], {legs}: Directions): RoutedStop[] {
  return getPlanStops(stops).map((stop, index) => ({
    ...stop,
    legDurationMin: getItem(legs, index).durationMin,
  }));
}

/** Adds the schedule and the costs to the `directions` of `createRouteRequest`. */
export async function createPlan(
  dependencies: Dependencies,
  {team, fields, stops, orders, vehicle}: PlanInput,
  directions: Directions,
  now: Instant,
): Promise<PlanResult> {
  const routedStops = getRoutedStops(stops, directions);
  const startAt = fields.startedAt ?? fields.startAt;
  const {breaks, durationMin} = calculateSchedule(startAt, routedStops, getDriverHours(fields.drivenMin));
  const legLoads = getLegLoads(routedStops, orders);
  const sumDistanceKm = (isLoaded: boolean) =>
    sumBy(
      directions.legs.filter((_leg, index) => getItem(legLoads, index).isLoaded === isLoaded),
      leg => leg.distanceKm,
    );
  const fuelPrice = await getFuelPrice(dependencies, {team, vehicle, directions});

  const plan: RoutePlan = {
    ...getRoutingInput({...fields, stops}, orders, vehicle),
    ...calculateCost({...directions, fuelLPer100: vehicle.fuelLPer100, fuelPrice: fuelPrice.price}),
    directions,
    breaks,
    durationMin,
    loadedKm: sumDistanceKm(true),
    emptyKm: sumDistanceKm(false),
    fuelPrice,
  };
  return {plan, etas: calculateEtas(fields, routedStops, now)};
}

/**
 * Routes and costs the whole tour, finished stops included, and stores nothing. Throws the errors of
 * `calculateRoute`. Do not call it while holding the team's lock.
 */
export async function calculatePlan(dependencies: Dependencies, input: PlanInput): Promise<PlanResult> {
  const now = dependencies.clock.getNow().toISOString();
  const {alternatives, timeSavedMin, ...directions} = await calculateRoute(
    dependencies,
    createRouteRequest(input, now),
  );
  return createPlan(dependencies, input, directions, now);
}
