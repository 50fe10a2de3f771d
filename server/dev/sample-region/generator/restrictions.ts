import {getItem} from '@domain/arrays';
import type {Point} from '../geometry/point';
import {createAxis} from '../geometry/polyline';
import {RESTRICTIONS, type Restriction} from '../layout/restrictions';
import type {MainLines} from './mainLines';
import {addTags, getEdgesWithin, type Network} from './network';

export interface RestrictedSection {
  key: string;
  before: Point;
  middle: Point;
  after: Point;
}

const APPROACH_LENGTH_M = 250;

export function addRestrictions(network: Network, lines: MainLines): RestrictedSection[] {
  return Object.entries<Restriction>(RESTRICTIONS).map(([key, {road, position, lengthM, tags}]) => {
    const roadLines = road === 'motorway' ? [lines.eastbound, lines.westbound] : [lines.getRoadLine(road)];
    const line = getItem(roadLines, 0);
    const axis = createAxis(line.edges);
    const offsetM = axis.getOffset(
      typeof position === 'string'
        ? getItem(network.findLineCrossings(line, lines[position]), 0).point
        : position,
    );
    const middle = axis.getPoint(offsetM);
    for (const roadLine of roadLines) addTags(getEdgesWithin(roadLine, middle, lengthM / 2), tags);

    const distanceM = lengthM / 2 + APPROACH_LENGTH_M;
    return {
      key,
      before: axis.getPoint(offsetM - distanceM),
      middle,
      after: axis.getPoint(offsetM + distanceM),
    };
  });
}
