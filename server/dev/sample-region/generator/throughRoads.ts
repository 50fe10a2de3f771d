import type {Random} from '@domain/random';
import type {Tags} from '../../../src/region/osm/types';
import {createRandomCurve} from '../geometry/curves';
import {getNoise} from '../geometry/noise';
import {getHeading, getPointBetween, movePoint, type Point} from '../geometry/point';
import {containsPoint, createRadialRing, type Ring} from '../geometry/ring';
import {INDUSTRIAL_STREET_NAMES, MAIN_STREET_NAMES} from '../layout/names';
import {ESTATES, TOWNS, VILLAGES, type IndustrialEstate, type Settlement} from '../layout/settlements';
import {addTangentRoads} from './connectingRoads';
import {MAIN_ROAD_HALF_WIDTH_M} from './mainLines';
import type {NameRegistry} from './nameRegistry';
import {getNearestEdge, type Edge, type Line, type Network} from './network';
import {STREET_PATTERNS} from './streetPatterns';
import {isInSettlement, OLD_TOWN_RATIO} from './zones';

export const RING_ROAD_NAME = 'Stadtring';

const ROUNDABOUT_RADIUS_M = 22;
const ROUNDABOUT_SITES = [
  ...Object.values(ESTATES),
  VILLAGES.moosbering,
  VILLAGES.hochaurach,
  VILLAGES.mattenau,
];
const ESTATE_ROAD_CURVE = {roughness: 0.08, bendLengthM: 300, stepM: 35};
// An estate lies outside its settlement's radius.
const SEARCH_MARGIN_M = 2000;

/** Gives the regional roads their names and speed limits in settlements, their ring roads and roundabouts. */
export function addThroughRoads(
  network: Network,
  random: Random,
  names: NameRegistry,
  settlements: Settlement[],
): void {
  for (const town of Object.values(TOWNS)) addTangentRoads(network, random, town);
  for (const settlement of settlements) nameThroughRoads(network, names, settlement);
  for (const town of Object.values(TOWNS)) addRingRoad(network, town);
  for (const estate of Object.values(ESTATES)) addEstateRoad(network, random, names, estate);
  for (const {center} of ROUNDABOUT_SITES) {
    const ring = createRadialRing(center, 20, () => ROUNDABOUT_RADIUS_M);
    replaceJunction(network, center, ring, {junction: 'roundabout', lanes: '1', maxspeed: '30'});
  }
}

function nameThroughRoads(network: Network, names: NameRegistry, settlement: Settlement): void {
  const lineNames = new Map<Line, string>();
  for (const edge of network.findEdgesNear(settlement.center, settlement.radiusM + SEARCH_MARGIN_M)) {
    if (
      edge.line.kind !== 'road' ||
      edge.tags.highway === 'service' ||
      !isInSettlement(settlement, edge.start)
    )
      continue;
    const name = lineNames.get(edge.line) ?? names.takeStreetName(settlement, MAIN_STREET_NAMES);
    lineNames.set(edge.line, name);
    const {'maxspeed:hgv': ruralTruckSpeed, ...tags} = edge.tags;
    edge.tags = {...tags, name, maxspeed: '50'};
  }
}

function addRingRoad(network: Network, {center, radiusM}: Settlement): void {
  const meanRadiusM = radiusM * OLD_TOWN_RATIO;
  const ring = createRadialRing(center, 72, heading => {
    const noise = getNoise(movePoint(center, heading, meanRadiusM), meanRadiusM * 1.1, 1);
    return meanRadiusM * (0.7 + 0.6 * noise);
  });
  replaceJunction(network, center, ring, {name: RING_ROAD_NAME});
}

function addEstateRoad(
  network: Network,
  random: Random,
  names: NameRegistry,
  estate: IndustrialEstate,
): void {
  const {center, radiusM, settlement} = estate;
  const {start, end} = getMainEdge(network, center);
  const getEnd = (side: number) => movePoint(center, getHeading(start, end), 0, side * radiusM * 0.8);
  const points = createRandomCurve(random, [getEnd(-1), center, getEnd(1)], ESTATE_ROAD_CURVE);
  const {halfWidthM, tags} = STREET_PATTERNS.industrial;
  network.addRoad(points, halfWidthM, {
    ...tags,
    name: names.takeStreetName(settlement, INDUSTRIAL_STREET_NAMES),
  });
}

/** Ends the roads that meet at `center` on `ring`, which continues the most important of them. */
function replaceJunction(network: Network, center: Point, ring: Ring, tags: Tags): void {
  const ringLine = network.addRoad(ring, MAIN_ROAD_HALF_WIDTH_M, {
    ...getMainEdge(network, center).tags,
    ...tags,
  });
  for (const edge of network.findEdgesInBox(ring)) {
    const isInside = containsPoint(ring, getPointBetween(edge.start, edge.end));
    if (isInside && edge.line.kind === 'road' && edge.line !== ringLine) network.removeEdge(edge);
  }
}

function getMainEdge(network: Network, junction: Point): Edge {
  const numberedEdges = network.findEdgesNear(junction, 0).filter(edge => edge.tags.ref);
  return (
    numberedEdges.find(edge => edge.tags.highway === 'primary') ?? getNearestEdge(numberedEdges, junction)
  );
}
