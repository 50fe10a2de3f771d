import {useMemo} from 'react';
import type {Order, OrderFields} from '@domain/order';
import type {RouteRecord} from '@domain/route';
import type {MutationBody} from '@domain/sync/mutation';
import {canManageRoute} from '@domain/sync/permissions';
import {getStopEdits} from '@domain/sync/stopEdits';
import {getLaterInstant} from '@domain/time';
import {useMember} from '@/entities/user/model/member';
import {useServices} from '@/shared/services/services';
import {useSyncEngine} from '@/shared/sync/useSync';

function getRestoringMutations(order: Order, route: RouteRecord | undefined): MutationBody[] {
  const saveOrder: MutationBody = {type: 'saveOrder', orderId: order.id, fields: order};
  if (!route) return [saveOrder];
  const remainingStops = route.stops.filter(stop => stop.orderId !== order.id);
  const stopEdits = getStopEdits(remainingStops, route.stops);
  return [saveOrder, {type: 'updateRoute', routeId: route.id, fields: {}, stopEdits}];
}

/** Each action resolves once it is stored on the phone, and rejects with an `ApiError`. */
export function useOrderActions() {
  const {enqueue, store} = useSyncEngine();
  const {clock} = useServices();
  const {user} = useMember();

  return useMemo(
    () => ({
      /** Creates or replaces the order. */
      saveOrder: (orderId: string, fields: OrderFields) => enqueue([{type: 'saveOrder', orderId, fields}]),

      /** Returns a function that restores the order, and its stops if the user manages their route. */
      deleteOrder: async (orderId: string): Promise<() => Promise<void>> => {
        const {orders, routes} = store.getState().entities;
        const order = orders.get(orderId);
        if (!order) return () => Promise.resolve();
        const route = order.routeId ? routes.get(order.routeId) : undefined;
        const managedRoute = route && canManageRoute(user, route) ? route : undefined;

        const deletedAt = getLaterInstant(clock.getNow().toISOString(), order.updatedAt);
        await enqueue([{type: 'deleteOrder', orderId}], deletedAt);
        return () => enqueue(getRestoringMutations(order, managedRoute), deletedAt);
      },
    }),
    [clock, enqueue, store, user],
  );
}
