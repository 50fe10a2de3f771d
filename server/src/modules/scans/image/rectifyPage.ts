import type {PageCorners} from './findPageCorners';
import {getPixel, type GrayImage} from './grayImage';
import type {Point} from './regions';

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the projective transform from the unit square to `corners`. sharp has only affine transforms. */
function createProjection([topLeft, topRight, bottomRight, bottomLeft]: PageCorners) {
  const rightSide = {x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y};
  const bottomSide = {x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y};
  const skewX = topLeft.x - topRight.x - bottomSide.x;
  const skewY = topLeft.y - topRight.y - bottomSide.y;
  const determinant = rightSide.x * bottomSide.y - bottomSide.x * rightSide.y;
  const perspectiveU = (skewX * bottomSide.y - bottomSide.x * skewY) / determinant;
  const perspectiveV = (rightSide.x * skewY - skewX * rightSide.y) / determinant;

  return (u: number, v: number): Point => {
    const originWeight = 1 - u - v;
    const rightWeight = u * (1 + perspectiveU);
    const bottomWeight = v * (1 + perspectiveV);
    const totalWeight = originWeight + rightWeight + bottomWeight;
    return {
      x: (topLeft.x * originWeight + topRight.x * rightWeight + bottomLeft.x * bottomWeight) / totalWeight,
      y: (topLeft.y * originWeight + topRight.y * rightWeight + bottomLeft.y * bottomWeight) / totalWeight,
    };
  };
}

function sampleRow(image: GrayImage, index: number, fraction: number): number {
  return getPixel(image, index) * (1 - fraction) + getPixel(image, index + 1) * fraction;
}

function sampleBilinear(image: GrayImage, {x, y}: Point): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * image.width + column;
  const upperValue = sampleRow(image, index, x - column);
  const lowerValue = sampleRow(image, index + image.width, x - column);
  return upperValue + (lowerValue - upperValue) * (y - row);
}

/** Returns the area inside `corners` as seen from straight above. */
export function rectifyPage(photo: GrayImage, corners: PageCorners, longSidePx: number): GrayImage {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const sourceWidth = (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2;
  const sourceHeight = (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2;
  const scale = longSidePx / Math.max(sourceWidth, sourceHeight);
  const width = Math.round(sourceWidth * scale);
  const height = Math.round(sourceHeight * scale);

  const projectPoint = createProjection(corners);
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      data[y * width + x] = sampleBilinear(photo, projectPoint(x / width, y / height));
  return {data, width, height};
}
