import {getLanguageTag, LOCALES} from '@domain/locale';
import {memoizeByKey} from '../../../memoizeByKey';
import {getKeyTexts} from './nameKeys';

const NUMBER_FIRST_COUNTRY_CODES = ['FR', 'GB', 'IE', 'LU', 'MC', 'MT'];

/** Returns the keys of a country's code and of its name in each language of the app. */
export const getCountryKeys = memoizeByKey((countryCode: string): string[] => {
  if (!countryCode) return [];
  const names = LOCALES.map(
    locale => new Intl.DisplayNames(getLanguageTag(locale), {type: 'region'}).of(countryCode) ?? '',
  );
  return getKeyTexts([countryCode, ...names], 'settlement');
});

export function formatStreetLine(street: string, houseNumber: string, countryCode: string): string {
  const parts = NUMBER_FIRST_COUNTRY_CODES.includes(countryCode)
    ? [houseNumber, street]
    : [street, houseNumber];
  return parts.join(' ').trim();
}
