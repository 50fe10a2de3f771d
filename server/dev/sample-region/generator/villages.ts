import type {Random} from '@domain/random';
import {pickNumber} from '../geometry/noise';
import {getDistance, getPointBetween} from '../geometry/point';
import {EXTENT, getCountry, getExtentDepth} from '../layout/extent';
import {TOWNS, VILLAGES, type Settlement} from '../layout/settlements';
import {tryAddConnectingRoad} from './connectingRoads';
import type {NameRegistry} from './nameRegistry';
import type {Network} from './network';
import {getWoodlandDepth, isNearLake} from './zones';

const CANDIDATE_COUNT = 1500;
const MIN_GAP_M = 3700;
const MAX_ROAD_LENGTH_M = 8500;
const FIRST_POSTCODES = {DE: 84_640, AT: 5820};

/** Adds villages between the main roads, and the roads to them. Returns all towns and villages. */
export function addVillages(network: Network, random: Random, names: NameRegistry): Settlement[] {
  const connected = new Set([...Object.values(TOWNS), ...Object.values(VILLAGES)]);
  const pairs = new Set(findNeighborPairs(scatterVillages(network, random, names, [...connected])));
  const findNextPair = () => [...pairs].find(pair => pair.some(settlement => connected.has(settlement)));

  for (let pair = findNextPair(); pair; pair = findNextPair()) {
    pairs.delete(pair);
    const centers = pair.map(({center}) => center);
    if (!tryAddConnectingRoad(network, random, centers)) continue;
    for (const settlement of pair) connected.add(settlement);
  }
  return [...connected];
}

function scatterVillages(
  network: Network,
  random: Random,
  names: NameRegistry,
  existing: Settlement[],
): Settlement[] {
  const settlements = [...existing];
  for (let attempt = 0; attempt < CANDIDATE_COUNT; attempt++) {
    const center = {
      x: pickNumber(random, [EXTENT.minX, EXTENT.maxX]),
      y: pickNumber(random, [EXTENT.minY, EXTENT.maxY]),
    };
    const isVacant =
      getExtentDepth(center) > 900 &&
      settlements.every(other => getDistance(other.center, center) > other.radiusM + MIN_GAP_M) &&
      !isNearLake(center, 500) &&
      getWoodlandDepth(center) < 100 &&
      network.findEdgesNear(center, 800).every(edge => edge.tags.waterway === 'stream') &&
      network.findEdgesNear(center, 120).length === 0;
    if (!isVacant) continue;
    const postcode = String(FIRST_POSTCODES[getCountry(center)] + settlements.length - existing.length);
    const radiusM = pickNumber(random, [200, 400]);
    settlements.push({kind: 'village', name: names.takeVillageName(), postcode, center, radiusM});
  }
  return settlements;
}

/** Returns the edges of the Gabriel graph, shortest first: pairs with no third settlement between them. */
function findNeighborPairs(settlements: Settlement[]): Settlement[][] {
  return settlements
    .flatMap((first, index) =>
      settlements.slice(index + 1).map(second => ({
        pair: [first, second],
        middle: getPointBetween(first.center, second.center),
        lengthM: getDistance(first.center, second.center),
      })),
    )
    .filter(
      ({pair, middle, lengthM}) =>
        lengthM < MAX_ROAD_LENGTH_M &&
        settlements.every(other => pair.includes(other) || getDistance(other.center, middle) > lengthM / 2),
    )
    .sort((first, second) => first.lengthM - second.lengthM)
    .map(({pair}) => pair);
}
