import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, RADII, SIZES} from '@/shared/theme/tokens';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

// Clears a screen's footer and the bottom bar.
const BOTTOM_OFFSET = 92;

interface ToastOverlayProps {
  toast: Toast | null;
  /** Additional space to leave free below the toast. */
  clearance?: number;
  onHide: () => void;
}

/** Stays mounted without a toast, because `KeyboardAvoidingView` ignores a keyboard that is already open. */
export function ToastOverlay({toast, clearance = 0, onHide}: ToastOverlayProps) {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET + clearance;

  function runAction() {
    onHide();
    toast?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && (
        <Row role="status" gap={16} style={[styles.toast, !toast.action && styles.passive, {marginBottom}]}>
          <Text weight="medium" color="onBrand" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text weight="bold" color="accent">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  toast: {
    marginHorizontal: 16,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    backgroundColor: colors.navy,
    boxShadow: FLOATING_SHADOW,
  },
  passive: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: 16},
  action: {
    justifyContent: 'center',
    alignItems: 'center',
    minHeight: SIZES.drivingTouchTarget,
    minWidth: SIZES.drivingTouchTarget,
  },
}));
