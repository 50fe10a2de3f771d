import {useMemo} from 'react';
import {getChecklist, type ChecklistItem} from '@domain/checklist';
import type {Order} from '@domain/order';
import type {Route} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {useRoute} from '@/entities/route/model/useRoutes';
import {useSyncState} from '@/shared/sync/useSync';

export interface StopContext {
  route: Route;
  stop: RouteStop;
  order: Order | undefined;
  checklist: ChecklistItem[];
}

/** Returns null when the stop has left the route, or the user no longer sees the route. */
export function useRouteStop({routeId, stopId}: {routeId: string; stopId: string}): StopContext | null {
  const route = useRoute(routeId);
  const orders = useOrdersById();
  const scanLists = useSyncState(state => state.entities.scanLists);

  return useMemo(() => {
    const stop = route?.stops.find(({id}) => id === stopId);
    if (!route || !stop) return null;
    const order = stop.orderId === null ? undefined : orders.get(stop.orderId);
    return {route, stop, order, checklist: getChecklist({orders, scanLists}, route.id, stop)};
  }, [orders, route, scanLists, stopId]);
}
