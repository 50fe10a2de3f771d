import {getItem} from '@domain/arrays';
import {FUEL_CORRIDOR_RADIUS_M} from '@domain/fuelStation';
import {projectOntoSegment, type LatLon} from '@domain/geometry';
import {findSegmentIndex, sliceLine, type MeasuredLine} from '@domain/measuredLine';
import {createBoundsIndex, getBounds, getBoundsAround, type Bounds} from '../../../bounds';

export interface LineProjection {
  offsetM: number;
  distanceM: number;
}

/** The area within `FUEL_CORRIDOR_RADIUS_M` of a line. */
export interface Corridor {
  /** Rectangles that together cover the corridor. */
  areas: Bounds[];
  /** Returns null for a point outside the corridor. */
  projectPoint(point: LatLon): LineProjection | null;
}

const SECTION_LENGTH_M = 10_000;

/** Returns the point of `line` that is nearest to `point`, among the segments between the two offsets. */
export function projectOntoLine(
  point: LatLon,
  line: MeasuredLine,
  startOffsetM = 0,
  endOffsetM = line.lengthM,
): LineProjection {
  const {points, offsetsM} = line;
  const lastIndex = findSegmentIndex(line, endOffsetM);
  let nearest = {offsetM: startOffsetM, distanceM: Infinity};
  for (let index = findSegmentIndex(line, startOffsetM); index <= lastIndex; index++) {
    const {fraction, distanceM} = projectOntoSegment(
      point,
      getItem(points, index),
      getItem(points, index + 1),
    );
    if (distanceM >= nearest.distanceM) continue;
    const offsetM = getItem(offsetsM, index) * (1 - fraction) + getItem(offsetsM, index + 1) * fraction;
    nearest = {offsetM, distanceM};
  }
  return nearest;
}

export function findNearest<Item extends {distanceM: number}>(items: readonly Item[]): Item | undefined {
  return items.toSorted((first, second) => first.distanceM - second.distanceM)[0];
}

export function createCorridor(line: MeasuredLine): Corridor {
  const sections = Array.from({length: Math.floor(line.lengthM / SECTION_LENGTH_M) + 1}, (_value, index) => {
    const startOffsetM = index * SECTION_LENGTH_M;
    const endOffsetM = startOffsetM + SECTION_LENGTH_M;
    const bounds = getBoundsAround(sliceLine(line, startOffsetM, endOffsetM), FUEL_CORRIDOR_RADIUS_M);
    return {startOffsetM, endOffsetM, bounds};
  });
  const sectionIndex = createBoundsIndex(sections);

  return {
    areas: sections.map(section => section.bounds),
    projectPoint(point) {
      const nearest = findNearest(
        sectionIndex
          .findIntersecting(getBounds([point]))
          .map(section => projectOntoLine(point, line, section.startOffsetM, section.endOffsetM)),
      );
      return nearest && nearest.distanceM <= FUEL_CORRIDOR_RADIUS_M ? nearest : null;
    },
  };
}
