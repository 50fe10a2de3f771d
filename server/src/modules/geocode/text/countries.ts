import {LOCALES} from '@domain/locale';
import {getKeyTexts} from './nameKeys';

const NUMBER_FIRST_COUNTRY_CODES = ['FR', 'GB', 'IE', 'LU', 'MC', 'MT'];

const keysByCountryCode = new Map<string, string[]>();

/** Returns the keys of a country's code and of its name in each language of the app. */
export function getCountryKeys(countryCode: string): string[] {
  if (!countryCode) return [];
  let keys = keysByCountryCode.get(countryCode);
  if (!keys) {
    const names = LOCALES.map(
      locale => new Intl.DisplayNames(locale, {type: 'region'}).of(countryCode) ?? '',
    );
    keys = getKeyTexts([countryCode, ...names], 'settlement');
    keysByCountryCode.set(countryCode, keys);
  }
  return keys;
}

export function formatStreetLine(street: string, houseNumber: string, countryCode: string): string {
  const parts = NUMBER_FIRST_COUNTRY_CODES.includes(countryCode)
    ? [houseNumber, street]
    : [street, houseNumber];
  return parts.join(' ').trim();
}
