import {isFieldUncertain} from '@domain/scan';
import type {OrderStopKind, Stop} from '@domain/stop';
import {formatInstant, type Instant} from '@domain/time';
import {getEpochMs, getLocalDateTime} from '@domain/timeZone';
import {HAZMAT_FIELD_NAMES, type OrderDraft, type OrderFieldName} from '@/entities/order/model/orderForm';
import type {Schemas} from '@/shared/api/types';

export type Scan = Schemas['Scan'];
type ScanFields = Scan['fields'];

const FIELD_NAME_PAIRS: [keyof ScanFields, OrderFieldName][] = [
  ['customer', 'customer'],
  ['weightKg', 'weightKg'],
  ['pickupAddress', 'pickup.address'],
  ['pickupWindowStart', 'pickup.windowStart'],
  ['pickupWindowEnd', 'pickup.windowEnd'],
  ['deliveryAddress', 'delivery.address'],
  ['deliveryWindowStart', 'delivery.windowStart'],
  ['deliveryWindowEnd', 'delivery.windowEnd'],
  ['barcodes', 'barcodes'],
];

function convertToInstant(field: ScanFields['pickupWindowStart'], timeZone: string): Instant | null {
  if (!field) return null;
  return formatInstant(getEpochMs(getLocalDateTime(Date.parse(`${field.value}:00Z`), 'UTC'), timeZone));
}

function createStopDraft({fields, places}: Scan, kind: OrderStopKind, deviceTimeZone: string): Partial<Stop> {
  const place = places[kind] ?? {address: fields[`${kind}Address`]?.value, timeZone: deviceTimeZone};
  return {
    ...place,
    windowStart: convertToInstant(fields[`${kind}WindowStart`], place.timeZone),
    windowEnd: convertToInstant(fields[`${kind}WindowEnd`], place.timeZone),
  };
}

export function createScanDraft(scan: Scan, deviceTimeZone: string): OrderDraft {
  const {customer, weightKg, hazardClass, unNumber, tunnelCode, barcodes} = scan.fields;
  return {
    customer: customer?.value,
    weightKg: weightKg?.value,
    pickup: createStopDraft(scan, 'pickup', deviceTimeZone),
    delivery: createStopDraft(scan, 'delivery', deviceTimeZone),
    hazardClass: hazardClass?.value,
    unNumber: unNumber?.value,
    tunnelCode: tunnelCode?.value,
    barcodes: barcodes?.value,
    sourceScanId: scan.id,
  };
}

/** Returns the uncertain fields, the required fields that the scan did not fill, and all hazmat fields. */
export function listHighlightedFields({fields, places}: Scan): OrderFieldName[] {
  const requiredValues: Partial<Record<keyof ScanFields, object | null>> = {
    customer: fields.customer,
    weightKg: fields.weightKg,
    pickupAddress: places.pickup,
    deliveryAddress: places.delivery,
  };
  const highlightedPairs = FIELD_NAME_PAIRS.filter(([scanName]) => {
    const field = fields[scanName];
    return requiredValues[scanName] === null || (field !== null && isFieldUncertain(field));
  });
  return [...highlightedPairs.map(([, formName]) => formName), ...HAZMAT_FIELD_NAMES];
}
