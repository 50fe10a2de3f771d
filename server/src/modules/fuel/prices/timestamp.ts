import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {formatInstant, MINUTE_MS, SECOND_MS, type Instant} from '@domain/time';
import {getEpochMs} from '@domain/timeZone';
import {instantSchema} from '../../../http/schemas';

const TIME = String.raw`(?:[T\s]+(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)?)?`;
const YEAR_FIRST = new RegExp(String.raw`^(?<year>2\d{3})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)${TIME}$`);
const DAY_FIRST = new RegExp(String.raw`^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>2\d{3})${TIME}$`);
const dateSchema = z.iso.date();

// Zone conversion is slow, and the prices of a national file share few distinct hours.
const hourStartsMs = new LRUCache<string, number>({max: 10_000});

/** Parses a date, year first or day first, with an optional time. `timeZone` applies without a UTC offset. */
export function parseTimestamp(text: string, timeZone: string): Instant | null {
  const groups = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  if (!groups) return instantSchema.safeParse(text).data ?? null;

  const {year = '', month = '', day = '', hour = '0', minute = '0', second = '0'} = groups;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const key = `${timeZone} ${date} ${hour}`;
  let hourStartMs = hourStartsMs.get(key);
  if (hourStartMs === undefined) {
    if (!dateSchema.safeParse(date).success) return null;
    const localDate = {year: Number(year), month: Number(month), day: Number(day)};
    hourStartMs = getEpochMs({...localDate, hour: Number(hour), minute: 0}, timeZone);
    hourStartsMs.set(key, hourStartMs);
  }
  return formatInstant(hourStartMs + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS);
}
