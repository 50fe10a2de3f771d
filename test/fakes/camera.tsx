import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** A test shows codes to the camera with `fireEvent(screen.getByTestId('barcode-camera'), 'barcodes', texts)`. */
export function createFakeCameraServices() {
  let photoCount = 0;

  function PhotoCamera({ref, ...props}) {
    useImperativeHandle(ref, () => ({takePhoto: async () => `file:///tmp/photo-${++photoCount}.jpg`}));
    return <View testID="photo-camera" {...props} />;
  }

  return {
    BarcodeCamera: props => <View testID="barcode-camera" {...props} />,
    PhotoCamera,
    imagePicker: {pickImage: jest.fn(async () => 'file:///tmp/gallery.jpg')},
  };
}
