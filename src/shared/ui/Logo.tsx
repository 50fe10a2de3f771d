import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '@/shared/theme/theme';

export function Logo({size = 72}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={colors.routeLine} />
      <Path
        d="M16 56V34a20 20 0 0 1 40 0v22"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Path d="M36 28l12 29-12-6-12 6z" fill={colors.accent} />
    </Svg>
  );
}
