import {createIntegerRange, getItem} from '@domain/arrays';
import {getPixel, resizeImage, type GrayImage} from './grayImage';
import type {Point} from './regions';

const THUMBNAIL_SIZE_PX = 800;
const MERGED_TEXT_SIZE_PX = 300;
const MAX_INK_VALUE = 205;
const MAX_SKEW_DEG = 20;
const EDGE_WIDTH_PX = 3;

async function listInkPoints(page: GrayImage): Promise<Point[]> {
  const thumbnail = await resizeImage(page, THUMBNAIL_SIZE_PX);
  const points: Point[] = [];
  for (let y = 0; y < thumbnail.height; y++)
    for (let x = 0; x < thumbnail.width; x++)
      if (getPixel(thumbnail, y * thumbnail.width + x) < MAX_INK_VALUE) points.push({x, y});
  return points;
}

/** The projection profile of the ink has the sharpest edges when `angleDeg` is the direction of the text lines. */
function getProfileSharpness(points: readonly Point[], angleDeg: number): number {
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const profile = new Int32Array(4 * THUMBNAIL_SIZE_PX);
  for (const {x, y} of points) {
    const index = Math.round(y * cosine - x * sine) + 2 * THUMBNAIL_SIZE_PX;
    profile[index] = (profile[index] ?? 0) + 1;
  }
  return profile.reduce((sum, count, index) => sum + (count - (profile[index + EDGE_WIDTH_PX] ?? 0)) ** 2, 0);
}

function findSharpestAngle(points: readonly Point[], anglesDeg: readonly number[]): number {
  const scores = anglesDeg.map(
    angleDeg => getProfileSharpness(points, angleDeg) + getProfileSharpness(points, angleDeg + 90),
  );
  return getItem(anglesDeg, scores.indexOf(Math.max(...scores)));
}

/** Returns the clockwise angle between the text lines and the nearest image axis. */
export async function estimateSkewDeg(page: GrayImage): Promise<number> {
  const points = await listInkPoints(page);
  const coarseAngleDeg = findSharpestAngle(
    points,
    createIntegerRange({min: -MAX_SKEW_DEG, max: MAX_SKEW_DEG}),
  );
  const fineAnglesDeg = createIntegerRange({min: -4, max: 4}).map(step => coarseAngleDeg + step / 5);
  return findSharpestAngle(points, fineAnglesDeg);
}

/** At a size where letters merge into bars, the intensity changes more across text lines than along them. */
export async function isTextVertical(page: GrayImage): Promise<boolean> {
  const thumbnail = await resizeImage(page, MERGED_TEXT_SIZE_PX);
  const sumDifferences = (stride: number) =>
    thumbnail.data.reduce(
      (sum, value, index) => sum + Math.abs(value - getPixel(thumbnail, index + stride)),
      0,
    );
  return sumDifferences(1) > sumDifferences(thumbnail.width);
}
