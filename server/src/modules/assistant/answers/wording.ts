import {getLanguageTag, type Locale} from '@domain/locale';
import type {Instant} from '@domain/time';
import {fillPlaceholders} from '../../../translator';
import {getLanguageFile} from '../knowledge/knowledgeBase';
import type {LanguageFile} from '../knowledge/languageFile';

const DATE_TIME_OPTIONS = {day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit'} as const;

export function createWording(locale: Locale) {
  const file = getLanguageFile(locale);
  const languageTag = getLanguageTag(locale);
  const formatUnit = (value: number, unit: string) =>
    value.toLocaleString(languageTag, {style: 'unit', unit, maximumFractionDigits: 1});

  function formatDuration(durationMin: number): string {
    const hours = formatUnit(Math.floor(durationMin / 60), 'hour');
    const minutes = formatUnit(durationMin % 60, 'minute');
    if (durationMin < 60) return minutes;
    return durationMin % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  return {
    file,
    fillTemplate: (name: keyof LanguageFile['templates'], values: Record<string, string | number> = {}) =>
      fillPlaceholders(file.templates[name], values),
    formatDuration,
    formatDistance: (distanceKm: number) => formatUnit(distanceKm, 'kilometer'),
    formatMoney: (amountEur: number, minimumFractionDigits = 2) =>
      amountEur.toLocaleString(languageTag, {style: 'currency', currency: 'EUR', minimumFractionDigits}),
    /** Includes the date, because an answer stays in the history. */
    formatTime: (instant: Instant, timeZone: string) =>
      new Date(instant).toLocaleString(languageTag, {...DATE_TIME_OPTIONS, timeZone}),
    formatCountry: (country: string) =>
      new Intl.DisplayNames(languageTag, {type: 'region'}).of(country) ?? country,
  };
}

export type Wording = ReturnType<typeof createWording>;
