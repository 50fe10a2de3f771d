import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Arranges tiles in three columns. */
export function PhotoGrid({children}: {children: ReactNode}) {
  return (
    <View style={styles.grid}>
      {Children.map(children, tile => tile && <View style={styles.cell}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -5},
  cell: {width: '33.33%', aspectRatio: 1.15, padding: 5},
});
