import {DAY_MS} from '@domain/time';
import {getLocalDayIndex, getUtcOffsetMs} from '@domain/timeZone';

const midnightOffsetsMs = new Map<string, number>();

function getMidnightOffsetMs(utcDayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${utcDayIndex}`;
  const offsetMs = midnightOffsetsMs.get(key) ?? getUtcOffsetMs(utcDayIndex * DAY_MS, timeZone);
  midnightOffsetsMs.set(key, offsetMs);
  return offsetMs;
}

/** Equals `getLocalDayIndex`, but calls Intl, which is slow, once per day and zone instead of once per instant. */
export function getCachedDayIndex(epochMs: number, timeZone: string): number {
  const utcDayIndex = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(utcDayIndex, timeZone);
  const hasTransition = offsetMs !== getMidnightOffsetMs(utcDayIndex + 1, timeZone);
  return hasTransition ? getLocalDayIndex(epochMs, timeZone) : Math.floor((epochMs + offsetMs) / DAY_MS);
}
