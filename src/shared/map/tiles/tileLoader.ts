import {getTileKey, type TileAddress} from './tileAddress';
import type {TileCache} from './tileCache';

export interface TileServer {
  /** Resolves to the last known version of the tiles, or to null when it is unknown. */
  findVersion(): Promise<string | null>;
  /** Resolves to the tile in base64. */
  fetchTile(tile: TileAddress, version: string): Promise<string>;
}

/** Supplies tiles from the cache, and from the server when the cache lacks their current version. */
export class TileLoader {
  constructor(
    private readonly cache: TileCache,
    private readonly server: TileServer,
  ) {}

  /** Resolves to the tile in base64, or to null when neither the cache nor the server can supply it. */
  async loadTile(tile: TileAddress): Promise<string | null> {
    const key = getTileKey(tile);
    const [version, cachedVersion, cachedTile] = await Promise.all([
      this.server.findVersion(),
      this.cache.findVersion(key),
      this.cache.readTile(key),
    ]);
    if (version === null || (cachedTile !== null && cachedVersion === version)) return cachedTile;

    const fetchedTile = await this.server.fetchTile(tile, version).catch(() => null);
    // A full storage must not blank the map.
    if (fetchedTile !== null) this.cache.writeTile(key, version, fetchedTile).catch(() => undefined);
    return fetchedTile ?? cachedTile;
  }

  /** Protects `tiles`, and no others, from eviction. */
  pinTiles(tiles: readonly TileAddress[]): void {
    this.cache.setPinnedKeys(new Set(tiles.map(getTileKey)));
  }

  /** Returns the tiles that are not cached, or cached in an outdated version. */
  async findMissingTiles(tiles: readonly TileAddress[]): Promise<TileAddress[]> {
    const version = await this.server.findVersion();
    const cachedVersions = await Promise.all(tiles.map(tile => this.cache.findVersion(getTileKey(tile))));
    return tiles.filter((_tile, index) =>
      version === null ? cachedVersions[index] === null : cachedVersions[index] !== version,
    );
  }

  /** Rejects unless the tile has been stored. */
  async downloadTile(tile: TileAddress): Promise<void> {
    const version = await this.server.findVersion();
    if (version === null)
      throw new Error(`Tile ${getTileKey(tile)} cannot be downloaded: version is unknown`);
    await this.cache.writeTile(getTileKey(tile), version, await this.server.fetchTile(tile, version));
  }
}
