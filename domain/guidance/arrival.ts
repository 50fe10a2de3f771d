import {getDistanceM, type LatLon} from '../geometry';
import {getPointAtOffset} from '../measuredLine';
import type {Course} from './course';
import type {GuidanceState} from './state';
import {isAwayFromCourse} from './tracking';

export const ARRIVAL_RADIUS_M = 100;
/** With more of the course left, the route only passes near the stop. */
const MAX_REMAINING_DISTANCE_M = 250;
/** The offer stays while the vehicle moves about a yard. */
const DEPARTURE_RADIUS_M = 300;

/** `position` must be measured: an estimate never causes an arrival. */
export function shouldOfferArrival(course: Course, state: GuidanceState, position: LatLon): boolean {
  // The legal road can end short of the stop.
  const courseEnd = getPointAtOffset(course.line, course.endOffsetM);
  const distanceM = Math.min(getDistanceM(position, course.stop), getDistanceM(position, courseEnd));
  if (state.isArrivalOffered) return distanceM <= DEPARTURE_RADIUS_M;
  if (distanceM > ARRIVAL_RADIUS_M) return false;
  return isAwayFromCourse(state) || course.endOffsetM - state.offsetM <= MAX_REMAINING_DISTANCE_M;
}
