import {getItem} from '../arrays';
import type {Directions} from '../directions';
import {getDistanceM, type LatLon} from '../geometry';
import type {HazmatProfile} from '../hazmat';
import {getPointAtOffset, measureLine} from '../measuredLine';
import {decodePolyline} from '../polyline';
import type {RoutePlan} from '../route';
import {serializeRoutingInput} from '../routePlan';
import type {Vehicle} from '../vehicle';
import {createCourse, getLegStartOffsetM, type Course} from './course';

export type ItineraryStop = LatLon & {id: string};

/** Directions together with what they were calculated for. `directions.legs[n]` ends at `stops[n]`. */
export interface Itinerary {
  directions: Directions;
  stops: ItineraryStop[];
  profileKey: string;
}

/** The leg of an itinerary that ends at the next stop. */
export interface ActiveLeg {
  itinerary: Itinerary;
  legIndex: number;
  course: Course;
}

export interface ItineraryPosition {
  itinerary: Itinerary;
  legIndex: number;
  offsetM: number;
}

/** Less than the distance between an underpass and the slip road beside it. */
const MAX_ROAD_DEVIATION_M = 3;
/** The routing engine can move the start of a route to a junction nearby. */
const START_TOLERANCE_M = 10;

export function getProfileKey(vehicle: Vehicle, hazmat: HazmatProfile): string {
  return serializeRoutingInput({vehicle, hazmat, stopIds: [], points: []});
}

export function getPlanItinerary({directions, stopIds, points, vehicle, hazmat}: RoutePlan): Itinerary {
  const stops = stopIds.map((id, index) => ({id, ...getItem(points, index + 1)}));
  return {directions, stops, profileKey: getProfileKey(vehicle, hazmat)};
}

export function isSameStop(left: ItineraryStop | undefined, right: ItineraryStop): boolean {
  return left?.id === right.id && left.lat === right.lat && left.lon === right.lon;
}

/** Returns -1 when `itinerary` does not lead to `stop`, or is for another vehicle or load. */
export function findLegIndex(itinerary: Itinerary, profileKey: string, stop: ItineraryStop): number {
  return itinerary.profileKey === profileKey
    ? itinerary.stops.findIndex(other => isSameStop(other, stop))
    : -1;
}

export function activateLeg({itinerary, legIndex, offsetM}: ItineraryPosition): ActiveLeg {
  const {directions, stops} = itinerary;
  const course = createCourse(directions, {
    line: measureLine(decodePolyline(directions.polyline)),
    legIndex,
    stop: getItem(stops, legIndex),
    startOffsetM: Math.min(offsetM, getLegStartOffsetM(directions, legIndex)),
  });
  return {itinerary, legIndex, course};
}

/**
 * Selects cached geometry to `stop`. The itinerary being driven is newer than the plan, so it is preferred unless
 * it leads through several stops that are no longer due.
 */
export function findCachedPosition(
  {current, plan}: {current: ItineraryPosition | null; plan: RoutePlan | null},
  profileKey: string,
  stop: ItineraryStop,
): ItineraryPosition | null {
  const planPosition = plan && findLegStart(getPlanItinerary(plan), profileKey, stop);
  if (!current) return planPosition;

  const legIndex = findLegIndex(current.itinerary, profileKey, stop);
  if (legIndex < current.legIndex) return planPosition;
  return planPosition && legIndex > current.legIndex + 1 ? planPosition : {...current, legIndex};
}

function findLegStart(
  itinerary: Itinerary,
  profileKey: string,
  stop: ItineraryStop,
): ItineraryPosition | null {
  const legIndex = findLegIndex(itinerary, profileKey, stop);
  return legIndex === -1
    ? null
    : {itinerary, legIndex, offsetM: getLegStartOffsetM(itinerary.directions, legIndex)};
}

type Road = Pick<Course, 'line' | 'endOffsetM'>;

/** True when `rest` coincides with the last part of `road`. */
export function isRestOfRoad(road: Road, rest: Road): boolean {
  const shiftM = road.endOffsetM - rest.endOffsetM;
  function coincidesAt(restOffsetM: number): boolean {
    if (restOffsetM < START_TOLERANCE_M || restOffsetM > rest.endOffsetM) return true;
    const roadPoint = getPointAtOffset(road.line, restOffsetM + shiftM);
    return getDistanceM(roadPoint, getPointAtOffset(rest.line, restOffsetM)) <= MAX_ROAD_DEVIATION_M;
  }
  return (
    rest.line.offsetsM.every(coincidesAt) &&
    road.line.offsetsM.every(offsetM => coincidesAt(offsetM - shiftM))
  );
}

/**
 * Copies the times, traffic, speed limits, bans and tolls of `refreshed` onto the geometry of `leg`, so that neither the
 * map nor the prompts start again. Returns null when the stops or the roads differ.
 */
export function mergeRefreshedLeg(leg: ActiveLeg, refreshed: ActiveLeg): ActiveLeg | null {
  const {itinerary, legIndex, course} = leg;
  const refreshedLine = refreshed.course.line;
  const remainingStops = itinerary.stops.slice(legIndex);
  const isUnchanged =
    remainingStops.length === refreshed.itinerary.stops.length &&
    remainingStops.every((stop, index) => isSameStop(refreshed.itinerary.stops[index], stop)) &&
    isRestOfRoad(
      {line: course.line, endOffsetM: course.line.lengthM},
      {line: refreshedLine, endOffsetM: refreshedLine.lengthM},
    );
  if (!isUnchanged) return null;

  const shiftM = course.line.lengthM - refreshedLine.lengthM;
  const directions = mergeDirections(itinerary.directions, refreshed.itinerary.directions, legIndex, shiftM);
  const {hazards, speedLimits} = directions;
  return {...leg, itinerary: {...itinerary, directions}, course: {...course, hazards, speedLimits}};
}

function mergeDirections(
  current: Directions,
  refreshed: Directions,
  legIndex: number,
  shiftM: number,
): Directions {
  const legs = current.legs.map((leg, index) => {
    const {distanceKm, durationMin, trafficDelayMin} = refreshed.legs[index - legIndex] ?? leg;
    return {...leg, distanceKm, durationMin, trafficDelayMin};
  });
  const trafficHazards = refreshed.hazards
    .filter(({type}) => type === 'traffic')
    .map(hazard => ({...hazard, offsetM: hazard.offsetM + shiftM}));
  const hazards = [...current.hazards.filter(({type}) => type !== 'traffic'), ...trafficHazards];
  hazards.sort((left, right) => left.offsetM - right.offsetM);
  // The first limit also covers the road behind, where a noisy fix can put the vehicle.
  const speedLimits = refreshed.speedLimits.map(limit => ({
    ...limit,
    offsetM: limit.offsetM === 0 ? 0 : limit.offsetM + shiftM,
  }));
  const timedBans = refreshed.timedBans?.map(ban => ({...ban, offsetM: ban.offsetM + shiftM}));
  return {...refreshed, polyline: current.polyline, speedLimits, legs, hazards, timedBans};
}
