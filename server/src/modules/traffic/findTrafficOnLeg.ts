import {getItem, sumBy} from '@domain/arrays';
import type {Hazard, TrafficCause} from '@domain/directions';
import type {MeasuredLine} from '@domain/measuredLine';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@domain/time';
import type {VehicleProfile} from '@domain/vehicle';
import {getBounds} from '../../bounds';
import {getSectionDelayS} from './delay';
import {findOverlaps, groupSpans, indexSegments, type Span} from './lineOverlap';
import type {AffectedSection} from './trafficEvent';
import type {TrafficSnapshot} from './trafficSnapshot';
import {getExpiryTimeMs, isValidAt} from './validity';
import {matchesVehicle} from './vehicleFilter';

export interface Trip {
  vehicle: VehicleProfile;
  hasHazmat: boolean;
  /** Returns the time after `drivingS` of driving on a leg of `durationS`, which includes breaks and rests. */
  getPassageTimeMs: (drivingS: number, durationS: number) => number;
}

export interface FreeFlowLeg {
  line: MeasuredLine;
  durationS: number;
}

/** The part of a leg that lies on an affected section while its event applies. */
export interface AffectedSpan extends Span {
  section: AffectedSection;
  isBlocking: boolean;
}

export interface LegTraffic {
  delayS: number;
  /** Offsets are measured from the start of the leg. */
  hazards: Hazard[];
  isBlocked: boolean;
  spans: AffectedSpan[];
}

// How long a jam or an accident without an end time is assumed to last from now.
const INCIDENT_HORIZON_MS = 2 * HOUR_MS;
// A vehicle that is this late must still pass before a closure starts.
const CLOSURE_MARGIN_MS = 15 * MINUTE_MS;
const ENDPOINT_TOLERANCE_M = 1;

function isClosure(section: AffectedSection): boolean {
  return section.effect.type === 'closure';
}

function appliesAt(section: AffectedSection, passageTimeMs: number, nowMs: number): boolean {
  const {cause, validity} = section;
  const isOpenEndedIncident =
    (cause === 'jam' || cause === 'accident') && getExpiryTimeMs(validity) === Infinity;
  if (isOpenEndedIncident && passageTimeMs > nowMs + INCIDENT_HORIZON_MS) return false;
  if (isValidAt(validity, passageTimeMs)) return true;
  return isClosure(section) && isValidAt(validity, passageTimeMs + CLOSURE_MARGIN_MS);
}

/** A stop inside a closed section stays reachable, unless the closure restricts dimensions or hazmat. */
function blocksLeg(section: AffectedSection, {startM, endM}: Span, line: MeasuredLine): boolean {
  if (!isClosure(section)) return false;
  const containsStop = startM <= ENDPOINT_TOLERANCE_M || endM >= line.lengthM - ENDPOINT_TOLERANCE_M;
  const isRestriction = section.vehicleFilters.some(
    filter => filter.isHazmatOnly || filter.conditions.length > 0,
  );
  return isRestriction || !containsStop;
}

function findAffectedSpans(
  snapshot: TrafficSnapshot,
  trip: Trip,
  {line, durationS}: FreeFlowLeg,
): AffectedSpan[] {
  const sections = snapshot.sections
    .findIntersecting(getBounds(line.points))
    .filter(section => matchesVehicle(section.vehicleFilters, trip.vehicle, trip.hasHazmat));
  if (sections.length === 0) return [];

  const segments = indexSegments(line);
  const getPassageTimeMs = (offsetM: number) =>
    trip.getPassageTimeMs((offsetM / line.lengthM) * durationS, durationS);
  return sections.flatMap(section =>
    findOverlaps(segments, section)
      .filter(({startM, endM}) =>
        [startM, endM].some(offsetM => appliesAt(section, getPassageTimeMs(offsetM), snapshot.nowMs)),
      )
      .map(span => ({...span, section, isBlocking: blocksLeg(section, span, line)})),
  );
}

/** Several records often describe one incident, so only the largest delay counts at each offset. */
function combineDelays(
  spans: AffectedSpan[],
  vehicle: VehicleProfile,
): {cause: TrafficCause; delayS: number} {
  const spansBySeverity = spans
    .map(span => ({...span, delaySPerM: getSectionDelayS(span.section, vehicle) / span.section.lengthM}))
    .sort((first, second) => second.delaySPerM - first.delaySPerM);
  const offsetsM = spans.flatMap(span => [span.startM, span.endM]).sort((first, second) => first - second);
  const delaysS = offsetsM.slice(1).map((endM, index) => {
    const startM = getItem(offsetsM, index);
    const slowestSpan = spansBySeverity.find(span => span.startM <= startM && span.endM >= endM);
    return (slowestSpan?.delaySPerM ?? 0) * (endM - startM);
  });
  return {cause: getItem(spansBySeverity, 0).section.cause, delayS: sumBy(delaysS, delayS => delayS)};
}

function createHazard({startM, endM}: Span, cause: TrafficCause, delayS: number): Hazard {
  const delayMin = Math.round((delayS * SECOND_MS) / MINUTE_MS);
  return {type: 'traffic', offsetM: startM, lengthM: endM - startM, cause, delayMin};
}

export function findTrafficOnLeg(snapshot: TrafficSnapshot, trip: Trip, leg: FreeFlowLeg): LegTraffic {
  const spans = findAffectedSpans(snapshot, trip, leg).sort((first, second) => first.startM - second.startM);
  const closures = groupSpans(spans.filter(span => isClosure(span.section)));
  const delays = groupSpans(spans.filter(span => !isClosure(span.section))).map(group => ({
    ...group,
    ...combineDelays(group.members, trip.vehicle),
  }));
  return {
    delayS: sumBy(delays, delay => delay.delayS),
    hazards: [
      ...closures.map(closure => createHazard(closure, 'closure', 0)),
      ...delays.map(delay => createHazard(delay, delay.cause, delay.delayS)),
    ],
    isBlocked: spans.some(span => span.isBlocking),
    spans,
  };
}
