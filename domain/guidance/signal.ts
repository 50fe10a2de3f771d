import {getDistanceM} from '../geometry';
import type {LocationFix} from '../locationFix';
import {SECOND_MS} from '../time';
import type {GuidanceState} from './state';

export const FIX_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_ACCURACY_M = 50;
/** No vehicle stops from this speed between two fixes. */
const MIN_FREEZE_SPEED_MPS = 7;
/** Below this speed a reported heading is noise, or the vehicle is reversing. */
const MIN_HEADING_SPEED_MPS = 3;

export function isAccurateFix(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/** Some receivers repeat their last coordinates in a tunnel. */
export function isFrozenFix({lastFix}: GuidanceState, fix: LocationFix): boolean {
  return lastFix?.lat === fix.lat && lastFix.lon === fix.lon && lastFix.speedMps >= MIN_FREEZE_SPEED_MPS;
}

export function getReliableHeadingDeg({headingDeg, speedMps}: LocationFix): number | null {
  return speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS ? headingDeg : null;
}

/** Stores a usable fix, which ends any estimation. */
export function acceptFix(state: GuidanceState, fix: LocationFix): GuidanceState {
  const {lastFix} = state;
  const intervalS = lastFix ? (fix.timestampMs - lastFix.timestampMs) / SECOND_MS : 0;
  const hasInterval = lastFix !== null && intervalS > 0;
  const speedMps = fix.speedMps ?? (hasInterval ? getDistanceM(lastFix, fix) / intervalS : state.speedMps);
  // Fixes that are delivered in a batch were still measured about one second apart.
  const gpsAccelerationMps2 = hasInterval ? (speedMps - lastFix.speedMps) / Math.max(1, intervalS) : 0;
  return {
    ...state,
    positionSource: 'gps',
    timestampMs: fix.timestampMs,
    speedMps,
    lastFix: {...fix, speedMps},
    estimatedDistanceM: 0,
    motion: {...state.motion, gpsAccelerationMps2, speedLossMps: 0},
  };
}
