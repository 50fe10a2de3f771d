import {ScrollView, StyleSheet} from 'react-native';
import {useTheme} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import type {Option} from './option';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SURFACES = {
  screen: {
    selected: {foreground: 'onBrand', background: 'brand'},
    unselected: {foreground: 'textPrimary', background: 'chipBackground'},
  },
  header: {
    selected: {foreground: 'headerBackground', background: 'onBrand'},
    unselected: {foreground: 'onBrand', background: 'headerChipBackground'},
  },
} as const;

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  surface?: keyof typeof SURFACES;
}

/** A single choice in one row that scrolls to the edges of a parent with a padding of 16. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  surface = 'screen',
}: ChoiceChipsProps<Value>) {
  const {colors} = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        const {foreground, background} = SURFACES[surface][isSelected ? 'selected' : 'unselected'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, {backgroundColor: colors[background]}]}>
            <Text variant="secondary" weight="bold" color={foreground}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -16},
  content: {gap: 8, paddingHorizontal: 16},
  chip: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
  },
});
