import {translatePoint, type LatLon} from '@domain/geometry';
import {findIndexAfter, findSpeedLimitKmh, type Course} from '@domain/guidance/course';
import {snapToCourse} from '@domain/guidance/snapping';
import {INITIAL_GUIDANCE_STATE} from '@domain/guidance/state';
import type {LocationFix} from '@domain/locationFix';
import {measureLine, sliceLine, type MeasuredLine} from '@domain/measuredLine';

/** The vehicle follows `line` and stops at its end. */
export interface Drive {
  line: MeasuredLine;
  offsetM: number;
  speedMps: number;
  /** The course whose end is the end of `line`; null away from the route. */
  course: Course | null;
}

const ACCELERATION_MPS2 = 1.5;
const DECELERATION_MPS2 = 1.2;
const HARD_DECELERATION_MPS2 = 4;
const TURN_SPEED_MPS = 7;
const MIN_TURN_ANGLE_DEG = 45;
const DEFAULT_SPEED_KMH = 60;
const DEPARTURE_DISTANCE_M = 150;

/** A vehicle away from `course` is placed on it, unless `shouldApproach` makes it drive there. */
export function followCourse(
  course: Course,
  startOffsetM: number,
  fix: LocationFix | null,
  shouldApproach: boolean,
): Drive {
  const match = fix && snapToCourse(course, INITIAL_GUIDANCE_STATE, fix, startOffsetM);
  const points = sliceLine(course.line, match?.offsetM ?? startOffsetM, course.endOffsetM);
  const line = measureLine(fix && shouldApproach ? [fix, ...points] : points);
  return {line, offsetM: 0, speedMps: fix?.speedMps ?? 0, course};
}

export function leaveCourse(position: LatLon, headingDeg: number): Drive {
  const line = measureLine([position, translatePoint(position, headingDeg + 90, DEPARTURE_DISTANCE_M)]);
  return {line, offsetM: 0, speedMps: TURN_SPEED_MPS, course: null};
}

function getCourseOffsetM({line, offsetM}: Drive, course: Course): number {
  return course.endOffsetM - (line.lengthM - offsetM);
}

function getBrakingSpeedMps(distanceM: number, finalSpeedMps: number): number {
  return Math.sqrt(finalSpeedMps ** 2 + 2 * DECELERATION_MPS2 * distanceM);
}

function getRoadSpeedMps(drive: Drive): number {
  const {course} = drive;
  if (!course) return DEFAULT_SPEED_KMH / 3.6;
  const offsetM = getCourseOffsetM(drive, course);
  const limitMps = (findSpeedLimitKmh(course, offsetM) ?? DEFAULT_SPEED_KMH) / 3.6;
  const nextLimit = course.speedLimits[findIndexAfter(course.speedLimits, offsetM)];
  const maneuver = course.maneuvers[findIndexAfter(course.maneuvers, offsetM)];
  const isTurn =
    maneuver &&
    (maneuver.type.startsWith('roundabout') || Math.abs(maneuver.turnAngleDeg) >= MIN_TURN_ANGLE_DEG);
  return Math.min(
    limitMps,
    nextLimit?.limitKmh
      ? getBrakingSpeedMps(nextLimit.offsetM - offsetM, nextLimit.limitKmh / 3.6 - 1)
      : Infinity,
    isTurn ? getBrakingSpeedMps(maneuver.offsetM - offsetM, TURN_SPEED_MPS) : Infinity,
  );
}

export function advanceOneSecond(drive: Drive, isBraking: boolean): Drive {
  const accelerationMps2 = isBraking ? -HARD_DECELERATION_MPS2 : ACCELERATION_MPS2;
  const remainingM = Math.max(0, drive.line.lengthM - drive.offsetM);
  const speedMps = Math.min(
    Math.max(0, drive.speedMps + accelerationMps2),
    getRoadSpeedMps(drive),
    getBrakingSpeedMps(remainingM, 0),
    remainingM,
  );
  return {...drive, speedMps, offsetM: drive.offsetM + speedMps};
}

export function isInTunnel(drive: Drive): boolean {
  if (!drive.course) return false;
  const offsetM = getCourseOffsetM(drive, drive.course);
  return drive.course.hazards.some(
    hazard =>
      hazard.type === 'tunnel' && offsetM > hazard.offsetM && offsetM < hazard.offsetM + hazard.lengthM,
  );
}
