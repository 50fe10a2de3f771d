// The scanner package creates its native object on import, and is linked only on Android.
import type {CameraOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {BarcodeCameraProps} from '@/shared/services/camera';

// prettier-ignore
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'code-128', 'code-39', 'ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf', 'qr-code', 'data-matrix',
];

export function useBarcodeOutput({onBarcodes, onError}: BarcodeCameraProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onBarcodes(barcodes.flatMap(barcode => barcode.rawValue ?? [])),
    onError,
  });
}
