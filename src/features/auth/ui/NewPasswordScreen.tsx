import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '@/entities/user/ui/NewPasswordField';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Banner} from '@/shared/ui/Banner';
import {useNewPassword} from '../model/useNewPassword';
import {StepScreen} from './StepScreen';

export function NewPasswordScreen({route: {params}}: ScreenProps<'NewPassword'>) {
  const {t} = useTranslation();
  const form = useNewPassword(params);
  return (
    <StepScreen
      purpose="passwordReset"
      stepNumber={3}
      icon={KeyRound}
      heading={t('auth.passwordStep.title')}
      message={t('account.otherPhonesNote')}
      form={form}
      submitLabel={t('auth.passwordStep.action')}>
      {params.purpose === 'signUp' && (
        <Banner tone="brand" message={t('auth.passwordStep.alreadyRegistered')} />
      )}
      <NewPasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
