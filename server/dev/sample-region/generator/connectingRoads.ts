import {getItem, getLastItem} from '@domain/arrays';
import type {Random} from '@domain/random';
import {createRandomCurve} from '../geometry/curves';
import {pickNumber, type Range} from '../geometry/noise';
import {getDistance, getHeading, movePoint, type Point} from '../geometry/point';
import {getSegments} from '../geometry/polyline';
import {createRadialRing} from '../geometry/ring';
import {getCrossingAngleDeg} from '../geometry/segment';
import type {Settlement} from '../layout/settlements';
import {acceptsBridge, acceptsJunction, getNearestEdge, type Crossing, type Network} from './network';
import {findEstate} from './zones';

const ROAD_CURVE = {roughness: 0.15, bendLengthM: 800, stepM: 40};
const ROAD_TAGS = {highway: 'tertiary', maxspeed: '70', 'maxspeed:hgv': '50'};
const CLEARANCE_M = 200;
const MIN_CROSSING_ANGLE_DEG = 40;
const ATTEMPT_COUNT = 4;
const TANGENT_ATTEMPT_COUNT = 12;
const TANGENT_RADIUS_RATIO: Range = [0.5, 0.95];

/** Adds a tertiary road through `waypoints`, and returns false if other lines leave no room for it. */
export function tryAddConnectingRoad(network: Network, random: Random, waypoints: Point[]): boolean {
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
    const points = createRandomCurve(random, waypoints, ROAD_CURVE);
    if (!isRoadFeasible(network, points)) continue;
    network.addRoad(points, 7, ROAD_TAGS);
    return true;
  }
  return false;
}

/** Connects each road that leaves `town` to the next one, through the outskirts. */
export function addTangentRoads(network: Network, random: Random, {center, radiusM}: Settlement): void {
  const pickPoint = (heading: number) =>
    movePoint(center, heading, radiusM * pickNumber(random, TANGENT_RADIUS_RATIO));
  const pickVertex = ({edge, point}: Crossing) =>
    getNearestEdge(edge.line.edges, pickPoint(getHeading(center, point))).end;
  const radials = getSegments(createRadialRing(center, 36, () => radiusM * 0.7))
    .flatMap(segment => network.findCrossings(segment))
    .filter(({edge}) => edge.line.kind === 'road' && edge.tags.highway !== 'service');

  radials.forEach((from, index) => {
    const to = getItem(radials, (index + 1) % radials.length);
    const fromHeading = getHeading(center, from.point);
    const sweep = (getHeading(center, to.point) - fromHeading + 2 * Math.PI) % (2 * Math.PI);
    for (let attempt = 0; attempt < TANGENT_ATTEMPT_COUNT; attempt++) {
      const [start, end] = [pickVertex(from), pickVertex(to)];
      const meanRadiusM = (getDistance(center, start) + getDistance(center, end)) / 2;
      const middle = movePoint(center, fromHeading + sweep / 2, meanRadiusM);
      const hasJunctionSites = network.isJunctionSite(start) && network.isJunctionSite(end);
      if (hasJunctionSites && tryAddConnectingRoad(network, random, [start, middle, end])) return;
    }
  });
}

function isRoadFeasible(network: Network, points: Point[]): boolean {
  const ends = [getItem(points, 0), getLastItem(points)];
  return getSegments(points.slice(1)).every(segment => {
    if (findEstate(segment.start)) return false;
    // Roads converge at a junction, so the clearance decreases towards the ends.
    const clearanceM = Math.min(CLEARANCE_M, ...ends.map(end => getDistance(end, segment.start) * 0.4));
    const nearEdges = [
      ...network.findEdgesNear(segment.start, clearanceM).filter(edge => edge.tags.waterway !== 'stream'),
      ...network.findEdgesNear(segment.start, ROAD_CURVE.stepM / 2),
    ];
    return nearEdges.every(
      edge =>
        (acceptsJunction(edge) || acceptsBridge(edge)) &&
        getCrossingAngleDeg(edge, segment) > MIN_CROSSING_ANGLE_DEG,
    );
  });
}
