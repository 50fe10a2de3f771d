import {getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import {GLOBAL_CELL_INDEX, listCellIndexesAround, NAME_CELL_SIZE_DEG, POINT_CELL_SIZE_DEG} from './grid';
import type {IndexedPlace, StreetPoint} from './indexedPlace';

/** Decides which places are loaded when many share a key. */
export interface PlaceSelection {
  regionVersion: number;
  /** Places with more of these among their area keys come first. */
  queryKeys: string[];
  /** The query's last word, which may be the beginning of an area key. */
  lastWord: string;
  origin: LatLon | null;
}

const PLACE_COLUMNS = `id, kind, names, street, house_number AS "houseNumber", postcode, city,
  country_code AS "countryCode", area_keys AS "areaKeys", nearby_keys AS "nearbyKeys", importance, lat, lon`;
const POINT_COLUMNS = `place_id AS "placeId", house_number AS "houseNumber", house_key AS "houseKey",
  house_value AS "houseValue", lat, lon`;

const MAX_PLACES_PER_KEY = 40;
const MAX_PLACE_COUNT = 300;
const MAX_KEYS_PER_PREFIX_SCAN = 200;

function getLonScale(point: LatLon): number {
  return getMetersPerLonDegree(point.lat) / METERS_PER_DEGREE;
}

/** `matchesSql` selects `key` and `place_id`. Its `parameters` start at $7. */
function listMatchedPlaces(
  db: Database,
  {regionVersion, queryKeys, lastWord, origin}: PlaceSelection,
  matchesSql: string,
  parameters: unknown[],
): Promise<IndexedPlace[]> {
  return db.queryRows<IndexedPlace>(
    `WITH ranked AS (
       SELECT id, row_number() OVER (
         PARTITION BY matches.key
         ORDER BY
           (SELECT count(*) FROM unnest(area_keys || nearby_keys) area_key
            WHERE area_key = ANY($2) OR starts_with(area_key, $3)) DESC,
           kind = 'settlement' DESC,
           (lat - $4) ^ 2 + ((lon - $5) * $6) ^ 2,
           importance DESC,
           id
       ) AS rank
       FROM (${matchesSql}) matches JOIN places ON id = place_id AND region_version = $1
     )
     SELECT ${PLACE_COLUMNS} FROM places
     WHERE region_version = $1 AND id = ANY(ARRAY(
       SELECT id FROM ranked WHERE rank <= ${MAX_PLACES_PER_KEY} ORDER BY rank, id LIMIT ${MAX_PLACE_COUNT}
     ))`,
    [
      regionVersion,
      queryKeys,
      lastWord,
      origin?.lat,
      origin?.lon,
      origin && getLonScale(origin),
      ...parameters,
    ],
  );
}

export function listPlacesByKey(
  db: Database,
  selection: PlaceSelection,
  keys: string[],
): Promise<IndexedPlace[]> {
  // OFFSET 0 keeps one index lookup per key. Given thousands of keys, the planner would scan the table.
  const matchesSql = `
    SELECT key, place_id FROM unnest($7::text[]) query_key, LATERAL (
      SELECT key, place_id FROM place_keys WHERE key = query_key AND region_version = $1 OFFSET 0
    ) lookup`;
  return listMatchedPlaces(db, selection, matchesSql, [keys]);
}

/** A short prefix has too many keys to read, so the cells around the origin get scans of their own. */
export function listPlacesByPrefix(
  db: Database,
  selection: PlaceSelection,
  prefixes: string[],
): Promise<IndexedPlace[]> {
  const nearbyCellIndexes = selection.origin
    ? listCellIndexesAround(selection.origin, NAME_CELL_SIZE_DEG)
    : [];
  // "~" sorts after every character of a key.
  const scanSql = `SELECT place_id FROM place_keys WHERE key >= prefix AND key < prefix || '~' AND region_version = $1`;
  const matchesSql = `
    SELECT prefix AS key, place_id FROM unnest($7::text[]) prefix, LATERAL (
      (${scanSql} ORDER BY key LIMIT ${MAX_KEYS_PER_PREFIX_SCAN})
      UNION
      SELECT place_id FROM unnest($8::bigint[]) cell, LATERAL (
        ${scanSql} AND cell_index = cell ORDER BY key LIMIT ${MAX_KEYS_PER_PREFIX_SCAN}
      ) cell_scan
    ) scans`;
  return listMatchedPlaces(db, selection, matchesSql, [prefixes, [GLOBAL_CELL_INDEX, ...nearbyCellIndexes]]);
}

/** Returns each street's buildings whose number is nearest to `houseValue`, preferring the same side. */
export function listNearestHouses(
  db: Database,
  regionVersion: number,
  requests: {placeId: number; houseValue: number}[],
): Promise<StreetPoint[]> {
  return db.queryRows<StreetPoint>(
    `SELECT houses.* FROM unnest($2::integer[], $3::integer[]) request (street_id, value), LATERAL (
       SELECT ${POINT_COLUMNS} FROM street_points
       WHERE place_id = street_id AND region_version = $1 AND house_value IS NOT NULL
       ORDER BY abs(house_value - value) + abs(house_value - value) % 2 * 4
       FETCH FIRST ROW WITH TIES
     ) houses`,
    [regionVersion, requests.map(request => request.placeId), requests.map(request => request.houseValue)],
  );
}

export function listStreetPointsAround(
  db: Database,
  regionVersion: number,
  point: LatLon,
): Promise<StreetPoint[]> {
  return db.queryRows<StreetPoint>(
    `SELECT ${POINT_COLUMNS} FROM street_points WHERE region_version = $1 AND cell_index = ANY($2)
     ORDER BY (lat - $3) ^ 2 + ((lon - $4) * $5) ^ 2 LIMIT 20`,
    [
      regionVersion,
      listCellIndexesAround(point, POINT_CELL_SIZE_DEG),
      point.lat,
      point.lon,
      getLonScale(point),
    ],
  );
}

export function findPlace(
  db: Database,
  regionVersion: number,
  placeId: number,
): Promise<IndexedPlace | null> {
  return db.queryOptionalRow<IndexedPlace>(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE region_version = $1 AND id = $2`,
    [regionVersion, placeId],
  );
}

export function findNearestSettlement(
  db: Database,
  regionVersion: number,
  point: LatLon,
): Promise<IndexedPlace | null> {
  return db.queryOptionalRow<IndexedPlace>(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE region_version = $1 AND kind = 'settlement'
     ORDER BY point(lon, lat) <-> point($2, $3) LIMIT 1`,
    [regionVersion, point.lon, point.lat],
  );
}
