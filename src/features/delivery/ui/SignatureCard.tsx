import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Button} from '@/shared/ui/Button';
import {SectionCard} from '@/shared/ui/SectionCard';
import {useSignaturePad} from '../model/useSignaturePad';
import {SignaturePanel} from './SignaturePanel';

interface SignatureCardProps {
  onChange: (path: string | null) => void;
  /** The signer's name. */
  children: ReactNode;
}

export function SignatureCard({onChange, children}: SignatureCardProps) {
  const {t} = useTranslation();
  const {gesture, path, clearStrokes, handleLayout} = useSignaturePad(onChange);
  return (
    <SectionCard
      title={t('pod.signature')}
      trailing={
        path !== '' && (
          <Button
            isCompact
            variant="link"
            label={t('pod.clear')}
            onPress={clearStrokes}
            style={styles.clearButton}
          />
        )
      }>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('pod.signaturePad')}
          collapsable={false}
          onLayout={handleLayout}>
          <SignaturePanel path={path} />
        </View>
      </GestureDetector>
      {children}
    </SectionCard>
  );
}

// The button must not change the height of the title row, or the pad would move under the first stroke.
const styles = StyleSheet.create({clearButton: {marginVertical: -12}});
