import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationFix} from '@domain/locationFix';
import type {LocationService} from '@/shared/services/location';

const CURRENT_FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 10_000;
// The default distanceFilter of 100 m is indistinguishable from GPS loss below 72 km/h.
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, interval: 1000, fastestInterval: 1000};

/** iOS reports an unknown speed or heading as -1. */
function convertPosition({coords, timestamp}: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    headingDeg: coords.heading !== null && coords.heading >= 0 ? coords.heading : null,
    timestampMs: timestamp,
  };
}

/** iOS starts a watch with its cached position, however old, and marks an invalid one by a negative accuracy. */
function isCurrentPosition({coords, timestamp}: GeolocationResponse): boolean {
  return Platform.OS !== 'ios' || (coords.accuracy >= 0 && Date.now() - timestamp <= MAX_FIX_AGE_MS);
}

const watchFixes: LocationService['watchFixes'] = onFix => {
  const handlePosition = (position: GeolocationResponse) => {
    if (isCurrentPosition(position)) onFix(convertPosition(position));
  };
  const watchId = Geolocation.watchPosition(handlePosition, undefined, WATCH_OPTIONS);
  return () => Geolocation.clearWatch(watchId);
};

/** Uses a watch, because on iOS the library's getCurrentPosition ends the running watch of guidance. */
function getCurrentFix(): Promise<LocationFix | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => finishRequest(null), CURRENT_FIX_TIMEOUT_MS);
    const unsubscribe = watchFixes(finishRequest);

    function finishRequest(fix: LocationFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({skipPermissionRequests: true, enableBackgroundLocationUpdates: true});
  return {getCurrentFix, watchFixes};
}
