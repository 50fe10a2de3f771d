import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CameraModal} from '@/shared/camera/CameraModal';
import {useCameraState} from '@/shared/camera/useCameraState';
import {Viewfinder} from '@/shared/camera/Viewfinder';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/services';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import {useBarcodeScanner, type ScanHandler} from '../model/useBarcodeScanner';
import {ManualEntry} from './ManualEntry';

const FEEDBACK_APPEARANCES = {
  matched: {tone: 'success', icon: CircleCheck},
  added: {tone: 'brand', icon: CirclePlus},
  repeated: {tone: 'warning', icon: Repeat},
  refused: {tone: 'danger', icon: TriangleAlert},
} as const;

interface BarcodeScannerProps {
  title: string;
  onScan: ScanHandler;
  onClose: () => void;
  /** The progress, shown above the feedback. */
  children: ReactNode;
}

/** Scans continuously while it is mounted. Codes can also be typed. */
export function BarcodeScanner({title, onScan, onClose, children}: BarcodeScannerProps) {
  const {t} = useTranslation();
  const {BarcodeCamera} = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useCameraState();
  const manualEntry = useDisclosure();
  const {feedback, handleFrame, submitText, runTask} = useBarcodeScanner(onScan);
  const isTyping = manualEntry.isOpen || camera.isDenied || camera.hasFailed;
  const action = feedback?.action;

  const controls = (
    <View style={[styles.panel, {paddingBottom: 12 + insets.bottom}]}>
      {children}
      {feedback && (
        <Banner
          {...FEEDBACK_APPEARANCES[feedback.kind]}
          title={feedback.title}
          message={feedback.message}
          action={action && {label: action.label, onPress: () => runTask(action.run)}}
        />
      )}
      {!feedback && !isTyping && (
        <Banner
          tone="neutral"
          icon={ScanBarcode}
          title={t('scanner.ready')}
          message={t('scanner.readyHint')}
        />
      )}
      {isTyping && <ManualEntry autoFocus={manualEntry.isOpen} onSubmit={submitText} />}
      <Row gap={12} align="stretch">
        {!isTyping && (
          <Button
            variant="secondary"
            icon={KeyboardIcon}
            label={t('scanner.typeCode')}
            onPress={manualEntry.open}
            style={styles.button}
          />
        )}
        <Button label={t('common.done')} onPress={onClose} style={styles.button} />
      </Row>
    </View>
  );

  return (
    <CameraModal
      title={title}
      camera={camera}
      fallbackMessage={t('scanner.withoutCamera')}
      controls={controls}
      onClose={onClose}>
      <BarcodeCamera {...camera.cameraProps} onBarcodes={handleFrame} />
      <Viewfinder
        shape="label"
        hint={t('scanner.hint')}
        color={feedback?.kind === 'refused' ? 'accent' : 'onBrand'}
      />
    </CameraModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 12,
    marginTop: -RADII.sheet,
    paddingHorizontal: 16,
    paddingTop: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.cardBackground,
  },
  button: {flex: 1},
}));
