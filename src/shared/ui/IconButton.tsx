import type {LucideIcon} from 'lucide-react-native';
import type {ColorName} from '@/shared/theme/palette';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `floating` is for a button over a map. */
  variant?: 'plain' | 'filled' | 'floating' | 'primary';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = SIZES.touchTarget,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], {width: size, height: size}]}>
      <Icon icon={icon} color={color ?? (variant === 'primary' ? 'onBrand' : 'textPrimary')} size={24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  plain: {},
  filled: {backgroundColor: colors.chipBackground},
  floating: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: FLOATING_SHADOW,
  },
  primary: {backgroundColor: colors.brand},
}));
