import type {Locale} from '@domain/locale';

/** Every file is in the bundle; a dynamic import evaluates only the active one. */
export const TRANSLATION_LOADERS: Record<Locale, () => Promise<{default: object}>> = {
  bg: () => import('./locales/bg.json'),
  cs: () => import('./locales/cs.json'),
  da: () => import('./locales/da.json'),
  de: () => import('./locales/de.json'),
  el: () => import('./locales/el.json'),
  en: () => import('./locales/en.json'),
  es: () => import('./locales/es.json'),
  fi: () => import('./locales/fi.json'),
  fr: () => import('./locales/fr.json'),
  hr: () => import('./locales/hr.json'),
  hu: () => import('./locales/hu.json'),
  it: () => import('./locales/it.json'),
  lt: () => import('./locales/lt.json'),
  lv: () => import('./locales/lv.json'),
  nl: () => import('./locales/nl.json'),
  pl: () => import('./locales/pl.json'),
  pt: () => import('./locales/pt.json'),
  ro: () => import('./locales/ro.json'),
  sk: () => import('./locales/sk.json'),
  sl: () => import('./locales/sl.json'),
  sv: () => import('./locales/sv.json'),
  uk: () => import('./locales/uk.json'),
};
