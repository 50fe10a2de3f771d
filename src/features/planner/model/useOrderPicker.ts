import {useMemo, useState} from 'react';
import {isOrderPlannable, type Order} from '@domain/order';
import {createOrderMatcher} from '@domain/orderSearch';
import {getRouteOrderIds} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {useOrders} from '@/entities/order/model/useOrders';

/** An order without a window sorts last. */
function getDueMs({pickup, delivery}: Order): number {
  const dueAt = pickup.windowStart ?? pickup.windowEnd ?? delivery.windowStart ?? delivery.windowEnd;
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Lists the orders that can be added to `stops`, earliest first. The selection outlives a change of the search. */
export function useOrderPicker(stops: RouteStop[]) {
  const orders = useOrders();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const candidates = useMemo(() => {
    const presentOrderIds = new Set(getRouteOrderIds({stops}));
    return orders
      .filter(order => isOrderPlannable(order) && !presentOrderIds.has(order.id))
      .map(order => ({order, dueMs: getDueMs(order)}))
      .sort((first, second) => first.dueMs - second.dueMs)
      .map(({order}) => order);
  }, [orders, stops]);

  const matchingOrders = useMemo(() => candidates.filter(createOrderMatcher(query)), [candidates, query]);

  function toggleOrder(orderId: string) {
    setSelectedIds(ids => (ids.includes(orderId) ? ids.filter(id => id !== orderId) : [...ids, orderId]));
  }

  return {
    query,
    matchingOrders,
    hasCandidates: candidates.length > 0,
    selectedOrders: candidates.filter(order => selectedIds.includes(order.id)),
    setQuery,
    toggleOrder,
  };
}
