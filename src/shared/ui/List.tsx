import {FlatList, StyleSheet, View, type FlatListProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

// A separator is part of its cell, but `gap` is not. If the end of the render window falls between two cells,
// FlatList mounts all remaining rows.
function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list with the spacing of a screen. Use it in a `Screen` with `isScrollable={false}`. */
export function List<Item>({contentContainerStyle, ...props}: FlatListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.header}
      {...props}
      contentContainerStyle={[styles.content, {paddingBottom: 16 + insets.bottom}, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: 16},
  header: {marginBottom: 12},
  separator: {height: 12, pointerEvents: 'none'},
});
