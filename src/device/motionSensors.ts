import {Platform} from 'react-native';
import {accelerometer, gyroscope, setUpdateIntervalForType} from 'react-native-sensors';
import {GRAVITY_MPS2, MOTION_SAMPLE_INTERVAL_MS} from '@domain/guidance/motion';
import {scaleVector, type Vector} from '@domain/guidance/vector';
import type {MotionSensors} from '@/shared/services/motionSensors';

// iOS reports multiples of g, with the opposite sign of Android's m/s².
const ACCELERATION_FACTOR = Platform.OS === 'ios' ? -GRAVITY_MPS2 : 1;

/** The library's only error is an absent sensor, without which the estimate keeps the last speed. */
const ignoreAbsentSensor = () => undefined;

export const motionSensors: MotionSensors = {
  watchSamples(onSample) {
    setUpdateIntervalForType('accelerometer', MOTION_SAMPLE_INTERVAL_MS);
    setUpdateIntervalForType('gyroscope', MOTION_SAMPLE_INTERVAL_MS);

    let rotationRadps: Vector | null = null;
    const subscriptions = [
      gyroscope.subscribe({next: rotation => (rotationRadps = rotation), error: ignoreAbsentSensor}),
      accelerometer.subscribe({
        next: ({timestamp, ...acceleration}) =>
          onSample({
            accelerationMps2: scaleVector(acceleration, ACCELERATION_FACTOR),
            rotationRadps,
            timestampMs: timestamp,
          }),
        error: ignoreAbsentSensor,
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  },
};
