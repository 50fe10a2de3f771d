import {useMemo} from 'react';
import type {Order, OrdersById} from '@domain/order';
import {useSyncState} from '@/shared/sync/useSync';

export function useOrdersById(): OrdersById {
  return useSyncState(state => state.entities.orders);
}

/** Returns the orders that the user may see, in no particular order. */
export function useOrders(): Order[] {
  const orders = useOrdersById();
  return useMemo(() => [...orders.values()], [orders]);
}

export function useOrder(orderId: string | null | undefined): Order | undefined {
  return useSyncState(state => (orderId ? state.entities.orders.get(orderId) : undefined));
}
