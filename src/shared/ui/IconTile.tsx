import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Icon} from './Icon';

export function IconTile({icon, tone = 'brand'}: {icon: LucideIcon; tone?: Tone}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input},
});
