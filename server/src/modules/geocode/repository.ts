import {getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import {GLOBAL_CELL_INDEX, listCellIndexesAround, NAME_CELL_SIZE_DEG, POINT_CELL_SIZE_DEG} from './grid';
import type {IndexedPlace, StreetPoint} from './indexedPlace';

/** Decides which places are loaded when many share a key. */
export interface PlaceSelection {
  regionVersion: number;
  /** Places with more of these among their area keys come first. */
  queryKeys: string[];
  /** An area key that begins with this text also counts. */
  areaPrefix: string | null;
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

/**
 * Returns the most relevant places for each text of the array $7. `placeIdsSql` selects the IDs for one `term`.
 * The subqueries around the arrays hide their sizes from the planner, which would otherwise scan whole tables.
 */
function listMatchedPlaces(
  db: Database,
  {regionVersion, queryKeys, areaPrefix, origin}: PlaceSelection,
  placeIdsSql: string,
  parameters: unknown[],
): Promise<IndexedPlace[]> {
  const relevanceOrder = `area_count DESC, kind = 'settlement' DESC, distance, importance DESC, id`;
  return db.queryRows<IndexedPlace>(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE region_version = $1 AND id = ANY(ARRAY(
       SELECT id FROM unnest((SELECT $7::text[])) term, LATERAL (
         SELECT id, kind, importance, (lat - $4) ^ 2 + ((lon - $5) * $6) ^ 2 AS distance,
           (SELECT count(*) FROM unnest(area_keys || nearby_keys) area_key
            WHERE area_key = ANY($2) OR starts_with(area_key, $3)) AS area_count
         FROM places WHERE region_version = $1 AND id = ANY(ARRAY(${placeIdsSql}))
         ORDER BY ${relevanceOrder} LIMIT ${MAX_PLACES_PER_KEY}
       ) matches
       ORDER BY ${relevanceOrder} LIMIT ${MAX_PLACE_COUNT}
     ))`,
    [
      regionVersion,
      queryKeys,
      areaPrefix,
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
  const placeIdsSql = 'SELECT place_id FROM place_keys WHERE region_version = $1 AND key = term';
  return listMatchedPlaces(db, selection, placeIdsSql, [keys]);
}

/** A short prefix has too many keys to read, so the cells around the origin get scans of their own. */
export function listPlacesByPrefix(
  db: Database,
  selection: PlaceSelection,
  prefixes: string[],
): Promise<IndexedPlace[]> {
  const {origin} = selection;
  const nearbyCellIndexes = origin ? listCellIndexesAround(origin, NAME_CELL_SIZE_DEG) : [];
  // "~" sorts after every character of a key.
  const scanSql = `SELECT place_id FROM place_keys WHERE region_version = $1 AND key >= term AND key < term || '~'`;
  const placeIdsSql = `
    (${scanSql} ORDER BY key LIMIT ${MAX_KEYS_PER_PREFIX_SCAN})
    UNION ALL
    SELECT place_id FROM unnest($8::bigint[]) cell, LATERAL (
      ${scanSql} AND cell_index = cell ORDER BY key LIMIT ${MAX_KEYS_PER_PREFIX_SCAN}
    ) cell_scan`;
  return listMatchedPlaces(db, selection, placeIdsSql, [prefixes, [GLOBAL_CELL_INDEX, ...nearbyCellIndexes]]);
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
