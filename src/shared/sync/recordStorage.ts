import {splitIntoBatches} from '@domain/arrays';
import type {KeyValueStorage} from '@/shared/services/storage';

// Android cannot read a value above about 2 MB. A code point takes at most 4 bytes, so a chunk stays below 1 MB.
const CHUNK_PATTERN = /[^]{1,240000}/gu;
// SQLite before 3.32 allows 999 parameters in a statement.
const MAX_KEYS_PER_CALL = 900;

interface RecordStorage {
  readAll(): Promise<Map<string, string>>;
  /** Applies all changes or none. A null text deletes the record. Call `readAll` first. */
  write(changes: ReadonlyMap<string, string | null>): Promise<void>;
}

export function splitKeys(keys: string[]): string[][] {
  return splitIntoBatches(keys, MAX_KEYS_PER_CALL);
}

/** Stores texts of any length, each as one or more chunks under `keyPrefix`. */
export function createRecordStorage(storage: KeyValueStorage, keyPrefix: string): RecordStorage {
  const chunkCounts = new Map<string, number>();
  const getChunkKey = (recordKey: string, chunkIndex: number) => `${keyPrefix}${recordKey}#${chunkIndex}`;

  async function readAll(): Promise<Map<string, string>> {
    const storedKeys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
    const batches = await Promise.all(splitKeys(storedKeys).map(keys => storage.getMany(keys)));
    const chunksByKey = new Map<string, string[]>();
    for (const [storedKey, chunk] of batches.flatMap(batch => Object.entries(batch))) {
      const [recordKey = '', chunkIndex = '0'] = storedKey.slice(keyPrefix.length).split('#');
      const chunks = chunksByKey.get(recordKey) ?? [];
      chunks[Number(chunkIndex)] = chunk ?? '';
      chunksByKey.set(recordKey, chunks);
      chunkCounts.set(recordKey, chunks.length);
    }
    const records = [...chunksByKey].map(([recordKey, chunks]) => [recordKey, chunks.join('')] as const);
    return new Map(records.filter(([, text]) => text !== ''));
  }

  async function write(changes: ReadonlyMap<string, string | null>): Promise<void> {
    const records = [...changes].map(([recordKey, text]) => ({
      recordKey,
      chunks: text?.match(CHUNK_PATTERN) ?? [],
    }));
    const entries: Record<string, string> = {};
    for (const {recordKey, chunks} of records) {
      // Only setMany is atomic, so it empties the chunks that are no longer needed.
      const chunkCount = Math.max(chunks.length, chunkCounts.get(recordKey) ?? 0);
      for (let index = 0; index < chunkCount; index++)
        entries[getChunkKey(recordKey, index)] = chunks[index] ?? '';
    }
    await storage.setMany(entries);

    for (const {recordKey, chunks} of records) {
      if (chunks.length > 0) chunkCounts.set(recordKey, chunks.length);
      else chunkCounts.delete(recordKey);
    }
    // The write is complete even if this fails, because an empty chunk reads as absent.
    const emptiedKeys = Object.keys(entries).filter(key => entries[key] === '');
    await Promise.allSettled(splitKeys(emptiedKeys).map(keys => storage.removeMany(keys)));
  }

  return {readAll, write};
}
