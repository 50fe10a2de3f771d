import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {width: 52, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.inputBorder},
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.brand},
  thumb: {width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onBrand},
}));
