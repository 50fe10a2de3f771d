import {useDeferredValue, useMemo, useState} from 'react';
import {getLocalDayIndex} from '@domain/timeZone';
import {useOrders} from '@/entities/order/model/useOrders';
import {usePlanOrders} from '@/entities/route/model/usePlanOrders';
import {useMember} from '@/entities/user/model/member';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {useInitialSync, useSyncState} from '@/shared/sync/useSync';
import {
  createOrderRows,
  filterOrderRows,
  insertDayRows,
  ORDER_FILTERS,
  searchOrderRows,
  type OrderFilter,
} from './orderRows';

export type OrderList = ReturnType<typeof useOrderList>;

export function useOrderList() {
  const navigation = useAppNavigation();
  const {system} = useServices();
  const {team, isReadOnly} = useMember();
  const planOrders = usePlanOrders();
  const initialSync = useInitialSync();
  const orders = useOrders();
  const routesById = useSyncState(state => state.entities.routes);
  const now = useNow();
  const todayIndex = getLocalDayIndex(now.getTime(), system.getTimeZone());

  const [filter, setFilter] = useState<OrderFilter>('all');
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const appliedQuery = useDeferredValue(query ?? '');

  const allRows = useMemo(
    () => createOrderRows(orders, routesById, todayIndex),
    [orders, routesById, todayIndex],
  );
  const matchingRows = useMemo(() => searchOrderRows(allRows, appliedQuery), [allRows, appliedQuery]);
  const rows = useMemo(() => insertDayRows(filterOrderRows(matchingRows, filter)), [filter, matchingRows]);
  const filterCounts = useMemo(
    () => ORDER_FILTERS.map(value => ({value, orderCount: filterOrderRows(matchingRows, value).length})),
    [matchingRows],
  );

  function showAllOrders() {
    setFilter('all');
    setQuery(null);
  }

  /** Also resets the filter and the search, which could hide the new order. */
  function createOrder(source: 'form' | 'scan') {
    setQuery(null);
    if (filter !== 'draft') setFilter('all');
    if (source === 'scan') navigation.navigate('InvoiceScan');
    else navigation.navigate('OrderEditor', {});
  }

  return {
    rows,
    now,
    todayIndex,
    filter,
    filterCounts,
    query,
    appliedQuery,
    initialSync,
    isReadOnly,
    hasOrders: orders.length > 0,
    // A trial ends before its first orders are archived.
    hasArchive: team.subscriptionState !== 'trial',
    setFilter,
    setQuery,
    showAllOrders,
    addOrder: () => createOrder('form'),
    scanOrder: () => createOrder('scan'),
    planOrders,
  };
}
