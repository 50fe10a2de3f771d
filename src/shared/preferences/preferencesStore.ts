import {z} from 'zod';
import {createStore, useStore, type StoreApi} from 'zustand';
import {LOCALES} from '@domain/locale';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {KeyValueStorage} from '@/shared/services/storage';
import {deserializeValue, serializeValue, type StoredFormat} from '@/shared/storage/storedFormat';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  /** Null follows the device. */
  locale: z.enum(LOCALES).nullable(),
  /** `locale` has been chosen on this phone, and is not yet stored on the user. */
  isLocaleUnsent: z.boolean().default(false),
  theme: z.enum(THEME_PREFERENCES),
  isVoiceEnabled: z.boolean(),
});

/** Settings of the phone, which also apply before sign-in. */
type Preferences = z.output<typeof preferencesSchema>;

interface PreferencesState {
  preferences: Preferences;
  /** Applies `changes` at once, and rejects if they cannot be stored. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

const STORAGE_KEY = 'preferences';
const FORMAT: StoredFormat<Preferences> = {schema: preferencesSchema, migrations: []};
const DEFAULT_PREFERENCES: Preferences = {
  locale: null,
  isLocaleUnsent: false,
  theme: 'system',
  isVoiceEnabled: true,
};

export async function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  const storedPreferences = deserializeValue(FORMAT, await storage.getItem(STORAGE_KEY));
  return createStore<PreferencesState>((set, get) => ({
    preferences: storedPreferences ?? DEFAULT_PREFERENCES,
    updatePreferences(changes) {
      const preferences = {...get().preferences, ...changes};
      set({preferences});
      return storage.setItem(STORAGE_KEY, serializeValue(FORMAT, preferences));
    },
  }));
}

export const [PreferencesStoreProvider, usePreferencesStore] =
  createRequiredContext<PreferencesStore>('PreferencesStore');

export function usePreferences(): PreferencesState {
  return useStore(usePreferencesStore());
}
