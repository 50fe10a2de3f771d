import {measureLine, sliceLine} from '@domain/measuredLine';
import {BEARING_TOLERANCE_DEG, type RecordLocation} from '../datex/parseLocation';
import {locateEdges, matchesHeading, type LocatedEdge} from './locateEdges';
import {isMainCarriageway, type QueryEngine, type RoadMatch} from './roadMatch';

/** A point event covers this distance on either side, but never crosses a junction. */
const POINT_EXTENT_M = 50;

function createMatch({line, offsetM, roadSpeedKmh}: LocatedEdge): RoadMatch {
  const points = sliceLine(line, offsetM - POINT_EXTENT_M, offsetM + POINT_EXTENT_M);
  return {line: measureLine(points), costLine: line, roadSpeedKmh};
}

/** Returns one match per affected direction of the nearest suitable road. */
export async function matchPoint(
  queryEngine: QueryEngine,
  {point, heading, isBidirectional, isSlipRoad}: RecordLocation & {type: 'point'},
): Promise<RoadMatch[]> {
  const edges = (await locateEdges(queryEngine, point)).filter(
    edge => !(isSlipRoad && isMainCarriageway(edge.roadClass, edge.use)),
  );
  const nearestEdge = edges.find(edge => !heading || matchesHeading(edge, heading));
  if (!nearestEdge) return [];

  const oppositeHeading = {bearingDeg: nearestEdge.bearingDeg + 180, toleranceDeg: BEARING_TOLERANCE_DEG};
  const oppositeEdge = edges.find(
    edge => edge.roadClass === nearestEdge.roadClass && matchesHeading(edge, oppositeHeading),
  );
  if (!oppositeEdge) return [createMatch(nearestEdge)];

  // Without a heading, the position selects a carriageway only when the other is more than twice as far away.
  const isDirectionUnknown = !heading && oppositeEdge.distanceM < 2 * nearestEdge.distanceM + 1;
  return (isBidirectional || isDirectionUnknown ? [nearestEdge, oppositeEdge] : [nearestEdge]).map(
    createMatch,
  );
}
