import type {LatLon} from '@domain/geometry';
import {formatInstant, HOUR_MS, type Instant} from '@domain/time';
import type {FuelType} from '@domain/vehicle';

export interface ReportedPrice {
  fuelType: FuelType;
  /** EUR per litre; per kg for LNG and per kWh for electricity. */
  price: number;
  updatedAt: Instant;
}

/** What a feed states about one station. */
export interface PriceReport extends LatLon {
  prices: ReportedPrice[];
}

export const MAX_PRICE_AGE_HOURS = 72;
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** A value outside its range is a placeholder, or is in cents or in another currency. */
export const PRICE_RANGES: Record<FuelType, {min: number; max: number}> = {
  diesel: {min: 0.5, max: 4},
  petrol: {min: 0.5, max: 4},
  lng: {min: 0.5, max: 4},
  electric: {min: 0.05, max: 2},
};

export function isPlausiblePrice({fuelType, price}: Omit<ReportedPrice, 'updatedAt'>): boolean {
  return price >= PRICE_RANGES[fuelType].min && price <= PRICE_RANGES[fuelType].max;
}

export function isFutureDated(updatedAt: Instant, now: Date): boolean {
  return Date.parse(updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS;
}

/** Returns the time of the oldest price that is still fresh at `now`. */
export function getMinUpdatedAt(now: Date): Instant {
  return formatInstant(now.getTime() - MAX_PRICE_AGE_HOURS * HOUR_MS);
}
