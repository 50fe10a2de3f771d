import type {TFunction} from 'i18next';
import {getLanguageTag, type Locale} from '@domain/locale';
import type {Instant} from '@domain/time';
import {getLocalDayIndex} from '@domain/timeZone';

/** An `Instant`, a `Date` or milliseconds since the epoch. */
type DateInput = Instant | Date | number;

// Freight papers and tachographs use 24 hours, also where the locale's default is 12.
const TIME_OPTIONS = {hour: 'numeric', minute: '2-digit', hourCycle: 'h23'} as const;
const DAYS_PER_WEEK = 7;

/** Constructing an Intl format is far slower than using it, above all on Android. */
function memoizeByOptions<Options, Format>(createFormat: (options: Options) => Format) {
  const formats = new Map<string, Format>();
  return (options: Options): Format => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormatters(locale: Locale, t: TFunction) {
  const languageTag = getLanguageTag(locale);
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options),
  );

  function formatNumber(value: number, maximumFractionDigits = 0, minimumFractionDigits = 0): string {
    return getNumberFormat({minimumFractionDigits, maximumFractionDigits}).format(value);
  }

  function formatMoney(amountEur: number, fractionDigitCount = 2): string {
    const digits = {minimumFractionDigits: fractionDigitCount, maximumFractionDigits: fractionDigitCount};
    const text = getNumberFormat({style: 'currency', currency: 'EUR', ...digits}).format(amountEur);
    // Some locales outside the euro area use the currency code, which is three times as wide.
    return text.replace('EUR', '€');
  }

  function formatDistance(distanceKm: number): string {
    const roundedM = Math.round(distanceKm * 100) * 10;
    if (roundedM < 1000) return t('units.meters', {value: formatNumber(roundedM)});
    const fractionDigitCount = distanceKm < 100 ? 1 : 0;
    return t('units.kilometers', {value: formatNumber(distanceKm, fractionDigitCount, fractionDigitCount)});
  }

  function formatDuration(durationMin: number): string {
    const hours = Math.floor(Math.round(durationMin) / 60);
    const minutes = Math.round(durationMin) % 60;
    if (hours === 0) return t('units.minutes', {value: minutes});
    if (minutes === 0) return t('units.hours', {value: hours});
    return t('units.hoursMinutes', {hours, minutes: String(minutes).padStart(2, '0')});
  }

  /** The returned function uses the device's zone when `timeZone` is omitted. */
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    return (date: DateInput, timeZone?: string) =>
      getDateFormat({...options, timeZone}).format(new Date(date));
  }

  const formatTime = createDateFormatter(TIME_OPTIONS);
  const formatWeekdayTime = createDateFormatter({weekday: 'short', ...TIME_OPTIONS});
  const formatDateTime = createDateFormatter({day: 'numeric', month: 'short', ...TIME_OPTIONS});

  /** Returns the time, with the weekday or the date when it is not on the day of `now`. */
  function formatUpcomingTime(date: DateInput, timeZone: string, now: Date): string {
    const dayCount =
      getLocalDayIndex(new Date(date).getTime(), timeZone) - getLocalDayIndex(now.getTime(), timeZone);
    if (dayCount === 0) return formatTime(date, timeZone);
    return dayCount > 0 && dayCount < DAYS_PER_WEEK
      ? formatWeekdayTime(date, timeZone)
      : formatDateTime(date, timeZone);
  }

  return {
    formatNumber,
    formatMoney,
    formatDistance,
    formatDuration,
    /** For the initial text of an input: without grouping. */
    formatInputNumber: (value: number) =>
      getNumberFormat({useGrouping: false, maximumFractionDigits: 3}).format(value),
    formatMeters: (lengthM: number) => t('units.meters', {value: formatNumber(lengthM, 2, 1)}),
    formatTonnes: (weightT: number) => t('units.tonnes', {value: formatNumber(weightT, 2)}),
    formatKilograms: (weightKg: number) => t('units.kilograms', {value: formatNumber(weightKg, 1)}),
    formatTime,
    formatWeekdayTime,
    formatDateTime,
    formatUpcomingTime,
    formatDay: createDateFormatter({weekday: 'long', day: 'numeric', month: 'long'}),
    formatDate: createDateFormatter({day: 'numeric', month: 'long', year: 'numeric'}),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
