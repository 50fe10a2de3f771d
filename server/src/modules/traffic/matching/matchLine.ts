import {getItem, getLastItem, sumBy} from '@domain/arrays';
import {getBearingAtOffsetDeg, getPointAtOffset, measureLine, type MeasuredLine} from '@domain/measuredLine';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import type {RoadClass} from '../../routing/roadSegment';
import {BEARING_TOLERANCE_DEG} from '../datex/parseLocation';
import {locateEdges, matchesHeading} from './locateEdges';
import {isMainCarriageway, SEARCH_RADIUS_M, type QueryEngine, type RoadMatch} from './roadMatch';

interface TracedEdge {
  begin_shape_index: number;
  end_shape_index: number;
  /** In kilometres. */
  length: number;
  speed: number;
  road_class: RoadClass;
  use: string;
}

// prettier-ignore
const ATTRIBUTES = [
  'shape', 'edge.begin_shape_index', 'edge.end_shape_index', 'edge.length', 'edge.speed', 'edge.road_class', 'edge.use',
];
const MAX_OVERSHOOT_KM = 0.03;
// A longer match is a detour, typically around a one-way road that runs against the reported direction.
const MAX_LENGTH_RATIO = {line: 1.5, endpoints: 3};

/** An event that slightly overshoots a junction would otherwise close the exit that bypasses it. */
function trimOvershoot(edges: TracedEdge[]): TracedEdge[] {
  const isLongEdge = (edge: TracedEdge) => edge.length > MAX_OVERSHOOT_KM;
  const innerEdges = edges.filter(
    (edge, index) => isLongEdge(edge) || (index > 0 && index < edges.length - 1),
  );
  return innerEdges.length > 0 ? innerEdges : edges;
}

function groupConnectedEdges(edges: TracedEdge[]): TracedEdge[][] {
  const groups: TracedEdge[][] = [];
  for (const edge of edges) {
    const group = groups.at(-1);
    if (group && getLastItem(group).end_shape_index === edge.begin_shape_index) group.push(edge);
    else groups.push([edge]);
  }
  return groups;
}

async function findContainingEdge(queryEngine: QueryEngine, line: MeasuredLine): Promise<MeasuredLine> {
  const middleOffsetM = line.lengthM / 2;
  const heading = {
    bearingDeg: getBearingAtOffsetDeg(line, middleOffsetM),
    toleranceDeg: BEARING_TOLERANCE_DEG,
  };
  const edges = await locateEdges(queryEngine, getPointAtOffset(line, middleOffsetM));
  return edges.find(edge => matchesHeading(edge, heading))?.line ?? line;
}

/** Returns the continuous parts of the road graph that `line` follows in its own direction. */
export async function matchLine(
  queryEngine: QueryEngine,
  line: MeasuredLine,
  isSlipRoad: boolean,
): Promise<RoadMatch[]> {
  const trace = await queryEngine<{shape: string; edges?: TracedEdge[]}>('trace_attributes', {
    encoded_polyline: encodePolyline(line.points),
    costing: 'auto',
    shape_match: 'map_snap',
    trace_options: {search_radius: SEARCH_RADIUS_M},
    filters: {action: 'include', attributes: ATTRIBUTES},
  });
  if (!trace?.edges) return [];
  const points = decodePolyline(trace.shape);
  const maxLengthRatio = line.points.length === 2 ? MAX_LENGTH_RATIO.endpoints : MAX_LENGTH_RATIO.line;
  if (points.length < 2 || measureLine(points).lengthM > line.lengthM * maxLengthRatio) return [];

  const edges = trimOvershoot(trace.edges).filter(
    edge => !(isSlipRoad && isMainCarriageway(edge.road_class, edge.use)),
  );
  const matches: RoadMatch[] = [];
  for (const group of groupConnectedEdges(edges)) {
    const groupPoints = points.slice(
      getItem(group, 0).begin_shape_index,
      getLastItem(group).end_shape_index + 1,
    );
    const lengthKm = sumBy(group, edge => edge.length);
    if (lengthKm === 0 || groupPoints.length < 2) continue;
    const groupLine = measureLine(groupPoints);
    matches.push({
      line: groupLine,
      costLine: group.length === 1 ? await findContainingEdge(queryEngine, groupLine) : groupLine,
      roadSpeedKmh: lengthKm / sumBy(group, edge => edge.length / edge.speed),
    });
  }
  return matches;
}
