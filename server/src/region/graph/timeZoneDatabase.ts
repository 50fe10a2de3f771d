// Without a time zone database, Valhalla ignores time bans. Its own script downloads one and needs
// SpatiaLite, so this module writes the few tables that valhalla_build_tiles queries.
import {find} from 'geo-tz';
import Database from 'libsql';
import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

const CELLS_PER_DEGREE = 8;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const WGS84_SRID = 4326;

const SCHEMA_SQL = `
  CREATE TABLE tz_world (id INTEGER PRIMARY KEY, TZID TEXT, geom BLOB);
  CREATE TABLE idx_tz_world_geom (pkid INTEGER PRIMARY KEY, xmin REAL, xmax REAL, ymin REAL, ymax REAL);
  CREATE TABLE geometry_columns (f_table_name TEXT, f_geometry_column TEXT, geometry_type INTEGER,
    coord_dimension INTEGER, srid INTEGER, spatial_index_enabled INTEGER);
  INSERT INTO geometry_columns VALUES ('tz_world', 'geom', 3, 2, ${WGS84_SRID}, 1);`;

// CREATE VIRTUAL TABLE would require the SpatiaLite extension in this process.
const SPATIAL_INDEX_SQL = `
  PRAGMA writable_schema = ON;
  INSERT INTO sqlite_master VALUES ('table', 'SpatialIndex', 'SpatialIndex', 0,
    'CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex()');`;

export function getGridCellId({lat, lon}: LatLon): number {
  return (
    Math.floor((lat + 90) * CELLS_PER_DEGREE) * COLUMN_COUNT + Math.floor((lon + 180) * CELLS_PER_DEGREE)
  );
}

export function getGridCellBox(cellId: number): Box {
  const west = (cellId % COLUMN_COUNT) / CELLS_PER_DEGREE - 180;
  const south = Math.floor(cellId / COLUMN_COUNT) / CELLS_PER_DEGREE - 90;
  return {west, south, east: west + 1 / CELLS_PER_DEGREE, north: south + 1 / CELLS_PER_DEGREE};
}

/** https://www.gaia-gis.it/gaia-sins/BLOB-Geometry.html, little-endian. */
function encodePolygon({west, south, east, north}: Box): Buffer {
  const [startMarker, littleEndianMarker, boundsEndMarker, endMarker] = [0x00, 0x01, 0x7c, 0xfe];
  const [polygonType, ringCount, pointCount] = [3, 1, 5];
  const fields = [
    Uint8Array.of(startMarker, littleEndianMarker),
    Int32Array.of(WGS84_SRID),
    Float64Array.of(west, south, east, north),
    Uint8Array.of(boundsEndMarker),
    Int32Array.of(polygonType, ringCount, pointCount),
    Float64Array.of(west, south, east, south, east, north, west, north, west, south),
    Uint8Array.of(endMarker),
  ];
  return Buffer.concat(fields.map(field => Buffer.from(field.buffer)));
}

/** Writes one rectangle per grid cell, with the time zone of its centre. */
export function writeTimeZoneDatabase(outputPath: string, gridCellIds: Iterable<number>): void {
  const database = new Database(outputPath);
  try {
    database.exec(`${SCHEMA_SQL} BEGIN;`);
    const insertZone = database.prepare('INSERT INTO tz_world VALUES (?, ?, ?)');
    const insertBounds = database.prepare('INSERT INTO idx_tz_world_geom VALUES (?, ?, ?, ?, ?)');
    for (const cellId of gridCellIds) {
      const box = getGridCellBox(cellId);
      const {west, south, east, north} = box;
      // Unlike geo-tz/all, this data set has no aliases such as Europe/Vaduz, which abort the build.
      const timeZone = getItem(find((south + north) / 2, (west + east) / 2), 0);
      insertZone.run(cellId, timeZone, encodePolygon(box));
      insertBounds.run(cellId, west, east, south, north);
    }
    database.exec(`COMMIT; ${SPATIAL_INDEX_SQL}`);
  } finally {
    database.close();
  }
}
