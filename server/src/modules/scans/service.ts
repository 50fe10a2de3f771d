import {sumBy} from '@domain/arrays';
import type {Place} from '@domain/place';
import type {ScanField} from '@domain/scan';
import {canDispatch} from '@domain/sync/permissions';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {ApiError, createNotFoundError} from '../../http/apiError';
import type {Member} from '../../http/authentication';
import {consumeRateLimit, type RateLimit} from '../../http/rateLimit';
import type {Geocoder} from '../geocode/geocoder';
import {extractFields} from './extraction/extractFields';
import {deleteUnconfirmedScans, findScanImage, insertScan} from './repository';
import type {Scan} from './schemas';

const SCAN_RATE_LIMIT: RateLimit = {name: 'scan', maxAttemptCount: 120, windowMs: 10 * MINUTE_MS};

/** Leaves time for an order that was confirmed without a connection to reach the server. */
export const UNCONFIRMED_SCAN_LIFETIME_MS = 3 * DAY_MS;

async function findExactPlace(geocoder: Geocoder, address: ScanField<string> | null): Promise<Place | null> {
  if (!address) return null;
  const [result] = await geocoder.searchAddresses(address.value, null);
  if (!result?.isExactMatch || result.precision === 'coordinates') return null;
  return {address: result.label, lat: result.lat, lon: result.lon, timeZone: result.timeZone};
}

export async function createScan(
  dependencies: Dependencies,
  {team, user}: Member,
  image: Buffer,
  signal: AbortSignal,
): Promise<Scan> {
  const {db, clock, geocoder, ocrEngine} = dependencies;
  await consumeRateLimit(dependencies, SCAN_RATE_LIMIT, user.id);

  const {page, jpeg} = await ocrEngine.recognizeImage(image, signal);
  const fields = extractFields(page);
  const foundFields = Object.values(fields).filter(field => field !== null);
  // A barcode can still be decoded when the text around it is too blurred to read.
  if (foundFields.every(field => field === fields.barcodes))
    throw new ApiError(
      422,
      'scan_unreadable',
      `No order field found in ${page.words.length} recognized words`,
    );

  const confidence = sumBy(foundFields, field => field.confidence) / foundFields.length;
  const [pickup, delivery] = await Promise.all([
    findExactPlace(geocoder, fields.pickupAddress),
    findExactPlace(geocoder, fields.deliveryAddress),
  ]);
  const {id} = await insertScan(db, team.id, {
    jpeg,
    fields,
    confidence,
    createdBy: user.id,
    createdAt: clock.getNow(),
  });
  return {id, confidence, fields, places: {pickup, delivery}};
}

export async function getScanImage(db: Database, {team, user}: Member, scanId: string): Promise<Buffer> {
  const image = await findScanImage(db, team.id, scanId, canDispatch(user) ? null : user.id);
  if (!image) throw createNotFoundError('scanId', scanId);
  return image.jpeg;
}

export function deleteExpiredScans({db, clock}: Dependencies): Promise<void> {
  return deleteUnconfirmedScans(db, new Date(clock.getNow().getTime() - UNCONFIRMED_SCAN_LIFETIME_MS));
}
