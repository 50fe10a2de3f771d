import type {i18n as I18n} from 'i18next';
import {selectLocale} from '@domain/locale';
import {loadSessionStore, type SessionStore} from '@/entities/user/model/sessionStore';
import {createI18n} from '@/shared/i18n/i18n';
import {loadPreferencesStore, type PreferencesStore} from '@/shared/preferences/preferencesStore';
import type {Services} from '@/shared/services/services';

/** The state that must be read from storage before the first screen renders. */
export interface AppStores {
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
  i18n: I18n;
}

export async function loadAppStores(services: Services): Promise<AppStores> {
  const [preferencesStore, sessionStore] = await Promise.all([
    loadPreferencesStore(services.storage),
    loadSessionStore(services),
  ]);

  const getLocale = () =>
    preferencesStore.getState().preferences.locale ?? selectLocale(services.system.getLanguageTags());
  const i18n = await createI18n(getLocale());
  preferencesStore.subscribe(({preferences}, previousState) => {
    if (preferences.locale !== previousState.preferences.locale) void i18n.changeLanguage(getLocale());
  });

  return {preferencesStore, sessionStore, i18n};
}
