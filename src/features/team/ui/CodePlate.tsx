import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {formatCode} from '@domain/accountRules';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';

export const PLATE_HEIGHT = 68;

const STAR_COUNT = 12;
const STAR_ANGLES = Array.from({length: STAR_COUNT}, (_value, index) => (index / STAR_COUNT) * 2 * Math.PI);

/** Draws `code` as a European number plate. */
export function CodePlate({code}: {code: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.plate}>
      <View aria-hidden style={styles.band}>
        <Svg width={26} height={26} viewBox="-13 -13 26 26">
          {STAR_ANGLES.map(angle => (
            <Circle
              key={angle}
              cx={11 * Math.sin(angle)}
              cy={11 * Math.cos(angle)}
              r={1.6}
              fill={colors.accent}
            />
          ))}
        </Svg>
      </View>
      <Text selectable variant="figure" align="center" allowFontScaling={false} style={styles.code}>
        {formatCode(code)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: PLATE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADII.input,
    borderColor: colors.textPrimary,
  },
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    width: 40,
    backgroundColor: colors.brand,
  },
  code: {flex: 1, fontSize: 32, lineHeight: 40, letterSpacing: 2},
}));
