import type {LatLon} from '@domain/geometry';
import type {Database} from '../db/database';
import {GRAPH_FORMAT_VERSION} from './graph/graphFormat';
import type {Tags} from './osm/types';

export interface RoadPoint extends LatLon {
  roadName: string | null;
}

export interface Region {
  version: number;
  /** Hash of the extract, and the name of the graph's directory in `REGION_DIRECTORY`. */
  graphId: string;
}

export interface WayRow {
  wayId: number;
  tags: Tags;
  nodeTags: Tags;
}

const REGION_COLUMNS = 'version, graph_id AS "graphId"';

export function findActiveRegion(db: Database): Promise<Region | null> {
  return db.queryOptionalRow<Region>(`SELECT ${REGION_COLUMNS} FROM regions WHERE is_active`);
}

export function findOutdatedActiveRegion(db: Database): Promise<{sourceName: string} | null> {
  return db.queryOptionalRow(
    'SELECT source_name AS "sourceName" FROM regions WHERE is_active AND graph_format_version < $1',
    [GRAPH_FORMAT_VERSION],
  );
}

/** Returns points on main roads, nearest to the centre of the region first. */
export async function listRoadPoints(db: Database, regionVersion: number): Promise<RoadPoint[]> {
  const {roadPoints} = await db.queryRow<{roadPoints: RoadPoint[]}>(
    'SELECT road_points AS "roadPoints" FROM regions WHERE version = $1',
    [regionVersion],
  );
  return roadPoints;
}

export function insertRegion(
  db: Database,
  {sourceName, graphId, roadPoints}: {sourceName: string; graphId: string; roadPoints: RoadPoint[]},
): Promise<Region> {
  return db.queryRow<Region>(
    `INSERT INTO regions (source_name, graph_id, road_points, graph_format_version)
     VALUES ($1, $2, $3, $4) RETURNING ${REGION_COLUMNS}`,
    [sourceName, graphId, JSON.stringify(roadPoints), GRAPH_FORMAT_VERSION],
  );
}

export function activateRegion(db: Database, regionVersion: number): Promise<void> {
  return db.runTransaction(async transaction => {
    await transaction.execute('UPDATE regions SET is_active = false WHERE is_active');
    await transaction.execute('UPDATE regions SET is_active = true WHERE version = $1', [regionVersion]);
  });
}

/** Returns the deleted regions. */
export function deleteOtherRegions(db: Database, retainedVersions: number[]): Promise<Region[]> {
  return db.queryRows<Region>(`DELETE FROM regions WHERE version <> ALL($1) RETURNING ${REGION_COLUMNS}`, [
    retainedVersions,
  ]);
}

/** `encodedRows` are `WayRow` values as JSON. */
export async function insertWays(db: Database, regionVersion: number, encodedRows: string[]): Promise<void> {
  await db.execute(
    `INSERT INTO region_ways (region_version, way_id, tags, node_tags)
     SELECT $1, * FROM jsonb_to_recordset($2) AS ways ("wayId" bigint, tags jsonb, "nodeTags" jsonb)`,
    [regionVersion, `[${encodedRows.join(',')}]`],
  );
}

export function listWays(db: Database, regionVersion: number, wayIds: number[]): Promise<WayRow[]> {
  return db.queryRows<WayRow>(
    `SELECT way_id AS "wayId", tags, node_tags AS "nodeTags" FROM region_ways
     WHERE region_version = $1 AND way_id = ANY($2)`,
    [regionVersion, wayIds],
  );
}
