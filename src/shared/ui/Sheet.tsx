import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '@/shared/services/services';
import {SheetBackground, SheetHandle} from './SheetParts';
import {Text} from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** A modal sheet that opens when it is mounted and closes when it is unmounted. It holds no text input. */
export function Sheet({title, onClose, children}: SheetProps) {
  const {system} = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => system.interceptBackButton(onClose), [system, onClose]);

  // The closing animation outlives this component. By then, onClose could close the caller's next sheet.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={title}
      stackBehavior="push"
      topInset={insets.top + 24}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView contentContainerStyle={{...styles.content, paddingBottom: 16 + insets.bottom}}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({content: {gap: 12, paddingTop: 8, paddingHorizontal: 16}});
