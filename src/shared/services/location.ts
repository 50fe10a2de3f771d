import type {LocationFix} from '@domain/locationFix';
import type {Unsubscribe} from './subscription';

/** Both methods require the location permission. */
export interface LocationService {
  /** Resolves to null when no fix arrives before the timeout. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Reports about one fix per second. */
  watchFixes(onFix: (fix: LocationFix) => void): Unsubscribe;
}
