import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '@/shared/services/storage';

/** In a browser, AsyncStorage uses IndexedDB. */
export const storage: KeyValueStorage = createAsyncStorage('gabarit');
