import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {ColorName} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({icon: Glyph, color = 'textSecondary', size = 22, strokeWidth = 2}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
