import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {useTheme} from '@/shared/theme/theme';
import {Icon} from './Icon';

/** A road through hills, beside a sign that shows `icon`. */
export function Illustration({icon, isWarning}: {icon: LucideIcon; isWarning?: boolean}) {
  const {colors} = useTheme();
  const scale = useIsShortWindow() ? 0.7 : 1;
  return (
    <View aria-hidden>
      <Svg width={240 * scale} height={160 * scale} viewBox="0 0 240 160">
        <Path d="M14 150a106 118 0 0 1 212 0z" fill={colors.brandBackground} />
        <Circle cx={70} cy={74} r={12} fill={colors.accent} />
        <Path
          d="M14 150c0-9 1-17 3-25l31-31 24 20 34-32 46 40 30-18 42 24c1 7 2 14 2 22z"
          fill={colors.brand}
          opacity={0.16}
        />
        <Path
          d="M52 150c22-14 58-17 58-26 0-5-12-6-10-12h6c2 5 30 4 32 14 1 8-8 15-10 24z"
          fill={colors.navy}
        />
        <Path
          d="M91 149c12-10 34-15 33-24-1-6-16-7-20-12"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="7 6"
          fill="none"
        />
        <Rect x={171} y={76} width={6} height={74} fill={colors.inputBorder} />
        <Rect x={140} y={14} width={68} height={68} rx={16} fill={isWarning ? colors.accent : colors.brand} />
        <Rect
          x={145}
          y={19}
          width={58}
          height={58}
          rx={12}
          fill="none"
          stroke={isWarning ? colors.hazmatText : colors.onBrand}
          strokeWidth={2}
        />
        <Rect x={2} y={149} width={236} height={4} rx={2} fill={colors.border} />
      </Svg>
      <View style={[styles.icon, {left: 158 * scale, top: 32 * scale}]}>
        <Icon icon={icon} color={isWarning ? 'hazmatText' : 'onBrand'} size={32 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({icon: {position: 'absolute'}});
