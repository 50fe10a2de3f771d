import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStorage} from '@/shared/services/storage';

export const secureStorage: SecureStorage = {
  async getItem(key) {
    try {
      const credentials = await getGenericPassword({service: key});
      return credentials ? credentials.password : null;
    } catch (error) {
      if (Platform.OS === 'ios') throw error;
      // A value whose Keystore key is lost stays unreadable, and would fail every start of the app.
      console.warn(`The Keystore failed to decrypt key ${key}`, error);
      return null;
    }
  },

  async setItem(key, value) {
    // Readable while the phone is locked, because guidance continues with the screen off.
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
