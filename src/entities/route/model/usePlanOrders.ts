import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useAppNavigation} from '@/shared/navigation/screenParams';

/** Returns a function that opens the planner. A fleet splits orders over several routes, so it first selects some. */
export function usePlanOrders(): (orderIds: string[]) => void {
  const navigation = useAppNavigation();
  const {vehicles = []} = useFleet();
  return orderIds => {
    const isSplittable = vehicles.length > 1 && orderIds.length > 1;
    navigation.navigate('RoutePlanner', isSplittable ? {candidateOrderIds: orderIds} : {orderIds});
  };
}
