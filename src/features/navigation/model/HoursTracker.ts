import {getBreakPrompt, updateHoursLog, type BreakPrompt, type HoursLog} from '@domain/guidance/driverHours';
import type {GuidanceState} from '@domain/guidance/state';
import {getDriverHours} from '@domain/route';
import type {DriverHours} from '@domain/schedule';
import type {Assignment} from './assignment';

const MIN_DRIVING_SPEED_MPS = 0.5;
const MAX_WALKING_SPEED_MPS = 3;

/** The driver has arrived, and may be carrying the phone to the door. */
export function isWorkingAtStop({openStops}: Assignment, {speedMps}: GuidanceState): boolean {
  return openStops[0]?.status === 'arrived' && speedMps < MAX_WALKING_SPEED_MPS;
}

function getActivity(assignment: Assignment, state: GuidanceState) {
  if (isWorkingAtStop(assignment, state)) return 'working';
  return state.speedMps >= MIN_DRIVING_SPEED_MPS ? 'driving' : 'standing';
}

function getMaxHours(left: DriverHours, right: DriverHours): DriverHours {
  return {
    continuousDrivingMin: Math.max(left.continuousDrivingMin, right.continuousDrivingMin),
    dailyDrivingMin: Math.max(left.dailyDrivingMin, right.dailyDrivingMin),
    dutyMin: Math.max(left.dutyMin, right.dutyMin),
  };
}

/** Counts the driver's hours, which carry over from one route to the next. */
export class HoursTracker {
  log: HoursLog | null;
  /** Null before the first fix, and on a route without breaks. */
  hours: DriverHours | null = null;
  private isNewRoute: boolean;

  constructor(storedLog: HoursLog | null, isNewRoute: boolean) {
    this.log = storedLog;
    this.isNewRoute = isNewRoute;
  }

  /** Returns a prompt when a break comes due. */
  recordActivity(assignment: Assignment, state: GuidanceState, timestampMs: number): BreakPrompt | null {
    const declaredHours = getDriverHours(assignment.route.drivenMin);
    if (!declaredHours || !state.lastFix) return null;

    const observation = {position: {lat: state.lastFix.lat, lon: state.lastFix.lon}, timestampMs};
    const log = updateHoursLog(this.log ?? {...observation, hours: declaredHours, restMin: 0}, {
      ...observation,
      activity: getActivity(assignment, state),
    });
    const hours = this.isNewRoute ? getMaxHours(log.hours, declaredHours) : log.hours;
    const prompt = getBreakPrompt(this.hours, hours);
    this.log = {...log, hours};
    this.hours = hours;
    this.isNewRoute = false;
    return prompt;
  }
}
