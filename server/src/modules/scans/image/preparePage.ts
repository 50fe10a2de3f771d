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
import {invertDarkBands} from './invertDarkBands';
import {rectifyPage} from './rectifyPage';
import {findDarkestValues, removeDarkDetail} from './morphology';
import {estimateSkewDeg} from './textDirection';

/** About 240 dpi for A4. */
const PAGE_LONG_SIDE_PX = 2800;
const BACKGROUND_SIZE_PX = 400;
/** Large enough that a dark band with a white heading is not taken for a shadow. */
const BACKGROUND_RADIUS_PX = 7;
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

/** Removes shadows by dividing the page by an estimate of the blank paper. */
async function flattenIllumination(page: GrayImage): Promise<void> {
  const thumbnail = removeDarkDetail(await resizeImage(page, BACKGROUND_SIZE_PX), BACKGROUND_RADIUS_PX);
  const paper = await stretchImage(thumbnail, page);
  for (let index = 0; index < page.data.length; index++)
    page.data[index] = (getPixel(page, index) * PAPER_VALUE) / (getPixel(paper, index) + 1);
}

async function sharpenPage(page: GrayImage): Promise<void> {
  const blurredPage = await readGrayImage(createPipeline(page).blur(SHARPENING_SIGMA_PX));
  for (let index = 0; index < page.data.length; index++) {
    const value = getPixel(page, index);
    if (value < WHITE) page.data[index] = value + SHARPENING_AMOUNT * (value - getPixel(blurredPage, index));
  }
}

/** Tesseract applies one threshold to the whole page, which erases grey and coloured print. */
async function darkenFaintPrint(page: GrayImage): Promise<void> {
  const ink = await stretchImage(findDarkestValues(page, INK_BLOCK_WIDTH_PX, INK_BLOCK_HEIGHT_PX), page);
  for (let index = 0; index < page.data.length; index++) {
    const darkness = WHITE - getPixel(page, index);
    if (darkness === 0) continue;
    const gain = Math.min(MAX_CONTRAST_GAIN, WHITE / (WHITE - getPixel(ink, index)));
    page.data[index] = WHITE - darkness * gain;
  }
}

/** Turns a photo into a flat, evenly lit page whose text lines are parallel to an image axis. */
export async function preparePage(photo: GrayImage): Promise<GrayImage> {
  const corners = await findPageCorners(photo);
  const skewedPage = corners
    ? rectifyPage(photo, corners, PAGE_LONG_SIDE_PX)
    : await resizeImage(photo, PAGE_LONG_SIDE_PX);
  await flattenIllumination(skewedPage);
  const page = await rotateImage(skewedPage, -(await estimateSkewDeg(skewedPage)));
  await invertDarkBands(page);
  await sharpenPage(page);
  await darkenFaintPrint(page);
  return page;
}
