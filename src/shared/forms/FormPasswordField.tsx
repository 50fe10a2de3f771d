import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldButton} from './FieldButton';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      icon={Lock}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <FieldButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
