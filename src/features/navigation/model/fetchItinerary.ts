import type {Itinerary} from '@domain/guidance/itinerary';
import type {LatLon} from '@domain/geometry';
import type {DriverHours} from '@domain/schedule';
import {formatInstant} from '@domain/time';
import {getVehicleProfile} from '@domain/vehicle';
import {ApiError, hasErrorCode} from '@/shared/api/apiError';
import type {ApiClient} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';
import type {Assignment} from './assignment';
import type {RoutingFailure} from './guidanceStore';

export interface ItineraryRequest extends Assignment {
  origin: LatLon & {headingDeg: number | null};
  nowMs: number;
  hours: DriverHours | null;
  currentLegPolyline: string | undefined;
}

export interface ItineraryResult {
  itinerary: Itinerary | null;
  timeSavedMin: number | null;
  failure: RoutingFailure | null;
}

function createRequestBody(request: ItineraryRequest): Schemas['RouteRequest'] {
  const {route, vehicle, hazmat, openStops, origin, nowMs, hours, currentLegPolyline} = request;
  return {
    stops: [
      origin,
      ...openStops.map(({lat, lon, serviceMin, windowStart}) => ({lat, lon, serviceMin, windowStart})),
    ],
    vehicle: getVehicleProfile(vehicle),
    ...hazmat,
    departAt: formatInstant(nowMs),
    preference: route.preference,
    fuelCostPerKm: route.plan ? (vehicle.fuelLPer100 * route.plan.fuelPrice.price) / 100 : undefined,
    driverHours: hours,
    currentLegPolyline,
  };
}

/** Never rejects. When a later stop is unreachable, the result has that failure and the itinerary up to it. */
export async function fetchItinerary(
  api: ApiClient,
  request: ItineraryRequest,
  signal: AbortSignal,
): Promise<ItineraryResult> {
  const {openStops, profileKey} = request;
  try {
    const response = await api.post('/route', {body: createRequestBody(request), signal});
    const {alternatives, timeSavedMin, ...directions} = response;
    const stops = openStops.map(({id, lat, lon}) => ({id, lat, lon}));
    return {itinerary: {directions, stops, profileKey}, timeSavedMin, failure: null};
  } catch (error) {
    // In the request, index 0 is the origin.
    const openStopIndex = error instanceof ApiError ? Number(error.details.stopIndex) - 1 : -1;
    const stopName = openStops[openStopIndex]?.name ?? null;
    const isLaterStop = stopName !== null && openStopIndex > 0;
    const failure = {error, stopName, isRefusal: !isLaterStop && hasErrorCode(error, 'no_legal_route')};
    if (!isLaterStop) return {itinerary: null, timeSavedMin: null, failure};
    const result = await fetchItinerary(
      api,
      {...request, openStops: openStops.slice(0, openStopIndex)},
      signal,
    );
    return result.itinerary ? {...result, failure} : result;
  }
}
