import {GRAVITY_MPS2, MOTION_SAMPLE_INTERVAL_MS, type MotionSample} from '@domain/guidance/motion';
import {ZERO_VECTOR} from '@domain/guidance/vector';
import type {Random} from '@domain/random';
import {SECOND_MS} from '@domain/time';

const DRIVING_VIBRATION_MPS2 = 0.6;
const IDLING_VIBRATION_MPS2 = 0.08;

interface SecondOfMotion {
  startTimeMs: number;
  startSpeedMps: number;
  endSpeedMps: number;
}

/** Returns one second of samples from an upright phone that faces the driver. */
export function generateMotionSamples(
  {startTimeMs, startSpeedMps, endSpeedMps}: SecondOfMotion,
  random: Random,
): MotionSample[] {
  const amplitudeMps2 = endSpeedMps > 0 ? DRIVING_VIBRATION_MPS2 : IDLING_VIBRATION_MPS2;
  const addVibration = (valueMps2: number) => valueMps2 + amplitudeMps2 * (2 * random() - 1);
  return Array.from({length: SECOND_MS / MOTION_SAMPLE_INTERVAL_MS}, (_value, index) => ({
    accelerationMps2: {
      x: addVibration(0),
      y: addVibration(GRAVITY_MPS2),
      z: addVibration(startSpeedMps - endSpeedMps),
    },
    rotationRadps: ZERO_VECTOR,
    timestampMs: startTimeMs + index * MOTION_SAMPLE_INTERVAL_MS,
  }));
}
