import {getItem, getLastItem, sumBy} from '@domain/arrays';
import {
  findEdgeRuns,
  MAX_ROUNDING_ERROR_M,
  type EdgeRun,
  type PathEdge,
  type RoadPath,
} from '../path/roadPath';
import {appliesToVehicle, type Restriction} from '../restrictions/restriction';
import {isWithinPeriod} from '../restrictions/timePeriod';
import type {RoutingProfile} from '../routingContext';
import {getLocalTime} from './localTime';
import type {Timeline} from './timeline';

export interface Verification {
  prohibitedEdges: PathEdge[];
  /** Sections that the vehicle may use only to reach or leave a stop. */
  accessOnlyRuns: EdgeRun<true>[];
  /** Those of `accessOnlyRuns` that lead to neither end of the path. */
  transitRuns: EdgeRun<true>[];
  /** Whether a restriction that applies only at certain times is in force on the path. */
  hasTimeBan: boolean;
}

const MAX_DRIVEWAY_LENGTH_M = 100;

/** Rounding of coordinates can extend a path that begins or ends at a junction into the road beyond it. */
function listDrivenEdges({edges}: RoadPath): PathEdge[] {
  return edges.filter(
    ({lengthM}, index) => lengthM > MAX_ROUNDING_ERROR_M || (index > 0 && index < edges.length - 1),
  );
}

/** Also true for no edges. */
function isDriveway(edges: PathEdge[]): boolean {
  return (
    edges.every(edge => edge.roadClass === 'service_other') &&
    sumBy(edges, edge => edge.lengthM) <= MAX_DRIVEWAY_LENGTH_M
  );
}

/** A stop on a driveway that branches off the run lies on it. */
function leadsToStop(run: EdgeRun<true>, edges: PathEdge[]): boolean {
  return (
    isDriveway(edges.slice(0, edges.indexOf(getItem(run.edges, 0)))) ||
    isDriveway(edges.slice(edges.indexOf(getLastItem(run.edges)) + 1))
  );
}

function findActiveRestrictions(
  edge: PathEdge,
  {vehicle, hazmat}: RoutingProfile,
  timeline: Timeline,
): Restriction[] {
  return edge.restrictions.filter(restriction => {
    const {period} = restriction;
    if (!appliesToVehicle(restriction, vehicle, hazmat)) return false;
    if (!period) return true;
    const passageTimesMs = [timeline.getEntryTimeMs(edge), timeline.getExitTimeMs(edge)];
    return passageTimesMs.some(timeMs => isWithinPeriod(period, getLocalTime(edge, timeMs)));
  });
}

/** Checks every edge against the original tags of its way, at the time of passage. */
export function verifyPath(path: RoadPath, profile: RoutingProfile, timeline: Timeline): Verification {
  const edges = listDrivenEdges(path);
  const prohibitedEdges: PathEdge[] = [];
  const accessOnlyEdges = new Set<PathEdge>();
  let hasTimeBan = false;

  for (const edge of edges) {
    const restrictions = findActiveRestrictions(edge, profile, timeline);
    if (restrictions.length === 0) continue;
    if (restrictions.every(restriction => restriction.isDestinationExempt)) accessOnlyEdges.add(edge);
    else prohibitedEdges.push(edge);
    hasTimeBan ||= restrictions.some(restriction => restriction.period);
  }

  const accessOnlyRuns = findEdgeRuns(edges, edge => (accessOnlyEdges.has(edge) ? true : null));
  const transitRuns = accessOnlyRuns.filter(run => !leadsToStop(run, edges));
  return {prohibitedEdges, accessOnlyRuns, transitRuns, hasTimeBan};
}
