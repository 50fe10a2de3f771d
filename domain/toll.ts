export const TOLL_KINDS = ['distance', 'day_rate', 'vignette', 'section'] as const;
export type TollKind = (typeof TOLL_KINDS)[number];

/** One row of a route's toll breakdown. Amounts are in EUR. */
export interface TollItem {
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The proper name of the scheme, bridge or tunnel, which is not translated. */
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

export function hasUnknownToll(tolls: readonly TollItem[]): boolean {
  return tolls.some(toll => toll.amount === null);
}

export function hasEstimatedToll(tolls: readonly TollItem[]): boolean {
  return tolls.some(toll => toll.isEstimate);
}
