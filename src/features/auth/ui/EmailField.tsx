import Mail from 'lucide-react-native/icons/mail';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, type FormTextFieldProps} from '@/shared/forms/FormTextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
