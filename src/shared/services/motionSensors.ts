import type {MotionSample} from '@domain/guidance/motion';
import type {Unsubscribe} from './subscription';

export interface MotionSensors {
  /** Reports a sample about every `MOTION_SAMPLE_INTERVAL_MS`, and none without an accelerometer. */
  watchSamples(onSample: (sample: MotionSample) => void): Unsubscribe;
}
