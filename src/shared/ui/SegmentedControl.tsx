import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Row} from './Layout';
import type {Option} from './option';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} gap={0} align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onBrand' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            {option.icon && <Icon icon={option.icon} color={color} size={20} />}
            <Text variant="secondary" weight="bold" align="center" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {padding: 4, borderRadius: RADII.button, backgroundColor: colors.chipBackground},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: SIZES.touchTarget,
    minWidth: '24%',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: RADII.input,
  },
  selectedSegment: {backgroundColor: colors.brand},
}));
