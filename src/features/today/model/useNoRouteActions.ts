import {isRouteLive} from '@domain/route';
import {useOrders} from '@/entities/order/model/useOrders';
import {usePlanOrders} from '@/entities/route/model/usePlanOrders';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useOpenRootScreen} from '@/shared/navigation/rootScreens';
import {useAppNavigation} from '@/shared/navigation/screenParams';

/** Returns the next steps of a user who has no route. */
export function useNoRouteActions() {
  const navigation = useAppNavigation();
  const openRootScreen = useOpenRootScreen();
  const {canDispatch, isReadOnly} = useMember();
  const vehicleCount = useFleet().vehicles?.length;
  const liveRouteCount = useRoutes().filter(isRouteLive).length;
  const draftIds = useOrders().flatMap(({id, status}) => (status === 'draft' ? id : []));
  const planOrders = usePlanOrders();

  return {
    canPlan: canDispatch && !isReadOnly && vehicleCount !== undefined,
    needsFirstVehicle: vehicleCount === 0,
    draftCount: draftIds.length,
    teamRouteCount: canDispatch ? liveRouteCount : 0,
    addVehicle: () => navigation.navigate('VehicleEditor', {}),
    addOrder: () => navigation.navigate('OrderEditor', {}),
    planDrafts: () => planOrders(draftIds),
    openRoutes: () => openRootScreen('Routes'),
  };
}

export type NoRouteActions = ReturnType<typeof useNoRouteActions>;
