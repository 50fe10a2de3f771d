import {useState, useSyncExternalStore} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {Camera, useCameraDevice, type CameraOutput} from 'react-native-vision-camera';
import type {CameraProps} from '@/shared/services/camera';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function BackCamera({output, isTorchOn, onError}: CameraProps & {output: CameraOutput}) {
  const device = useCameraDevice('back');
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const [isRunning, setIsRunning] = useState(false);
  if (!device) return null;

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isInForeground}
      // CameraX rejects either torch mode while the session is stopped, and on a device without a torch.
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
