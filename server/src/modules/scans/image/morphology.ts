import {getPixel, WHITE, type GrayImage} from './grayImage';

type SelectValue = (left: number, right: number) => number;

/** Filters each row and writes it as a column, so two calls cover both axes. */
function filterRowsAndTranspose(image: GrayImage, radiusPx: number, selectValue: SelectValue): GrayImage {
  const {width, height} = image;
  const data = new Uint8Array(image.data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let value = getPixel(image, y * width + x);
      const lastX = Math.min(width - 1, x + radiusPx);
      for (let sampleX = Math.max(0, x - radiusPx); sampleX <= lastX; sampleX++)
        value = selectValue(value, getPixel(image, y * width + sampleX));
      data[x * height + y] = value;
    }
  }
  return {data, width: height, height: width};
}

function filterSquares(image: GrayImage, radiusPx: number, selectValue: SelectValue): GrayImage {
  return filterRowsAndTranspose(filterRowsAndTranspose(image, radiusPx, selectValue), radiusPx, selectValue);
}

/** A morphological closing: dark features narrower than twice `radiusPx` take the shade of their surroundings. */
export function removeDarkDetail(image: GrayImage, radiusPx: number): GrayImage {
  return filterSquares(filterSquares(image, radiusPx, Math.max), radiusPx, Math.min);
}

/** Returns one pixel per block: the darkest value in that block and its neighbours. */
export function findDarkestValues(image: GrayImage, blockWidth: number, blockHeight: number): GrayImage {
  const width = Math.ceil(image.width / blockWidth);
  const height = Math.ceil(image.height / blockHeight);
  const blocks = {data: new Uint8Array(width * height).fill(WHITE), width, height};
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const index = Math.floor(y / blockHeight) * width + Math.floor(x / blockWidth);
      blocks.data[index] = Math.min(getPixel(blocks, index), getPixel(image, y * image.width + x));
    }
  }
  return filterSquares(blocks, 1, Math.min);
}
