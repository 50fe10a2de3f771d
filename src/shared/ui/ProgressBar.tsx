import {View} from 'react-native';
import type {ColorName} from '@/shared/theme/palette';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({label, fraction, color = 'brand'}: ProgressBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 8, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.chipBackground},
  fill: {height: '100%', borderRadius: RADII.pill},
}));
