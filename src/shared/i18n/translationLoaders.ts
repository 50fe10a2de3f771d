import type {Locale} from '@domain/locale';

/** Every file is in the bundle; a dynamic import evaluates only the active one. */
export const TRANSLATION_LOADERS: Partial<Record<Locale, () => Promise<{default: object}>>> = {
  en: () => import('./locales/en.json'),
};
