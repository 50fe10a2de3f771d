import type {Ref} from 'react';

/** A camera view fills its parent, and requires the camera permission. */
export interface CameraProps {
  isTorchOn: boolean;
  onError: (error: Error) => void;
}

export interface BarcodeCameraProps extends CameraProps {
  /** Receives the raw text of the codes in view, many times a second. */
  onBarcodes: (texts: string[]) => void;
}

/** A document is photographed at a resolution that suits text recognition. */
export type PhotoSubject = 'goods' | 'document';

export interface PhotoCameraHandle {
  /** Resolves to the URI of a temporary JPEG file. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps extends CameraProps {
  ref: Ref<PhotoCameraHandle>;
  subject: PhotoSubject;
}

export interface ImagePicker {
  /** Resolves to the URI of a temporary image file, or to null when the user cancels. Needs no permission. */
  pickImage(): Promise<string | null>;
}
