import type {LocationFix} from '../locationFix';
import {SECOND_MS} from '../time';
import type {Course} from './course';
import {acceptFix} from './signal';
import {snapToCourse, type Match} from './snapping';
import type {GuidanceState} from './state';

export const OFF_ROUTE_MISS_COUNT = 3;
const MAX_ALIGNED_HEADING_ERROR_DEG = 60;
/** Narrower than the corridor, so that a parallel road at its edge does not toggle the state. */
const MAX_REJOIN_DISTANCE_M = 30;
/** A route can begin beyond a restriction that the vehicle stands before, so the corridor does not apply there. */
const MAX_START_GAP_M = 15;

const FILTER_GAIN = 0.5;
/** A larger error is corrected at once, because the maneuvers within it have already been passed. */
const MAX_FILTERED_ERROR_M = 200;
/** A smaller backward step is noise. */
const MIN_BACKWARD_STEP_M = 10;

export function isAwayFromCourse({missCount}: GuidanceState): boolean {
  return missCount >= OFF_ROUTE_MISS_COUNT;
}

function predictOffsetM(
  {adherence, offsetM, speedMps, timestampMs}: GuidanceState,
  fix: LocationFix,
): number {
  return adherence === 'on_route'
    ? offsetM + (speedMps * (fix.timestampMs - timestampMs)) / SECOND_MS
    : offsetM;
}

function filterOffsetM({adherence, offsetM}: GuidanceState, predictedOffsetM: number, match: Match): number {
  const errorM = match.offsetM - predictedOffsetM;
  if (adherence !== 'on_route' || Math.abs(errorM) > MAX_FILTERED_ERROR_M) return match.offsetM;
  const filteredOffsetM = predictedOffsetM + FILTER_GAIN * errorM;
  return offsetM - filteredOffsetM >= MIN_BACKWARD_STEP_M
    ? filteredOffsetM
    : Math.max(offsetM, filteredOffsetM);
}

/** An inconclusive match, such as on a crossing road, is neither a hit nor a miss. */
function isConclusiveMatch({adherence}: GuidanceState, {headingErrorDeg, distanceM}: Match): boolean {
  if (headingErrorDeg > MAX_ALIGNED_HEADING_ERROR_DEG) return false;
  return adherence !== 'off_route' || distanceM <= MAX_REJOIN_DISTANCE_M;
}

function isShortOfStart({adherence}: GuidanceState, {offsetM, distanceM}: Match, fix: LocationFix): boolean {
  return adherence === 'joining' && offsetM === 0 && distanceM > Math.max(MAX_START_GAP_M, 2 * fix.accuracyM);
}

/** Updates the position and the adherence with a usable fix. */
export function trackFix(course: Course, previousState: GuidanceState, fix: LocationFix): GuidanceState {
  const predictedOffsetM = predictOffsetM(previousState, fix);
  const match = snapToCourse(course, previousState, fix, predictedOffsetM);
  const state = acceptFix(previousState, fix);

  if (!match || isShortOfStart(state, match, fix)) {
    const missedState = {...state, missCount: state.missCount + 1};
    const hasLeftCourse = state.adherence === 'on_route' && isAwayFromCourse(missedState);
    return hasLeftCourse ? {...missedState, adherence: 'off_route'} : missedState;
  }
  if (!isConclusiveMatch(state, match)) return state;

  return {
    ...state,
    adherence: 'on_route',
    offsetM: Math.min(course.endOffsetM, filterOffsetM(state, predictedOffsetM, match)),
    lastMatch: {offsetM: match.offsetM, fix},
    missCount: 0,
  };
}

/** Moves the state to `course`. The signal, the sensor calibration and the request throttle carry over. */
export function switchCourse(course: Course, state: GuidanceState, offsetM: number): GuidanceState {
  const joiningState: GuidanceState = {
    ...state,
    offsetM,
    adherence: 'joining',
    lastMatch: null,
    missCount: 0,
    isArrivalOffered: false,
    lastManeuverPrompt: null,
    hazardPromptOffsetM: 0,
  };
  return state.lastFix && state.positionSource === 'gps'
    ? trackFix(course, joiningState, state.lastFix)
    : joiningState;
}
