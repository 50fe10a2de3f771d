import {z} from 'zod';
import {getItem} from '@domain/arrays';
import {DAY_MS} from '@domain/time';
import {formatMonthDay} from '../tolls/calendar';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** A weekday, a date as `MM-DD`, or a number of days from Easter Sunday, such as `easter-2` or `easter+0`. */
export const dayNameSchema = z.union([z.enum(WEEKDAYS), z.string().regex(/^(\d\d-\d\d|easter[+-]\d+)$/)]);

/** Lichtenberg's form of Gauss's formula for the Gregorian calendar. */
export function getEasterSundayMs(year: number): number {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarCorrection = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const lunarCycleYear = year % 19;
  const moonOffset = (19 * lunarCycleYear + lunarCorrection) % 30;
  const fullMoonMarchDay = 21 + moonOffset - Math.floor((moonOffset + Math.floor(lunarCycleYear / 11)) / 29);
  const fullMoon = new Date(Date.UTC(year, 2, fullMoonMarchDay));
  return fullMoon.getTime() + (WEEKDAYS.length - fullMoon.getUTCDay()) * DAY_MS;
}

/** Returns every name by which a rule can refer to the local day that starts at `dayMs`. */
export function getDayNames(dayMs: number): string[] {
  const date = new Date(dayMs);
  const easterOffset = (dayMs - getEasterSundayMs(date.getUTCFullYear())) / DAY_MS;
  return [
    getItem(WEEKDAYS, date.getUTCDay()),
    formatMonthDay(dayMs),
    `easter${easterOffset < 0 ? '' : '+'}${easterOffset}`,
  ];
}
