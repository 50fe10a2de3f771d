import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns a function that names an ISO 3166-1 alpha-2 country. Hermes has no `Intl.DisplayNames`. */
export function useCountryName(): (country: string) => string {
  const {t} = useTranslation();
  return useCallback(country => t(`countries.${country}`, {defaultValue: country}), [t]);
}
