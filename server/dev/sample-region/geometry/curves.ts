import {getItem} from '@domain/arrays';
import type {Random} from '@domain/random';
import {pickNumber} from './noise';
import {getDistance, getHeading, getPointBetween, movePoint, type Point} from './point';
import {getSegments, getTangentHeading} from './polyline';
import type {Segment} from './segment';

export interface CurveStyle {
  /** The largest lateral displacement of a segment's midpoint, as a fraction of its length. */
  roughness: number;
  /** A shorter segment is not displaced. */
  bendLengthM: number;
  stepM: number;
}

const MAX_DISPLACEMENT_M = 400;

/** Returns a smooth line that contains the `controlPoints` objects, with a vertex about every `stepM`. */
export function createSpline(controlPoints: readonly Point[], stepM: number): Point[] {
  const points = [getItem(controlPoints, 0)];
  getSegments(controlPoints).forEach(({start, end}, index) => {
    const lengthM = getDistance(start, end);
    const startHandle = movePoint(start, getTangentHeading(controlPoints, index), lengthM / 3);
    const endHandle = movePoint(end, getTangentHeading(controlPoints, index + 1), -lengthM / 3);
    const stepCount = Math.round(lengthM / stepM);
    for (let step = 1; step < stepCount; step++) {
      points.push(evaluateBezier([start, startHandle, endHandle, end], step / stepCount));
    }
    points.push(end);
  });
  return points;
}

/** Returns a spline through `waypoints` with random bends between them. */
export function createRandomCurve(random: Random, waypoints: readonly Point[], style: CurveStyle): Point[] {
  function displaceMidpoints({start, end}: Segment): Point[] {
    const lengthM = getDistance(start, end);
    if (lengthM < style.bendLengthM) return [end];
    const limitM = Math.min(MAX_DISPLACEMENT_M, lengthM * style.roughness);
    const forwardM = lengthM * pickNumber(random, [0.4, 0.6]);
    const middle = movePoint(start, getHeading(start, end), forwardM, pickNumber(random, [-limitM, limitM]));
    return getSegments([start, middle, end]).flatMap(displaceMidpoints);
  }
  return createSpline(
    [getItem(waypoints, 0), ...getSegments(waypoints).flatMap(displaceMidpoints)],
    style.stepM,
  );
}

function evaluateBezier(points: Point[], fraction: number): Point {
  if (points.length === 1) return getItem(points, 0);
  const reducedPoints = getSegments(points).map(({start, end}) => getPointBetween(start, end, fraction));
  return evaluateBezier(reducedPoints, fraction);
}
