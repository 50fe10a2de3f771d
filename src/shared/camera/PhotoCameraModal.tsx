import {useMutation} from '@tanstack/react-query';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PhotoCameraHandle, PhotoSubject} from '@/shared/services/camera';
import {useServices} from '@/shared/services/services';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Touchable} from '@/shared/ui/Touchable';
import {CameraModal} from './CameraModal';
import {useCameraState} from './useCameraState';
import {Viewfinder} from './Viewfinder';

interface PhotoCameraModalProps {
  title: string;
  subject: PhotoSubject;
  /** Says what the user can do without the camera. */
  fallbackMessage: string;
  fallbackActions?: ReactNode;
  /** Receives the URI of a temporary JPEG file. A rejection is shown above the shutter. */
  onPhoto: (uri: string) => void | Promise<void>;
  onClose: () => void;
}

/** A full-screen camera that is open while it is mounted. */
export function PhotoCameraModal({subject, onPhoto, ...modalProps}: PhotoCameraModalProps) {
  const {t} = useTranslation();
  const {PhotoCamera} = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useCameraState();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const capture = useMutation({
    async mutationFn() {
      if (cameraRef.current) await onPhoto(await cameraRef.current.takePhoto());
    },
  });

  const controls = (
    <View style={[styles.controls, {paddingBottom: 16 + insets.bottom}]}>
      {capture.isError && <ErrorBanner error={capture.error} />}
      <Touchable
        aria-label={t('camera.takePhoto')}
        disabled={capture.isPending}
        onPress={() => capture.mutate()}
        style={styles.shutter}>
        <View style={styles.shutterDisc} />
      </Touchable>
    </View>
  );

  return (
    <CameraModal {...modalProps} camera={camera} controls={camera.isAvailable && controls}>
      <PhotoCamera {...camera.cameraProps} ref={cameraRef} subject={subject} />
      {subject === 'document' && <Viewfinder shape="page" hint={t('camera.documentHint')} />}
    </CameraModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {gap: 16, padding: 16},
  shutter: {
    alignSelf: 'center',
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.onBrand,
  },
  shutterDisc: {width: 60, height: 60, borderRadius: RADII.pill, backgroundColor: colors.onBrand},
}));
