import type {i18n as I18n} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Locale} from '@domain/locale';
import {createFormatters, type Formatters} from './formatters';
import {useLocale} from './useLocale';

const formattersByLocale = new Map<Locale, Formatters>();

function getFormatters(i18n: I18n, locale: Locale): Formatters {
  const formatters = formattersByLocale.get(locale) ?? createFormatters(locale, i18n.getFixedT(locale));
  formattersByLocale.set(locale, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n, useLocale());
}
