import {z} from 'zod';
import {getItem} from '@domain/arrays';
import {DAY_MS} from '@domain/time';
import {countryCodeSchema} from '../tolls/tariffSchema';
import holidays from './data/holidays.json';

export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** A date as `MM-DD`, or a number of days from Easter Sunday, such as `easter-2` or `orthodox_easter+1`. */
const annualDaySchema = z.string().regex(/^(\d\d-\d\d|(orthodox_)?easter[+-]\d+)$/);

/** Also a weekday, `holiday`, a date as `YYYY-MM-DD`, or an inclusive interval of two such dates with a slash. */
export const daySelectorSchema = z.union([
  annualDaySchema,
  z.enum([...WEEKDAYS, 'holiday']),
  z.string().regex(/^\d{4}-\d\d-\d\d(\/\d{4}-\d\d-\d\d)?$/),
]);

const HOLIDAYS_BY_COUNTRY = z.record(countryCodeSchema, z.array(annualDaySchema)).parse(holidays.countries);
// From 1900 to 2099.
const JULIAN_CALENDAR_LAG_DAYS = 13;

function getFollowingSundayMs(dayMs: number): number {
  return dayMs + (WEEKDAYS.length - new Date(dayMs).getUTCDay()) * DAY_MS;
}

/** Lichtenberg's form of Gauss's formula for the Gregorian calendar. */
export function getEasterSundayMs(year: number): number {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarCorrection = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const lunarCycleYear = year % 19;
  const moonOffset = (19 * lunarCycleYear + lunarCorrection) % 30;
  const fullMoonMarchDay = 21 + moonOffset - Math.floor((moonOffset + Math.floor(lunarCycleYear / 11)) / 29);
  return getFollowingSundayMs(Date.UTC(year, 2, fullMoonMarchDay));
}

/** Gauss's formula for the Julian calendar. */
export function getOrthodoxEasterSundayMs(year: number): number {
  const fullMoonMarchDay = 21 + ((19 * (year % 19) + 15) % 30);
  return getFollowingSundayMs(Date.UTC(year, 2, fullMoonMarchDay + JULIAN_CALENDAR_LAG_DAYS));
}

/** Returns whether any of `selectors` denotes a given day. */
export type DayMatcher = (selectors: readonly string[]) => boolean;

/** `dayMs` is the start of a local day in `country`. */
export function createDayMatcher(dayMs: number, country: string): DayMatcher {
  const date = new Date(dayMs);
  const isoDate = date.toISOString().slice(0, 'YYYY-MM-DD'.length);
  const formatOffsetFrom = (sundayMs: number) =>
    `${dayMs < sundayMs ? '' : '+'}${(dayMs - sundayMs) / DAY_MS}`;
  const names = [
    getItem(WEEKDAYS, date.getUTCDay()),
    isoDate,
    isoDate.slice('YYYY-'.length),
    `easter${formatOffsetFrom(getEasterSundayMs(date.getUTCFullYear()))}`,
    `orthodox_easter${formatOffsetFrom(getOrthodoxEasterSundayMs(date.getUTCFullYear()))}`,
  ];
  if (HOLIDAYS_BY_COUNTRY[country]?.some(holiday => names.includes(holiday))) names.push('holiday');

  return selectors =>
    selectors.some(selector => {
      const [firstDate = '', lastDate] = selector.split('/');
      return lastDate ? isoDate >= firstDate && isoDate <= lastDate : names.includes(selector);
    });
}
