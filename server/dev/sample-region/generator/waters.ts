import {getLastItem} from '@domain/arrays';
import type {Random} from '@domain/random';
import {tracePolygons} from '../geometry/contours';
import {createRandomCurve} from '../geometry/curves';
import {getNoise} from '../geometry/noise';
import {getDistance, type Point} from '../geometry/point';
import {createParallel} from '../geometry/polyline';
import {closeRing} from '../geometry/ring';
import {getBox} from '../geometry/spatialIndex';
import {getBorderPoints, getExtentDepth} from '../layout/extent';
import {LAKES, RIVER_NAME, STREAMS} from '../layout/waters';
import type {MapModel} from './mapModel';
import type {Line} from './network';
import {getLakeDepth} from './zones';

const RIVER_HALF_WIDTH_M = 110;
const RIVER_CURVE = {roughness: 0.2, bendLengthM: 1800, stepM: 70};
const STREAM_CURVE = {roughness: 0.24, bendLengthM: 260, stepM: 45};
// A tighter bend would make the bank intersect itself.
const MIN_RIVER_WAYPOINT_DISTANCE_M = 1000;

/** Returns the river. */
export function addWaters(map: MapModel, random: Random): Line {
  const river = addRiver(map, random);
  for (const {name, waypoints} of STREAMS) {
    const mouth = map.network.insertVertex(river, getLastItem(waypoints));
    const points = createRandomCurve(random, [...waypoints, mouth], STREAM_CURVE);
    map.network.addLine('water', points, 10, {waterway: 'stream', name});
  }
  for (const lake of LAKES) {
    const box = getBox([lake.start, lake.end], 2 * lake.radiusM);
    for (const {outer} of tracePolygons(box, 50, point => getLakeDepth(lake, point))) {
      map.network.addLine('water', outer, 20, {natural: 'water', water: 'lake', name: lake.name});
    }
  }
  return river;
}

function addRiver(map: MapModel, random: Random): Line {
  const waypoints: Point[] = [];
  for (const point of getBorderPoints(4000)) {
    if (waypoints.every(other => getDistance(other, point) > MIN_RIVER_WAYPOINT_DISTANCE_M))
      waypoints.push(point);
  }
  const points = createRandomCurve(random, waypoints, RIVER_CURVE).filter(point => getExtentDepth(point) > 0);
  const banks = [points, points.toReversed()].flatMap(direction =>
    createParallel(direction, point => RIVER_HALF_WIDTH_M * (0.4 + 0.6 * getNoise(point, 1500))),
  );
  map.addAreas([{outer: closeRing(banks), holes: []}], {natural: 'water', water: 'river'});
  return map.network.addLine('water', points, RIVER_HALF_WIDTH_M, {
    waterway: 'river',
    name: RIVER_NAME,
    boundary: 'administrative',
    admin_level: '2',
  });
}
