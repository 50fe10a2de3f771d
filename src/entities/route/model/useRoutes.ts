import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {HazmatProfile} from '@domain/hazmat';
import {
  getOnBoardHazmatProfile,
  getRouteHazmatProfile,
  isRouteLive,
  type Route,
  type RouteRecord,
} from '@domain/route';
import {isPlanStale} from '@domain/routePlan';
import type {Vehicle} from '@domain/vehicle';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import type {EntityMaps} from '@/shared/sync/entityMaps';
import {useSyncState} from '@/shared/sync/useSync';

const routesByRecord = new WeakMap<RouteRecord, Route>();

/** Returns the same object for as long as neither the record nor its plan changes. */
function joinPlan(record: RouteRecord, plans: EntityMaps['plans']): Route {
  const plan = plans.get(record.id) ?? null;
  const cachedRoute = routesByRecord.get(record);
  if (cachedRoute?.plan === plan) return cachedRoute;
  const route = {...record, plan};
  routesByRecord.set(record, route);
  return route;
}

/** Returns the routes that the user may see, earliest start first. */
export function useRoutes(): Route[] {
  const records = useSyncState(state => state.entities.routes);
  const plans = useSyncState(state => state.entities.plans);
  return useMemo(
    () =>
      [...records.values()]
        .map(record => joinPlan(record, plans))
        .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt)),
    [plans, records],
  );
}

export function useRoute(routeId: string | null | undefined): Route | undefined {
  return useSyncState(({entities}) => {
    const record = routeId ? entities.routes.get(routeId) : undefined;
    return record && joinPlan(record, entities.plans);
  });
}

/** Returns the user's live routes: the active ones, most recently started first, then the others by start time. */
export function useAssignedRoutes(): Route[] {
  const routes = useRoutes();
  const userId = useMember().user.id;
  return useMemo(() => {
    const getStartedMs = ({startedAt}: Route) => (startedAt ? Date.parse(startedAt) : 0);
    return routes
      .filter(route => route.driverId === userId && isRouteLive(route))
      .sort((first, second) => getStartedMs(second) - getStartedMs(first));
  }, [routes, userId]);
}

export function useRouteHazmatProfile(route: Pick<Route, 'stops' | 'declaredHazmat'>): HazmatProfile {
  return useSyncState(useShallow(state => getRouteHazmatProfile(route, state.entities.orders)));
}

export function useOnBoardHazmatProfile(route: Route): HazmatProfile {
  return useSyncState(
    useShallow(({entities}) => getOnBoardHazmatProfile(route, entities.routes.values(), entities.orders)),
  );
}

/** Returns the fleet's current version of the route's vehicle, or else the one that its plan was calculated for. */
export function useRouteVehicle(route: Pick<Route, 'vehicleId' | 'plan'>): Vehicle | undefined {
  const {vehicles = []} = useFleet();
  return [...vehicles, route.plan?.vehicle].find(vehicle => vehicle?.id === route.vehicleId);
}

export function useIsPlanStale(route: Route): boolean {
  const vehicle = useRouteVehicle(route);
  return useSyncState(state => !vehicle || isPlanStale(route, state.entities.orders, vehicle));
}
