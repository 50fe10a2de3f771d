import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

export function Column({gap, align, justify, grow, style, ...props}: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        {rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify},
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({gap = 8, align = 'center', wrap, style, ...props}: LayoutProps & {wrap?: boolean}) {
  return <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}, wrap: {flexWrap: 'wrap'}, grow: {flex: 1}});
