// A local time is the reading of a wall clock, counted in milliseconds from 1970-01-01 00:00 on that clock.
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {DAY_MS, formatInstant, HOUR_MS, type Instant} from '@domain/time';
import {getUtcOffsetMs} from '@domain/timeZone';

/** Parses `HH:MM` to milliseconds since midnight. */
const timeOfDaySchema = z.iso.time({precision: -1}).transform(time => Date.parse(`1970-01-01T${time}Z`));

const monthDaySchema = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/** The first and last day as `MM-DD`. A season may span the new year. */
export const seasonSchema = z.tuple([monthDaySchema, monthDaySchema]);

/** The start and the exclusive end. The interval may span midnight. */
export const hoursSchema = z.tuple([timeOfDaySchema, timeOfDaySchema]);

/** Intl is slower than the rest of a city route's toll calculation. European zones change on the hour. */
const offsetsMsByZoneAndHour = new LRUCache<string, number>({max: 10_000});

/** Returns a converter from epoch to local time. */
export function createLocalTimeConverter(timeZone: string): (epochMs: number) => number {
  let cachedHourIndex = NaN;
  let offsetMs = 0;
  return epochMs => {
    const hourIndex = Math.floor(epochMs / HOUR_MS);
    if (hourIndex !== cachedHourIndex) {
      cachedHourIndex = hourIndex;
      const key = `${timeZone}:${hourIndex}`;
      offsetMs = offsetsMsByZoneAndHour.get(key) ?? getUtcOffsetMs(epochMs, timeZone);
      offsetsMsByZoneAndHour.set(key, offsetMs);
    }
    return epochMs + offsetMs;
  };
}

/** A local time that a change of the clocks repeats resolves to its second occurrence. */
export function convertToInstant(localTimeMs: number, timeZone: string): Instant {
  const getLocalTimeMs = createLocalTimeConverter(timeZone);
  const getOffsetMs = (epochMs: number) => getLocalTimeMs(epochMs) - epochMs;
  return formatInstant(localTimeMs - getOffsetMs(localTimeMs - getOffsetMs(localTimeMs)));
}

export function getStartOfDayMs(localTimeMs: number): number {
  return Math.floor(localTimeMs / DAY_MS) * DAY_MS;
}

export function isInSeason(localTimeMs: number, [firstDay, lastDay]: [string, string]): boolean {
  const day = new Date(localTimeMs).toISOString().slice('YYYY-'.length, 'YYYY-MM-DD'.length);
  return firstDay <= lastDay ? day >= firstDay && day <= lastDay : day >= firstDay || day <= lastDay;
}

export function isInHours(localTimeMs: number, [startMs, endMs]: [number, number]): boolean {
  const timeMs = localTimeMs - getStartOfDayMs(localTimeMs);
  return startMs <= endMs ? timeMs >= startMs && timeMs < endMs : timeMs >= startMs || timeMs < endMs;
}
