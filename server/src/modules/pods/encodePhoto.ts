import sharp from 'sharp';
import {ApiError} from '../../http/apiError';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const STORED_SIDE_PX = 1920;
const JPEG_QUALITY = 80;

function throwUnreadableError(): never {
  throw new ApiError(422, 'photo_unreadable', `image must be a complete file in one of the formats ${ACCEPTED_FORMATS.join(', ')}`);
}

/** Returns an upright JPEG that holds only the pixels of `upload`, without its metadata. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throwUnreadableError();
  const image = sharp(upload, {limitInputPixels: false, failOn: 'truncated'});
  const {format, width, height} = await image.metadata().catch(throwUnreadableError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableError();
  if (width * height > MAX_PHOTO_PIXEL_COUNT)
    throw new ApiError(413, 'payload_too_large', `image has ${width} × ${height} pixels, more than ${MAX_PHOTO_PIXEL_COUNT}`, {maxPixelCount: MAX_PHOTO_PIXEL_COUNT});

  return image
    .autoOrient()
    .resize(STORED_SIDE_PX, STORED_SIDE_PX, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(throwUnreadableError);
}
