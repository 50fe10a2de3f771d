import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {Services} from '@/shared/services/services';
import {LIGHT_PALETTE} from '@/shared/theme/palette';
import {AppNavigator} from './AppNavigator';
import {AppProviders} from './AppProviders';
import {loadAppStores, type AppStores} from './loadAppStores';

export function App({services}: {services: Services}) {
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    void loadAppStores(services).then(setStores);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {stores && (
        <AppProviders services={services} stores={stores}>
          <AppNavigator />
        </AppProviders>
      )}
    </GestureHandlerRootView>
  );
}

// The colour of the native launch screen, which stays visible while the stores load.
const styles = StyleSheet.create({root: {flex: 1, backgroundColor: LIGHT_PALETTE.headerBackground}});
