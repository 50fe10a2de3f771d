import {z} from 'zod';
import {HAZARD_CLASSES, TUNNEL_CODES} from '@domain/hazmat';
import {idSchema, placeSchema} from '../../http/schemas';

const confidenceSchema = z.number().min(0).max(1);

function createFieldSchema<Value extends z.ZodType>(value: Value) {
  return z.object({value, confidence: confidenceSchema}).nullable();
}

const textFieldSchema = createFieldSchema(z.string());
const windowBoundSchema = createFieldSchema(
  z.string().describe('Local time at the stop, as 2027-01-11T08:00'),
);

const scanFieldsSchema = z.object({
  customer: textFieldSchema,
  pickupAddress: textFieldSchema,
  pickupWindowStart: windowBoundSchema,
  pickupWindowEnd: windowBoundSchema,
  deliveryAddress: textFieldSchema,
  deliveryWindowStart: windowBoundSchema,
  deliveryWindowEnd: windowBoundSchema,
  weightKg: createFieldSchema(z.number()),
  hazardClass: createFieldSchema(z.enum(HAZARD_CLASSES)),
  unNumber: textFieldSchema,
  tunnelCode: createFieldSchema(z.enum(TUNNEL_CODES)),
  barcodes: createFieldSchema(z.array(z.string())),
});

export const scanSchema = z
  .object({
    id: idSchema,
    confidence: confidenceSchema.describe('The mean over the fields that are not null'),
    fields: scanFieldsSchema,
    places: z
      .object({pickup: placeSchema.nullable(), delivery: placeSchema.nullable()})
      .describe('Null for an address without an exact match, which the user must choose'),
  })
  .meta({id: 'Scan'});

export const scanParamsSchema = z.object({scanId: idSchema});

export type Scan = z.output<typeof scanSchema>;
export type ScanFields = Scan['fields'];
