import {getPixel, WHITE, type GrayImage} from './grayImage';

/** Filters each row and writes it as a column, so two calls cover both axes. */
function erodeRowsAndTranspose(image: GrayImage, radiusPx: number): GrayImage {
  const {width, height} = image;
  const data = new Uint8ClampedArray(image.data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let value = WHITE;
      const lastX = Math.min(width - 1, x + radiusPx);
      for (let sampleX = Math.max(0, x - radiusPx); sampleX <= lastX; sampleX++)
        value = Math.min(value, getPixel(image, y * width + sampleX));
      data[x * height + y] = value;
    }
  }
  return {data, width: height, height: width};
}

/** Each pixel takes the darkest value of the square around it. */
function erodeImage(image: GrayImage, radiusPx: number): GrayImage {
  return erodeRowsAndTranspose(erodeRowsAndTranspose(image, radiusPx), radiusPx);
}

function invertImage({data, width, height}: GrayImage): GrayImage {
  return {data: data.map(value => WHITE - value), width, height};
}

/** A morphological closing: dark features narrower than twice `radiusPx` take the shade of their surroundings. */
export function removeDarkDetail(image: GrayImage, radiusPx: number): GrayImage {
  const dilatedImage = invertImage(erodeImage(invertImage(image), radiusPx));
  return erodeImage(dilatedImage, radiusPx);
}

/** Returns one pixel per block: the darkest value in that block and its neighbours. */
export function findDarkestValues(image: GrayImage, blockWidth: number, blockHeight: number): GrayImage {
  const width = Math.ceil(image.width / blockWidth);
  const height = Math.ceil(image.height / blockHeight);
  const blocks = {data: new Uint8ClampedArray(width * height).fill(WHITE), width, height};
  for (let y = 0; y < image.height; y++) {
    for (let column = 0; column < width; column++) {
      const blockIndex = Math.floor(y / blockHeight) * width + column;
      const endX = Math.min(image.width, (column + 1) * blockWidth);
      let value = getPixel(blocks, blockIndex);
      for (let x = column * blockWidth; x < endX; x++)
        value = Math.min(value, getPixel(image, y * image.width + x));
      blocks.data[blockIndex] = value;
    }
  }
  return erodeImage(blocks, 1);
}
