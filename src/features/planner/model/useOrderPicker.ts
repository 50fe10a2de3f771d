import {useMemo, useState} from 'react';
import {isOrderPlannable, type Order} from '@domain/order';
import {getRouteOrderIds} from '@domain/route';
import {normalizeSearchText, splitSearchWords} from '@domain/searchText';
import type {RouteStop} from '@domain/stop';
import {useOrders} from '@/entities/order/model/useOrders';

/** An order without a window sorts last. */
function getDueMs({pickup, delivery}: Order): number {
  const dueAt = pickup.windowStart ?? pickup.windowEnd ?? delivery.windowStart ?? delivery.windowEnd;
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

function createCandidate(order: Order) {
  const searchText = normalizeSearchText(
    [order.customer, order.pickup.address, order.delivery.address].join(' '),
  );
  return {order, searchText, dueMs: getDueMs(order)};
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
      .map(createCandidate)
      .sort((first, second) => first.dueMs - second.dueMs);
  }, [orders, stops]);

  const matchingOrders = useMemo(() => {
    const words = splitSearchWords(query);
    return candidates
      .filter(({searchText}) => words.every(word => searchText.includes(word)))
      .map(({order}) => order);
  }, [candidates, query]);

  function toggleOrder(orderId: string) {
    setSelectedIds(ids => (ids.includes(orderId) ? ids.filter(id => id !== orderId) : [...ids, orderId]));
  }

  return {
    query,
    matchingOrders,
    hasCandidates: candidates.length > 0,
    selectedOrders: candidates.map(({order}) => order).filter(order => selectedIds.includes(order.id)),
    setQuery,
    toggleOrder,
  };
}
