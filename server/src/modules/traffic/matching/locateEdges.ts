import {getDistanceM, getTurnAngleDeg, type LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset, measureLine, type MeasuredLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import type {RoadClass} from '../../routing/roadSegment';
import type {Heading} from '../datex/parseLocation';
import {SEARCH_RADIUS_M, type QueryEngine} from './roadMatch';

interface ValhallaEdge {
  percent_along: number;
  edge_info: {shape: string};
  edge: {
    forward: boolean;
    speeds: {default: number};
    classification: {classification: RoadClass; use: string};
  };
}

/** One direction of a road between two junctions. Offset, bearing and distance refer to its nearest point. */
export interface LocatedEdge {
  line: MeasuredLine;
  roadSpeedKmh: number;
  roadClass: RoadClass;
  use: string;
  offsetM: number;
  bearingDeg: number;
  distanceM: number;
}

function convertEdge(point: LatLon, {edge, edge_info, percent_along}: ValhallaEdge): LocatedEdge {
  const shape = decodePolyline(edge_info.shape);
  const line = measureLine(edge.forward ? shape : shape.toReversed());
  const offsetM = percent_along * line.lengthM;
  return {
    line,
    roadSpeedKmh: edge.speeds.default,
    roadClass: edge.classification.classification,
    use: edge.classification.use,
    offsetM,
    bearingDeg: getBearingAtOffsetDeg(line, offsetM),
    distanceM: getDistanceM(point, getPointAtOffset(line, offsetM)),
  };
}

export function matchesHeading(edge: LocatedEdge, {bearingDeg, toleranceDeg}: Heading): boolean {
  return Math.abs(getTurnAngleDeg(bearingDeg, edge.bearingDeg)) <= toleranceDeg;
}

/** Returns the edges within `SEARCH_RADIUS_M` of `point`, nearest first. */
export async function locateEdges(queryEngine: QueryEngine, point: LatLon): Promise<LocatedEdge[]> {
  const response = await queryEngine<[{edges: ValhallaEdge[] | null}]>('locate', {
    locations: [
      {
        ...point,
        radius: SEARCH_RADIUS_M,
        search_cutoff: SEARCH_RADIUS_M,
        minimum_reachability: 0,
        node_snap_tolerance: 0,
      },
    ],
    costing: 'auto',
    verbose: true,
  });
  return (response?.[0].edges ?? [])
    .map(edge => convertEdge(point, edge))
    .sort((first, second) => first.distanceM - second.distanceM);
}
