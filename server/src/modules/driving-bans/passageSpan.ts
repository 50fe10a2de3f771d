import {DAY_MS} from '@domain/time';

/** Both ends are inclusive. */
export interface TimeSpan {
  firstMs: number;
  lastMs: number;
}

const MAX_ADVANCE_MS = DAY_MS;
const MAX_DELAY_MS = 3 * DAY_MS;

/** Returns the times at which a driver without a connection may pass a section planned for `firstMs` to `lastMs`. */
export function getPossiblePassageSpan(firstMs: number, lastMs: number): TimeSpan {
  return {firstMs: firstMs - MAX_ADVANCE_MS, lastMs: lastMs + MAX_DELAY_MS};
}
