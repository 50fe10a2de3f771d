import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {TONES} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onBrand', background: 'brand'},
  secondary: TONES.brand,
  danger: TONES.danger,
  /** The last step of an action that cannot be undone. */
  destructive: {foreground: 'cardBackground', background: 'danger'},
  surface: {foreground: 'brandText', background: 'cardBackground'},
  link: {foreground: 'brandText', background: null},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {foreground, background} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? {backgroundColor: colors[background]} : styles.link,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 22} />}
      <Text
        color={foreground}
        weight="bold"
        align="center"
        style={isCompact ? styles.compactLabel : styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.button,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  compact: {minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, borderRadius: RADII.input},
  link: {paddingHorizontal: 0},
  label: {fontSize: 17},
  compactLabel: {fontSize: 15},
});
