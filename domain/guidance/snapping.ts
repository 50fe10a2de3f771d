import {getItem} from '../arrays';
import {getBearingDeg, getDistanceM, getTurnAngleDeg, projectOntoSegment, type LatLon} from '../geometry';
import type {LocationFix} from '../locationFix';
import {findSegmentIndex, type MeasuredLine} from '../measuredLine';
import {SECOND_MS} from '../time';
import type {Course} from './course';
import {getReliableHeadingDeg} from './signal';
import type {GuidanceState} from './state';

export interface Match {
  offsetM: number;
  distanceM: number;
  /** Between the vehicle and the road; 0 when the heading is unknown. */
  headingErrorDeg: number;
}

type OffsetRange = Pick<Course, 'startOffsetM' | 'endOffsetM'>;

const MIN_CORRIDOR_M = 50;
const MIN_SEARCH_DISTANCE_M = 100;
const MAX_SPEED_MPS = 50;
const MAX_HEADING_ERROR_DEG = 120;

// The cost of a match is in metres of lateral distance.
const COST_PER_HEADING_DEG = 0.4;
const COST_PER_SQRT_OFFSET_M = 1.5;

/** Limits the search to what is reachable since the last match, which tells overlapping sections apart. */
function getSearchRange(
  course: Course,
  {lastMatch, adherence}: GuidanceState,
  fix: LocationFix,
): OffsetRange {
  if (!lastMatch) return course;
  const elapsedS = (fix.timestampMs - lastMatch.fix.timestampMs) / SECOND_MS;
  const aheadM =
    MIN_SEARCH_DISTANCE_M + Math.max(elapsedS * MAX_SPEED_MPS, 2 * getDistanceM(lastMatch.fix, fix));
  const behindM = adherence === 'on_route' ? MIN_SEARCH_DISTANCE_M : aheadM;
  return {
    startOffsetM: Math.max(course.startOffsetM, lastMatch.offsetM - behindM),
    endOffsetM: Math.min(course.endOffsetM, lastMatch.offsetM + aheadM),
  };
}

function findCandidates(line: MeasuredLine, range: OffsetRange, fix: LocationFix): Match[] {
  const corridorM = Math.max(MIN_CORRIDOR_M, 2 * fix.accuracyM);
  const headingDeg = getReliableHeadingDeg(fix);
  const lastIndex = findSegmentIndex(line, range.endOffsetM);
  const candidates: Match[] = [];

  let index = findSegmentIndex(line, range.startOffsetM);
  while (index <= lastIndex) {
    const start = getItem(line.points, index);
    const end = getItem(line.points, index + 1);
    const startOffsetM = getItem(line.offsetsM, index);
    const endOffsetM = getItem(line.offsetsM, index + 1);
    const {distanceM, fraction} = projectOntoSegment(fix, start, end);
    if (distanceM > corridorM) {
      // The line cannot enter the corridor in less than the distance by which it is outside.
      index = Math.max(index + 1, findSegmentIndex(line, endOffsetM + distanceM - corridorM));
      continue;
    }

    const projectedOffsetM = startOffsetM + fraction * (endOffsetM - startOffsetM);
    const offsetM = Math.max(range.startOffsetM, Math.min(range.endOffsetM, projectedOffsetM));
    const match = {
      offsetM,
      distanceM: Math.hypot(distanceM, projectedOffsetM - offsetM),
      headingErrorDeg:
        headingDeg === null ? 0 : Math.abs(getTurnAngleDeg(headingDeg, getBearingDeg(start, end))),
    };
    if (match.distanceM <= corridorM && match.headingErrorDeg <= MAX_HEADING_ERROR_DEG)
      candidates.push(match);
    index++;
  }
  return candidates;
}

/** Returns the most plausible position of `fix` on the course, or null when it is outside the corridor. */
export function snapToCourse(
  course: Course,
  state: GuidanceState,
  fix: LocationFix,
  predictedOffsetM: number,
): Match | null {
  const getCost = ({distanceM, headingErrorDeg, offsetM}: Match) =>
    distanceM +
    COST_PER_HEADING_DEG * headingErrorDeg +
    COST_PER_SQRT_OFFSET_M * Math.sqrt(Math.abs(offsetM - predictedOffsetM));

  return findCandidates(course.line, getSearchRange(course, state, fix), fix).reduce<Match | null>(
    (best, candidate) => (best && getCost(best) <= getCost(candidate) ? best : candidate),
    null,
  );
}

/** Returns the straight-line distance from `point` to the nearest point of the course. */
export function getDistanceToCourseM({line, startOffsetM, endOffsetM}: Course, point: LatLon): number {
  const lastIndex = findSegmentIndex(line, endOffsetM);
  let minDistanceM = Infinity;
  let index = findSegmentIndex(line, startOffsetM);
  while (index <= lastIndex) {
    const {distanceM} = projectOntoSegment(
      point,
      getItem(line.points, index),
      getItem(line.points, index + 1),
    );
    minDistanceM = Math.min(minDistanceM, distanceM);
    // The line cannot come nearer than `minDistanceM` in less than the distance by which it is farther.
    const nextOffsetM = getItem(line.offsetsM, index + 1) + distanceM - minDistanceM;
    index = Math.max(index + 1, findSegmentIndex(line, nextOffsetM));
  }
  return minDistanceM;
}
