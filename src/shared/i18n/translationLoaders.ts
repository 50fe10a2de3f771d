import type {Locale} from '@domain/locale';

/** Every file is in the bundle; a dynamic import evaluates only the active one. */
export const TRANSLATION_LOADERS: Partial<Record<Locale, () => Promise<{default: object}>>> = {
  en: () => import('./locales/en.json'),
  de: () => import('./locales/de.json'),
  el: () => import('./locales/el.json'),
  es: () => import('./locales/es.json'),
  fi: () => import('./locales/fi.json'),
  fr: () => import('./locales/fr.json'),
  it: () => import('./locales/it.json'),
  pl: () => import('./locales/pl.json'),
  pt: () => import('./locales/pt.json'),
  uk: () => import('./locales/uk.json'),
};
