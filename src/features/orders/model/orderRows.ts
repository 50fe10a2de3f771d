import {ORDER_STATUSES, type Order} from '@domain/order';
import {createOrderMatcher} from '@domain/orderSearch';
import type {RouteRecord} from '@domain/route';
import {MAX_ROUTE_STOP_COUNT} from '@domain/routeRules';
import {getOrderDate, type OrderDate} from '@/entities/order/model/orderDate';

export const ORDER_FILTERS = ['all', ...ORDER_STATUSES] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const MAX_ROUTE_ORDER_COUNT = MAX_ROUTE_STOP_COUNT / 2;

export interface OrderRow extends OrderDate {
  type: 'order';
  key: string;
  order: Order;
}

export interface DayRow {
  type: 'day';
  key: string;
  dayIndex: number | null;
  /** The listed drafts of this day, as many as fit on one route. */
  draftIds: string[];
}

export type OrderListRow = OrderRow | DayRow;

function createOrderRow(order: Order, route: RouteRecord | undefined): OrderRow {
  return {type: 'order', key: order.id, order, ...getOrderDate(order, route?.startAt)};
}

/** Undated first, then today and later days ascending, then past days descending. */
function compareDays(first: number | null, second: number | null, todayIndex: number): number {
  if (first === null || second === null) return Number(first !== null) - Number(second !== null);
  return first >= todayIndex && second >= todayIndex ? first - second : second - first;
}

export function createOrderRows(
  orders: readonly Order[],
  routesById: ReadonlyMap<string, RouteRecord>,
  todayIndex: number,
): OrderRow[] {
  return orders
    .map(order => createOrderRow(order, order.routeId ? routesById.get(order.routeId) : undefined))
    .sort(
      (first, second) =>
        compareDays(first.dayIndex, second.dayIndex, todayIndex) ||
        (first.epochMs ?? 0) - (second.epochMs ?? 0) ||
        Date.parse(second.order.updatedAt) - Date.parse(first.order.updatedAt),
    );
}

export function searchOrderRows(rows: readonly OrderRow[], query: string): OrderRow[] {
  const matchesQuery = createOrderMatcher(query);
  return rows.filter(({order}) => matchesQuery(order));
}

export function filterOrderRows(rows: readonly OrderRow[], filter: OrderFilter): readonly OrderRow[] {
  return filter === 'all' ? rows : rows.filter(({order}) => order.status === filter);
}

export function insertDayRows(sortedRows: readonly OrderRow[]): OrderListRow[] {
  const rows: OrderListRow[] = [];
  let dayRow: DayRow | undefined;
  for (const row of sortedRows) {
    const {dayIndex, order} = row;
    if (dayRow?.dayIndex !== dayIndex) {
      dayRow = {type: 'day', key: `day-${dayIndex}`, dayIndex, draftIds: []};
      rows.push(dayRow);
    }
    if (order.status === 'draft' && dayRow.draftIds.length < MAX_ROUTE_ORDER_COUNT)
      dayRow.draftIds.push(order.id);
    rows.push(row);
  }
  return rows;
}
