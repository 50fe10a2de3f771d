import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Locale} from '@domain/locale';
import {useApi} from '@/shared/api/useApi';
import {usePreferences, usePreferencesStore} from '@/shared/preferences/preferencesStore';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {useSession} from './useSession';

/** Stores a chosen language on the user. A failed upload is repeated on the next reconnect or start. */
export function useLocaleUpload(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().session !== null;
  const preferencesStore = usePreferencesStore();
  const {preferences} = usePreferences();
  const unsentLocale = preferences.isLocaleUnsent ? preferences.locale : null;

  const {mutate: uploadLocale} = useMutation({
    // Mutations of one scope run in order, so the last choice is stored last.
    scope: {id: 'locale'},
    async mutationFn(locale: Locale) {
      await api.put('/account/locale', {body: {locale}});
      const state = preferencesStore.getState();
      if (state.preferences.locale === locale) await state.updatePreferences({isLocaleUnsent: false});
    },
  });

  useEffect(() => {
    if (unsentLocale && isSignedIn && isOnline) uploadLocale(unsentLocale);
  }, [isOnline, isSignedIn, unsentLocale, uploadLocale]);
}
