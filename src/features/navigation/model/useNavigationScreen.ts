import type {Route} from '@domain/route';
import {useRoute} from '@/entities/route/model/useRoutes';
import {useMember} from '@/entities/user/model/member';
import {usePermission} from '@/shared/services/usePermission';
import {useInitialSync} from '@/shared/sync/useSync';

export type RouteEnding = 'completed' | 'cancelled' | 'reassigned' | 'noVehicle';

function getRouteEnding(route: Route | undefined, userId: string): RouteEnding | null {
  if (route?.status === 'completed' || route?.status === 'cancelled') return route.status;
  return route && (route.driverId ?? userId) === userId ? null : 'reassigned';
}

export function useNavigationScreen(routeId: string) {
  const route = useRoute(routeId);
  const {user} = useMember();
  const {isPending} = useInitialSync();
  const locationPermission = usePermission('location');
  return {route, ending: isPending && !route ? null : getRouteEnding(route, user.id), locationPermission};
}
