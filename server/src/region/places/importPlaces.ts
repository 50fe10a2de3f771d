import {Readable} from 'node:stream';
import {getItem, sumBy} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import type {StreetPoint} from '../../modules/geocode/indexedPlace';
import {getHouseValue, listHouseKeys} from '../../modules/geocode/text/houseNumbers';
import {createPlaceCompleter} from './completePlace';
import {EMPTY_ADDRESS, PlaceCatalog} from './placeCatalog';
import {
  expandBilingualNames,
  findPointOfInterestKind,
  findSettlementType,
  isCompany,
  isIndexed,
  isRoad,
  readNames,
  readPostalAddress,
} from './placeTags';
import {readFeatures, type Feature} from './readFeatures';
import {
  analyzePlaceTables,
  insertPlaceKeys,
  insertPlaces,
  insertPointsOfInterest,
  insertStreetPoints,
  type PointOfInterest,
} from './repository';

interface Batch {
  streetPoints: StreetPoint[];
  pointsOfInterest: PointOfInterest[];
  progress: number;
}

const PLACE_BATCH_SIZE = 5000;
const MIN_ROAD_POINT_SPACING_M = 60;
/** The share of the progress that reading the extract accounts for. */
const READ_PROGRESS_FRACTION = 0.8;

function getCenter({points}: Feature): LatLon {
  return {
    lat: sumBy(points, point => point.lat) / points.length,
    lon: sumBy(points, point => point.lon) / points.length,
  };
}

function addRoad(catalog: PlaceCatalog, {tags, points}: Feature): StreetPoint[] {
  const names = readNames({name: tags.ref ?? '', ...tags});
  if (names.length === 0) return [];

  const placeId = catalog.addStreetPoint(
    names,
    EMPTY_ADDRESS,
    getItem(points, Math.floor(points.length / 2)),
  );
  const roadPoints: StreetPoint[] = [];
  for (const {lat, lon} of points) {
    const previous = roadPoints.at(-1);
    if (previous && getDistanceM(previous, {lat, lon}) < MIN_ROAD_POINT_SPACING_M) continue;
    roadPoints.push({placeId, houseNumber: '', houseKey: '', houseValue: null, lat, lon});
  }
  return roadPoints;
}

function addBuilding(catalog: PlaceCatalog, feature: Feature): StreetPoint[] {
  const address = readPostalAddress(feature.tags);
  const {street, houseNumber} = address;
  if (!houseNumber) return [];

  const {lat, lon} = getCenter(feature);
  const placeId = catalog.addStreetPoint(expandBilingualNames([street]), address, {lat, lon});
  // A Czech or Slovak building "1234/5" is also addressed by its number in the street, 5.
  const streetNumber = feature.tags['addr:streetnumber'];
  const houseKeys = listHouseKeys(streetNumber ? `${houseNumber};${streetNumber}` : houseNumber);
  return houseKeys.map(houseKey => ({
    placeId,
    houseNumber,
    houseKey,
    houseValue: getHouseValue(houseKey),
    lat,
    lon,
  }));
}

function addNamedPlace(catalog: PlaceCatalog, feature: Feature): void {
  const {tags} = feature;
  const names = tags.name || tags.brand ? readNames(tags) : [];
  if (names.length === 0) return;

  const settlementType = findSettlementType(tags);
  if (settlementType) catalog.addSettlement(names, settlementType, getCenter(feature));
  else if (isCompany(tags)) catalog.addPlace('company', names, readPostalAddress(tags), getCenter(feature));
}

/** Adds the feature's places to `catalog`, and returns its street points. */
function addFeature(catalog: PlaceCatalog, feature: Feature): StreetPoint[] {
  if (isRoad(feature.tags)) return addRoad(catalog, feature);
  addNamedPlace(catalog, feature);
  return addBuilding(catalog, feature);
}

function listPointsOfInterest(features: Feature[]): PointOfInterest[] {
  return features.flatMap(feature => {
    const {osmType, osmId, tags} = feature;
    const kind = findPointOfInterestKind(tags);
    return kind ? [{osmType, osmId, tags, kind, ...getCenter(feature)}] : [];
  });
}

async function* readBatches(pbfPath: string, catalog: PlaceCatalog): AsyncGenerator<Batch> {
  for await (const {features, progress} of readFeatures(pbfPath, isIndexed)) {
    const streetPoints = features.flatMap(feature => addFeature(catalog, feature));
    yield {streetPoints, pointsOfInterest: listPointsOfInterest(features), progress};
  }
}

/**
 * Builds the address index and the points of interest of the existing region `regionVersion`. Buildings are
 * written as they are read; only named places stay in memory. `reportProgress` receives 0 to 1.
 */
export async function importPlaces(
  db: Database,
  pbfPath: string,
  regionVersion: number,
  reportProgress: (fraction: number) => void,
): Promise<void> {
  const catalog = new PlaceCatalog();
  // The stream decodes the next block while PostgreSQL stores the current one.
  const batches: AsyncIterable<Batch> = Readable.from(readBatches(pbfPath, catalog));
  for await (const {streetPoints, pointsOfInterest, progress} of batches) {
    await insertStreetPoints(db, regionVersion, streetPoints);
    await insertPointsOfInterest(db, regionVersion, pointsOfInterest);
    reportProgress(progress * READ_PROGRESS_FRACTION);
  }
  catalog.addPostcodes();

  const completePlace = createPlaceCompleter(catalog);
  for (let offset = 0; offset < catalog.places.length; offset += PLACE_BATCH_SIZE) {
    const places = catalog.places.slice(offset, offset + PLACE_BATCH_SIZE).map(completePlace);
    await insertPlaces(db, regionVersion, places);
    await insertPlaceKeys(db, regionVersion, places);
    reportProgress(READ_PROGRESS_FRACTION + ((1 - READ_PROGRESS_FRACTION) * offset) / catalog.places.length);
  }
  await analyzePlaceTables(db);
  reportProgress(1);
}
