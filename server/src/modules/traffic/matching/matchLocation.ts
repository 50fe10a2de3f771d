import {getItem, getLastItem, sumBy} from '@domain/arrays';
import {getBearingDeg, type LatLon} from '@domain/geometry';
import {getPointAtOffset, measureLine} from '@domain/measuredLine';
import {encodePolyline} from '@domain/polyline';
import {getBounds} from '../../../bounds';
import type {Region} from '../../../region/repository';
import {EngineRefusalError, type RoutingEngine} from '../../routing/engine/routingEngine';
import {BEARING_TOLERANCE_DEG, type RecordLocation} from '../datex/parseLocation';
import type {RoadSection} from '../trafficEvent';
import {matchLine} from './matchLine';
import {matchPoint} from './matchPoint';
import {SEARCH_RADIUS_M, type QueryEngine, type RoadMatch} from './roadMatch';

/** `matches` are all parts of an event in one direction. */
function createSections(matches: RoadMatch[]): RoadSection[] {
  const totalLengthM = sumBy(matches, ({line}) => line.lengthM);
  return matches
    .filter(({line}) => line.lengthM > 0)
    .map(({line, costLine, roadSpeedKmh}) => ({
      polyline: encodePolyline(line.points),
      bounds: getBounds(line.points),
      lengthM: line.lengthM,
      roadSpeedKmh,
      lengthFraction: line.lengthM / totalLengthM,
      costShape: {polyline: encodePolyline(costLine.points), lengthM: costLine.lengthM},
    }));
}

function matchPolyline(
  queryEngine: QueryEngine,
  points: LatLon[],
  isSlipRoad: boolean,
): Promise<RoadMatch[]> {
  const line = measureLine(points);
  if (line.lengthM > SEARCH_RADIUS_M) return matchLine(queryEngine, line, isSlipRoad);
  // The map matcher cannot derive a direction from a line within its own tolerance.
  const bearingDeg = getBearingDeg(getItem(points, 0), getLastItem(points));
  const heading = line.lengthM > 0 ? {bearingDeg, toleranceDeg: BEARING_TOLERANCE_DEG} : null;
  const point = getPointAtOffset(line, line.lengthM / 2);
  return matchPoint(queryEngine, {type: 'point', point, heading, isBidirectional: false, isSlipRoad});
}

async function matchDirection(
  queryEngine: QueryEngine,
  lines: LatLon[][],
  isSlipRoad: boolean,
): Promise<RoadSection[]> {
  const matches: RoadMatch[] = [];
  for (const points of lines) matches.push(...(await matchPolyline(queryEngine, points, isSlipRoad)));
  return createSections(matches);
}

/** Returns no section when `location` is on no road of `region`. Rejects when the engine is unavailable. */
export async function matchLocation(
  engine: RoutingEngine,
  region: Region,
  location: RecordLocation,
): Promise<RoadSection[]> {
  const queryEngine: QueryEngine = async (action, request) => {
    try {
      return await engine.runAction(region, action, request);
    } catch (error) {
      if (error instanceof EngineRefusalError) return null;
      throw error;
    }
  };

  if (location.type === 'point')
    return (await matchPoint(queryEngine, location)).flatMap(match => createSections([match]));

  const {lines, isBidirectional, isSlipRoad} = location;
  const reversedLines = isBidirectional ? lines.map(points => points.toReversed()) : [];
  return [
    ...(await matchDirection(queryEngine, lines, isSlipRoad)),
    ...(await matchDirection(queryEngine, reversedLines, isSlipRoad)),
  ];
}
