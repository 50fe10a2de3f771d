import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

interface ChipProps {
  label: string;
  /** `hazmat` draws the rectangular orange plate. */
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({label, tone = 'neutral', icon}: ChipProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row
      gap={4}
      style={[styles.chip, tone === 'hazmat' && styles.plate, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={15} strokeWidth={2.25} />}
      <Text variant="caption" weight="bold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.button},
  plate: {borderRadius: 6},
});
