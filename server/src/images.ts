import sharp, {type Sharp, type SharpOptions} from 'sharp';

export const ACCEPTED_IMAGE_FORMATS = ['jpeg', 'png', 'webp'];

/** Reads only the header. Returns null unless `image` has one of `ACCEPTED_IMAGE_FORMATS`. */
export async function readImageSize(image: Buffer): Promise<{width: number; height: number} | null> {
  if (image.length === 0) return null;
  const metadata = await sharp(image, {limitInputPixels: false})
    .metadata()
    .catch(() => null);
  return metadata && ACCEPTED_IMAGE_FORMATS.includes(metadata.format) ? metadata : null;
}

/** Returns a pipeline that makes `image` upright and opaque, reduces it to `maxSidePx` and drops its metadata. */
export function openPhoto(image: Buffer, maxSidePx: number, options: SharpOptions = {}): Sharp {
  return sharp(image, {autoOrient: true, ...options})
    .flatten({background: 'white'})
    .resize(maxSidePx, maxSidePx, {fit: 'inside', withoutEnlargement: true});
}
