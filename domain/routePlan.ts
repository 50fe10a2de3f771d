import type {LatLon} from './geometry';
import type {OrderLoadsById} from './order';
import {getRouteHazmatProfile, type Route, type RoutePlan} from './route';
import {isStopOpen, type RouteStop} from './stop';
import {getVehicleProfile, type Vehicle} from './vehicle';

/** What determines the roads that a plan may use. */
type RoutingInput = Pick<RoutePlan, 'vehicle' | 'hazmat' | 'stopIds' | 'points'>;

/**
 * Returns the stops that a plan connects: the finished ones, then the open ones. A delivery whose pickup has
 * failed is never visited. Finishing stops in their planned order leaves the sequence unchanged.
 */
export function getPlanStops(stops: readonly RouteStop[]): RouteStop[] {
  const visitedStops = stops.filter(stop => !isStopOpen(stop) && stop.failReason !== 'pickup_failed');
  return [...visitedStops, ...stops.filter(isStopOpen)];
}

export function getRoutingInput(
  route: Pick<Route, 'start' | 'stops' | 'declaredHazmat'>,
  orders: OrderLoadsById,
  vehicle: Vehicle,
): RoutingInput {
  const stops = getPlanStops(route.stops);
  return {
    vehicle,
    hazmat: getRouteHazmatProfile(route, orders),
    stopIds: stops.map(stop => stop.id),
    points: [route.start, ...stops].map(({lat, lon}): LatLon => ({lat, lon})),
  };
}

/** Equal inputs give equal text, whatever the order of their properties. */
export function serializeRoutingInput({vehicle, hazmat, stopIds, points}: RoutingInput): string {
  return JSON.stringify([
    getVehicleProfile(vehicle),
    [hazmat.hasHazmat, hazmat.tunnelCode, hazmat.avoidWaterZones],
    stopIds,
    points.map(({lat, lon}) => [lat, lon]),
  ]);
}

/** True when the plan is missing, or was calculated for another vehicle profile, hazmat profile or other stops. */
export function isPlanStale(route: Route, orders: OrderLoadsById, vehicle: Vehicle): boolean {
  if (!route.plan) return true;
  return serializeRoutingInput(route.plan) !== serializeRoutingInput(getRoutingInput(route, orders, vehicle));
}
