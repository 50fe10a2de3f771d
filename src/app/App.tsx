import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {Services} from '@/shared/services/services';
import {LIGHT_PALETTE} from '@/shared/theme/palette';
import {AppNavigator} from './AppNavigator';
import {AppProviders} from './AppProviders';
import {FailureScreen} from './FailureScreen';
import {useStartup} from './useStartup';

export function App({services}: {services: Services}) {
  const {startup, retryStartup} = useStartup(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      {startup.status === 'loaded' && (
        <AppProviders services={services} stores={startup.stores}>
          <AppNavigator />
        </AppProviders>
      )}
      {startup.status === 'failed' && (
        <I18nextProvider i18n={startup.i18n}>
          <FailureScreen error={startup.error} onRetry={retryStartup} />
        </I18nextProvider>
      )}
    </GestureHandlerRootView>
  );
}

// The colour of the native launch screen, which stays visible while the stores load.
const styles = StyleSheet.create({root: {flex: 1, backgroundColor: LIGHT_PALETTE.headerBackground}});
