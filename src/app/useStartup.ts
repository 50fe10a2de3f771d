import type {i18n as I18n} from 'i18next';
import {useEffect, useState} from 'react';
import {selectLocale} from '@domain/locale';
import {createI18n} from '@/shared/i18n/i18n';
import type {Services} from '@/shared/services/services';
import {loadAppStores, type AppStores} from './loadAppStores';

type Startup =
  | {status: 'loading'}
  | {status: 'loaded'; stores: AppStores}
  | {status: 'failed'; error: unknown; i18n: I18n};

async function runStartup(services: Services): Promise<Startup> {
  try {
    return {status: 'loaded', stores: await loadAppStores(services)};
  } catch (error) {
    console.error('loadAppStores failed', error);
    // The stored language may be unreadable, so the failure is shown in the phone's language.
    return {status: 'failed', error, i18n: await createI18n(selectLocale(services.system.getLanguageTags()))};
  }
}

export function useStartup(services: Services) {
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void runStartup(services).then(setStartup);
  }, [isLoading, services]);

  return {startup, retryStartup: () => setStartup({status: 'loading'})};
}
