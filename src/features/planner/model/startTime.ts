import type {RouteStop} from '@domain/stop';
import {formatInstant, MINUTE_MS, type Instant} from '@domain/time';

const ROUNDING_MS = 5 * MINUTE_MS;
const APPROACH_MS = 30 * MINUTE_MS;

/** Returns `now` rounded up, or a time shortly before the first pickup window if no pickup is possible earlier. */
export function suggestStartTime(stops: readonly RouteStop[], now: Instant): Instant {
  const nowMs = Date.parse(now);
  const departuresMs = stops
    .filter(stop => stop.kind === 'pickup')
    .map(({windowStart}) => (windowStart ? Date.parse(windowStart) - APPROACH_MS : nowMs));
  const startMs = departuresMs.length > 0 ? Math.max(nowMs, Math.min(...departuresMs)) : nowMs;
  return formatInstant(Math.ceil(startMs / ROUNDING_MS) * ROUNDING_MS);
}
