import {SECOND_MS} from '../time';
import type {Course} from './course';
import {isAtStandstill} from './motion';
import {FIX_TIMEOUT_MS} from './signal';
import type {GuidanceState} from './state';

const MAX_ESTIMATED_DISTANCE_M = 3000;
/** The position advances from this fix age, so that it does not halt until the loss is reported. */
const EXTRAPOLATION_DELAY_MS = 1500;
/** Short of a standstill, the sensors reduce the speed of the last fix by at most this share. */
const MAX_SPEED_CORRECTION_RATIO = 0.3;
const MAX_ACCELERATION_MPS2 = 1;

function estimateSpeedMps({motion, speedMps}: GuidanceState, fixSpeedMps: number, intervalS: number): number {
  if (isAtStandstill(motion)) return 0;
  const correctionMps = Math.min(fixSpeedMps * MAX_SPEED_CORRECTION_RATIO, motion.speedLossMps);
  return Math.min(fixSpeedMps - correctionMps, speedMps + MAX_ACCELERATION_MPS2 * intervalS);
}

/** Advances the position along the course to `timestampMs` without a usable fix. */
export function estimatePosition(
  course: Course,
  state: GuidanceState,
  {timestampMs, isInaccurate}: {timestampMs: number; isInaccurate: boolean},
): GuidanceState {
  const {lastFix, positionSource} = state;
  if (!lastFix || positionSource === 'lost') return state;

  const fixAgeMs = timestampMs - lastFix.timestampMs;
  const isSignalLost = isInaccurate || positionSource === 'estimate' || fixAgeMs >= FIX_TIMEOUT_MS;
  if (state.adherence !== 'on_route') return isSignalLost ? {...state, positionSource: 'lost'} : state;
  if (!isSignalLost && fixAgeMs < EXTRAPOLATION_DELAY_MS) return state;

  const intervalS = Math.max(0, timestampMs - state.timestampMs) / SECOND_MS;
  const speedMps = estimateSpeedMps(state, lastFix.speedMps, intervalS);
  const estimatedDistanceM = Math.min(
    MAX_ESTIMATED_DISTANCE_M,
    state.estimatedDistanceM + speedMps * intervalS,
  );
  const sourceAfterLoss = estimatedDistanceM < MAX_ESTIMATED_DISTANCE_M ? 'estimate' : 'lost';
  return {
    ...state,
    positionSource: isSignalLost ? sourceAfterLoss : 'gps',
    offsetM: Math.min(course.endOffsetM, state.offsetM + estimatedDistanceM - state.estimatedDistanceM),
    timestampMs,
    speedMps,
    estimatedDistanceM,
  };
}
