import {useState} from 'react';
import type {CameraProps} from '@/shared/services/camera';
import {usePermission} from '@/shared/services/usePermission';

/** Requests the camera permission, and holds the torch and the failure of one camera view. */
export function useCameraState() {
  const permission = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const cameraProps: CameraProps = {isTorchOn, onError: () => setHasFailed(true)};

  return {
    cameraProps,
    isAvailable: permission === 'granted' && !hasFailed,
    isDenied: permission === 'denied',
    hasFailed,
    retry: () => setHasFailed(false),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}

export type CameraState = ReturnType<typeof useCameraState>;
