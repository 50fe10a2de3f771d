import type {HazmatLoad} from './hazmat';
import {createRouteStop, validateStop, type OrderStopKind, type RouteStop, type Stop} from './stop';
import type {Instant} from './time';
import {validateRequiredText, type ValidationIssue} from './validation';

export const ORDER_STATUSES = ['draft', 'planned', 'in_transit', 'delivered', 'failed'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const MAX_CUSTOMER_LENGTH = 120;
export const MAX_ORDER_WEIGHT_KG = 40_000;
export const MAX_ORDER_NOTES_LENGTH = 2000;
export const MAX_BARCODE_COUNT = 200;
export const MAX_BARCODE_LENGTH = 200;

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
  /** The time of the last edit. A change of `status` is not an edit. */
  updatedAt: Instant;
}

export type OrdersById = ReadonlyMap<string, Order>;

/** The part of an order, apart from its stops, that a plan depends on. */
export type OrderLoad = Pick<Order, 'id' | 'weightKg' | 'hazardClass' | 'tunnelCode'>;
export type OrderLoadsById = ReadonlyMap<string, OrderLoad>;

export function isOrderDeletable({status}: Pick<Order, 'status'>): boolean {
  return status === 'draft' || status === 'planned';
}

export function isOrderPlannable({status}: Pick<Order, 'status'>): boolean {
  return status === 'draft' || status === 'failed';
}

export function createOrderStop(order: OrderFields & {id: string}, kind: OrderStopKind): RouteStop {
  return createRouteStop({...order[kind], kind, orderId: order.id, name: order.customer});
}

function validateOrderStop(order: OrderFields, kind: OrderStopKind): ValidationIssue[] {
  return validateStop(order[kind]).map(issue => ({...issue, path: [kind, ...issue.path]}));
}

function validateHazmatFields({hazardClass, unNumber, tunnelCode}: OrderFields): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  if (unNumber !== null && !/^\d{4}$/.test(unNumber)) issues.push({path: ['unNumber'], code: 'un_number'});
  if (hazardClass !== null && tunnelCode === null)
    issues.push({path: ['tunnelCode'], code: 'tunnel_code_required'});
  // Without a class the load would be routed as ordinary freight.
  if (hazardClass === null && (unNumber !== null || tunnelCode !== null))
    issues.push({path: ['hazardClass'], code: 'hazard_class_required'});
  return issues;
}

function validateBarcodes(barcodes: readonly string[]): ValidationIssue[] {
  if (barcodes.length > MAX_BARCODE_COUNT)
    return [{path: ['barcodes'], code: 'too_many_barcodes', params: {max: MAX_BARCODE_COUNT}}];
  return barcodes
    .flatMap(barcode => validateRequiredText('barcodes', barcode, MAX_BARCODE_LENGTH))
    .slice(0, 1);
}

export function validateOrder(order: OrderFields): ValidationIssue[] {
  const {pickup, delivery, weightKg, notes} = order;
  const issues = [
    ...validateRequiredText('customer', order.customer, MAX_CUSTOMER_LENGTH),
    ...validateOrderStop(order, 'pickup'),
    ...validateOrderStop(order, 'delivery'),
    ...validateHazmatFields(order),
    ...validateBarcodes(order.barcodes),
  ];
  if (pickup.id === delivery.id) issues.push({path: ['delivery', 'id'], code: 'duplicate_stop'});
  if (
    pickup.windowStart &&
    delivery.windowEnd &&
    Date.parse(delivery.windowEnd) <= Date.parse(pickup.windowStart)
  )
    issues.push({path: ['delivery', 'windowEnd'], code: 'delivery_window_before_pickup'});
  if (!(weightKg >= 0 && weightKg <= MAX_ORDER_WEIGHT_KG))
    issues.push({path: ['weightKg'], code: 'range_kilograms', params: {min: 0, max: MAX_ORDER_WEIGHT_KG}});
  if (notes.length > MAX_ORDER_NOTES_LENGTH)
    issues.push({path: ['notes'], code: 'too_long', params: {max: MAX_ORDER_NOTES_LENGTH}});
  return issues;
}
