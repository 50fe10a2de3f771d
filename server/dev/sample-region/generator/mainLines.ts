import type {Random} from '@domain/random';
import type {Tags} from '../../../src/region/osm/types';
import {createRandomCurve, createSpline} from '../geometry/curves';
import type {Point} from '../geometry/point';
import {createParallel} from '../geometry/polyline';
import {getCountry, type Country} from '../layout/extent';
import {MAIN_ROADS, MOTORWAY, RAILWAY_WAYPOINTS, type MainRoad} from '../layout/roads';
import type {Line, Network} from './network';

/** The lines that the layout refers to. */
export interface MainLines {
  river: Line;
  railway: Line;
  eastbound: Line;
  westbound: Line;
  getRoadLine(road: MainRoad): Line;
}

export const MAIN_ROAD_HALF_WIDTH_M = 8;

const CARRIAGEWAY_OFFSET_M = 9;
const CURVES = {
  motorway: {roughness: 0.055, bendLengthM: 4000, stepM: 60},
  primary: {roughness: 0.08, bendLengthM: 1500, stepM: 40},
  secondary: {roughness: 0.13, bendLengthM: 1450, stepM: 40},
};
const COUNTRY_TAGS: Record<MainRoad['highway'] | 'motorway', Record<Country, Tags>> = {
  motorway: {
    DE: {maxspeed: '120', 'maxspeed:hgv': '80', 'toll:hgv': 'yes', oneway: 'yes'},
    AT: {maxspeed: '110', 'maxspeed:hgv': '80', toll: 'yes', oneway: 'yes'},
  },
  primary: {
    DE: {maxspeed: '100', 'maxspeed:hgv': '60', 'toll:hgv': 'yes'},
    AT: {maxspeed: '100', 'maxspeed:hgv': '70'},
  },
  secondary: {DE: {maxspeed: '100', 'maxspeed:hgv': '60'}, AT: {maxspeed: '100', 'maxspeed:hgv': '70'}},
};

/** Adds the railway, the motorway's carriageways and the numbered roads. */
export function addMainLines(network: Network, random: Random, river: Line): MainLines {
  const roadLines = new Map(
    Object.values(MAIN_ROADS).map(road => [road, addMainRoad(network, random, road)]),
  );
  const median = createRandomCurve(random, MOTORWAY.waypoints, CURVES.motorway);
  return {
    river,
    railway: network.addLine('railway', createSpline(RAILWAY_WAYPOINTS, 60), 12, {railway: 'rail'}),
    eastbound: addCarriageway(network, median),
    westbound: addCarriageway(network, median.toReversed()),
    getRoadLine(road) {
      const line = roadLines.get(road);
      if (!line) throw new Error(`road ${road.refs.DE} is not in MAIN_ROADS`);
      return line;
    },
  };
}

function addMainRoad(network: Network, random: Random, {highway, refs, waypoints}: MainRoad): Line {
  const line = network.addRoad(
    createRandomCurve(random, waypoints, CURVES[highway]),
    MAIN_ROAD_HALF_WIDTH_M,
    {},
  );
  setCountryTags(line, highway, refs);
  return line;
}

function addCarriageway(network: Network, median: Point[]): Line {
  const points = createParallel(median, () => CARRIAGEWAY_OFFSET_M);
  const line = network.addLine('motorway', points, 16, {});
  setCountryTags(line, 'motorway', MOTORWAY.refs);
  return line;
}

function setCountryTags(line: Line, highway: keyof typeof COUNTRY_TAGS, refs: MainRoad['refs']): void {
  for (const edge of line.edges) {
    const country = getCountry(edge.end);
    edge.tags = {highway, ref: refs[country], lanes: '2', ...COUNTRY_TAGS[highway][country]};
  }
}
