import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@/shared/theme/palette';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';

interface ViewfinderProps {
  hint: string;
  shape: 'label' | 'page';
  color?: ColorName;
}

const CORNER_POSITIONS = [
  {top: 0, left: 0},
  {top: 0, right: 0},
  {bottom: 0, right: 0},
  {bottom: 0, left: 0},
];

/** Dims the camera view around a frame. */
export function Viewfinder({hint, shape, color = 'onBrand'}: ViewfinderProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.frame, styles[shape]]}>
        {CORNER_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[
              styles.corner,
              position,
              {borderColor: colors[color], transform: [{rotate: `${index * 90}deg`}]},
            ]}
          />
        ))}
      </View>
      <Text weight="medium" color="onBrand" align="center">
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
    paddingBottom: RADII.sheet + 12,
    pointerEvents: 'none',
  },
  frame: {flex: 1, width: '100%', borderRadius: RADII.button, boxShadow: `0 0 0 1000px ${colors.backdrop}99`},
  label: {maxWidth: 360, maxHeight: 200},
  page: {maxWidth: 480},
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.button,
  },
}));
