import {useCallback, useRef, type PropsWithChildren} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';

// Keeps the heading above a section's first field visible.
const SCROLL_MARGIN = 72;

const [ScrollIntoViewProvider, useScrollIntoView] =
  createRequiredContext<(view: View) => void>('ScrollIntoView');
export {useScrollIntoView};

export function FormScrollView({children}: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback((view: View) => {
    if (!contentRef.current) return;
    Keyboard.dismiss();
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({y: Math.max(0, top - SCROLL_MARGIN)}),
    );
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewProvider value={scrollIntoView}>{children}</ScrollIntoViewProvider>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: 12, padding: 16}});
