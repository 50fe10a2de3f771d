import {useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import type {PhotoCameraProps} from '@/shared/services/camera';
import {BackCamera} from './BackCamera';

// 2.8 and 12 megapixels, which keeps the files well below the server's upload limits.
const OUTPUT_OPTIONS = {
  goods: {targetResolution: CommonResolutions.FHD_4_3, quality: 0.8},
  document: {targetResolution: CommonResolutions.UHD_4_3, quality: 0.85},
};

export function PhotoCamera({ref, subject, ...cameraProps}: PhotoCameraProps) {
  // The default container is HEIC on iOS, which the server cannot decode.
  const output = usePhotoOutput({...OUTPUT_OPTIONS[subject], containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await output.capturePhotoToFile({}, {});
      return `file://${encodeURI(filePath)}`;
    },
  }));

  return <BackCamera {...cameraProps} output={output} />;
}
