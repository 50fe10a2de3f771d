import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import type {LocationFix} from '@domain/locationFix';
import type {LocationService} from '@/shared/services/location';

const CURRENT_FIX_OPTIONS = {enableHighAccuracy: true, timeout: 10_000, maximumAge: 5000};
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

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({skipPermissionRequests: true, enableBackgroundLocationUpdates: true});

  return {
    getCurrentFix: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          position => resolve(convertPosition(position)),
          () => resolve(null),
          CURRENT_FIX_OPTIONS,
        );
      }),

    watchFixes(onFix) {
      const watchId = Geolocation.watchPosition(
        position => onFix(convertPosition(position)),
        undefined,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
