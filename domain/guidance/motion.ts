// The phone's mounting is unknown, so its forward axis is learnt while fixes arrive: it is the direction in which
// the accelerometer varies with the GPS acceleration. The gyroscope removes the share of gravity that a slope adds.
import {SECOND_MS} from '../time';
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  getMagnitude,
  scaleVector,
  ZERO_VECTOR,
  type Vector,
} from './vector';

export const MOTION_SAMPLE_INTERVAL_MS = 40;
export const GRAVITY_MPS2 = 9.80665;

/** Both vectors use the axes of the device. */
export interface MotionSample {
  /** Includes gravity. */
  accelerationMps2: Vector;
  /** Null on a device without a gyroscope. */
  rotationRadps: Vector | null;
  timestampMs: number;
}

/** Exponentially weighted statistics of the magnitude of the acceleration. */
interface Vibration {
  mean: number;
  variance: number;
  drivingVariance: number;
  quietDurationS: number;
}

/** An exponentially weighted regression of the accelerometer on the GPS acceleration. */
interface Calibration {
  durationS: number;
  sensorMean: Vector;
  gpsMean: number;
  covariance: Vector;
  gpsVariance: number;
}

export interface MotionState {
  timestampMs: number;
  vibration: Vibration;
  calibration: Calibration;
  /** Between the last two fixes. */
  gpsAccelerationMps2: number;
  /** Measured by the sensors, and low-pass filtered. */
  forwardAccelerationMps2: number;
  /** Speed lost by braking since the last fix. Accelerating regains it, but never adds to the speed of that fix. */
  speedLossMps: number;
}

export const INITIAL_MOTION_STATE: MotionState = {
  timestampMs: -Infinity,
  vibration: {mean: GRAVITY_MPS2, variance: 0, drivingVariance: 0, quietDurationS: 0},
  calibration: {durationS: 0, sensorMean: ZERO_VECTOR, gpsMean: 0, covariance: ZERO_VECTOR, gpsVariance: 0},
  gpsAccelerationMps2: 0,
  forwardAccelerationMps2: 0,
  speedLossMps: 0,
};

const MAX_SAMPLE_GAP_S = 0.5;
const VIBRATION_TIME_CONSTANT_S = 0.5;
const ACCELERATION_TIME_CONSTANT_S = 1;
const MEAN_TIME_CONSTANT_S = 15;
const AXIS_TIME_CONSTANT_S = 600;

const MIN_DRIVING_SPEED_MPS = 3;
const MAX_STANDSTILL_VARIANCE = 0.15 ** 2;
const MAX_STANDSTILL_VARIANCE_RATIO = 0.2;
const MIN_STANDSTILL_DURATION_S = 1.5;

const MIN_CALIBRATION_DURATION_S = 15;
const MIN_GPS_VARIANCE = 0.02;
/** The regression slope is 1 for a rigid mount and noise-free fixes. */
const MIN_REGRESSION_SLOPE = 0.3;
/** Smaller accelerations cannot be told from sensor bias. */
const ACCELERATION_DEAD_BAND_MPS2 = 0.4;

function updateVibration(
  vibration: Vibration,
  {accelerationMps2}: MotionSample,
  intervalS: number,
  isDriving: boolean,
): Vibration {
  const weight = intervalS / VIBRATION_TIME_CONSTANT_S;
  const deviation = getMagnitude(accelerationMps2) - vibration.mean;
  const variance = vibration.variance + weight * (deviation ** 2 - vibration.variance);
  const drivingWeight = isDriving ? intervalS / MEAN_TIME_CONSTANT_S : 0;
  const drivingVariance = vibration.drivingVariance + drivingWeight * (variance - vibration.drivingVariance);
  const isQuiet =
    variance < Math.min(MAX_STANDSTILL_VARIANCE, drivingVariance * MAX_STANDSTILL_VARIANCE_RATIO);
  return {
    mean: vibration.mean + weight * deviation,
    variance,
    drivingVariance,
    quietDurationS: isQuiet && !isDriving ? vibration.quietDurationS + intervalS : 0,
  };
}

/** Without fixes the axis is kept, and the means assume a steady speed, which bounds the gyroscope's drift. */
function updateCalibration(
  calibration: Calibration,
  sensorDeviation: Vector,
  gpsAccelerationMps2: number | null,
  intervalS: number,
): Calibration {
  const durationS = calibration.durationS + intervalS;
  const meanWeight = intervalS / Math.min(durationS, MEAN_TIME_CONSTANT_S);
  const gpsDeviation = (gpsAccelerationMps2 ?? 0) - calibration.gpsMean;
  const means = {
    sensorMean: addScaledVector(calibration.sensorMean, sensorDeviation, meanWeight),
    gpsMean: calibration.gpsMean + meanWeight * gpsDeviation,
  };
  if (gpsAccelerationMps2 === null) return {...calibration, ...means};

  // The first sample has no mean to deviate from.
  const axisWeight = ((1 - meanWeight) * intervalS) / Math.min(durationS, AXIS_TIME_CONSTANT_S);
  const decayedCovariance = scaleVector(calibration.covariance, 1 - axisWeight);
  return {
    ...means,
    durationS,
    covariance: addScaledVector(decayedCovariance, sensorDeviation, axisWeight * gpsDeviation),
    gpsVariance: calibration.gpsVariance + axisWeight * (gpsDeviation ** 2 - calibration.gpsVariance),
  };
}

/** Returns 0 until the forward axis is known. */
function getForwardAccelerationMps2(calibration: Calibration, sensorDeviation: Vector): number {
  const {durationS, covariance, gpsVariance, gpsMean} = calibration;
  const covarianceMagnitude = getMagnitude(covariance);
  const isCalibrated =
    durationS >= MIN_CALIBRATION_DURATION_S &&
    gpsVariance >= MIN_GPS_VARIANCE &&
    covarianceMagnitude >= MIN_REGRESSION_SLOPE * gpsVariance;
  if (!isCalibrated) return 0;
  return gpsMean + getDotProduct(sensorDeviation, covariance) / covarianceMagnitude;
}

function integrateAcceleration(motion: MotionState, measuredMps2: number, intervalS: number) {
  const weight = intervalS / ACCELERATION_TIME_CONSTANT_S;
  const filteredMps2 =
    motion.forwardAccelerationMps2 + weight * (measuredMps2 - motion.forwardAccelerationMps2);
  const effectiveMps2 = Math.abs(filteredMps2) < ACCELERATION_DEAD_BAND_MPS2 ? 0 : filteredMps2;
  return {
    forwardAccelerationMps2: filteredMps2,
    speedLossMps: Math.max(0, motion.speedLossMps - effectiveMps2 * intervalS),
  };
}

/** `gpsSpeedMps` is null while no fixes arrive. */
export function applyMotionSample(
  motion: MotionState,
  sample: MotionSample,
  gpsSpeedMps: number | null,
): MotionState {
  const {accelerationMps2, rotationRadps, timestampMs} = sample;
  const intervalS = (timestampMs - motion.timestampMs) / SECOND_MS;
  if (intervalS <= 0 || intervalS > MAX_SAMPLE_GAP_S) return {...motion, timestampMs};

  const isDriving = gpsSpeedMps !== null && gpsSpeedMps >= MIN_DRIVING_SPEED_MPS;
  const vibration = updateVibration(motion.vibration, sample, intervalS, isDriving);
  if (!rotationRadps) return {...motion, timestampMs, vibration};

  const {sensorMean} = motion.calibration;
  const rotatedMean = addScaledVector(sensorMean, getCrossProduct(sensorMean, rotationRadps), intervalS);
  const calibration = {...motion.calibration, sensorMean: rotatedMean};
  const deviation = addScaledVector(accelerationMps2, rotatedMean, -1);
  const gpsAccelerationMps2 = gpsSpeedMps === null ? null : motion.gpsAccelerationMps2;
  return {
    ...motion,
    timestampMs,
    vibration,
    calibration: updateCalibration(calibration, deviation, gpsAccelerationMps2, intervalS),
    ...integrateAcceleration(motion, getForwardAccelerationMps2(calibration, deviation), intervalS),
  };
}

export function isAtStandstill({vibration}: MotionState): boolean {
  return vibration.quietDurationS >= MIN_STANDSTILL_DURATION_S;
}
