import {useEffect} from 'react';
import type {BarcodeCameraProps} from '@/shared/services/camera';
import {GOODS_PICTURES} from '../../samples/goodsPictures';
import {createSvgUrl} from '../../samples/sampleImages';
import {simulatorStore} from '../../simulator/simulatorStore';

const PICTURE_URL = createSvgUrl(GOODS_PICTURES.label);

export function BarcodeCamera({isTorchOn, onBarcodes}: BarcodeCameraProps) {
  useEffect(() => {
    simulatorStore.setState({isScannerOpen: true});
    return () => simulatorStore.setState({isScannerOpen: false});
  }, []);

  useEffect(
    () =>
      simulatorStore.subscribe(({barcodesInView}, previousState) => {
        if (barcodesInView !== previousState.barcodesInView) onBarcodes(barcodesInView);
      }),
    [onBarcodes],
  );

  return <img className="camera-picture" data-torch={isTorchOn} src={PICTURE_URL} alt="" />;
}
