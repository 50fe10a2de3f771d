import fs from 'node:fs';
import {hashText} from '../../hash';
import {ApiError} from '../../http/apiError';
import {openMbtiles, type Mbtiles} from '../../region/tiles/mbtiles';
import {tileMetadataSchema, type TileMetadata} from './schemas';

export interface TileSet extends Omit<Mbtiles, 'metadata'> {
  metadata: TileMetadata;
}

export interface TileStore {
  /** The result is valid until the next call. Throws 503 while the file is missing or unreadable. */
  getTileSet(): TileSet;
  close(): void;
}

const VERSION_BYTE_COUNT = 8;

/** Reopens `tilesPath` when the file has been replaced, so a new build needs no restart. */
export function createTileStore(tilesPath: string): TileStore {
  let current: {fileId: string; tileSet: TileSet} | null = null;

  function close(): void {
    current?.tileSet.close();
    current = null;
  }

  function getTileSet(): TileSet {
    try {
      const {ino, size, mtimeMs} = fs.statSync(tilesPath);
      const fileId = `${ino}:${size}:${mtimeMs}`;
      if (current?.fileId !== fileId) {
        close();
        current = {fileId, tileSet: openTileSet(tilesPath, size)};
      }
      return current.tileSet;
    } catch {
      throw new ApiError(
        503,
        'tiles_unavailable',
        'TILES_PATH is not a readable MBTiles file; run build:tiles',
      );
    }
  }

  return {getTileSet, close};
}

function openTileSet(tilesPath: string, byteCount: number): TileSet {
  const mbtiles = openMbtiles(tilesPath);
  const {bounds, minzoom, maxzoom} = mbtiles.metadata;
  const result = tileMetadataSchema.safeParse({
    // Derived from the content, so that copies of one file on several servers have one version.
    version: hashText(JSON.stringify([mbtiles.metadata, byteCount])).toString('hex', 0, VERSION_BYTE_COUNT),
    bounds: bounds?.split(',').map(Number),
    minZoom: Number(minzoom),
    maxZoom: Number(maxzoom),
  });
  if (result.success) return {...mbtiles, metadata: result.data};
  mbtiles.close();
  throw result.error;
}
