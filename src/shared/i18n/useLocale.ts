import {useTranslation} from 'react-i18next';
import {selectLocale, type Locale} from '@domain/locale';

export function useLocale(): Locale {
  return selectLocale([useTranslation().i18n.language]);
}
