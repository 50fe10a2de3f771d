import {sumBy} from './arrays';
import {roundToCents} from './cost';
import {MAX_LIGHT_VEHICLE_WEIGHT_T, type VehicleProfile} from './vehicle';

export const TOLL_KINDS = ['distance', 'day_rate', 'vignette', 'section'] as const;
export type TollKind = (typeof TOLL_KINDS)[number];

/** One row of a route's toll breakdown. Amounts are in EUR. */
export interface TollItem {
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The proper name of the scheme, bridge or tunnel, which is not translated. Empty for an unnamed road. */
  scheme: string;
  kind: TollKind;
  distanceKm: number;
  ratePerKm: number | null;
  /** Validity of a vignette or day rate. */
  dayCount: number | null;
  /** Null when a toll is due and its price is unknown. */
  amount: number | null;
  isEstimate: boolean;
  /** First day of the tariff, as YYYY-MM-DD. */
  validFrom: string | null;
}

export function sumKnownTolls(tolls: readonly TollItem[]): number {
  return roundToCents(sumBy(tolls, toll => toll.amount ?? 0));
}

export function hasUnknownToll(tolls: readonly TollItem[]): boolean {
  return tolls.some(toll => toll.amount === null);
}

export function hasEstimatedToll(tolls: readonly TollItem[]): boolean {
  return tolls.some(toll => toll.isEstimate);
}

export const TOLL_CLASSES = ['car', 'van', 'truck'] as const;
type TollClass = (typeof TOLL_CLASSES)[number];

/** Tariffs go by mass, so a truck of up to 3.5 t pays as a van. Only the `truck` class is priced net of VAT. */
export function getTollClass({type, grossWeightT}: VehicleProfile): TollClass {
  if (grossWeightT > MAX_LIGHT_VEHICLE_WEIGHT_T) return 'truck';
  return type === 'car' ? 'car' : 'van';
}

/** Returns the CO2 class that tariffs accept: classes 2 to 4 require Euro VI, and class 5 zero emission. */
export function getTollCo2Class({emissionClass, co2Class}: VehicleProfile): number {
  if (emissionClass === 'zero') return 5;
  return emissionClass === 'euro6' && co2Class < 5 ? co2Class : 1;
}
