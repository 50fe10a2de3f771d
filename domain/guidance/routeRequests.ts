import {getDistanceM} from '../geometry';
import type {LocationFix} from '../locationFix';
import {SECOND_MS} from '../time';
import type {GuidanceState, GuidanceUpdate, RouteRequestReason} from './state';
import {isAwayFromCourse} from './tracking';

export const REFRESH_INTERVAL_MS = 60 * SECOND_MS;
const MIN_REROUTE_INTERVAL_MS = 10 * SECOND_MS;
/** From the same position, such as a car park, a reroute would return the same route. */
const MIN_REROUTE_DISTANCE_M = 100;

function isRequestDue(state: GuidanceState, reason: RouteRequestReason, fix: LocationFix): boolean {
  const {lastRequest} = state;
  // To a stop just behind the vehicle, a new route would lead around the block.
  if (state.isArrivalOffered) return false;
  if (!lastRequest) return true;

  const elapsedMs = fix.timestampMs - lastRequest.timestampMs;
  if (elapsedMs >= REFRESH_INTERVAL_MS) return true;
  if (reason === 'refresh') return false;
  if (lastRequest.reason === 'refresh') return true;
  return (
    elapsedMs >= MIN_REROUTE_INTERVAL_MS && getDistanceM(lastRequest.position, fix) >= MIN_REROUTE_DISTANCE_M
  );
}

/** Requests a refresh on the course and a reroute away from it, and nothing while that is undecided. */
export function requestRouteIfDue(state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const reason = isAwayFromCourse(state) ? 'reroute' : 'refresh';
  const isUndecided = reason === 'refresh' && state.lastMatch?.fix !== fix;
  if (isUndecided || !isRequestDue(state, reason, fix)) return {state, effects: []};
  return {
    state: {...state, lastRequest: {reason, position: fix, timestampMs: fix.timestampMs}},
    effects: [{type: 'request_route', reason, fix}],
  };
}

/** Makes a request due at the next fix. */
export function resetRequestThrottle(state: GuidanceState): GuidanceState {
  return {...state, lastRequest: null};
}
