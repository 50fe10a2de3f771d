import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row} from '@/shared/ui/Layout';

const MIN_FIELD_WIDTH = 128;

/** Sets fields side by side in equal widths, and below each other when large text leaves no room. */
export function FieldRow({children}: PropsWithChildren) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row wrap gap={12} align="flex-start">
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {flexGrow: 1}});
