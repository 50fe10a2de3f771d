import {
  GUIDANCE_KEY_PREFIX,
  SESSION_FORMAT,
  type GuidanceSession,
} from '@/features/navigation/model/guidanceStorage';
import type {KeyValueStorage} from '@/shared/services/storage';
import {deserializeValue} from '@/shared/storage/storedFormat';

/** Returns `storage`, reporting each session that guidance stores. The simulator learns the route from it. */
export function observeGuidance(
  storage: KeyValueStorage,
  onSession: (session: GuidanceSession) => void,
): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setMany(entries) {
      const chunks = Object.keys(entries).flatMap(key =>
        key.includes(`/${GUIDANCE_KEY_PREFIX}`) ? [entries[key]] : [],
      );
      const session = chunks.length > 0 ? deserializeValue(SESSION_FORMAT, chunks.join('')) : null;
      if (session) onSession(session);
      return storage.setMany(entries);
    },
  };
}
