import type {PropsWithChildren} from 'react';
import {Modal} from 'react-native';
import {ModalToast} from './ToastProvider';

/** Covers the navigation stack while it is mounted. `onBack` handles Android's back button. */
export function FullScreenModal({onBack, children}: PropsWithChildren<{onBack: () => void}>) {
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {children}
      <ModalToast />
    </Modal>
  );
}
