// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance, type BackendModule, type i18n as I18n} from 'i18next';
import type {Locale} from '@domain/locale';
import {TRANSLATION_LOADERS} from './translationLoaders';

const bundledBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read(locale, _namespace, callback) {
    TRANSLATION_LOADERS[locale as Locale]().then(
      translation => callback(null, translation.default),
      (error: Error) => callback(error, null),
    );
  },
};

export async function createI18n(locale: Locale): Promise<I18n> {
  const i18n = createInstance().use(bundledBackend);
  await i18n.init({lng: locale, fallbackLng: false, initAsync: false, interpolation: {escapeValue: false}});
  return i18n;
}
