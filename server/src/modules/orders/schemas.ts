import {z} from 'zod';
import {HAZARD_CLASSES, TUNNEL_CODES} from '@domain/hazmat';
import {
  MAX_BARCODE_COUNT,
  MAX_BARCODE_LENGTH,
  MAX_CUSTOMER_LENGTH,
  MAX_ORDER_NOTES_LENGTH,
  MAX_ORDER_WEIGHT_KG,
  ORDER_STATUSES,
  type Order,
  type OrderFields,
} from '@domain/order';
import {MAX_PHONE_LENGTH, MAX_SERVICE_MIN, type Stop} from '@domain/stop';
import {createTextSchema, describeRange, idSchema, instantSchema, placeSchema} from '../../http/schemas';

export const stopSchema = placeSchema.extend({
  id: idSchema,
  windowStart: instantSchema.nullable(),
  windowEnd: instantSchema.nullable(),
  serviceMin: describeRange(z.number(), {min: 0, max: MAX_SERVICE_MIN}),
  contactPhone: createTextSchema(MAX_PHONE_LENGTH).nullable(),
}) satisfies z.ZodType<Stop>;

/** The saveOrder mutation checks the remaining rules with `validateOrder`. */
export const orderFieldsSchema = z
  .object({
    customer: createTextSchema(MAX_CUSTOMER_LENGTH),
    pickup: stopSchema,
    delivery: stopSchema,
    weightKg: describeRange(z.number(), {min: 0, max: MAX_ORDER_WEIGHT_KG}),
    hazardClass: z.enum(HAZARD_CLASSES).nullable(),
    unNumber: createTextSchema(4).nullable(),
    tunnelCode: z.enum(TUNNEL_CODES).nullable(),
    barcodes: z.array(createTextSchema(MAX_BARCODE_LENGTH)).max(MAX_BARCODE_COUNT),
    notes: createTextSchema(MAX_ORDER_NOTES_LENGTH),
    sourceScanId: idSchema.nullable(),
  })
  .meta({id: 'OrderFields'}) satisfies z.ZodType<OrderFields>;

export const orderSchema = orderFieldsSchema
  .extend({
    id: idSchema,
    status: z.enum(ORDER_STATUSES),
    routeId: idSchema.nullable(),
    createdBy: idSchema,
    updatedAt: instantSchema,
  })
  .meta({id: 'Order'}) satisfies z.ZodType<Order>;
