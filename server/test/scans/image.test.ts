import {expect, it} from 'vitest';
import {invertDarkBands} from '../../src/modules/scans/image/invertDarkBands';
import {ignoreBarcodeRows} from '../../src/modules/scans/image/rows';

it('turns white print on a dark band into dark print on white', async () => {
  const width = 700;
  const data = new Uint8ClampedArray(width * 100).fill(255).fill(40, 30 * width, 60 * width);
  const [printIndex, bandIndex] = [45 * width + 100, 45 * width + 200];
  data[printIndex] = 255;

  await invertDarkBands({data, width, height: 100});

  expect([data[printIndex], data[bandIndex]]).toEqual([40, 255]);
});

it('counts the strokes of a text line, but not those of a barcode', () => {
  const barcodeRows = Array(80).fill(55);
  const textRows = [0, 0, 12, 60, 64, 58, 9, 0];

  expect(ignoreBarcodeRows([...barcodeRows, ...textRows])).toEqual([...Array(80).fill(0), ...textRows]);
});
