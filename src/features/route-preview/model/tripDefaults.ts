import type {TunnelCode} from '@domain/hazmat';
import type {OrdersById} from '@domain/order';
import {getRouteHazmatProfile, getUndeliveredPickups, type Route} from '@domain/route';

interface TripDefaults {
  /** Null for the user's default vehicle. */
  vehicleId: string | null;
  tunnelCode: TunnelCode | null;
}

const NO_DEFAULTS: TripDefaults = {vehicleId: null, tunnelCode: null};

/**
 * A trip during an active route is made with its vehicle and dangerous goods. After the driver's last route, its
 * declared and undelivered dangerous goods are assumed to be still on board.
 */
export function getTripDefaults(routes: readonly Route[], orders: OrdersById, userId: string): TripDefaults {
  const getStartedMs = ({startedAt}: Route) => Date.parse(startedAt ?? '');
  const startedRoutes = routes
    .filter(({driverId, startedAt}) => driverId === userId && startedAt !== null)
    .sort((first, second) => getStartedMs(second) - getStartedMs(first));
  const route = startedRoutes.find(({status}) => status === 'active') ?? startedRoutes[0];
  if (!route) return NO_DEFAULTS;

  const isActive = route.status === 'active';
  const stops = isActive ? route.stops : getUndeliveredPickups(route);
  const {tunnelCode} = getRouteHazmatProfile({...route, stops}, orders);
  return isActive || tunnelCode ? {vehicleId: route.vehicleId, tunnelCode} : NO_DEFAULTS;
}
