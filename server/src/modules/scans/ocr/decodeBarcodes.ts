import fs from 'node:fs';
import {createRequire} from 'node:module';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {encodePgm, type GrayImage} from '../image/grayImage';

// Without wasmBinary, zxing-wasm downloads its module.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({overrides: {wasmBinary: new Uint8Array(fs.readFileSync(wasmPath)).buffer}});

export async function decodeBarcodes(page: GrayImage): Promise<string[]> {
  const results = await readBarcodes(encodePgm(page), {textMode: 'Plain', tryInvert: false, minLineCount: 4});
  return results.map(result => result.text);
}
