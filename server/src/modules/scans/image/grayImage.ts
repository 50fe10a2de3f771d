import sharp, {type Sharp} from 'sharp';

/** One byte per pixel, row by row; 0 is black. */
export interface GrayImage {
  /** Never another array type, which would halve the speed of the loops over pixels. */
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

export const WHITE = 255;

export function createPipeline({data, width, height}: GrayImage): Sharp {
  return sharp(data, {raw: {width, height, channels: 1}});
}

export async function readGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const {data, info} = await pipeline.toColourspace('b-w').raw().toBuffer({resolveWithObject: true});
  return {data: new Uint8ClampedArray(data), width: info.width, height: info.height};
}

export function resizeImage(image: GrayImage, longSidePx: number): Promise<GrayImage> {
  return readGrayImage(createPipeline(image).resize(longSidePx, longSidePx, {fit: 'inside'}));
}

export async function rotateImage(image: GrayImage, angleDeg: number): Promise<GrayImage> {
  if (angleDeg === 0) return image;
  return readGrayImage(createPipeline(image).rotate(angleDeg, {background: 'white'}));
}

/** Returns white outside the buffer. */
export function getPixel({data}: GrayImage, index: number): number {
  return data[index] ?? WHITE;
}

/** PGM is uncompressed, and both Tesseract and ZXing read it. */
export function encodePgm({data, width, height}: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), new Uint8Array(data)]);
}
