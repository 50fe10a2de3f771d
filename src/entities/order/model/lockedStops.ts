import type {Order, OrderFields} from '@domain/order';

/**
 * Returns the stops that have been served, which an edit cannot change. The load stays editable in transit,
 * because the legality of the remaining route depends on it. A failed order is planned again from its pickup.
 */
export function getLockedStops({
  status,
  pickup,
  delivery,
}: Order): Partial<Pick<OrderFields, 'pickup' | 'delivery'>> {
  if (status === 'delivered') return {pickup, delivery};
  return status === 'in_transit' ? {pickup} : {};
}
