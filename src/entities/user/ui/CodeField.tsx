import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {formatCode} from '@domain/accountRules';
import {FormTextField, type FormTextFieldProps} from '@/shared/forms/FormTextField';
import {FONTS} from '@/shared/theme/tokens';

export function CodeField<Values extends FieldValues, Output>({
  codeLength,
  ...props
}: FormTextFieldProps<Values, Output> & {codeLength: number}) {
  const placeholder = formatCode('·'.repeat(codeLength));
  return (
    <FormTextField
      {...props}
      autoCapitalize="characters"
      autoCorrect={false}
      placeholder={placeholder}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {fontFamily: FONTS.black, fontSize: 28, letterSpacing: 4, textAlign: 'center'},
});
