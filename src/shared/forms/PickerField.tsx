import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {Field, type FieldProps} from './Field';
import {FieldButton} from './FieldButton';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or on another screen. */
export function PickerField({
  valueText,
  placeholder = '',
  onPress,
  onClear,
  icon,
  ...fieldProps
}: PickerFieldProps) {
  const {t} = useTranslation();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={styles.value}>
        {icon && <Icon icon={icon} size={20} />}
        <Text color={valueText === null ? 'textSecondary' : 'textPrimary'} style={styles.text}>
          {valueText ?? placeholder}
        </Text>
        {!icon && !onClear && <Icon icon={ChevronDown} size={20} />}
      </Touchable>
      {onClear && valueText !== null && (
        <FieldButton icon={X} label={t('common.clearField', {field: fieldProps.label})} onPress={onClear} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingVertical: 4,
  },
  text: {flex: 1},
});
