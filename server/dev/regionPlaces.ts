import {getDistanceM} from '@domain/geometry';
import type {Place} from '@domain/place';
import {getVehiclePreset} from '@domain/vehiclePresets';
import type {Dependencies} from '../src/dependencies';
import {ApiError} from '../src/http/apiError';
import {findTimeZone} from '../src/modules/geocode/findTimeZone';
import {calculateRoute} from '../src/modules/routing/calculateRoute';
import {getActiveRegion} from '../src/modules/routing/routingContext';
import {listRoadPoints, type RoadPoint} from '../src/region/repository';
import {getDevPbfPath} from './devRegion';
import {SAMPLE_PBF_PATH} from './sample-region/paths';

const PLACE_COUNT = 12;
const MAX_DEPOT_CANDIDATE_COUNT = 5;
const MIN_SPACING_M = 300;
const MAX_SHORTFALL_M = 30;

async function hasRoundTrip(
  dependencies: Dependencies,
  depot: RoadPoint,
  point: RoadPoint,
): Promise<boolean> {
  try {
    const {legs} = await calculateRoute(dependencies, {
      stops: [depot, point, depot],
      vehicle: getVehiclePreset('semiTrailer'),
      hasHazmat: true,
      tunnelCode: 'B',
      avoidWaterZones: true,
    });
    return legs.every(leg => leg.shortfallM <= MAX_SHORTFALL_M);
  } catch (error) {
    if (error instanceof ApiError && error.status === 422) return false;
    throw error;
  }
}

async function findConnectedPoints(
  dependencies: Dependencies,
  roadPoints: RoadPoint[],
): Promise<RoadPoint[]> {
  for (const depot of roadPoints.slice(0, MAX_DEPOT_CANDIDATE_COUNT)) {
    const points = [depot];
    for (const point of roadPoints) {
      if (points.length === PLACE_COUNT) break;
      const isApart = points.every(other => getDistanceM(point, other) >= MIN_SPACING_M);
      if (isApart && (await hasRoundTrip(dependencies, depot, point))) points.push(point);
    }
    if (points.length > 1) return points;
  }
  return roadPoints.slice(0, 1);
}

/**
 * Returns a depot on a main road of the `REGION_PBF` extract, followed by places that any truck can visit
 * from it. Returns null for the sample region, which has landmarks.
 */
export async function findRegionPlaces(dependencies: Dependencies): Promise<Place[] | null> {
  if (getDevPbfPath() === SAMPLE_PBF_PATH) return null;
  const {version} = await getActiveRegion(dependencies.db);
  const points = await findConnectedPoints(dependencies, await listRoadPoints(dependencies.db, version));
  return points.map(({lat, lon, roadName}) => ({
    lat,
    lon,
    address: roadName ?? `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    timeZone: findTimeZone({lat, lon}),
  }));
}
