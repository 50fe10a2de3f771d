import {getItem} from '@domain/arrays';
import type {LocalDateTime} from '@domain/timeZone';

interface Range {
  start: number;
  end: number;
}

/** One rule of an `opening_hours` value. An empty list does not restrict. */
export interface TimeRule {
  /** Inclusive, as the numbers YYYYMMDD, or MMDD for every year. */
  dateRanges: Range[];
  /** Indexes into `WEEKDAY_NAMES`. */
  weekdays: number[];
  /** Minutes since midnight, with an exclusive end. */
  minuteRanges: Range[];
}

export interface LocalTime extends LocalDateTime {
  isPublicHoliday: boolean;
}

export const WEEKDAY_NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'PH'];
export const PUBLIC_HOLIDAY_INDEX = WEEKDAY_NAMES.indexOf('PH');

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const DAY = String.raw`(\d{1,2})(?!\d|:\d)`;
const DATE = String.raw`(?:(\d{4})\s+)?\b(${MONTH_NAMES.join('|')})\b(?:\s+${DAY})?`;
const DATE_RANGE = new RegExp(String.raw`(?<!-\s*)${DATE}(?:\s*-\s*(?:${DATE}|${DAY}))?(?![\s\d]*-)`, 'g');
const WEEKDAY_RANGE = /\b(Su|Mo|Tu|We|Th|Fr|Sa)(?:\s*-\s*(Su|Mo|Tu|We|Th|Fr|Sa))?\b/g;
const MINUTE_RANGE = /(\d{1,2})[:.h](\d\d)\s*h?\s*[-–]\s*(\d{1,2})[:.h](\d\d)/g;
const ISO_DATE = /\b(\d{4})-(0[1-9]|1[0-2])-(\d\d)\b/g;
// "22-6" and "22h-6h", alone or in a list of times. Beside the name of a month, such a range means days.
const IN_TIME_LIST = String.raw`(?<=(?:^|;|\b(?:Su|Mo|Tu|We|Th|Fr|Sa|PH)\s)[\d\s:,h-]*)(?<![\d:h-])`;
const HOUR_RANGE = new RegExp(
  String.raw`${IN_TIME_LIST}(\d{1,2})h?\s*-\s*(\d{1,2})h?(?![\d:.-]|\s*(?:${MONTH_NAMES.join('|')}))`,
  'g',
);
const YEAR_FACTOR = 10_000;

// The widest plausible reading of each word.
const NAMED_PERIODS: [RegExp, string][] = [
  [/\b(sunset|dusk)\s*-/, '16:00-'],
  [/-\s*(sunrise|dawn)\b/, '-09:00'],
  [/\bnight\b/, '20:00-07:00'],
  [/\b24\/7\b/, '00:00-24:00'],
  [/\bwinter\b/, 'Nov-Apr'],
  [/\bsummer\b/, 'May-Oct'],
];

/** Rewrites common departures from the `opening_hours` syntax. */
function normalizePeriod(text: string): string {
  return NAMED_PERIODS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .replace(
      ISO_DATE,
      (_date, year: string, month: string, day: string) =>
        `${year} ${getItem(MONTH_NAMES, Number(month) - 1)} ${day}`,
    )
    .replace(HOUR_RANGE, '$1:00-$2:00');
}

function encodeDate(year: string | undefined, monthName: string, day: string): number {
  return Number(year ?? 0) * YEAR_FACTOR + (MONTH_NAMES.indexOf(monthName) + 1) * 100 + Number(day);
}

function parseDateRanges(text: string): Range[] {
  return [...text.matchAll(DATE_RANGE)].map(match => {
    const [, year, month = '', day, endYear, endMonth, endDay, sameMonthEndDay] = match;
    const start = encodeDate(year, month, day ?? '1');
    const lastDay = (endMonth ? endDay : (sameMonthEndDay ?? day)) ?? '31';
    const end = encodeDate(year && (endYear ?? year), endMonth ?? month, lastDay);
    return {start, end: year && end < start ? end + YEAR_FACTOR : end};
  });
}

function parseWeekdays(text: string): number[] {
  const weekdays = [...text.matchAll(WEEKDAY_RANGE)].flatMap(([, firstName = '', lastName = firstName]) => {
    const firstIndex = WEEKDAY_NAMES.indexOf(firstName);
    const dayCount = ((WEEKDAY_NAMES.indexOf(lastName) - firstIndex + 7) % 7) + 1;
    return Array.from({length: dayCount}, (_value, offset) => (firstIndex + offset) % 7);
  });
  return /\bPH\b/.test(text) ? [...weekdays, PUBLIC_HOLIDAY_INDEX] : weekdays;
}

function parseMinuteRanges(text: string): Range[] {
  return [...text.matchAll(MINUTE_RANGE)].map(([, startHour, startMinute, endHour, endMinute]) => ({
    start: Number(startHour) * 60 + Number(startMinute),
    end: Number(endHour) * 60 + Number(endMinute),
  }));
}

/**
 * Reads the dates, weekdays and hours of a condition. Exceptions and unknown words are skipped, which can
 * only lengthen the period. Returns an empty list for text that names no time.
 */
export function parseTimePeriod(text: string): TimeRule[] {
  return normalizePeriod(text)
    .split(/;|(?<=:\d\d)\s*,\s*(?=[A-Z])/)
    .filter(ruleText => !/\boff\b/.test(ruleText) || /\d:\d/.test(ruleText))
    .map(ruleText => ({
      dateRanges: parseDateRanges(ruleText),
      weekdays: parseWeekdays(ruleText),
      minuteRanges: parseMinuteRanges(ruleText),
    }))
    .filter(rule => rule.dateRanges.length + rule.weekdays.length + rule.minuteRanges.length > 0);
}

function includesDate({start, end}: Range, date: Date): boolean {
  const year = start > YEAR_FACTOR ? date.getUTCFullYear() : 0;
  const value = year * YEAR_FACTOR + (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
  return start <= end ? value >= start && value <= end : value >= start || value <= end;
}

function includesDay({dateRanges, weekdays}: TimeRule, time: LocalTime, dayOffset: number): boolean {
  const date = new Date(Date.UTC(time.year, time.month - 1, time.day + dayOffset));
  if (dateRanges.length > 0 && !dateRanges.some(range => includesDate(range, date))) return false;
  if (time.isPublicHoliday && weekdays.includes(PUBLIC_HOLIDAY_INDEX)) return true;
  return weekdays.length === 0 || weekdays.includes(date.getUTCDay());
}

function includesTime(rule: TimeRule, time: LocalTime): boolean {
  const isListedDay = includesDay(rule, time, 0);
  if (rule.minuteRanges.length === 0) return isListedDay;

  const minute = time.hour * 60 + time.minute;
  return rule.minuteRanges.some(({start, end}) => {
    if (start < end) return isListedDay && minute >= start && minute < end;
    // Mappers use "Mo-Fr 22:00-06:00" for Monday morning as well as for Saturday morning.
    if (minute < end) return isListedDay || includesDay(rule, time, -1);
    return isListedDay && minute >= start;
  });
}

export function isWithinPeriod(period: readonly TimeRule[], time: LocalTime): boolean {
  return period.some(rule => includesTime(rule, time));
}
