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
  /** Those of `accessOnlyRuns` that touch neither end of the path. */
  transitRuns: EdgeRun<true>[];
  /** Whether a restriction that applies only at certain times is in force on the path. */
  hasTimeBan: boolean;
}

/** Rounding of coordinates can extend a path that begins or ends at a junction into the road beyond it. */
function listDrivenEdges({edges}: RoadPath): PathEdge[] {
  return edges.filter(
    ({lengthM}, index) => lengthM > MAX_ROUNDING_ERROR_M || (index > 0 && index < edges.length - 1),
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
  const transitRuns = accessOnlyRuns.filter(
    run => run.edges[0] !== edges[0] && run.edges.at(-1) !== edges.at(-1),
  );
  return {prohibitedEdges, accessOnlyRuns, transitRuns, hasTimeBan};
}
