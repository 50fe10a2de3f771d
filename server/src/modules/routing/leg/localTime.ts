import {LRUCache} from 'lru-cache';
import {MINUTE_MS} from '@domain/time';
import {getLocalDateTime, type LocalDateTime} from '@domain/timeZone';
import {getDayNames} from '../../driving-bans/banDays';
import {findTimeZone} from '../../geocode/findTimeZone';
import type {PathEdge} from '../path/roadPath';
import type {LocalTime} from '../restrictions/timePeriod';

// prettier-ignore
const COMMON_HOLIDAYS = [
  '01-01', '01-06', '05-01', '08-15', '11-01', '12-25', '12-26',
  'easter-2', 'easter+1', 'easter+39', 'easter+50', 'easter+60',
];

// Both look-ups are slow, and a refresh repeats them for every edge with a time condition.
const timeZonesByEdge = new WeakMap<PathEdge, string>();
const localTimes = new LRUCache<string, LocalTime>({max: 10_000});

/** Counts the holidays of many countries everywhere: a needless detour is better than a missed ban. */
function isCommonHoliday({year, month, day}: LocalDateTime): boolean {
  return getDayNames(Date.UTC(year, month - 1, day)).some(name => COMMON_HOLIDAYS.includes(name));
}

export function getLocalTime(edge: PathEdge, epochMs: number): LocalTime {
  const timeZone = timeZonesByEdge.get(edge) ?? findTimeZone(edge.start);
  timeZonesByEdge.set(edge, timeZone);

  const key = `${timeZone} ${Math.floor(epochMs / MINUTE_MS)}`;
  let localTime = localTimes.get(key);
  if (!localTime) {
    const dateTime = getLocalDateTime(epochMs, timeZone);
    localTime = {...dateTime, isPublicHoliday: isCommonHoliday(dateTime)};
    localTimes.set(key, localTime);
  }
  return localTime;
}
