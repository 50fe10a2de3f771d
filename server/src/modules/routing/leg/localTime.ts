import {LRUCache} from 'lru-cache';
import {createDayMatcher} from '../../driving-bans/banDays';
import {findTimeZone} from '../../geocode/findTimeZone';
import {createLocalTimeConverter, getStartOfDayMs} from '../../tolls/calendar';
import type {PathEdge} from '../path/roadPath';
import type {LocalTime} from '../restrictions/timePeriod';

// Besides the national holidays, these count everywhere, because many regions keep them.
// prettier-ignore
const HOLIDAY_SELECTORS = [
  'holiday', '01-01', '01-06', '05-01', '08-15', '11-01', '12-25', '12-26',
  'easter-2', 'easter+1', 'easter+39', 'easter+50', 'easter+60',
];

// Both look-ups are slow, and a refresh repeats them for every edge with a time condition.
const timeZonesByEdge = new WeakMap<PathEdge, string>();
const holidayFlagsByDay = new LRUCache<string, boolean>({max: 10_000});

function isPublicHoliday(dayMs: number, country: string): boolean {
  const key = `${country} ${dayMs}`;
  const isHoliday = holidayFlagsByDay.get(key) ?? createDayMatcher(dayMs, country)(HOLIDAY_SELECTORS);
  holidayFlagsByDay.set(key, isHoliday);
  return isHoliday;
}

export function getEdgeTimeZone(edge: PathEdge): string {
  const timeZone = timeZonesByEdge.get(edge) ?? findTimeZone(edge.start);
  timeZonesByEdge.set(edge, timeZone);
  return timeZone;
}

/** `localTimeMs` is the reading of a wall clock in `country`. */
export function splitLocalTime(localTimeMs: number, country: string | null): LocalTime {
  const date = new Date(localTimeMs);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    isPublicHoliday: isPublicHoliday(getStartOfDayMs(localTimeMs), country ?? ''),
  };
}

export function getLocalTime(edge: PathEdge, epochMs: number): LocalTime {
  return splitLocalTime(createLocalTimeConverter(getEdgeTimeZone(edge))(epochMs), edge.country);
}
