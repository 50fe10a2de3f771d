import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import {SelectField, type SelectFieldProps} from './SelectField';

interface FormSelectFieldProps<Values extends FieldValues, Output, Value> extends Omit<
  SelectFieldProps<Value>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, NoInfer<Value> | null>;
  onChange?: (value: Value) => void;
}

/** A `SelectField` bound to one value of a form. */
export function FormSelectField<Values extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  onChange,
  ...props
}: FormSelectFieldProps<Values, Output, Value>) {
  const {field, fieldState} = useController({control, name});

  function selectValue(value: Value) {
    field.onChange(value);
    field.onBlur();
    onChange?.(value);
  }

  return (
    <SelectField<Value>
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={selectValue}
    />
  );
}
