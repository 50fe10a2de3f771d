import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {useTheme} from '@/shared/theme/theme';

/** A page in a viewfinder, and the order card that results from it. */
export function DocumentDrawing() {
  const {colors} = useTheme();
  const scale = useIsShortWindow() ? 0.7 : 1;
  const card = {fill: colors.cardBackground, stroke: colors.border, strokeWidth: 1.5};
  return (
    <View aria-hidden>
      <Svg width={240 * scale} height={160 * scale} viewBox="0 0 240 160" fill="none">
        <Circle cx={116} cy={80} r={80} fill={colors.brandBackground} />
        <G strokeLinecap="round" strokeWidth={4}>
          <Rect {...card} x={44} y={18} width={92} height={124} rx={8} />
          <Path d="M58 35h30" stroke={colors.textPrimary} strokeWidth={6} />
          <Path d="M58 53h24m-24 9h18M98 53h24m-24 9h16" stroke={colors.brandText} />
          <Path d="M58 92h64m-64 10h52" stroke={colors.inputBorder} opacity={0.5} />
          <Path
            d="M57 116v14m4-14v14m2-14v14m5-14v14m5-14v14m2-14v14m4-14v14m6-14v14m2-14v14m4-14v14"
            stroke={colors.textPrimary}
            strokeWidth={2}
            strokeLinecap="butt"
          />
          <Path
            d="M32 30V18Q32 6 44 6h12m68 0h12q12 0 12 12v12m0 100v12q0 12-12 12h-12m-68 0H44q-12 0-12-12v-12"
            stroke={colors.brand}
          />
          <Path d="M26 77h128" stroke={colors.accent} />
          <Rect {...card} x={128} y={50} width={94} height={72} rx={14} />
          <Path d="M142 66h44" stroke={colors.textPrimary} strokeWidth={6} />
          <Path d="M144 88v14" stroke={colors.inputBorder} strokeWidth={2} strokeDasharray="1 4" />
          <Rect x={139} y={79} width={10} height={10} rx={3} fill={colors.textPrimary} />
          <Circle cx={144} cy={105} r={5} fill={colors.brand} />
          <Path d="M158 84h48m-48 21h36" stroke={colors.inputBorder} opacity={0.5} />
          <Circle cx={218} cy={53} r={14} fill={colors.brand} />
          <Path d="m212 53 4.5 4.5 7.5-8.5" stroke={colors.onBrand} strokeWidth={3} strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}
