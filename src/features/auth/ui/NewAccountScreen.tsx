import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '@/entities/user/ui/NewPasswordField';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Banner} from '@/shared/ui/Banner';
import {useNewAccount} from '../model/useNewAccount';
import {StepScreen} from './StepScreen';

export function NewAccountScreen({route: {params}}: ScreenProps<'NewAccount'>) {
  const {t} = useTranslation();
  const form = useNewAccount(params);
  return (
    <StepScreen
      purpose="signUp"
      stepNumber={3}
      icon={UserRound}
      heading={t('auth.profileStep.title')}
      message={t('auth.profileStep.message')}
      form={form}
      submitLabel={t('auth.titles.signUp')}>
      {params.purpose === 'passwordReset' && (
        <Banner tone="brand" message={t('auth.profileStep.notRegistered')} />
      )}
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
