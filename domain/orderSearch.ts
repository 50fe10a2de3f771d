import type {Order} from './order';
import {normalizeSearchText, splitSearchWords} from './searchText';

const searchTextByOrder = new WeakMap<Order, string>();

export function getOrderSearchText(order: Order): string {
  let text = searchTextByOrder.get(order);
  if (text === undefined) {
    const {customer, pickup, delivery, unNumber, barcodes, notes} = order;
    const parts = [
      customer,
      pickup.address,
      delivery.address,
      unNumber && `UN ${unNumber}`,
      ...barcodes,
      notes,
    ];
    text = normalizeSearchText(parts.join(' '));
    searchTextByOrder.set(order, text);
  }
  return text;
}

/** Returns a predicate that accepts the orders in which every word of `query` occurs. */
export function createOrderMatcher(query: string): (order: Order) => boolean {
  const words = splitSearchWords(query);
  return order => words.every(word => getOrderSearchText(order).includes(word));
}
