import type {MotionSample} from '@domain/guidance/motion';
import type {LocationFix} from '@domain/locationFix';
import {getBearingAtOffsetDeg, getPointAtOffset} from '@domain/measuredLine';
import {SECOND_MS, type Clock} from '@domain/time';
import type {Services} from '@/shared/services/services';
import type {KeyValueStorage} from '@/shared/services/storage';
import {fetchDevState} from '../devState';
import {simulatorStore} from '../simulatorStore';
import {driveStore} from './driveStore';
import {observeGuidance} from './observeGuidance';
import {generateMotionSamples} from './sensorReadings';
import {createSteering} from './steering';
import {advanceOneSecond, isInTunnel} from './vehicleModel';

const MAX_STEPS_PER_SECOND = 5;

const clock: Clock = {getNow: () => new Date(Date.now() + simulatorStore.getState().clockOffsetMs)};
const fixListeners = new Set<(fix: LocationFix) => void>();
const sampleListeners = new Set<(sample: MotionSample) => void>();
let sensorTimeMs = 0;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function readTrueFix(): LocationFix | null {
  const {position} = simulatorStore.getState();
  const {drive, headingDeg} = driveStore.getState();
  const timestampMs = clock.getNow().getTime();
  return position && {...position, accuracyM: 6, speedMps: drive?.speedMps ?? 0, headingDeg, timestampMs};
}

function readReceivedFix(): LocationFix | null {
  const {drive} = driveStore.getState();
  return simulatorStore.getState().isGpsLost || (drive && isInTunnel(drive)) ? null : readTrueFix();
}

function getSpeedMps(): number {
  return driveStore.getState().drive?.speedMps ?? 0;
}

function moveVehicle(): void {
  const previousDrive = driveStore.getState().drive;
  if (!previousDrive) return;
  const drive = advanceOneSecond(previousDrive, simulatorStore.getState().isPaused);
  driveStore.setState({drive});
  // A leg ends on a vertex, so the last segment of its line has no length and no bearing.
  if (drive.offsetM < drive.line.lengthM - 1)
    driveStore.setState({headingDeg: getBearingAtOffsetDeg(drive.line, drive.offsetM)});
  simulatorStore.setState({position: getPointAtOffset(drive.line, drive.offsetM)});
}

function simulateOneSecond(): void {
  const startSpeedMps = getSpeedMps();
  moveVehicle();
  const motion = {startTimeMs: sensorTimeMs, startSpeedMps, endSpeedMps: getSpeedMps()};
  sensorTimeMs += SECOND_MS;
  for (const sample of generateMotionSamples(motion, Math.random))
    sampleListeners.forEach(listener => listener(sample));
  const fix = readReceivedFix();
  if (fix) fixListeners.forEach(listener => listener(fix));
}

/** A faster drive also advances the app's clock, so that speeds, ETAs and driving hours stay consistent. */
function scheduleStep(): void {
  const speedFactor = getSpeedMps() > 0 ? simulatorStore.getState().speedFactor : 1;
  const secondCount = Math.ceil(speedFactor / MAX_STEPS_PER_SECOND);
  const startTimeMs = clock.getNow().getTime();

  setTimeout(
    () => {
      for (let second = 1; second <= secondCount; second++) {
        const skippedMs = Math.max(0, startTimeMs + second * SECOND_MS - clock.getNow().getTime());
        if (speedFactor > 1)
          simulatorStore.setState(state => ({clockOffsetMs: state.clockOffsetMs + skippedMs}));
        simulateOneSecond();
      }
      scheduleStep();
    },
    (secondCount * SECOND_MS) / speedFactor,
  );
}

/** Starts a vehicle at the depot that drives whatever the app navigates. Returns the services that it replaces. */
export async function simulateDrive(
  apiUrl: string,
  storage: KeyValueStorage,
): Promise<Pick<Services, 'clock' | 'location' | 'motionSensors' | 'storage'>> {
  const {now, depot} = await fetchDevState(apiUrl);
  // End-to-end tests move the server's clock to a fixed date, and the app follows it.
  simulatorStore.setState({position: depot, clockOffsetMs: Date.parse(now) - Date.now()});
  scheduleStep();

  return {
    clock,
    location: {
      getCurrentFix: () => Promise.resolve(readReceivedFix()),
      watchFixes: onFix => addListener(fixListeners, onFix),
    },
    motionSensors: {watchSamples: onSample => addListener(sampleListeners, onSample)},
    storage: observeGuidance(storage, createSteering(readTrueFix)),
  };
}
