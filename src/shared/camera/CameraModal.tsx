import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {createThemedStyles, DarkThemeProvider} from '@/shared/theme/theme';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import {PermissionDeniedState} from '@/shared/ui/PermissionDeniedState';
import {Text} from '@/shared/ui/Text';
import type {CameraState} from './useCameraState';

interface CameraModalProps {
  title: string;
  camera: CameraState;
  /** Says what the user can do without the camera. */
  fallbackMessage: string;
  /** Buttons for those alternatives. */
  fallbackActions?: ReactNode;
  controls: ReactNode;
  onClose: () => void;
  /** The camera view and its overlay. They are mounted only while the camera is available. */
  children: ReactNode;
}

function CameraProblem({
  camera,
  message,
  children,
}: PropsWithChildren<{camera: CameraState; message: string}>) {
  const {t} = useTranslation();
  const content = {icon: CameraOff, message, isCompact: useIsShortWindow()};
  if (camera.isDenied) {
    return (
      <PermissionDeniedState {...content} title={t('camera.denied')}>
        {children}
      </PermissionDeniedState>
    );
  }
  return (
    <EmptyState isWarning {...content} title={t('camera.failed')}>
      <Button icon={RotateCw} label={t('common.retry')} onPress={camera.retry} />
      {children}
    </EmptyState>
  );
}

export function CameraModal({
  title,
  camera,
  fallbackMessage,
  fallbackActions,
  controls,
  onClose,
  children,
}: CameraModalProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isTorchOn} = camera.cameraProps;

  return (
    <FullScreenModal onBack={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, {paddingTop: insets.top}]}>
        <Row gap={4} style={styles.titleRow}>
          <IconButton icon={X} color="onBrand" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="title" color="onBrand" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {camera.isAvailable && (
            <IconButton
              icon={Flashlight}
              variant={isTorchOn ? 'primary' : 'plain'}
              color="onBrand"
              label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
              onPress={camera.toggleTorch}
            />
          )}
        </Row>
        <View style={styles.preview}>
          {camera.isAvailable && children}
          {(camera.isDenied || camera.hasFailed) && (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.problem}>
              <DarkThemeProvider>
                <CameraProblem camera={camera} message={fallbackMessage}>
                  {fallbackActions}
                </CameraProblem>
              </DarkThemeProvider>
            </ScrollView>
          )}
        </View>
        {controls}
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.backdrop},
  titleRow: {minHeight: 60, paddingLeft: 6, paddingRight: 12, paddingVertical: 8},
  title: {flex: 1},
  preview: {flex: 1, overflow: 'hidden'},
  problem: {flexGrow: 1, paddingHorizontal: 16, paddingBottom: 40},
}));
