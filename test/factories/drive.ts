import {getLastItem} from '@domain/arrays';
import type {Directions, Maneuver, ManeuverType, TimedBan} from '@domain/directions';
import {getDistanceM, getTurnAngleDeg, translatePoint, type LatLon} from '@domain/geometry';
import {createCourse, type Course} from '@domain/guidance/course';
import {updateGuidance} from '@domain/guidance/engine';
import {INITIAL_GUIDANCE_STATE, type GuidanceEffect, type GuidanceEvent} from '@domain/guidance/state';
import type {LocationFix} from '@domain/locationFix';
import {getBearingAtOffsetDeg, getPointAtOffset, measureLine, type MeasuredLine} from '@domain/measuredLine';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import type {Random} from '@domain/random';
import {SECOND_MS} from '@domain/time';

export const ROAD_START = {lat: 48, lon: 12};
const POINT_SPACING_M = 25;

export type RoadSection = [bearingDeg: number, lengthM: number];

export function buildManeuver(
  type: ManeuverType,
  offsetM: number,
  overrides: Partial<Maneuver> = {},
): Maneuver {
  const names = {roadName: null, roadRefs: [], exitNumber: null, signDestinations: []};
  const junction = {roundaboutExit: null, isLeftHandTraffic: false, turnAngleDeg: 0, lanes: []};
  return {type, offsetM, ...names, ...junction, ...overrides};
}

/** Returns a signposted ban of 500 m that lasts until the evening of the day of `TEST_NOW`. */
export function buildTimedBan(fields: Pick<TimedBan, 'offsetM' | 'startsAt'>): TimedBan {
  return {
    lengthM: 500,
    endsAt: '2027-01-12T17:00:00.000Z',
    timeZone: 'Europe/Berlin',
    nationalRule: null,
    ...fields,
  };
}

/** Returns directions at 60 km/h, with a turn wherever the bearing of a leg changes by 45° or more. */
export function buildRoad(legSections: RoadSection[][], start: LatLon = ROAD_START): Directions {
  const points = [start];
  let offsetM = 0;

  function appendSection([bearingDeg, lengthM]: RoadSection): void {
    const pointCount = Math.ceil(lengthM / POINT_SPACING_M);
    for (let index = 0; index < pointCount; index++) {
      const point = translatePoint(getLastItem(points), bearingDeg, lengthM / pointCount);
      offsetM += getDistanceM(getLastItem(points), point);
      points.push(point);
    }
  }

  const legs = legSections.map(sections => {
    const startOffsetM = offsetM;
    const maneuvers = [buildManeuver('depart', offsetM)];
    sections.forEach((section, index) => {
      const turnAngleDeg = getTurnAngleDeg((sections[index - 1] ?? section)[0], section[0]);
      if (Math.abs(turnAngleDeg) >= 45)
        maneuvers.push(buildManeuver(turnAngleDeg > 0 ? 'right' : 'left', offsetM, {turnAngleDeg}));
      appendSection(section);
    });
    maneuvers.push(buildManeuver('arrive', offsetM));
    const distanceKm = (offsetM - startOffsetM) / 1000;
    return {
      distanceKm,
      durationMin: distanceKm,
      trafficDelayMin: 0,
      endOffsetM: offsetM,
      shortfallM: 0,
      maneuvers,
    };
  });

  const annotations = {tolls: [], hazards: [], speedLimits: [], drivingBans: [], hasLiveTraffic: true};
  const distanceKm = offsetM / 1000;
  return {
    polyline: encodePolyline(points),
    startGapM: 0,
    distanceKm,
    durationMin: distanceKm,
    tollCost: 0,
    legs,
    ...annotations,
  };
}

/** Returns the course of the first leg. */
export function buildCourse(directions: Directions): Course {
  const line = measureLine(decodePolyline(directions.polyline));
  const stop = getPointAtOffset(line, directions.legs[0]?.endOffsetM ?? 0);
  return createCourse(directions, {line, legIndex: 0, stop, startOffsetM: 0});
}

export function buildFixOnLine(line: MeasuredLine, offsetM: number, speedMps: number): LocationFix {
  const headingDeg = getBearingAtOffsetDeg(line, offsetM);
  return {...getPointAtOffset(line, offsetM), accuracyM: 5, speedMps, headingDeg, timestampMs: 0};
}

/** Returns a standard normal value (Box–Muller). */
function sampleGaussian(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** Adds independent Gaussian errors: `sigmaM` on each axis, 5° to the heading and 0.3 m/s to the speed. */
export function addFixNoise(fix: LocationFix, sigmaM: number, random: Random): LocationFix {
  const shiftedNorth = translatePoint(fix, 0, sigmaM * sampleGaussian(random));
  return {
    ...fix,
    ...translatePoint(shiftedNorth, 90, sigmaM * sampleGaussian(random)),
    headingDeg: (fix.headingDeg ?? 0) + 5 * sampleGaussian(random),
    speedMps: Math.abs((fix.speedMps ?? 0) + 0.3 * sampleGaussian(random)),
  };
}

interface DriveOptions {
  line?: MeasuredLine;
  fromM?: number;
  toM?: number;
  speedMps?: number;
  /** Returns the fix that the receiver reports, or null during an outage. */
  mapFix?: (fix: LocationFix, offsetM: number) => LocationFix | null;
}

/** Runs the guidance state machine at 1 Hz and records its effects. */
export class DriveReplay {
  state = INITIAL_GUIDANCE_STATE;
  timeS = 0;
  /** `drivenOffsetM` is the true position on the driven line. */
  readonly effects: (GuidanceEffect & {timeS: number; drivenOffsetM: number})[] = [];
  readonly course: Course;
  private drivenOffsetM = 0;

  constructor(course: Course) {
    this.course = course;
  }

  sendEvent(event: GuidanceEvent): void {
    const {state, effects} = updateGuidance(this.course, this.state, event);
    this.state = state;
    for (const effect of effects)
      this.effects.push({...effect, timeS: this.timeS, drivenOffsetM: this.drivenOffsetM});
  }

  advanceSecond(fix: LocationFix | null): void {
    const timestampMs = ++this.timeS * SECOND_MS;
    if (fix) this.sendEvent({type: 'fix', fix: {...fix, timestampMs}});
    this.sendEvent({type: 'tick', timestampMs});
  }

  driveLine(options: DriveOptions = {}): void {
    const {
      line = this.course.line,
      fromM = 0,
      toM = line.lengthM,
      speedMps = 20,
      mapFix = fix => fix,
    } = options;
    for (let offsetM = fromM; offsetM <= toM; offsetM += speedMps) {
      this.drivenOffsetM = offsetM;
      this.advanceSecond(mapFix(buildFixOnLine(line, offsetM, speedMps), offsetM));
    }
  }

  getEffects(type: GuidanceEffect['type']) {
    return this.effects.filter(effect => effect.type === type);
  }

  getReroutes() {
    return this.effects.filter(effect => effect.type === 'request_route' && effect.reason === 'reroute');
  }
}
