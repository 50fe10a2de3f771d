import {getDistanceM, getTurnAngleDeg, type LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset, measureLine, sliceLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import type {RoadClass} from '../../routing/roadSegment';
import {BEARING_TOLERANCE_DEG, type Heading, type RecordLocation} from '../datex/parseLocation';
import {isMainCarriageway, SEARCH_RADIUS_M, type QueryEngine, type RoadMatch} from './roadMatch';

interface LocatedEdge {
  percent_along: number;
  edge_info: {shape: string};
  edge: {
    forward: boolean;
    speeds: {default: number};
    classification: {classification: RoadClass; use: string};
  };
}

type Candidate = ReturnType<typeof createCandidate>;

/** A point event covers this distance on either side, but never crosses a junction. */
const POINT_EXTENT_M = 50;

function createCandidate(point: LatLon, {edge, edge_info, percent_along}: LocatedEdge) {
  const shape = decodePolyline(edge_info.shape);
  const line = measureLine(edge.forward ? shape : shape.toReversed());
  const offsetM = percent_along * line.lengthM;
  return {
    line: measureLine(sliceLine(line, offsetM - POINT_EXTENT_M, offsetM + POINT_EXTENT_M)),
    roadSpeedKmh: edge.speeds.default,
    roadClass: edge.classification.classification,
    use: edge.classification.use,
    bearingDeg: getBearingAtOffsetDeg(line, offsetM),
    distanceM: getDistanceM(point, getPointAtOffset(line, offsetM)),
  };
}

function matchesHeading(candidate: Candidate, {bearingDeg, toleranceDeg}: Heading): boolean {
  return Math.abs(getTurnAngleDeg(bearingDeg, candidate.bearingDeg)) <= toleranceDeg;
}

/** Returns one match per affected direction of the nearest suitable road. */
export async function matchPoint(
  queryEngine: QueryEngine,
  {point, heading, isBidirectional, isSlipRoad}: RecordLocation & {type: 'point'},
): Promise<RoadMatch[]> {
  const response = await queryEngine<[{edges: LocatedEdge[] | null}]>('locate', {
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
  const candidates = (response?.[0].edges ?? [])
    .map(edge => createCandidate(point, edge))
    .filter(candidate => !(isSlipRoad && isMainCarriageway(candidate.roadClass, candidate.use)))
    .sort((first, second) => first.distanceM - second.distanceM);

  const nearest = candidates.find(candidate => !heading || matchesHeading(candidate, heading));
  if (!nearest) return [];
  const oppositeHeading = {bearingDeg: nearest.bearingDeg + 180, toleranceDeg: BEARING_TOLERANCE_DEG};
  const opposite = candidates.find(
    candidate => candidate.roadClass === nearest.roadClass && matchesHeading(candidate, oppositeHeading),
  );
  if (!opposite) return [nearest];

  // Without a heading, the position selects one side of a dual carriageway, but not of an undivided road.
  const isDirectionUnknown = !heading && Math.abs(opposite.distanceM - nearest.distanceM) < 1;
  return isBidirectional || isDirectionUnknown ? [nearest, opposite] : [nearest];
}
