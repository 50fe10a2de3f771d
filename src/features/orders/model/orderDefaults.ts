import type {Order} from '@domain/order';
import type {Stop} from '@domain/stop';
import type {Instant} from '@domain/time';
import type {OrderDraft} from '@/entities/order/model/orderForm';

const RECENT_ORDER_COUNT = 3;

/** Omits what belongs to one consignment only. */
function copyStop({id, windowStart, windowEnd, ...stop}: Stop): Partial<Stop> {
  return stop;
}

export function createDuplicateDraft(order: Order): OrderDraft {
  return {
    ...order,
    pickup: copyStop(order.pickup),
    delivery: copyStop(order.delivery),
    barcodes: [],
    sourceScanId: null,
  };
}

/** Returns the orders of `userId` that were saved last, latest first. */
export function listRecentOrders(orders: readonly Order[], userId: string): Order[] {
  return orders
    .filter(order => order.createdBy === userId)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .slice(0, RECENT_ORDER_COUNT);
}

/** Fills in a pickup that several of `recentOrders` share, such as the depot. */
export function createNewDraft(recentOrders: readonly Order[]): OrderDraft {
  const pickups = recentOrders.map(order => order.pickup);
  const repeatedPickup = pickups.find(
    ({address}) => pickups.filter(other => other.address === address).length > 1,
  );
  return repeatedPickup ? {pickup: copyStop(repeatedPickup)} : {};
}

/** Returns the window start of the latest order if it lies ahead, because orders are entered day by day. */
export function suggestWindowStart([latestOrder]: readonly Order[], now: Date): Instant | null {
  const windowStart = latestOrder?.pickup.windowStart ?? latestOrder?.delivery.windowStart;
  return windowStart && Date.parse(windowStart) > now.getTime() ? windowStart : null;
}
