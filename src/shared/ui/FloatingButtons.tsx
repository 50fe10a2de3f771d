import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {SIZES} from '@/shared/theme/tokens';
import {Row} from './Layout';
import {useToast} from './ToastProvider';

/** Floats its buttons over the bottom of a list, and keeps toasts above them. */
export function FloatingButtons({children}: PropsWithChildren) {
  const {raiseToasts} = useToast();
  useFocusEffect(useCallback(() => raiseToasts(SIZES.button), [raiseToasts]));
  return (
    <Row gap={10} style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({row: {position: 'absolute', right: 16, bottom: 16}});
