import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {EMAIL_CODE_LENGTH} from '@domain/emailCode';
import {CodeField} from '@/entities/user/ui/CodeField';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {useCodeEntry} from '../model/useCodeEntry';
import {StepScreen} from './StepScreen';

export function CodeEntryScreen({route: {params}}: ScreenProps<'CodeEntry'>) {
  const {t} = useTranslation();
  const {form, isResending, resendCode} = useCodeEntry(params);
  return (
    <StepScreen
      purpose={params.purpose}
      stepNumber={2}
      icon={MailCheck}
      heading={t('auth.codeStep.title')}
      message={t('auth.codeStep.message', {email: params.email})}
      form={form}
      submitLabel={t('auth.codeStep.action')}>
      <CodeField
        autoFocus={!params.code}
        control={form.control}
        name="code"
        label={t('auth.codeStep.code')}
        codeLength={EMAIL_CODE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submitForm}
      />
      <Button
        isCompact
        variant="link"
        label={t('auth.codeStep.resend')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </StepScreen>
  );
}
