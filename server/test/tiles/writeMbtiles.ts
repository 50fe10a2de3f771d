import fs from 'node:fs';
import {gzipSync} from 'node:zlib';
import Database from 'libsql';

/** MBTiles counts rows from the south, so row 7 of 8 is y = 0. */
export const TILE_URL = '/tiles/3/4/0';

/** Replaces `tilesPath` with a tile set that holds only the tile at `TILE_URL`. */
export function writeMbtiles(tilesPath, {name = 'Test tiles', version = '1'} = {}) {
  const temporaryPath = `${tilesPath}.tmp`;
  const database = new Database(temporaryPath);
  database.exec(
    'CREATE TABLE metadata (name, value); CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)',
  );
  const metadata = {name, version, bounds: '12.5,48,13.4,48.5', minzoom: '6', maxzoom: '14'};
  for (const entry of Object.entries(metadata))
    database.prepare('INSERT INTO metadata VALUES (?, ?)').run(entry);
  database.prepare('INSERT INTO tiles VALUES (3, 4, 7, ?)').run([gzipSync(`tile of version ${version}`)]);
  database.close();
  fs.renameSync(temporaryPath, tilesPath);
}
