import {ApiError} from '../../../http/apiError';
import {readImageSize} from '../../../images';

const MAX_MEGAPIXEL_COUNT = 64;
const MIN_SIDE_PX = 300;
const MAX_ASPECT_RATIO = 10;

export function createInvalidImageError(): ApiError {
  return new ApiError(422, 'scan_image_invalid', 'image is not a complete JPEG, PNG or WebP file');
}

/** Reads only the header, so a refusal takes no worker process. */
export async function validateImage(image: Buffer): Promise<void> {
  const size = await readImageSize(image);
  if (!size) throw createInvalidImageError();

  const {width, height} = size;
  if (width * height > MAX_MEGAPIXEL_COUNT * 1e6) {
    const message = `image must have at most ${MAX_MEGAPIXEL_COUNT} megapixels, got ${width} x ${height}`;
    throw new ApiError(413, 'scan_image_too_large', message, {max: MAX_MEGAPIXEL_COUNT});
  }
  const minSidePx = Math.max(MIN_SIDE_PX, Math.max(width, height) / MAX_ASPECT_RATIO);
  if (Math.min(width, height) < minSidePx) {
    const message = `image sides must be at least ${minSidePx} px, got ${width} x ${height}`;
    throw new ApiError(422, 'scan_image_too_small', message);
  }
}
