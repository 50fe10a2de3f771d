import {sumBy} from '@domain/arrays';
import type {Box} from '../ocr/recognizedPage';
import {getPixel, resizeImage, WHITE, type GrayImage} from './grayImage';
import {getPoint, listRegions} from './regions';

const THUMBNAIL_SIZE_PX = 700;
const MAX_BAND_VALUE = 160;
const MIN_BAND_THICKNESS_PX = 6;
const MIN_BAND_ASPECT_RATIO = 2.5;
const MIN_BAND_FILL_FRACTION = 0.7;

function getBounds(image: GrayImage, region: readonly number[]): Box {
  const bounds = {left: Infinity, top: Infinity, right: 0, bottom: 0};
  for (const index of region) {
    const {x, y} = getPoint(image, index);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
  }
  return bounds;
}

function isBand({left, top, right, bottom}: Box, pixelCount: number): boolean {
  const thickness = Math.min(right - left, bottom - top);
  const length = Math.max(right - left, bottom - top);
  return (
    thickness >= MIN_BAND_THICKNESS_PX &&
    length >= MIN_BAND_ASPECT_RATIO * thickness &&
    pixelCount >= MIN_BAND_FILL_FRACTION * length * thickness
  );
}

/** `band` is in thumbnail pixels. Its edge is only known to one of those, so the pixels near it are erased. */
function invertBand(page: GrayImage, band: Box, scale: number, bandValue: number): void {
  for (let y = Math.floor((band.top - 1) * scale); y < (band.bottom + 1) * scale; y++) {
    const isEdgeRow = y < (band.top + 0.5) * scale || y > (band.bottom - 0.5) * scale;
    for (let x = Math.floor((band.left - 1) * scale); x < (band.right + 1) * scale; x++) {
      const isEdge = isEdgeRow || x < (band.left + 0.5) * scale || x > (band.right - 0.5) * scale;
      const index = y * page.width + x;
      page.data[index] = isEdge ? WHITE : WHITE - (getPixel(page, index) - bandValue);
    }
  }
}

/** Tesseract skips white headings on a dark band. The bands of `page` must be parallel to an image axis. */
export async function invertDarkBands(page: GrayImage): Promise<void> {
  const thumbnail = await resizeImage(page, THUMBNAIL_SIZE_PX);
  for (const region of listRegions(thumbnail, index => getPixel(thumbnail, index) < MAX_BAND_VALUE)) {
    const bounds = getBounds(thumbnail, region);
    if (!isBand(bounds, region.length)) continue;
    const meanValue = sumBy(region, index => getPixel(thumbnail, index)) / region.length;
    invertBand(page, bounds, Math.max(page.width, page.height) / THUMBNAIL_SIZE_PX, meanValue);
  }
}
