import {DAY_MS} from '@domain/time';

/** Times are milliseconds since midnight. A window whose end is not after its start ends on the next day. */
export interface DailyWindow {
  startMs: number;
  endMs: number;
  utcOffsetMs: number;
  /** Days on which the window starts, with 0 for Sunday. Empty for every day. */
  weekdays: number[];
}

/** Bounds are milliseconds since the epoch, and null when open. */
export interface Period {
  startMs: number | null;
  endMs: number | null;
  /** Empty for the whole period. */
  dailyWindows: DailyWindow[];
}

export interface Validity {
  startMs: number | null;
  endMs: number | null;
  /** Empty for the whole time from `startMs` to `endMs`. */
  periods: Period[];
  exceptions: Period[];
}

function isInDailyWindow({startMs, endMs, utcOffsetMs, weekdays}: DailyWindow, timeMs: number): boolean {
  const durationMs = endMs > startMs ? endMs - startMs : endMs - startMs + DAY_MS;
  // On this time scale, the window starts at midnight UTC.
  const shiftedTimeMs = timeMs + utcOffsetMs - startMs;
  const isOnWeekday = weekdays.length === 0 || weekdays.includes(new Date(shiftedTimeMs).getUTCDay());
  return isOnWeekday && shiftedTimeMs % DAY_MS < durationMs;
}

function isInRange({startMs, endMs}: Period | Validity, timeMs: number): boolean {
  return timeMs >= (startMs ?? -Infinity) && timeMs < (endMs ?? Infinity);
}

function isInPeriod(period: Period, timeMs: number): boolean {
  if (!isInRange(period, timeMs)) return false;
  return (
    period.dailyWindows.length === 0 || period.dailyWindows.some(window => isInDailyWindow(window, timeMs))
  );
}

export function isValidAt(validity: Validity, timeMs: number): boolean {
  if (!isInRange(validity, timeMs)) return false;
  if (validity.exceptions.some(period => isInPeriod(period, timeMs))) return false;
  return validity.periods.length === 0 || validity.periods.some(period => isInPeriod(period, timeMs));
}

/** Returns the time from which `validity` never holds again, or Infinity. */
export function getExpiryTimeMs({endMs, periods}: Validity): number {
  const periodEndsMs = periods.map(period => period.endMs ?? Infinity);
  return Math.min(endMs ?? Infinity, periods.length === 0 ? Infinity : Math.max(...periodEndsMs));
}
