import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationFix} from '@domain/locationFix';
import type {LocationService} from '@/shared/services/location';

type FixListener = (fix: LocationFix) => void;

const CURRENT_FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 10_000;
const NETWORK_FALLBACK_DELAY_MS = 3000;
const NETWORK_OPTIONS = {enableHighAccuracy: false, maximumAge: 30_000, timeout: CURRENT_FIX_TIMEOUT_MS};
const RESTART_DELAY_MS = 3000;
// The default distanceFilter of 100 m is indistinguishable from GPS loss below 72 km/h.
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, interval: 1000, fastestInterval: 1000};

/** iOS reports an unknown speed or heading as -1. Android reports the heading at a standstill as 0. */
function convertPosition({coords, timestamp}: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    headingDeg: coords.heading !== null && coords.heading >= 0 && coords.speed !== 0 ? coords.heading : null,
    timestampMs: timestamp,
  };
}

/** iOS starts a watch with its cached position, however old, and marks an invalid one by a negative accuracy. */
function isCurrentPosition({coords, timestamp}: GeolocationResponse): boolean {
  return Platform.OS !== 'ios' || (coords.accuracy >= 0 && Date.now() - timestamp <= MAX_FIX_AGE_MS);
}

function startNativeWatch(onFix: FixListener): () => void {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = Geolocation.watchPosition(handlePosition, scheduleRestart, WATCH_OPTIONS);

  function handlePosition(position: GeolocationResponse): void {
    if (isCurrentPosition(position)) onFix(convertPosition(position));
  }

  /** On Android, a watch that starts while location is switched off never delivers a fix. */
  function scheduleRestart(): void {
    if (Platform.OS !== 'android') return;
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      Geolocation.clearWatch(watchId);
      watchId = Geolocation.watchPosition(handlePosition, scheduleRestart, WATCH_OPTIONS);
    }, RESTART_DELAY_MS);
  }

  return () => {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}

/** The Android watch uses only GPS, which has no signal indoors. iOS also uses Wi-Fi and cell towers by itself. */
function requestNetworkFix(onFix: FixListener): void {
  if (Platform.OS !== 'android') return;
  Geolocation.getCurrentPosition(
    position => onFix({...convertPosition(position), speedMps: null}),
    // A GPS fix can still arrive.
    () => undefined,
    NETWORK_OPTIONS,
  );
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({skipPermissionRequests: true, enableBackgroundLocationUpdates: true});
  // All listeners share one watch. The library derives a watch ID from the number of running watches, so
  // overlapping ones can get the same ID, and clearing one then ends the other.
  const listeners = new Set<FixListener>();
  let stopNativeWatch: (() => void) | null = null;

  function watchFixes(onFix: FixListener): () => void {
    listeners.add(onFix);
    stopNativeWatch ??= startNativeWatch(fix => [...listeners].forEach(listener => listener(fix)));
    return () => {
      listeners.delete(onFix);
      if (listeners.size > 0) return;
      stopNativeWatch?.();
      stopNativeWatch = null;
    };
  }

  /** Uses a watch, because on iOS the library's getCurrentPosition ends the running watch of guidance. */
  function getCurrentFix(): Promise<LocationFix | null> {
    return new Promise(resolve => {
      const timer = setTimeout(() => finishRequest(null), CURRENT_FIX_TIMEOUT_MS);
      const fallbackTimer = setTimeout(() => requestNetworkFix(finishRequest), NETWORK_FALLBACK_DELAY_MS);
      const unsubscribe = watchFixes(finishRequest);

      function finishRequest(fix: LocationFix | null): void {
        clearTimeout(timer);
        clearTimeout(fallbackTimer);
        unsubscribe();
        resolve(fix);
      }
    });
  }

  return {getCurrentFix, watchFixes};
}
