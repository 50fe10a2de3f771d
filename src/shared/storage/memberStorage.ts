import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {KeyValueStorage} from '@/shared/services/storage';

const USER_PREFIX = 'user/';

function mapKeys<Value>(
  record: Record<string, Value>,
  mapKey: (key: string) => string,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [mapKey(key), value]));
}

/** The prefix of a member's storage keys, and the directory of their files in `files.documents`. */
export function getMemberDirectory(userId: string, teamId: string): string {
  return `${USER_PREFIX}${userId}/team/${teamId}`;
}

async function listIdsAfterPrefix(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  return [...new Set(keys.map(key => key.slice(prefix.length, key.indexOf('/', prefix.length))))];
}

export function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  return listIdsAfterPrefix(storage, USER_PREFIX);
}

/** Returns the teams, current and former, for which `storage` holds data of the user. */
export function listStoredTeamIds(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return listIdsAfterPrefix(storage, getMemberDirectory(userId, ''));
}

/** Returns the part of `storage` that belongs to one user in one team. */
export function createMemberStorage(
  storage: KeyValueStorage,
  userId: string,
  teamId: string,
): KeyValueStorage {
  const prefix = `${getMemberDirectory(userId, teamId)}/`;
  const addPrefix = (key: string) => prefix + key;
  const removePrefix = (key: string) => key.slice(prefix.length);

  return {
    getItem: key => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: key => storage.removeItem(addPrefix(key)),
    getMany: async keys => mapKeys(await storage.getMany(keys.map(addPrefix)), removePrefix),
    setMany: entries => storage.setMany(mapKeys(entries, addPrefix)),
    removeMany: keys => storage.removeMany(keys.map(addPrefix)),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter(key => key.startsWith(prefix)).map(removePrefix),
  };
}

export const [MemberStorageProvider, useMemberStorage] =
  createRequiredContext<KeyValueStorage>('MemberStorage');
