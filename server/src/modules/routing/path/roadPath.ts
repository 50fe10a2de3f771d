import {getItem, getLastItem} from '@domain/arrays';
import type {Maneuver} from '@domain/directions';
import type {MeasuredLine} from '@domain/measuredLine';
import type {Restriction} from '../restrictions/restriction';
import type {RoadSegment} from '../roadSegment';
import type {RoadSpeeds} from '../speeds/legalSpeeds';

/** Points within this distance differ only by the rounding of their coordinates. */
export const MAX_ROUNDING_ERROR_M = 0.5;

/** The part of a path between two junctions. Offsets and times count from the start of the path. */
export interface PathEdge extends Omit<RoadSegment, 'passageTimeMs'> {
  wayId: number;
  endHeadingDeg: number;
  elapsedS: number;
  durationS: number;
  /** Those for the vehicle's class in the direction of travel, parsed from the original tags. */
  restrictions: Restriction[];
  speeds: RoadSpeeds;
  /** False where a traced polyline runs against a one-way street. */
  isTraversable: boolean;
}

/** The result of one search: unverified, without traffic, and shared through the cache, so never mutated. */
export interface RoadPath {
  line: MeasuredLine;
  durationS: number;
  edges: PathEdge[];
  maneuvers: Maneuver[];
}

export interface EdgeRun<Value> {
  value: Value;
  edges: PathEdge[];
  offsetM: number;
  lengthM: number;
}

/** Groups consecutive edges with the same value, and omits those whose value is null. */
export function findEdgeRuns<Value>(
  edges: readonly PathEdge[],
  getValue: (edge: PathEdge) => Value | null,
): EdgeRun<Value>[] {
  const groups: {value: Value; edges: PathEdge[]}[] = [];
  let previousValue: Value | null = null;
  for (const edge of edges) {
    const value = getValue(edge);
    if (value !== null && value !== previousValue) groups.push({value, edges: []});
    if (value !== null) getLastItem(groups).edges.push(edge);
    previousValue = value;
  }
  return groups.map(group => {
    const {offsetM} = getItem(group.edges, 0);
    const lastEdge = getLastItem(group.edges);
    return {...group, offsetM, lengthM: lastEdge.offsetM + lastEdge.lengthM - offsetM};
  });
}
