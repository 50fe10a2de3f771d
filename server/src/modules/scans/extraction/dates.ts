import {createIntegerRange} from '@domain/arrays';
import {normalizeSearchText} from '@domain/searchText';
import {LANGUAGES} from '../vocabulary/vocabulary';
import {getPhraseKey} from './labels';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Schedule {
  /** As 2027-01-11. */
  dates: string[];
  /** As 08:00. */
  times: string[];
}

/** Formatted with a day, so that the Slavic names are in the case that dates use. */
function listMonthNames(month: number): string[] {
  return LANGUAGES.flatMap(language =>
    (['long', 'short'] as const).flatMap(style =>
      new Intl.DateTimeFormat(language, {day: 'numeric', month: style, timeZone: 'UTC'})
        .formatToParts(Date.UTC(2000, month - 1))
        .filter(part => part.type === 'month')
        .map(part => getPhraseKey(part.value)),
    ),
  );
}

let monthsByName: Map<string, number> | undefined;

function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  monthsByName ??= new Map(
    createIntegerRange({min: 1, max: 12}).flatMap(month =>
      listMonthNames(month).map(name => [name, month] as const),
    ),
  );
  return monthsByName.get(text) ?? NaN;
}

const DATE_PATTERNS = [
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?!\S)/g,
  /(?<!\d)(?<year>20\d\d)[-./](?<month>\d\d?)[-./](?<day>\d\d?)(?![\d]|[./]\d)/g,
  /(?<!\d)(?<day>\d\d?)(?<separator>[-./]) ?(?<month>\d\d?)\k<separator> ?(?<year>(?:20)?\d\d)(?![\d:])/g,
  /(?<!\d)(?<day>\d\d?)(?:\.|st|nd|rd|th|er)?[ -]?(?:de )?(?<month>[a-z]{3,})[.,]?[ -](?:de )?(?<year>20\d\d|(?<=-)\d\d\b)/g,
  /(?<month>[a-z]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>20\d\d)/g,
];
const TIME =
  /(?<![\d:.])([01]?\d|2[0-4])(?:[:.h]([0-5]\d)(?:[:.]\d\d)?(?!\.?\d)|(?=(?: ?(?:-|bis|to) ?\d\d?)? ?(?:h|uhr|ur|uur|am|pm)\b)) ?(am|pm)?/g;
/** As in "13.01. - 15.01.2027" and "13.-15.01.2027". */
const SHORT_DATE_RANGE = /(?<![\d.])(\d\d?\.)(\d\d?\.)? ?(?:-|bis) ?\d\d?\.(\d\d?\.)((?:20)?\d\d)/;
const COMPACT_TIME_RANGE = /(?<!\S)([01]\d|2[0-3])([03]0|[14]5) ?- ?([01]\d|2[0-4])([03]0|[14]5)(?!\S)/;
const HOUR_RANGE = /(?<!\S)(\d\d?) ?- ?(1\d|2[0-4])(?!\S)/;

function formatDate(
  {year = '', month = '', day = '', separator}: Record<string, string>,
  order: DateOrder,
): string | null {
  const isSwapped = separator === '/' && order === 'monthFirst';
  const monthNumber = parseMonth(isSwapped ? day : month);
  const date = new Date(
    Date.UTC(2000 + Number(year.slice(-2)), monthNumber - 1, Number(isSwapped ? month : day)),
  );
  // A day or a month out of range overflows into another month.
  return date.getUTCMonth() === monthNumber - 1 ? date.toISOString().slice(0, 10) : null;
}

function formatTime([, hourText, minuteText = '00', dayPeriod]: RegExpMatchArray): string {
  const hour =
    dayPeriod && Number(hourText) <= 12
      ? (Number(hourText) % 12) + (dayPeriod === 'pm' ? 12 : 0)
      : Number(hourText);
  return hour === 24 ? '23:59' : `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Returns the dates in ascending order, and the times as printed. `order` applies to dates with slashes. */
export function parseSchedule(text: string, order: DateOrder): Schedule {
  const dates: string[] = [];
  let remainingText = normalizeSearchText(text).replace(/[–—]/g, '-');
  const [, day, month, endMonth, year] = SHORT_DATE_RANGE.exec(remainingText) ?? [];
  if (day)
    remainingText = remainingText.replace(`${day}${month ?? ''}`, `${day}${month ?? endMonth}${year} `);
  for (const pattern of DATE_PATTERNS) {
    for (const match of remainingText.matchAll(pattern)) {
      const date = formatDate(match.groups ?? {}, order);
      if (!date) continue;
      dates.push(date);
      remainingText = remainingText.replace(match[0], ' ');
    }
  }
  const timeText = remainingText
    .replace(COMPACT_TIME_RANGE, '$1:$2-$3:$4')
    .replace(HOUR_RANGE, '$1:00-$2:00');
  return {dates: dates.sort(), times: [...timeText.matchAll(TIME)].map(formatTime)};
}

export function hasNumericDate(text: string): boolean {
  return /\d[-./]\d+[-./]\d/.test(text);
}

/** Returns null unless a date such as 25/12/2027 shows the order. */
export function detectDateOrder(text: string): DateOrder | null {
  if (/\b(1[3-9]|[23]\d)\/\d\d?\/\d\d/.test(text)) return 'dayFirst';
  return /\b\d\d?\/(1[3-9]|[23]\d)\/(20)?\d\d\b/.test(text) ? 'monthFirst' : null;
}
