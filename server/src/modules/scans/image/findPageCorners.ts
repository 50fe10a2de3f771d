import {getItem, sumBy} from '@domain/arrays';
import {getPixel, resizeImage, type GrayImage} from './grayImage';
import {removeDarkDetail} from './morphology';
import {getPoint, listRegions, type Point} from './regions';

/** Clockwise from the top left. */
export type PageCorners = [Point, Point, Point, Point];

const THUMBNAIL_SIZE_PX = 480;
const PRINT_RADIUS_PX = 7;
const MIN_EDGE_CONTRAST = 0.08;
const MIN_PAGE_AREA_FRACTION = 0.3;
const MAX_AREA_DEVIATION = 0.06;
/** A page that extends past the edge of the photo is recognized only on a clearly darker surface. */
const MAX_CROPPED_BRIGHTNESS_RATIO = 0.65;
const MAX_BORDER_PIXEL_COUNT = 20;

function getBorderDistance(image: GrayImage, index: number): number {
  const {x, y} = getPoint(image, index);
  return Math.min(x, y, image.width - 1 - x, image.height - 1 - y);
}

function isEdge(image: GrayImage, index: number): boolean {
  if (getBorderDistance(image, index) === 0) return true;
  const gradient = Math.hypot(
    getPixel(image, index + 1) - getPixel(image, index - 1),
    getPixel(image, index + image.width) - getPixel(image, index - image.width),
  );
  return gradient > MIN_EDGE_CONTRAST * (getPixel(image, index) + 10);
}

/** Unlike a box or a band on a scanned page, a sheet of paper is brighter than its surroundings. */
function isPaper(image: GrayImage, region: readonly number[]): boolean {
  if (region.length < MIN_PAGE_AREA_FRACTION * image.data.length) return false;
  const insideSum = sumBy(region, index => getPixel(image, index));
  const outsideSum = image.data.reduce((sum, value) => sum + value) - insideSum;
  const brightnessRatio = outsideSum / (image.data.length - region.length) / (insideSum / region.length);
  const isCropped =
    region.filter(index => getBorderDistance(image, index) === 1).length > MAX_BORDER_PIXEL_COUNT;
  return brightnessRatio < (isCropped ? MAX_CROPPED_BRIGHTNESS_RATIO : 1);
}

function getPolygonArea(corners: readonly Point[]): number {
  return corners.reduce((area, corner, index) => {
    const nextCorner = getItem(corners, (index + 1) % corners.length);
    return area + (corner.x * nextCorner.y - nextCorner.x * corner.y) / 2;
  }, 0);
}

/** Returns null when the photo shows no outline of a page, as in a flatbed scan. */
export async function findPageCorners(photo: GrayImage): Promise<PageCorners | null> {
  const thumbnail = removeDarkDetail(await resizeImage(photo, THUMBNAIL_SIZE_PX), PRINT_RADIUS_PX);
  const pageRegion = listRegions(thumbnail, index => !isEdge(thumbnail, index)).find(region =>
    isPaper(thumbnail, region),
  );
  if (!pageRegion) return null;

  const points = pageRegion.map(index => getPoint(thumbnail, index));
  const scale = photo.width / thumbnail.width;
  function findCorner(signX: number, signY: number): Point {
    const getExtent = ({x, y}: Point) => signX * x + signY * y;
    const corner = points.reduce((best, point) => (getExtent(point) > getExtent(best) ? point : best));
    return {x: (corner.x + 0.5) * scale, y: (corner.y + 0.5) * scale};
  }
  const corners: PageCorners = [findCorner(-1, -1), findCorner(1, -1), findCorner(1, 1), findCorner(-1, 1)];

  // A region that is no quadrilateral is only part of the page, as beside a hard shadow. Cropping would lose text.
  const areaRatio = getPolygonArea(corners) / (pageRegion.length * scale ** 2);
  return Math.abs(areaRatio - 1) <= MAX_AREA_DEVIATION ? corners : null;
}
