import type {Tags} from '../../../src/region/osm/types';
import {createPointFromKm, type Point} from '../geometry/point';
import {MAIN_ROADS, type MainRoad} from './roads';
import {VILLAGES} from './settlements';

export interface Restriction {
  road: MainRoad | 'motorway';
  /** The middle of the restricted section: the road's crossing with a line, or its nearest point. */
  position: Point | 'railway' | 'river';
  lengthM: number;
  tags: Tags;
}

function createTunnel(
  name: string,
  category: string,
  road: Restriction['road'],
  position: Point,
  lengthM: number,
): Restriction {
  const tags = {
    tunnel: 'yes',
    'tunnel:name': name,
    layer: '-1',
    maxheight: '4.5',
    maxspeed: '80',
    'hazmat:adr_tunnel_cat': category,
    [`hazmat:${category}`]: 'no',
  };
  return {road, position, lengthM, tags};
}

const {federal, direct, tollFree, crossCountry, riverside, lakeside, southern} = MAIN_ROADS;

export const RESTRICTIONS = {
  lowBridge: {road: direct, position: 'railway', lengthM: 60, tags: {maxheight: '3.4'}},
  passableBridge: {road: federal, position: 'railway', lengthM: 60, tags: {maxheight: '4.2'}},
  weightLimit: {road: direct, position: 'river', lengthM: 240, tags: {maxweight: '12'}},
  nightBan: {
    road: tollFree,
    position: VILLAGES.lindkofen.center,
    lengthM: 1600,
    tags: {'hgv:conditional': 'no @ (22:00-06:00)'},
  },
  waterZone: {
    road: lakeside,
    position: createPointFromKm(-1.2, -10.8),
    lengthM: 2200,
    tags: {'hazmat:water': 'no'},
  },
  tunnelB: createTunnel('Buchbergtunnel', 'B', crossCountry, createPointFromKm(-6.5, -1.4), 480),
  tunnelC: createTunnel('Leitentunnel', 'C', riverside, createPointFromKm(3.5, 3.4), 640),
  tunnelD: createTunnel('Kogeltunnel', 'D', southern, createPointFromKm(12.4, -11.8), 820),
  tunnelE: createTunnel('Grenzbergtunnel', 'E', 'motorway', createPointFromKm(16, 1.2), 2400),
} satisfies Record<string, Restriction>;
