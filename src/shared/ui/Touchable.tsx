import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and a pressed and a disabled appearance. */
export function Touchable({style, disabled, role = 'button', ...props}: TouchableProps) {
  // Dimming a busy control would hide its spinner.
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}, disabled: {opacity: 0.5}});
