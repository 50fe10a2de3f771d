import {getItem, sumBy} from '@domain/arrays';
import {movePoint, type Point} from './point';
import {getSegments} from './polyline';
import {findIntersection, getSegmentDistance, type Segment} from './segment';

/** A polygon's outline, whose last point is its first. */
export type Ring = Point[];

export function closeRing(points: readonly Point[]): Ring {
  return [...points, getItem(points, 0)];
}

/** Returns a counter-clockwise ring, which is the direction of travel on a roundabout. */
export function createRadialRing(
  center: Point,
  vertexCount: number,
  getRadiusM: (heading: number) => number,
): Ring {
  const headings = Array.from({length: vertexCount}, (_, index) => (2 * Math.PI * index) / vertexCount);
  return closeRing(headings.map(heading => movePoint(center, heading, getRadiusM(heading))));
}

/** Returns square metres, negative for a clockwise ring. */
export function getSignedArea(ring: Ring): number {
  return sumBy(getSegments(ring), ({start, end}) => start.x * end.y - end.x * start.y) / 2;
}

export function containsPoint(ring: Ring, {x, y}: Point): boolean {
  const crossedSides = getSegments(ring).filter(
    ({start, end}) =>
      start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y),
  );
  return crossedSides.length % 2 === 1;
}

/** Returns whether `segment` is inside `ring`, crosses it, or is nearer to it than `distanceM`. */
export function isSegmentNearRing(segment: Segment, ring: Ring, distanceM: number): boolean {
  const isNearOutline = getSegments(ring).some(
    side =>
      getSegmentDistance(segment, side.start) < distanceM ||
      getSegmentDistance(side, segment.start) < distanceM ||
      getSegmentDistance(side, segment.end) < distanceM ||
      findIntersection(side, segment),
  );
  return isNearOutline || containsPoint(ring, segment.start);
}

export function areRingsOverlapping(first: Ring, second: Ring): boolean {
  const secondSides = getSegments(second);
  return (
    getSegments(first).some(side => secondSides.some(secondSide => findIntersection(side, secondSide))) ||
    containsPoint(first, getItem(second, 0)) ||
    containsPoint(second, getItem(first, 0))
  );
}
