import {useMemo} from 'react';
import {projectStopEtas} from '@domain/etaProjection';
import {createOrderStop, type Order} from '@domain/order';
import {isRouteLive, type Route} from '@domain/route';
import type {OrderStopKind, RouteStop} from '@domain/stop';
import {useRoute} from '@/entities/route/model/useRoutes';

/** Returns the pickup and the delivery. `eta` is set only for a stop that the vehicle has yet to reach. */
function getOrderStops(order: Order, route: Route | undefined, now: Date): Record<OrderStopKind, RouteStop> {
  const routeStops = route ? projectStopEtas(route, now) : [];

  function getStop(kind: OrderStopKind): RouteStop {
    const routeStop = routeStops.find(({id}) => id === order[kind].id);
    if (!route || !routeStop) return createOrderStop(order, kind);
    const eta = isRouteLive(route) && routeStop.status === 'pending' ? routeStop.eta : null;
    return {...routeStop, ...order[kind], eta};
  }

  return {pickup: getStop('pickup'), delivery: getStop('delivery')};
}

export function useOrderProgress(order: Order, now: Date) {
  const route = useRoute(order.routeId);
  return useMemo(() => ({route, ...getOrderStops(order, route, now)}), [now, order, route]);
}
