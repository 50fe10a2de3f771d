import {v4 as generateUuid} from 'uuid';
import type {HazardClass} from '@domain/hazmat';
import type {OrderFields} from '@domain/order';
import type {Place} from '@domain/place';
import type {TimeWindow} from '@domain/schedule';
import type {OrderStopKind, Stop} from '@domain/stop';

const DEFAULT_SERVICE_MIN = 15;

/** The initial content of the form. A stop with an `address` but no coordinates is unresolved. */
export type OrderDraft = Partial<Omit<OrderFields, OrderStopKind> & Record<OrderStopKind, Partial<Stop>>>;

export interface StopFormValues extends TimeWindow {
  id: string;
  address: Place | null;
  unresolvedText: string;
  /** The zone in which the window is entered. Equals `address.timeZone` once there is an address. */
  timeZone: string;
  serviceMin: string;
  contactPhone: string;
}

export interface OrderFormValues {
  customer: string;
  weightKg: string;
  pickup: StopFormValues;
  delivery: StopFormValues;
  hasHazmat: boolean;
  hazardClass: HazardClass | null;
  unNumber: string;
  tunnelCode: string;
  barcodes: string[];
  /** A barcode that is typed but not yet in `barcodes`. */
  barcodeText: string;
  notes: string;
  sourceScanId: string | null;
}

export const WINDOW_BOUNDS = ['windowStart', 'windowEnd'] as const;
const STOP_FIELD_NAMES = ['address', ...WINDOW_BOUNDS, 'serviceMin', 'contactPhone'] as const;
export const HAZMAT_FIELD_NAMES = ['hazardClass', 'unNumber', 'tunnelCode'] as const;

/** In display order. */
export const ORDER_FIELD_NAMES = [
  'customer',
  'weightKg',
  ...STOP_FIELD_NAMES.map(name => `pickup.${name}` as const),
  ...STOP_FIELD_NAMES.map(name => `delivery.${name}` as const),
  ...HAZMAT_FIELD_NAMES,
  'barcodes',
  'notes',
] as const;
export type OrderFieldName = (typeof ORDER_FIELD_NAMES)[number];

interface FormLocale {
  deviceTimeZone: string;
  formatInputNumber: (value: number) => string;
}

function createStopFormValues(stop: Partial<Stop>, locale: FormLocale): StopFormValues {
  const {address = '', lat, lon, timeZone = locale.deviceTimeZone} = stop;
  const isGeocoded = lat !== undefined && lon !== undefined;
  return {
    id: stop.id ?? generateUuid(),
    address: isGeocoded ? {address, lat, lon, timeZone} : null,
    unresolvedText: isGeocoded ? '' : address,
    timeZone,
    windowStart: stop.windowStart ?? null,
    windowEnd: stop.windowEnd ?? null,
    serviceMin: locale.formatInputNumber(stop.serviceMin ?? DEFAULT_SERVICE_MIN),
    contactPhone: stop.contactPhone ?? '',
  };
}

export function createOrderFormValues(draft: OrderDraft, locale: FormLocale): OrderFormValues {
  const {weightKg} = draft;
  return {
    customer: draft.customer ?? '',
    // Three decimals would be parsed back as a thousands group.
    weightKg: weightKg === undefined ? '' : locale.formatInputNumber(Number(weightKg.toFixed(2))),
    pickup: createStopFormValues(draft.pickup ?? {}, locale),
    delivery: createStopFormValues(draft.delivery ?? {}, locale),
    hasHazmat: HAZMAT_FIELD_NAMES.some(name => draft[name]),
    hazardClass: draft.hazardClass ?? null,
    unNumber: draft.unNumber ?? '',
    tunnelCode: draft.tunnelCode ?? '',
    barcodes: draft.barcodes ?? [],
    barcodeText: '',
    notes: draft.notes ?? '',
    sourceScanId: draft.sourceScanId ?? null,
  };
}
