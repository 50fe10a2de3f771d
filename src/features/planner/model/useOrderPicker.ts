import {useMemo, useState} from 'react';
import {sumBy} from '@domain/arrays';
import {isOrderPlannable, type Order} from '@domain/order';
import {createOrderMatcher} from '@domain/orderSearch';
import {getRouteOrderIds, getRouteOrders} from '@domain/route';
import {MAX_ROUTE_STOP_COUNT} from '@domain/routeRules';
import {isStopOpen, type RouteStop} from '@domain/stop';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {createCandidateRows, insertGroupRows} from './pickerRows';

/**
 * Lists the orders that can be added to `stops`, limited to `orderIds` if they are given. The selection outlives a
 * change of the search.
 */
export function useOrderPicker(stops: RouteStop[], orderIds: readonly string[] | undefined) {
  const ordersById = useOrdersById();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const candidateRows = useMemo(() => {
    const presentOrderIds = new Set(getRouteOrderIds({stops}));
    const orders = orderIds?.flatMap(orderId => ordersById.get(orderId) ?? []) ?? [...ordersById.values()];
    return createCandidateRows(
      orders.filter(order => isOrderPlannable(order) && !presentOrderIds.has(order.id)),
    );
  }, [orderIds, ordersById, stops]);

  const rows = useMemo(() => {
    const matchesQuery = createOrderMatcher(query);
    return insertGroupRows(candidateRows.filter(({order}) => matchesQuery(order)));
  }, [candidateRows, query]);

  const selectedOrders = candidateRows.map(row => row.order).filter(order => selectedIds.has(order.id));
  const openOrders = getRouteOrders({stops: stops.filter(isStopOpen)}, ordersById);
  const areSelected = (orders: readonly Order[]) => orders.every(order => selectedIds.has(order.id));

  /** Deselects `orders` if all of them are selected, and otherwise selects them. */
  function toggleOrders(orders: readonly Order[]) {
    const ids = new Set(selectedIds);
    if (areSelected(orders)) orders.forEach(order => ids.delete(order.id));
    else orders.forEach(order => ids.add(order.id));
    setSelectedIds(ids);
  }

  return {
    query,
    rows,
    selectedOrders,
    hasCandidates: candidateRows.length > 0,
    totalWeightKg: sumBy([...openOrders, ...selectedOrders], order => order.weightKg),
    exceedsStopLimit: stops.length + 2 * selectedOrders.length > MAX_ROUTE_STOP_COUNT,
    setQuery,
    areSelected,
    toggleOrders,
  };
}

export type OrderPickerModel = ReturnType<typeof useOrderPicker>;
