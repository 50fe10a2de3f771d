import {pathToFileURL} from 'node:url';
import Database from 'libsql';

export interface Mbtiles {
  metadata: Readonly<Record<string, string>>;
  /** Returns the stored, gzip-compressed tile. `y` counts from the north, as in map URLs. */
  findTile(z: number, x: number, y: number): Buffer | null;
  close(): void;
}

/** Opens the file without locks, so several processes can share it on a read-only volume. */
export function openMbtiles(tilesPath: string): Mbtiles {
  const database = new Database(`${pathToFileURL(tilesPath).href}?mode=ro&immutable=1`);
  try {
    const metadataRows = database.prepare('SELECT name, value FROM metadata').raw().all() as [
      string,
      string,
    ][];
    const selectTile = database.prepare(
      'SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    );
    return {
      metadata: Object.fromEntries(metadataRows),
      findTile(z, x, y) {
        const row = selectTile.get(z, x, 2 ** z - 1 - y) as {data: Buffer} | undefined;
        return row?.data ?? null;
      },
      close: () => void database.close(),
    };
  } catch (error) {
    database.close();
    throw error;
  }
}
