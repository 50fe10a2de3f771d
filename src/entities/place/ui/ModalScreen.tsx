import type {ComponentProps} from 'react';
import {Modal} from 'react-native';
import {Screen} from '@/shared/ui/Screen';

/** A `Screen` above the navigation stack. It opens when it is mounted. */
export function ModalScreen(props: ComponentProps<typeof Screen> & {onBack: () => void}) {
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={props.onBack}>
      <Screen {...props} />
    </Modal>
  );
}
