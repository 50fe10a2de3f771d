import type {HazmatLoad} from './hazmat';
import type {Stop} from './stop';
import type {Instant} from './time';

export const ORDER_STATUSES = ['draft', 'planned', 'in_transit', 'delivered', 'failed'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The part of an order that a user edits. */
export interface OrderFields extends HazmatLoad {
  customer: string;
  pickup: Stop;
  delivery: Stop;
  weightKg: number;
  unNumber: string | null;
  barcodes: string[];
  notes: string;
  sourceScanId: string | null;
}

export interface Order extends OrderFields {
  id: string;
  status: OrderStatus;
  /** The route that determines `status`; null for a draft. */
  routeId: string | null;
  createdBy: string;
  updatedAt: Instant;
}
