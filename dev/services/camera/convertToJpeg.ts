const MAX_SIDE_PX = 4032;
const JPEG_QUALITY = 0.85;

/** Returns a data URI, within the size that a phone's camera or gallery delivers. */
export async function convertToJpeg(imageUrl: string): Promise<string> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();

  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG has no alpha channel, so a transparent background would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
