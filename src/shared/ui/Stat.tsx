import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** A figure above its label. Several share the width of a wrapping `Row`. */
export function Stat({value, label}: {value: string; label: string}) {
  return (
    <View accessible style={styles.stat}>
      <Text variant="heading">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({stat: {flexGrow: 1, flexShrink: 1}});
