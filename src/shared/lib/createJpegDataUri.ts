import {fromByteArray} from 'base64-js';

export function createJpegDataUri(jpeg: ArrayBuffer): string {
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`;
}
