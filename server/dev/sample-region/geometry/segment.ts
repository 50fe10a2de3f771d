import {getDistance, getHeading, getPointBetween, type Point} from './point';

export interface Segment {
  start: Point;
  end: Point;
}

export function getNearestPoint({start, end}: Segment, point: Point): Point {
  const dotProduct = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return getPointBetween(start, end, Math.min(1, Math.max(0, dotProduct / getDistance(start, end) ** 2)));
}

export function getSegmentDistance(segment: Segment, point: Point): number {
  return getDistance(getNearestPoint(segment, point), point);
}

/** Returns null for segments that only meet at a shared vertex. */
export function findIntersection(first: Segment, second: Segment): Point | null {
  const startSide = getSide(second, first.start);
  const endSide = getSide(second, first.end);
  if (startSide * endSide >= 0 || getSide(first, second.start) * getSide(first, second.end) >= 0) return null;
  return getPointBetween(first.start, first.end, startSide / (startSide - endSide));
}

/** Returns 0 for parallel segments and 90 for perpendicular ones. */
export function getCrossingAngleDeg(first: Segment, second: Segment): number {
  const difference = getHeading(first.start, first.end) - getHeading(second.start, second.end);
  return (Math.asin(Math.abs(Math.sin(difference))) * 180) / Math.PI;
}

/** Returns the cross product, which is positive for a point to the left of the segment. */
function getSide({start, end}: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}
