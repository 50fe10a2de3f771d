import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MIN_PASSWORD_LENGTH} from '@domain/accountRules';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import type {FormTextFieldProps} from '@/shared/forms/FormTextField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const {t} = useTranslation();
  return (
    <FormPasswordField
      hint={t('validation.too_short', {min: MIN_PASSWORD_LENGTH})}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
