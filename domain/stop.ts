import {MAX_ADDRESS_LENGTH, type Place} from './place';
import type {TimeWindow} from './schedule';
import type {Instant} from './time';
import {validateRequiredText, type ValidationIssue} from './validation';

export const STOP_KINDS = ['pickup', 'delivery', 'fuel', 'break', 'waypoint'] as const;
export type StopKind = (typeof STOP_KINDS)[number];
export type OrderStopKind = Extract<StopKind, 'pickup' | 'delivery'>;

export const STOP_STATUSES = ['pending', 'arrived', 'done', 'failed'] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

/** The reasons that a driver can choose. */
// prettier-ignore
export const FAIL_REASONS = ['nobody_present', 'refused', 'not_ready', 'damaged', 'no_access', 'wrong_address', 'other'] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export const MAX_SERVICE_MIN = 12 * 60;
export const MAX_PHONE_LENGTH = 30;
export const MAX_FAIL_NOTE_LENGTH = 500;

export interface Stop extends Place, TimeWindow {
  id: string;
  serviceMin: number;
  contactPhone: string | null;
}

/** A pickup or delivery has the `id` of `Order.pickup` or `Order.delivery`. */
export interface RouteStopFields extends Stop {
  kind: StopKind;
  /** Null for waypoint, fuel and break stops. */
  orderId: string | null;
  /** The customer, the fuel station or the first line of the address. */
  name: string;
}

/** Derived from the stop events of one route. */
export interface StopProgress {
  status: StopStatus;
  arrivedAt: Instant | null;
  /** When the stop was done or failed. */
  finishedAt: Instant | null;
  failReason: FailReason | 'pickup_failed' | null;
  failNote: string;
}

/** A stop on one route. */
export interface RouteStop extends RouteStopFields, StopProgress {
  eta: Instant | null;
}

export interface StopEta {
  stopId: string;
  eta: Instant;
}

export const NO_STOP_PROGRESS: StopProgress = {
  status: 'pending',
  arrivedAt: null,
  finishedAt: null,
  failReason: null,
  failNote: '',
};

const PHONE_PATTERN = /^\(?\+?[\d\s()./–-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

export function isStopOpen({status}: Pick<RouteStop, 'status'>): boolean {
  return status === 'pending' || status === 'arrived';
}

export function isOrderStopKind(kind: StopKind): kind is OrderStopKind {
  return kind === 'pickup' || kind === 'delivery';
}

export function createRouteStop(fields: RouteStopFields): RouteStop {
  return {...fields, ...NO_STOP_PROGRESS, eta: null};
}

/** Creates a stop that belongs to no order. A return to the start is a final waypoint. */
export function createPlaceStop(
  id: string,
  kind: Exclude<StopKind, OrderStopKind>,
  {name, address, lat, lon, timeZone}: Place & {name: string},
  serviceMin = 0,
): RouteStop {
  const place = {name, address, lat, lon, timeZone};
  const window = {windowStart: null, windowEnd: null};
  return createRouteStop({id, kind, ...place, ...window, serviceMin, contactPhone: null, orderId: null});
}

/** A finished stop keeps its last ETA. */
export function applyEtas(stops: readonly RouteStop[], etas: readonly StopEta[]): RouteStop[] {
  const etasByStopId = new Map(etas.map(({stopId, eta}) => [stopId, eta]));
  return stops.map(stop => {
    const eta = etasByStopId.get(stop.id);
    return eta && eta !== stop.eta && isStopOpen(stop) ? {...stop, eta} : stop;
  });
}

function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return text.length <= MAX_PHONE_LENGTH && digitCount >= MIN_PHONE_DIGIT_COUNT && PHONE_PATTERN.test(text);
}

export function validateStop(stop: Stop): ValidationIssue[] {
  const {address, lat, lon, windowStart, windowEnd, serviceMin, contactPhone} = stop;
  const isGeocoded = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const issues: ValidationIssue[] = isGeocoded
    ? validateRequiredText('address', address, MAX_ADDRESS_LENGTH)
    : [{path: ['address'], code: 'not_geocoded'}];
  if (windowStart && windowEnd && Date.parse(windowEnd) <= Date.parse(windowStart))
    issues.push({path: ['windowEnd'], code: 'window_end_before_start'});
  if (!(serviceMin >= 0 && serviceMin <= MAX_SERVICE_MIN))
    issues.push({path: ['serviceMin'], code: 'range', params: {min: 0, max: MAX_SERVICE_MIN}});
  if (contactPhone !== null && !isPhoneNumber(contactPhone))
    issues.push({path: ['contactPhone'], code: 'phone'});
  return issues;
}
