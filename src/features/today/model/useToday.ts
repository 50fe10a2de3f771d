import {useState} from 'react';
import {useAssignedRoutes} from '@/entities/route/model/useRoutes';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useInitialSync} from '@/shared/sync/useSync';

export function useToday() {
  const navigation = useAppNavigation();
  const {canDispatch, isReadOnly} = useMember();
  const {vehicles} = useFleet();
  const routes = useAssignedRoutes();
  const [selectedRouteId, selectRoute] = useState<string | null>(null);
  const route = routes.find(({id}) => id === selectedRouteId) ?? routes[0];

  return {
    route,
    otherRoutes: routes.filter(otherRoute => otherRoute !== route),
    initialSync: useInitialSync(),
    canCreateRoute: !isReadOnly,
    needsFirstVehicle: canDispatch && !isReadOnly && vehicles?.length === 0,
    canPlanRoute: canDispatch && !isReadOnly && Boolean(vehicles?.length),
    selectRoute,
    planRoute: () => navigation.navigate('RoutePlanner', {}),
    createRoute: () => navigation.navigate('RoutePreview'),
    addVehicle: () => navigation.navigate('VehicleEditor', {}),
  };
}
