import {getLastItem} from '@domain/arrays';
import type {Random} from '@domain/random';
import {pickNumber, removeRandomItem} from '../geometry/noise';
import {getDistance, getHeading, getMinimumBy, movePoint, type Point} from '../geometry/point';
import {getCrossingAngleDeg, type Segment} from '../geometry/segment';
import {getBox} from '../geometry/spatialIndex';
import type {MapModel} from './mapModel';
import {acceptsBridge, acceptsJunction, type Crossing, type Edge, type Line} from './network';
import type {StreetPattern} from './streetPatterns';

export interface GrowthArea {
  /** The edges that the first streets may branch from. */
  edges: Edge[];
  containsPoint(point: Point): boolean;
}

const MAX_BRANCH_SKEW = 0.2;
const MIN_JUNCTION_ANGLE_DEG = 48;
const MAX_PARALLEL_ANGLE_DEG = 40;
const LOOKAHEAD_STEP_COUNT = 2.2;
const CLEARANCE_M = 8;

/** Branches streets from random vertices, and from the new streets in turn, until `area` is full. */
export function growStreets(map: MapModel, random: Random, pattern: StreetPattern, area: GrowthArea): Line[] {
  const streets = [];
  const pendingEdges = area.edges.filter(acceptsJunction);
  while (pendingEdges.length > 0) {
    const {start, end} = removeRandomItem(random, pendingEdges);
    for (const turn of [-Math.PI / 2, Math.PI / 2]) {
      if (random() > pattern.branchProbability || !map.network.isJunctionSite(end)) continue;
      const heading = getHeading(start, end) + turn + pickNumber(random, [-MAX_BRANCH_SKEW, MAX_BRANCH_SKEW]);
      const {points, isDeadEnd} = traceStreet(map, random, pattern, area, {origin: end, heading});
      if (getDistance(end, getLastItem(points)) < pattern.lengthM[0]) continue;
      if (isDeadEnd && random() >= pattern.deadEndProbability) continue;
      // A dead end must not be on a bridge.
      if (!map.network.isJunctionSite(getLastItem(points))) continue;

      const street = map.network.addLine('road', points, pattern.halfWidthM, pattern.tags);
      streets.push(street);
      pendingEdges.push(...street.edges);
    }
  }
  return streets;
}

/** Advances in steps until the street joins a road, is obstructed or reaches its maximum length. */
function traceStreet(
  map: MapModel,
  random: Random,
  pattern: StreetPattern,
  area: GrowthArea,
  {origin, heading}: {origin: Point; heading: number},
): {points: Point[]; isDeadEnd: boolean} {
  const spacingM = pickNumber(random, pattern.spacingM);
  const points = [origin];
  let turn = 0;
  while (points.length * pattern.stepM < pattern.lengthM[1]) {
    const start = getLastItem(points);
    const lookahead = {start, end: movePoint(start, heading, pattern.stepM * LOOKAHEAD_STEP_COUNT)};
    if (map.footprints.findItems(getBox([start, lookahead.end], CLEARANCE_M)).length > 0) break;

    const isObstacle = (edge: Edge) => !(pattern.hasBridges && canBridge(lookahead, edge));
    const crossing = map.network.findCrossings(lookahead).find(({edge}) => isObstacle(edge));
    const junction = crossing && findJunction(map, start, crossing);
    if (junction) return {points: [...points, junction], isDeadEnd: false};

    const end = movePoint(start, heading, pattern.stepM);
    if (crossing || !area.containsPoint(end) || hasParallelRoad(map, {start, end}, spacingM)) break;
    if (map.network.findEdgesNear(end, CLEARANCE_M).some(isObstacle)) break;
    points.push(end);
    // The turn is correlated between steps, which gives curves instead of zigzags.
    turn = 0.6 * turn + pickNumber(random, [-pattern.maxTurn, pattern.maxTurn]);
    heading += turn;
  }
  return {points, isDeadEnd: true};
}

/** Uses an existing vertex, so that streets from both sides form a crossroads. */
function findJunction(map: MapModel, start: Point, {edge, point}: Crossing): Point | null {
  const end = getMinimumBy([edge.start, edge.end], vertex => getDistance(vertex, point));
  const isValid =
    getCrossingAngleDeg({start, end}, edge) > MIN_JUNCTION_ANGLE_DEG &&
    map.network.isJunctionSite(end) &&
    map.network.findCrossings({start, end}).length === 0;
  return isValid ? end : null;
}

function canBridge(step: Segment, edge: Edge): boolean {
  return acceptsBridge(edge) && getCrossingAngleDeg(step, edge) > MIN_JUNCTION_ANGLE_DEG;
}

function hasParallelRoad({network}: MapModel, step: Segment, spacingM: number): boolean {
  const heading = getHeading(step.start, step.end);
  const perpendicular = {
    start: movePoint(step.end, heading, 0, -spacingM),
    end: movePoint(step.end, heading, 0, spacingM),
  };
  return network
    .findCrossings(perpendicular)
    .some(({edge}) => edge.line.kind === 'road' && getCrossingAngleDeg(edge, step) < MAX_PARALLEL_ANGLE_DEG);
}
