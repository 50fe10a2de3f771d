import {getItem, getLastItem} from './arrays';
import {getBearingDeg, getDistanceM, interpolatePoint, type LatLon} from './geometry';

/** A line with the distance of each point from its start. Every `offsetM` in the API uses this measure. */
export interface MeasuredLine {
  points: readonly LatLon[];
  offsetsM: Float64Array;
  lengthM: number;
}

export function measureLine(points: readonly LatLon[]): MeasuredLine {
  if (points.length < 2) throw new RangeError(`points.length must be at least 2, got ${points.length}`);
  const offsetsM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    const segmentLengthM = getDistanceM(getItem(points, index - 1), getItem(points, index));
    offsetsM[index] = getItem(offsetsM, index - 1) + segmentLengthM;
  }
  return {points, offsetsM, lengthM: getLastItem(offsetsM)};
}

/** Returns the index of the first point of the segment that contains `offsetM`, clamped to the line. */
export function findSegmentIndex({offsetsM}: Pick<MeasuredLine, 'offsetsM'>, offsetM: number): number {
  let lowIndex = 0;
  let highIndex = offsetsM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getItem(offsetsM, middleIndex) <= offsetM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

export function getPointAtOffset(line: MeasuredLine, offsetM: number): LatLon {
  const index = findSegmentIndex(line, offsetM);
  const startOffsetM = getItem(line.offsetsM, index);
  const segmentLengthM = getItem(line.offsetsM, index + 1) - startOffsetM;
  const fraction = segmentLengthM === 0 ? 0 : (offsetM - startOffsetM) / segmentLengthM;
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  return interpolatePoint(getItem(line.points, index), getItem(line.points, index + 1), clampedFraction);
}

export function getBearingAtOffsetDeg(line: MeasuredLine, offsetM: number): number {
  const index = findSegmentIndex(line, offsetM);
  return getBearingDeg(getItem(line.points, index), getItem(line.points, index + 1));
}

export function sliceLine(line: MeasuredLine, startOffsetM: number, endOffsetM: number): LatLon[] {
  const innerPoints = line.points.slice(
    findSegmentIndex(line, startOffsetM) + 1,
    findSegmentIndex(line, endOffsetM) + 1,
  );
  return [getPointAtOffset(line, startOffsetM), ...innerPoints, getPointAtOffset(line, endOffsetM)];
}
