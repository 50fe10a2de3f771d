import type {BarcodeCameraProps} from '@/shared/services/camera';
import {BackCamera} from './BackCamera';
import {useBarcodeOutput} from './useBarcodeOutput';

export function BarcodeCamera(props: BarcodeCameraProps) {
  const output = useBarcodeOutput(props);
  return <BackCamera output={output} isTorchOn={props.isTorchOn} onError={props.onError} />;
}
