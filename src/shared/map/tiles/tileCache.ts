import {byteLength} from 'base64-js';
import type {FileStore} from '@/shared/services/files';

const TILE_DIRECTORY = 'map-tiles';
const MAX_CACHE_BYTE_COUNT = 256 * 1024 * 1024;
/** Even an empty tile counts as one file system block, which also bounds the number of files. */
export const MIN_TILE_BYTE_COUNT = 4096;

interface CacheEntry {
  version: string;
  byteCount: number;
}

const getTilePath = (key: string, version: string) =>
  `${TILE_DIRECTORY}/${key}@${encodeURIComponent(version)}`;

/** Stores one version of each tile as a file. When full, it evicts the least recently used tiles that are not pinned. */
export class TileCache {
  /** In order of use, least recent first. */
  private readonly entries = new Map<string, CacheEntry>();
  private readonly indexLoading: Promise<void>;
  private lastWrite: Promise<unknown>;
  private pinnedKeys: ReadonlySet<string> = new Set();
  private byteCount = 0;

  constructor(
    private readonly files: FileStore,
    private readonly maxByteCount = MAX_CACHE_BYTE_COUNT,
  ) {
    this.indexLoading = this.loadIndex();
    this.lastWrite = this.indexLoading;
  }

  setPinnedKeys(keys: ReadonlySet<string>): void {
    this.pinnedKeys = keys;
  }

  async findVersion(key: string): Promise<string | null> {
    await this.indexLoading;
    return this.entries.get(key)?.version ?? null;
  }

  async readTile(key: string): Promise<string | null> {
    await this.indexLoading;
    const entry = this.entries.get(key);
    if (!entry) return null;
    this.entries.delete(key);
    this.entries.set(key, entry);
    return this.files.readBase64(getTilePath(key, entry.version));
  }

  /** Rejects when the storage is full, or when the pinned tiles alone fill the cache. */
  writeTile(key: string, version: string, base64: string): Promise<void> {
    // Writes are sequential, so that an eviction cannot delete a file that another write is creating.
    const write = this.lastWrite.then(async () => {
      const byteCount = Math.max(MIN_TILE_BYTE_COUNT, byteLength(base64));
      await this.evictTiles(byteCount);
      await this.files.writeBase64(getTilePath(key, version), base64);
      await this.replaceEntry(key, {version, byteCount});
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  private async loadIndex(): Promise<void> {
    const files = await this.files.listFiles(TILE_DIRECTORY);
    for (const {name, byteCount} of files.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs)) {
      const [key = '', version = ''] = name.split('@').map(decodeURIComponent);
      await this.replaceEntry(key, {version, byteCount: Math.max(MIN_TILE_BYTE_COUNT, byteCount)});
    }
  }

  private async replaceEntry(key: string, entry: CacheEntry): Promise<void> {
    const previousEntry = this.entries.get(key);
    this.entries.delete(key);
    this.entries.set(key, entry);
    this.byteCount += entry.byteCount - (previousEntry?.byteCount ?? 0);
    if (previousEntry && previousEntry.version !== entry.version)
      await this.files.removeFile(getTilePath(key, previousEntry.version));
  }

  private async evictTiles(requiredByteCount: number): Promise<void> {
    const hasSpace = () => this.byteCount + requiredByteCount <= this.maxByteCount;
    for (const [key, entry] of this.entries) {
      if (hasSpace()) return;
      if (this.pinnedKeys.has(key)) continue;
      this.entries.delete(key);
      this.byteCount -= entry.byteCount;
      await this.files.removeFile(getTilePath(key, entry.version));
    }
    if (!hasSpace())
      throw new RangeError(
        `Pinned tiles leave less than ${requiredByteCount} bytes of maxByteCount ${this.maxByteCount}`,
      );
  }
}
