import type {LocationFix} from '@domain/locationFix';
import {SECOND_MS, type Clock} from '@domain/time';
import type {LocationService} from '@/shared/services/location';
import {simulatorStore} from './simulatorStore';

export function createSimulatedLocation(clock: Clock): LocationService {
  function readFix(): LocationFix | null {
    const {position, isGpsLost} = simulatorStore.getState();
    if (!position || isGpsLost) return null;
    return {...position, accuracyM: 6, speedMps: 0, headingDeg: null, timestampMs: clock.getNow().getTime()};
  }

  return {
    getCurrentFix: () => Promise.resolve(readFix()),
    watchFixes(onFix) {
      const timer = setInterval(() => {
        const fix = readFix();
        if (fix) onFix(fix);
      }, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
