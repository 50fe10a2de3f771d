import type {KeyValueStorage} from '@/shared/services/storage';

/** An in-memory `KeyValueStorage`. `entries` exposes its content. */
export function createFakeStorage(): KeyValueStorage & {entries: Map<string, string>} {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async values => Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}
