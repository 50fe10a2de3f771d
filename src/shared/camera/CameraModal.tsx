import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '@/shared/services/services';
import {createThemedStyles} from '@/shared/theme/theme';
import {Button} from '@/shared/ui/Button';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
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
  actions,
}: {
  camera: CameraState;
  message: string;
  actions: ReactNode;
}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.problem}>
      <Icon icon={CameraOff} color="accent" size={48} />
      <Text role="heading" variant="title" color="onBrand" align="center">
        {camera.isDenied ? t('camera.denied') : t('camera.failed')}
      </Text>
      <Text color="onHeaderSecondary" align="center">
        {message}
      </Text>
      <Column gap={12}>
        {actions}
        {camera.isDenied ? (
          <Button
            isCompact
            label={t('common.openSettings')}
            onPress={() => void permissions.openSettings()}
          />
        ) : (
          <Button isCompact label={t('common.retry')} onPress={camera.retry} />
        )}
      </Column>
    </ScrollView>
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
            <CameraProblem camera={camera} message={fallbackMessage} actions={fallbackActions} />
          )}
        </View>
        {controls}
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.backdrop},
  titleRow: {minHeight: 60, paddingLeft: 6, paddingRight: 12},
  title: {flex: 1},
  preview: {flex: 1, overflow: 'hidden'},
  problem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingBottom: 40,
  },
}));
