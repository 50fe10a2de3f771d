import {findPageCorners} from './findPageCorners';
import {
  createPipeline,
  getPixel,
  readGrayImage,
  resizeImage,
  rotateImage,
  WHITE,
  type GrayImage,
} from './grayImage';
import {rectifyPage} from './rectifyPage';
import {findDarkestValues, removeDarkDetail} from './morphology';
import {estimateSkewDeg} from './textDirection';

/** About 240 dpi for A4. */
const PAGE_LONG_SIDE_PX = 2800;
const BACKGROUND_SIZE_PX = 400;
const BACKGROUND_RADIUS_PX = 4;
/** Above 255, so that the grain of the paper saturates to white. */
const PAPER_VALUE = 265;
const SHARPENING_SIGMA_PX = 2;
const SHARPENING_AMOUNT = 1.2;
const INK_BLOCK_WIDTH_PX = 16;
const INK_BLOCK_HEIGHT_PX = 4;
const MAX_CONTRAST_GAIN = 2.2;

function stretchImage(image: GrayImage, {width, height}: GrayImage): Promise<GrayImage> {
  return readGrayImage(createPipeline(image).resize(width, height, {fit: 'fill', kernel: 'linear'}));
}

function combineImages(
  first: GrayImage,
  second: GrayImage,
  combineValues: (firstValue: number, secondValue: number) => number,
): GrayImage {
  const values = new Uint8ClampedArray(first.data.length);
  for (let index = 0; index < values.length; index++)
    values[index] = combineValues(getPixel(first, index), getPixel(second, index));
  return {...first, data: new Uint8Array(values.buffer)};
}

/** Removes shadows by dividing the page by an estimate of the blank paper. */
async function flattenIllumination(page: GrayImage): Promise<GrayImage> {
  const thumbnail = removeDarkDetail(await resizeImage(page, BACKGROUND_SIZE_PX), BACKGROUND_RADIUS_PX);
  const background = await stretchImage(thumbnail, page);
  return combineImages(page, background, (value, paperValue) => (value * PAPER_VALUE) / (paperValue + 1));
}

async function sharpenPage(page: GrayImage): Promise<GrayImage> {
  const blurredPage = await readGrayImage(createPipeline(page).blur(SHARPENING_SIGMA_PX));
  return combineImages(page, blurredPage, (value, mean) => value + SHARPENING_AMOUNT * (value - mean));
}

/** Tesseract applies one threshold to the whole page, which erases grey and coloured print. */
async function darkenFaintPrint(page: GrayImage): Promise<GrayImage> {
  const ink = await stretchImage(findDarkestValues(page, INK_BLOCK_WIDTH_PX, INK_BLOCK_HEIGHT_PX), page);
  return combineImages(page, ink, (value, inkValue) => {
    const gain = Math.min(MAX_CONTRAST_GAIN, WHITE / (WHITE - inkValue));
    return WHITE - (WHITE - value) * gain;
  });
}

/** Turns a photo into a flat, evenly lit page whose text lines are parallel to an image axis. */
export async function preparePage(photo: GrayImage): Promise<GrayImage> {
  const corners = await findPageCorners(photo);
  const page = await flattenIllumination(
    corners ? rectifyPage(photo, corners, PAGE_LONG_SIDE_PX) : await resizeImage(photo, PAGE_LONG_SIDE_PX),
  );
  const alignedPage = await rotateImage(page, -(await estimateSkewDeg(page)));
  return darkenFaintPrint(await sharpenPage(alignedPage));
}
