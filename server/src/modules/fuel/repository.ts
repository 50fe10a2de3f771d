import type {LatLon} from '@domain/geometry';
import type {Instant} from '@domain/time';
import type {FuelType} from '@domain/vehicle';
import type {Bounds} from '../../bounds';
import type {Database} from '../../db/database';
import type {Tags} from '../../region/osm/types';
import type {ReportedPrice} from './prices/priceReport';

export type StationKind = 'fuel' | 'charging';

export interface StationLocation extends LatLon {
  osmType: string;
  osmId: number;
}

export interface RegionStation extends LatLon {
  id: string;
  name: string;
  tags: Tags;
  price: number | null;
  updatedAt: Instant | null;
}

export type StationPrice = ReportedPrice & Pick<StationLocation, 'osmType' | 'osmId'>;

const IS_IN_ACTIVE_REGION = 'region_version = (SELECT version FROM regions WHERE is_active)';

export function getStationKind(fuelType: FuelType): StationKind {
  return fuelType === 'electric' ? 'charging' : 'fuel';
}

/** Returns each station once for each of `areas` that contains it. */
export function listStationLocations(
  db: Database,
  kind: StationKind,
  areas: readonly Bounds[],
): Promise<(StationLocation & {areaIndex: number})[]> {
  return db.queryRows(
    `SELECT ordinality - 1 AS "areaIndex", osm_type AS "osmType", osm_id AS "osmId", lat, lon
     FROM unnest($1::text[]::box[]) WITH ORDINALITY AS area JOIN points_of_interest ON point(lon, lat) <@ area
     WHERE kind = $2 AND ${IS_IN_ACTIVE_REGION}`,
    [areas.map(bounds => bounds.join()), kind],
  );
}

/** Returns the stations inside any of `areas`, each with its newest price since `minUpdatedAt`. */
export function listStationsInAreas(
  db: Database,
  areas: readonly Bounds[],
  fuelType: FuelType,
  minUpdatedAt: Instant,
): Promise<RegionStation[]> {
  return db.queryRows(
    `SELECT osm_type || '/' || osm_id AS id, coalesce(name, brand, '') AS name, tags, lat, lon,
            price, updated_at AS "updatedAt"
     FROM (
       SELECT DISTINCT ON (osm_type, osm_id) points_of_interest.*
       FROM unnest($1::text[]::box[]) AS area JOIN points_of_interest ON point(lon, lat) <@ area
       WHERE kind = $2 AND ${IS_IN_ACTIVE_REGION}
     ) AS station
     LEFT JOIN LATERAL (
       SELECT price, updated_at FROM fuel_prices
       WHERE osm_type = station.osm_type AND osm_id = station.osm_id AND fuel_type = $3 AND updated_at >= $4
       ORDER BY updated_at DESC, price LIMIT 1
     ) AS newest_price ON true`,
    [areas.map(bounds => bounds.join()), getStationKind(fuelType), fuelType, minUpdatedAt],
  );
}

/** Keeps the newest price of each station and fuel type, and the lowest of equally new ones in `prices`. */
export function upsertPrices(
  db: Database,
  sourceId: string,
  prices: readonly StationPrice[],
): Promise<number> {
  return db.execute(
    `INSERT INTO fuel_prices (osm_type, osm_id, fuel_type, source_id, price, updated_at)
     SELECT DISTINCT ON ("osmType", "osmId", "fuelType") "osmType", "osmId", "fuelType", $1, price, "updatedAt"
     FROM json_to_recordset($2)
       AS ("osmType" text, "osmId" bigint, "fuelType" text, price double precision, "updatedAt" timestamptz)
     ORDER BY "osmType", "osmId", "fuelType", "updatedAt" DESC, price
     ON CONFLICT (osm_type, osm_id, fuel_type, source_id)
       DO UPDATE SET price = excluded.price, updated_at = excluded.updated_at
       WHERE excluded.updated_at >= fuel_prices.updated_at`,
    [sourceId, JSON.stringify(prices)],
  );
}

export function deleteSourcePrices(db: Database, sourceId: string): Promise<number> {
  return db.execute('DELETE FROM fuel_prices WHERE source_id = $1', [sourceId]);
}
