import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {useSignIn} from '../model/useSignIn';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {LanguageButton} from './LanguageButton';

export function SignInScreen() {
  const {t} = useTranslation();
  const {form, hasSessionExpired, requestEmailCode} = useSignIn();

  return (
    <AuthLayout>
      {hasSessionExpired && <Banner tone="warning" message={t('errors.unauthorized')} />}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button
        isCompact
        variant="link"
        label={t('auth.forgotPassword')}
        onPress={() => requestEmailCode('passwordReset')}
        style={styles.forgotPassword}
      />
      {form.error && <ErrorBanner error={form.error} />}
      <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="secondary"
        label={t('auth.titles.signUp')}
        onPress={() => requestEmailCode('signUp')}
      />
      <LanguageButton />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({forgotPassword: {alignSelf: 'flex-end', marginVertical: -10}});
