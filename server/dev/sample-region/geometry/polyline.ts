import {getItem} from '@domain/arrays';
import {findSegmentIndex} from '@domain/measuredLine';
import {getDistance, getHeading, getMinimumBy, movePoint, type Point} from './point';
import {getNearestPoint, getSegmentDistance, type Segment} from './segment';

/** Linear referencing: an offset is a distance along the polyline from its start. */
export interface Axis {
  lengthM: number;
  getPoint(offsetM: number, rightM?: number): Point;
  getOffset(point: Point): number;
}

export function getSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => ({start: getItem(points, index), end}));
}

/** Copies `segments`, so that the axis stays valid when they are split. */
export function createAxis(segments: readonly Segment[]): Axis {
  let lengthM = 0;
  const spans = segments.map(({start, end}) => {
    const startOffsetM = lengthM;
    lengthM += getDistance(start, end);
    return {start, end, startOffsetM};
  });
  const offsetsM = Float64Array.from([...spans.map(span => span.startOffsetM), lengthM]);
  return {
    lengthM,
    getPoint(offsetM, rightM = 0) {
      const span = getItem(spans, findSegmentIndex({offsetsM}, offsetM));
      return movePoint(span.start, getHeading(span.start, span.end), offsetM - span.startOffsetM, rightM);
    },
    getOffset(point) {
      const span = getMinimumBy(spans, candidate => getSegmentDistance(candidate, point));
      return span.startOffsetM + getDistance(span.start, getNearestPoint(span, point));
    },
  };
}

export function createParallel(points: readonly Point[], getRightM: (point: Point) => number): Point[] {
  return points.map((point, index) =>
    movePoint(point, getTangentHeading(points, index), 0, getRightM(point)),
  );
}

export function getTangentHeading(points: readonly Point[], index: number): number {
  const point = getItem(points, index);
  return getHeading(points[index - 1] ?? point, points[index + 1] ?? point);
}
