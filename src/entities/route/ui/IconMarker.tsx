import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';

/** Marks an unnumbered row of a stop list, such as the start or a break. */
export function IconMarker({icon, tone}: {icon: LucideIcon; tone: Tone}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.marker, {backgroundColor: colors[TONES[tone].background]}]}>
      <Icon icon={icon} color={TONES[tone].foreground} size={16} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({marker: {padding: 6, borderRadius: RADII.pill}});
