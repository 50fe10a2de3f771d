import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {Option} from '@/shared/ui/option';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField {...fieldProps} valueText={selectedOption?.label ?? null} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
