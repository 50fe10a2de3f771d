import type {Place} from './place';
import type {TimeWindow} from './schedule';
import type {Instant} from './time';

export const STOP_KINDS = ['pickup', 'delivery', 'fuel', 'break', 'waypoint'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

export const STOP_STATUSES = ['pending', 'arrived', 'done', 'failed'] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

export interface Stop extends Place, TimeWindow {
  id: string;
  serviceMin: number;
  contactPhone: string | null;
}

/** A stop on one route. A pickup or delivery has the `id` of `Order.pickup` or `Order.delivery`. */
export interface RouteStop extends Stop {
  kind: StopKind;
  /** Null for waypoint, fuel and break stops. */
  orderId: string | null;
  /** The customer, the fuel station or the first line of the address. */
  name: string;
  eta: Instant | null;
  status: StopStatus;
  failReason: string | null;
}
