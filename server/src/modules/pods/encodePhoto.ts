import {ApiError} from '../../http/apiError';
import {ACCEPTED_IMAGE_FORMATS, openPhoto, readImageSize} from '../../images';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;

const STORED_SIDE_PX = 1920;
const JPEG_QUALITY = 80;

function throwUnreadableError(): never {
  throw new ApiError(
    422,
    'photo_unreadable',
    `image must be a complete file in one of the formats ${ACCEPTED_IMAGE_FORMATS.join(', ')}`,
  );
}

/** Returns an upright JPEG that holds only the pixels of `upload`, without its metadata. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  const {width, height} = (await readImageSize(upload)) ?? throwUnreadableError();
  if (width * height > MAX_PHOTO_PIXEL_COUNT)
    throw new ApiError(
      413,
      'payload_too_large',
      `image has ${width} × ${height} pixels, more than ${MAX_PHOTO_PIXEL_COUNT}`,
      {maxPixelCount: MAX_PHOTO_PIXEL_COUNT},
    );

  return openPhoto(upload, STORED_SIDE_PX, {failOn: 'truncated'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(throwUnreadableError);
}
