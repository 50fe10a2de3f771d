import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SessionStoreProvider} from '@/entities/user/model/useSession';
import {PreferencesStoreProvider} from '@/shared/preferences/preferencesStore';
import {ServicesProvider, type Services} from '@/shared/services/services';
import {ThemeProvider} from '@/shared/theme/theme';
import {ConfirmProvider} from '@/shared/ui/ConfirmProvider';
import {ToastProvider} from '@/shared/ui/ToastProvider';
import type {AppStores} from './loadAppStores';
import {ErrorBoundary} from './ErrorBoundary';
import {SessionScope} from './SessionScope';

export function AppProviders({
  services,
  stores,
  children,
}: PropsWithChildren<{services: Services; stores: AppStores}>) {
  const {SafeAreaProvider} = services;
  return (
    <ServicesProvider value={services}>
      <PreferencesStoreProvider value={stores.preferencesStore}>
        <SessionStoreProvider value={stores.sessionStore}>
          <I18nextProvider i18n={stores.i18n}>
            <ThemeProvider>
              <SafeAreaProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    <SessionScope>
                      <BottomSheetModalProvider>
                        <ConfirmProvider>{children}</ConfirmProvider>
                      </BottomSheetModalProvider>
                    </SessionScope>
                  </ToastProvider>
                </ErrorBoundary>
              </SafeAreaProvider>
            </ThemeProvider>
          </I18nextProvider>
        </SessionStoreProvider>
      </PreferencesStoreProvider>
    </ServicesProvider>
  );
}
