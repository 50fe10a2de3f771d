import {DAY_MS, MINUTE_MS} from './time';

/** A date and time as shown by a clock in some zone. `month` is 1 to 12. */
export interface LocalDateTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getPartsFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    getPartsFormat(name);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  const parts = getPartsFormat(timeZone).formatToParts(epochMs);
  const readPart = (type: keyof LocalDateTime) => Number(parts.find(part => part.type === type)?.value);
  return {
    year: readPart('year'),
    month: readPart('month'),
    day: readPart('day'),
    // With hour12 false, some engines format midnight as 24.
    hour: readPart('hour') % 24,
    minute: readPart('minute'),
  };
}

function interpretAsUtcMs({year, month, day, hour, minute}: LocalDateTime): number {
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const wholeMinuteMs = Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
  return interpretAsUtcMs(getLocalDateTime(epochMs, timeZone)) - wholeMinuteMs;
}

/** A repeated local time resolves to its first occurrence, and a skipped one moves forward by the gap. */
export function getEpochMs(localDateTime: LocalDateTime, timeZone: string): number {
  const localMs = interpretAsUtcMs(localDateTime);
  const earlierOffsetMs = getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => getUtcOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? earlierOffsetMs);
}

/** Returns the number of local calendar days since 1970-01-01. */
export function getLocalDayIndex(epochMs: number, timeZone: string): number {
  return Math.floor((epochMs + getUtcOffsetMs(epochMs, timeZone)) / DAY_MS);
}
