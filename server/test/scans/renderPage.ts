import sharp from 'sharp';
import {drawBarcode} from '../../../dev/samples/documentParts';
import {getAppAssetPath} from '../../src/appAssets';

/** Returns a JPEG of an A4 page. It uses the app's font, so the result does not depend on installed fonts. */
export function renderPage(lines, barcodeDigits) {
  const layers = lines.map((text, index) => ({
    input: {
      text: {
        text,
        font: 'Roboto 11',
        fontfile: getAppAssetPath('fonts', 'Roboto-Regular.ttf'),
        dpi: 150,
        rgba: true,
      },
    },
    left: 120,
    top: 120 + index * 38,
  }));
  if (barcodeDigits) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="112" viewBox="0 0 300 56">${drawBarcode(0, 0, barcodeDigits)}</svg>`;
    layers.push({input: Buffer.from(svg), left: 120, top: 900});
  }
  return sharp({create: {width: 1240, height: 1754, channels: 3, background: 'white'}})
    .composite(layers)
    .jpeg()
    .toBuffer();
}
