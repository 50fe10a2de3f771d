import type {Session} from '@/entities/user/model/sessionStore';
import {useSession} from '@/entities/user/model/useSession';
import {useLocale} from '@/shared/i18n/useLocale';
import {usePreferences} from '@/shared/preferences/preferencesStore';

/** Drivers share phones, so a session opens in its user's language, unless another has just been chosen. */
export function useOpenSession(): (session: Session) => Promise<void> {
  const {startSession} = useSession();
  const {preferences, updatePreferences} = usePreferences();
  const activeLocale = useLocale();

  return async session => {
    const {locale} = session.user;
    if (!preferences.isLocaleUnsent && locale !== activeLocale) await updatePreferences({locale});
    await startSession(session);
  };
}
