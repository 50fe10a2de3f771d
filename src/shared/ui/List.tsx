import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A virtualised list with the spacing of a screen. Use it in a `Screen` with `isScrollable={false}`. */
export function List<Item>({contentContainerStyle, ...props}: FlatListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, {paddingBottom: 16 + insets.bottom}, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: 12, padding: 16}});
