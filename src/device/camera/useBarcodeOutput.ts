// iOS scans with AVFoundation. Metro resolves useBarcodeOutput.android.ts for Android.
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '@/shared/services/camera';

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
// prettier-ignore
const OBJECT_TYPES: ScannedObjectType[] = [
  'code-128', 'code-39', 'ean-13', 'ean-8', 'upc-e', 'itf-14', 'interleaved-2-of-5', 'qr', 'data-matrix',
];

export function useBarcodeOutput({onBarcodes}: BarcodeCameraProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => onBarcodes(objects.filter(isScannedCode).flatMap(code => code.value ?? [])),
  });
}
