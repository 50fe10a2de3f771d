import {getDistanceM, type LatLon} from '../geometry';
import {
  addDrivingTime,
  addDutyTime,
  BREAK_DURATION_MIN,
  DAILY_REST_DURATION_MIN,
  getNextBreak,
  RESTED_DRIVER_HOURS,
  type DriverHours,
  type ScheduledBreak,
} from '../schedule';
import {MINUTE_MS} from '../time';

/** The driver's hours as the phone observes them. The tachograph remains the legal record. */
export interface HoursLog {
  hours: DriverHours;
  /** The duration of the current standstill, apart from work at a stop. */
  restMin: number;
  position: LatLon;
  timestampMs: number;
}

export interface HoursObservation {
  activity: 'driving' | 'working' | 'standing';
  position: LatLon;
  timestampMs: number;
}

export interface BreakPrompt {
  type: 'break';
  kind: ScheduledBreak['kind'];
  remainingMin: number;
}

/** A shorter standstill, such as at traffic lights, counts as driving. */
const MIN_REST_MIN = 2;
/** A longer interval between observations means that guidance was not running. */
const MAX_OBSERVATION_INTERVAL_MIN = 2;
const UNOBSERVED_SPEED_M_PER_MIN = 1000;
const BREAK_PROMPT_THRESHOLDS_MIN = [0, 15, 30];

function addRest({hours, restMin}: HoursLog, durationMin: number): Pick<HoursLog, 'hours' | 'restMin'> {
  const totalRestMin = restMin + durationMin;
  if (totalRestMin >= DAILY_REST_DURATION_MIN) return {hours: RESTED_DRIVER_HOURS, restMin: totalRestMin};
  if (totalRestMin < MIN_REST_MIN) return {hours: addDrivingTime(hours, durationMin), restMin: totalRestMin};
  const continuousDrivingMin = totalRestMin >= BREAK_DURATION_MIN ? 0 : hours.continuousDrivingMin;
  return {hours: {...addDutyTime(hours, durationMin), continuousDrivingMin}, restMin: totalRestMin};
}

/** Derives the driving time from the displacement, so that a drive without guidance is not taken for a break. */
function addUnobservedTime(log: HoursLog, position: LatLon, durationMin: number) {
  const drivingMin = Math.min(durationMin, getDistanceM(log.position, position) / UNOBSERVED_SPEED_M_PER_MIN);
  const rested = addRest(log, durationMin - drivingMin);
  return drivingMin < 1 ? rested : {hours: addDrivingTime(rested.hours, drivingMin), restMin: 0};
}

export function updateHoursLog(log: HoursLog, {activity, ...observation}: HoursObservation): HoursLog {
  const durationMin = Math.max(0, observation.timestampMs - log.timestampMs) / MINUTE_MS;
  if (activity === 'working' && durationMin < DAILY_REST_DURATION_MIN)
    return {...observation, hours: addDutyTime(log.hours, durationMin), restMin: 0};
  if (durationMin > MAX_OBSERVATION_INTERVAL_MIN)
    return {...observation, ...addUnobservedTime(log, observation.position, durationMin)};
  if (activity === 'standing') return {...observation, ...addRest(log, durationMin)};
  return {...observation, hours: addDrivingTime(log.hours, durationMin), restMin: 0};
}

/** Returns a prompt when the remaining driving time has crossed a threshold. `previousHours` is null at the start. */
export function getBreakPrompt(previousHours: DriverHours | null, hours: DriverHours): BreakPrompt | null {
  const previousMin = previousHours ? getNextBreak(previousHours).remainingDrivingMin : Infinity;
  const {kind, remainingDrivingMin} = getNextBreak(hours);
  const hasCrossedThreshold = BREAK_PROMPT_THRESHOLDS_MIN.some(
    thresholdMin => previousMin > thresholdMin && remainingDrivingMin <= thresholdMin,
  );
  return hasCrossedThreshold ? {type: 'break', kind, remainingMin: Math.ceil(remainingDrivingMin)} : null;
}
