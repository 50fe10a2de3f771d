import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '@/shared/services/camera';

const MAX_SIDE_PX = 4032;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PX,
      maxHeight: MAX_SIDE_PX,
      quality: 0.8,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    return assets?.[0]?.uri ?? null;
  },
};
