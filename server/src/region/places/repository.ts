import type {LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import {
  getCellIndex,
  GLOBAL_CELL_INDEX,
  NAME_CELL_SIZE_DEG,
  POINT_CELL_SIZE_DEG,
} from '../../modules/geocode/grid';
import type {IndexedPlace, StreetPoint} from '../../modules/geocode/indexedPlace';
import {getKeyTexts} from '../../modules/geocode/text/nameKeys';
import {TOWN_IMPORTANCE, type PointOfInterestKind} from './placeTags';
import type {Feature} from './readFeatures';

export type PointOfInterest = Omit<Feature, 'points'> & LatLon & {kind: PointOfInterestKind};

export async function insertPlaces(
  db: Database,
  regionVersion: number,
  places: IndexedPlace[],
): Promise<void> {
  await db.execute(
    `INSERT INTO places (region_version, id, kind, names, street, house_number, postcode, city, country_code,
       area_keys, nearby_keys, importance, lat, lon)
     SELECT $1, * FROM json_to_recordset($2) AS place (id integer, kind text, names text[], street text,
       "houseNumber" text, postcode text, city text, "countryCode" text, "areaKeys" text[], "nearbyKeys" text[],
       importance real, lat float8, lon float8)`,
    [regionVersion, JSON.stringify(places)],
  );
}

export async function insertPlaceKeys(
  db: Database,
  regionVersion: number,
  places: IndexedPlace[],
): Promise<void> {
  const rows = places.flatMap(place => {
    const cellIndex =
      place.importance >= TOWN_IMPORTANCE ? GLOBAL_CELL_INDEX : getCellIndex(place, NAME_CELL_SIZE_DEG);
    return getKeyTexts(place.names, place.kind).map(key => ({placeId: place.id, key, cellIndex}));
  });
  await db.execute(
    `INSERT INTO place_keys (region_version, place_id, key, cell_index)
     SELECT $1, * FROM json_to_recordset($2) AS place_key ("placeId" integer, key text, "cellIndex" bigint)`,
    [regionVersion, JSON.stringify(rows)],
  );
}

export async function insertStreetPoints(
  db: Database,
  regionVersion: number,
  points: StreetPoint[],
): Promise<void> {
  if (points.length === 0) return;
  const rows = points.map(point => ({cellIndex: getCellIndex(point, POINT_CELL_SIZE_DEG), ...point}));
  await db.execute(
    `INSERT INTO street_points (region_version, place_id, house_number, house_key, house_value, cell_index, lat, lon)
     SELECT $1, * FROM json_to_recordset($2) AS street_point ("placeId" integer, "houseNumber" text,
       "houseKey" text, "houseValue" integer, "cellIndex" bigint, lat float8, lon float8)`,
    [regionVersion, JSON.stringify(rows)],
  );
}

export async function insertPointsOfInterest(
  db: Database,
  regionVersion: number,
  points: PointOfInterest[],
): Promise<void> {
  if (points.length === 0) return;
  // An element occurs twice in a file that was merged from overlapping extracts.
  await db.execute(
    `INSERT INTO points_of_interest (region_version, name, brand, osm_type, osm_id, kind, tags, lat, lon)
     SELECT $1, tags ->> 'name', tags ->> 'brand', * FROM json_to_recordset($2) AS point_of_interest (
       "osmType" text, "osmId" bigint, kind text, tags jsonb, lat float8, lon float8)
     ON CONFLICT DO NOTHING`,
    [regionVersion, JSON.stringify(points)],
  );
}

export async function analyzePlaceTables(db: Database): Promise<void> {
  await db.execute('ANALYZE places, place_keys, street_points, points_of_interest');
}
