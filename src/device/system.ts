import {BackHandler, Linking} from 'react-native';
import {getUniqueId, getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';
import type {SystemService} from '@/shared/services/system';

export const system: SystemService = {
  appVersion: getVersion(),
  getDeviceId: getUniqueId,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,

  interceptBackButton(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
