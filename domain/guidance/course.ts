import {getItem} from '../arrays';
import type {Directions, Hazard, Maneuver, SpeedLimit} from '../directions';
import type {LatLon} from '../geometry';
import type {MeasuredLine} from '../measuredLine';

/** The part of a route that leads to the next stop. No position is matched beyond it, so no stop is skipped. */
export interface Course {
  line: MeasuredLine;
  startOffsetM: number;
  endOffsetM: number;
  stop: LatLon;
  maneuvers: readonly Maneuver[];
  hazards: readonly Hazard[];
  speedLimits: readonly SpeedLimit[];
}

interface CourseOptions {
  /** The measured `directions.polyline`. */
  line: MeasuredLine;
  legIndex: number;
  stop: LatLon;
  /** Precedes the leg when the previous stop was finished before the end of its leg. */
  startOffsetM: number;
}

export function getLegStartOffsetM({legs}: Directions, legIndex: number): number {
  return legs[legIndex - 1]?.endOffsetM ?? 0;
}

export function createCourse(directions: Directions, {legIndex, ...options}: CourseOptions): Course {
  const {legs, hazards, speedLimits} = directions;
  const leg = getItem(legs, legIndex);
  const earlierManeuvers = legs
    .slice(0, legIndex)
    .flatMap(({maneuvers}) => maneuvers.filter(({type}) => type !== 'arrive'));
  const maneuvers = [...earlierManeuvers, ...leg.maneuvers].filter(({type}) => type !== 'depart');
  return {...options, endOffsetM: leg.endOffsetM, maneuvers, hazards, speedLimits};
}

/** Returns the index of the first of the sorted `items` beyond `offsetM`, or `items.length`. */
export function findIndexAfter(items: readonly {offsetM: number}[], offsetM: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getItem(items, middleIndex).offsetM > offsetM) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** At the end of the course, the arrival remains the next maneuver. */
export function findNextManeuverIndex({maneuvers}: Course, offsetM: number): number {
  return Math.min(findIndexAfter(maneuvers, offsetM), maneuvers.length - 1);
}

export function findSpeedLimitKmh({speedLimits}: Course, offsetM: number): number | null {
  return speedLimits[findIndexAfter(speedLimits, offsetM) - 1]?.limitKmh ?? null;
}

export function findHazardsAhead({hazards, endOffsetM}: Course, offsetM: number, maxCount: number): Hazard[] {
  const firstIndex = findIndexAfter(hazards, offsetM);
  return hazards.slice(firstIndex, firstIndex + maxCount).filter(hazard => hazard.offsetM <= endOffsetM);
}
