export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A UTC instant in the format of `Date.prototype.toISOString`. */
export type Instant = string;

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = {getNow: () => new Date()};

export function formatInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

// Instants have one fixed format, so their text order is their time order.
export function getEarlierInstant(first: Instant, second: Instant): Instant {
  return first <= second ? first : second;
}

export function getLaterInstant(first: Instant, second: Instant): Instant {
  return first >= second ? first : second;
}
