import {useCallback, useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {ToastOverlay, type Toast} from './ToastOverlay';

interface Toaster {
  showToast: (toast: Toast) => void;
  showError: (error: unknown) => void;
  /** Moves toasts up by `height` until the returned function is called. */
  raiseToasts: (height: number) => () => void;
}

interface ToastState {
  toast: Toast | null;
  hideToast: () => void;
  /** Hides the provider's own overlay until the returned function is called. */
  registerModal: () => () => void;
}

const TOAST_DURATION_MS = 6000;

const [ToasterProvider, useToast] = createRequiredContext<Toaster>('Toast');
const [ToastStateProvider, useToastState] = createRequiredContext<ToastState>('ToastState');
export {useToast};

export function ToastProvider({children}: PropsWithChildren) {
  const getErrorMessage = useErrorMessage();
  const [toast, setToast] = useState<Toast | null>(null);
  const [modalCount, setModalCount] = useState(0);
  const [clearance, setClearance] = useState(0);
  const hideToast = () => setToast(null);

  const raiseToasts = useCallback((height: number) => {
    setClearance(total => total + height);
    return () => setClearance(total => total - height);
  }, []);

  const toaster = useMemo<Toaster>(
    () => ({
      showToast: setToast,
      showError: error => setToast({message: getErrorMessage(error)}),
      raiseToasts,
    }),
    [getErrorMessage, raiseToasts],
  );

  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToasterProvider value={toaster}>
      <ToastStateProvider value={{toast, hideToast, registerModal}}>{children}</ToastStateProvider>
      <ToastOverlay toast={modalCount === 0 ? toast : null} clearance={clearance} onHide={hideToast} />
    </ToasterProvider>
  );
}

/** Shows the toast inside a native `Modal`, which covers the provider's own overlay. */
export function ModalToast() {
  const {toast, hideToast, registerModal} = useToastState();
  useEffect(() => registerModal(), [registerModal]);
  return <ToastOverlay toast={toast} onHide={hideToast} />;
}
