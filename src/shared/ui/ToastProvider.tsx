import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, RADII, SIZES} from '@/shared/theme/tokens';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

interface Toaster {
  showToast: (toast: Toast) => void;
  showError: (error: unknown) => void;
}

export const TOAST_DURATION_MS = 6000;
// Clears a screen's footer and the bottom bar.
const BOTTOM_OFFSET = 92;

const [ContextProvider, useToast] = createRequiredContext<Toaster>('Toast');
export {useToast};

export function ToastProvider({children}: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const [toast, setToast] = useState<Toast | null>(null);

  const toaster = useMemo<Toaster>(
    () => ({showToast: setToast, showError: error => setToast({message: getErrorMessage(error)})}),
    [getErrorMessage],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ContextProvider value={toaster}>
      {children}
      {toast && (
        <Row
          role="status"
          gap={16}
          style={[styles.toast, !toast.action && styles.passive, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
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
    </ContextProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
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
