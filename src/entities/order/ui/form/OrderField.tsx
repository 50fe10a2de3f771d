import {useEffect, useRef, type ReactNode} from 'react';
import {useController, type FieldPathByValue, type PathValue} from 'react-hook-form';
import {View} from 'react-native';
import {TextField, type TextFieldProps} from '@/shared/forms/TextField';
import {ORDER_FIELD_NAMES, type OrderFieldName, type OrderFormValues} from '../../model/orderForm';
import {useOrderFormContext} from '../../model/useOrderForm';
import {useScrollIntoView} from './FormScrollView';

// Rules span several fields, so after a failed submit each change revalidates all of them.
const RULES = {deps: [...ORDER_FIELD_NAMES]};

export interface InputBinding<Value> {
  value: Value;
  error: string | undefined;
  isHighlighted: boolean;
  onChange: (value: Value) => void;
}

interface OrderFieldProps<Name extends OrderFieldName> {
  name: Name;
  children: (binding: InputBinding<PathValue<OrderFormValues, Name>>) => ReactNode;
}

/** Binds an input to the order form, and scrolls to it when it is the first invalid one. */
export function OrderField<Name extends OrderFieldName>({name, children}: OrderFieldProps<Name>) {
  const {control, highlightedFields, scrollTarget, clearHighlight} = useOrderFormContext();
  const {field, fieldState} = useController({control, name, rules: RULES});
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (scrollTarget.name === name && viewRef.current) scrollIntoView(viewRef.current);
  }, [name, scrollIntoView, scrollTarget]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children({
        value: field.value,
        error: fieldState.error?.message,
        isHighlighted: highlightedFields.includes(name),
        onChange: value => {
          field.onChange(value);
          clearHighlight(name);
        },
      })}
    </View>
  );
}

type TextFieldName = Extract<OrderFieldName, FieldPathByValue<OrderFormValues, string>>;

export function OrderTextField({name, ...props}: TextFieldProps & {name: TextFieldName}) {
  return (
    <OrderField name={name}>
      {({onChange, ...binding}) => <TextField {...props} {...binding} onChangeText={onChange} />}
    </OrderField>
  );
}
