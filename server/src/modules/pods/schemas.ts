import {z} from 'zod';
import {MAX_SCAN_COUNT, type ScanList} from '@domain/checklist';
import {MAX_BARCODE_COUNT, MAX_BARCODE_LENGTH, MAX_CUSTOMER_LENGTH, MAX_ORDER_WEIGHT_KG} from '@domain/order';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import {
  MAX_POD_PHOTO_COUNT,
  MAX_POD_REMARKS_LENGTH,
  MAX_SIGNER_NAME_LENGTH,
  type Pod,
  type PodFields,
} from '@domain/pod';
import {MAX_SIGNATURE_LENGTH, SIGNATURE_HEIGHT, SIGNATURE_WIDTH} from '@domain/signature';
import {createTextSchema, idSchema, instantSchema, latLonSchema, timeZoneSchema} from '../../http/schemas';

// The order's references, and the codes that were added at its two stops.
const MAX_ITEM_COUNT = MAX_BARCODE_COUNT + 2 * MAX_SCAN_COUNT;
// The Earth's circumference, so that no real fix causes the rejection of a POD.
const MAX_ACCURACY_M = 40_000_000;

export const barcodeSchema = createTextSchema(MAX_BARCODE_LENGTH).min(1);

const consignmentSchema = z.object({
  customer: createTextSchema(MAX_CUSTOMER_LENGTH),
  pickupAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  deliveryAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  timeZone: timeZoneSchema,
  weightKg: z.number().min(0).max(MAX_ORDER_WEIGHT_KG),
  items: z
    .array(z.object({barcode: barcodeSchema, scannedAt: instantSchema.nullable(), isExpected: z.boolean()}))
    .max(MAX_ITEM_COUNT),
});

export const podFieldsSchema = z.object({
  signerName: createTextSchema(MAX_SIGNER_NAME_LENGTH),
  signaturePath: z
    .string()
    .max(MAX_SIGNATURE_LENGTH)
    .nullable()
    .meta({
      description: `SVG path data with absolute M, L and Q commands, in a ${SIGNATURE_WIDTH} × ${SIGNATURE_HEIGHT} box`,
    }),
  photoIds: z.array(idSchema).max(MAX_POD_PHOTO_COUNT),
  remarks: createTextSchema(MAX_POD_REMARKS_LENGTH),
  location: latLonSchema.extend({accuracyM: z.number().min(0).max(MAX_ACCURACY_M)}).nullable(),
  consignment: consignmentSchema,
}) satisfies z.ZodType<PodFields>;

export const podSchema = podFieldsSchema
  .extend({
    id: idSchema,
    routeId: idSchema,
    stopId: idSchema,
    orderId: idSchema,
    capturedAt: instantSchema,
    capturedBy: idSchema.nullable(),
    hasLocationWarning: z.boolean(),
    pendingPhotoIds: z.array(idSchema),
  })
  .meta({id: 'Pod'}) satisfies z.ZodType<Pod>;

export const scanListSchema = z
  .object({
    id: idSchema,
    routeId: idSchema,
    stopId: idSchema,
    scans: z.array(z.object({barcode: barcodeSchema, scannedAt: instantSchema})),
  })
  .meta({id: 'ScanList'}) satisfies z.ZodType<ScanList>;
