import type {Order} from '@domain/order';
import {getOrderDate, type OrderDate} from '@/entities/order/model/orderDate';
import {splitAddress} from '@/entities/place/model/addressText';

interface CandidateRow extends OrderDate {
  type: 'order';
  key: string;
  order: Order;
  /** Of the delivery. */
  locality: string;
}

type GroupRow = {key: string; orders: Order[]} & (
  {type: 'day'; dayIndex: number | null} | {type: 'locality'; locality: string}
);

export type PickerRow = CandidateRow | GroupRow;

const UNDATED_DAY_INDEX = Number.MAX_SAFE_INTEGER;

function compareRows(first: CandidateRow, second: CandidateRow): number {
  if (first.dayIndex !== second.dayIndex)
    return (first.dayIndex ?? UNDATED_DAY_INDEX) - (second.dayIndex ?? UNDATED_DAY_INDEX);
  if (first.locality !== second.locality) return first.locality < second.locality ? -1 : 1;
  return (first.epochMs ?? 0) - (second.epochMs ?? 0);
}

/** Sorts by day, then by the locality of the delivery, then by time. Orders without a window come last. */
export function createCandidateRows(orders: readonly Order[]): CandidateRow[] {
  return orders
    .map((order): CandidateRow => {
      const {locality} = splitAddress(order.delivery.address);
      return {type: 'order', key: order.id, order, locality, ...getOrderDate(order)};
    })
    .sort(compareRows);
}

/** Puts a row before each day, and before each locality within a day. */
export function insertGroupRows(sortedRows: readonly CandidateRow[]): PickerRow[] {
  const rows: PickerRow[] = [];
  let dayOrders: Order[] = [];
  let localityOrders: Order[] = [];
  sortedRows.forEach((row, index) => {
    const {dayIndex, locality, order} = row;
    const previousRow = sortedRows[index - 1];
    const isNewDay = previousRow?.dayIndex !== dayIndex;
    if (isNewDay) {
      dayOrders = [];
      rows.push({type: 'day', key: `day ${dayIndex}`, dayIndex, orders: dayOrders});
    }
    if (isNewDay || previousRow.locality !== locality) {
      localityOrders = [];
      rows.push({type: 'locality', key: `day ${dayIndex} ${locality}`, locality, orders: localityOrders});
    }
    dayOrders.push(order);
    localityOrders.push(order);
    rows.push(row);
  });
  return rows;
}
