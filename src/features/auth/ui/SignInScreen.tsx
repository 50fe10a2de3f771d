import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {useSignIn} from '../model/useSignIn';
import {AuthLayout} from './AuthLayout';

export function SignInScreen() {
  const {t} = useTranslation();
  const {control, isSubmitting, error, hasSessionExpired, focusPassword, signIn} = useSignIn();

  return (
    <AuthLayout>
      {hasSessionExpired && <Banner tone="warning" message={t('errors.unauthorized')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={focusPassword}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={signIn}
      />
      {error && <ErrorBanner error={error} />}
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={signIn} />
    </AuthLayout>
  );
}
