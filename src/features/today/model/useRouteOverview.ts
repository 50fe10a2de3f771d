import {projectStopEtas} from '@domain/etaProjection';
import type {Route} from '@domain/route';
import {isStopOpen, type RouteStop} from '@domain/stop';
import {useOwnTripCancellation} from '@/entities/route/model/useOwnTrip';
import {useMember} from '@/entities/user/model/member';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/screenParams';

export function useRouteOverview(route: Route) {
  const navigation = useAppNavigation();
  const {isReadOnly} = useMember();
  const stops = projectStopEtas(route, useNow());
  const routeId = route.id;

  return {
    stops,
    nextStop: stops.find(isStopOpen),
    canNavigate: !isReadOnly || route.status === 'active',
    cancelOwnTrip: useOwnTripCancellation(route),
    startNavigation: () => navigation.navigate('Navigation', {routeId}),
    openStop: (stop: RouteStop) => navigation.navigate('StopDetail', {routeId, stopId: stop.id}),
    openRoute: () => navigation.navigate('RouteDetail', {routeId}),
  };
}

export type RouteOverview = ReturnType<typeof useRouteOverview>;
