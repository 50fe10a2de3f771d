import {getDistanceM, type LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import {formatPlace, type PlaceText} from './formatPlace';
import {findNearestSettlement, findPlace, listStreetPointsAround} from './repository';

const MAX_HOUSE_DISTANCE_M = 60;
const MAX_STREET_DISTANCE_M = 200;
const MAX_SETTLEMENT_DISTANCE_M = 10_000;

/** Names `point` by the nearest building, street or settlement. Returns null if all are too far away. */
export async function findPointText(
  db: Database,
  regionVersion: number,
  point: LatLon,
): Promise<PlaceText | null> {
  const streetPoints = await listStreetPointsAround(db, regionVersion, point);
  const house = streetPoints.find(
    candidate => candidate.houseNumber && getDistanceM(point, candidate) <= MAX_HOUSE_DISTANCE_M,
  );
  const streetPoint =
    house ?? streetPoints.find(candidate => getDistanceM(point, candidate) <= MAX_STREET_DISTANCE_M);
  const street = streetPoint && (await findPlace(db, regionVersion, streetPoint.placeId));
  if (street) return formatPlace(street, house?.houseNumber);

  const settlement = await findNearestSettlement(db, regionVersion, point);
  return settlement && getDistanceM(point, settlement) <= MAX_SETTLEMENT_DISTANCE_M
    ? formatPlace(settlement)
    : null;
}
