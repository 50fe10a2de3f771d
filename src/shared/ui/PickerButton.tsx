import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PickerButtonProps {
  /** Read by screen readers only. */
  label: string;
  valueText: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

/** A compact control that shows a choice and opens its picker. Several share the width of a wrapping `Row`. */
export function PickerButton({label, valueText, icon, tone = 'neutral', onPress}: PickerButtonProps) {
  const {colors} = useTheme();
  const color = tone === 'neutral' ? 'textPrimary' : TONES[tone].foreground;
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[TONES[tone].background]}]}>
      <Icon icon={icon} color={color} size={20} />
      <Text variant="secondary" weight="bold" color={color} style={styles.value}>
        {valueText}
      </Text>
      <Icon icon={ChevronDown} color={color} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.input,
  },
  value: {flexGrow: 1},
});
