import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {formatCode, normalizeCode} from '@domain/accountRules';
import {EMAIL_CODE_LENGTH} from '@domain/emailCode';
import {createCodeSchema} from '@/entities/user/model/formSchemas';
import {useApi} from '@/shared/api/useApi';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useLocale} from '@/shared/i18n/useLocale';
import {useAppNavigation, type ScreenParams} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';

const codeFormSchema = z.object({code: createCodeSchema(EMAIL_CODE_LENGTH, 'email_code')});

export function useCodeEntry({purpose, email, code: linkCode = ''}: ScreenParams['CodeEntry']) {
  const {t} = useTranslation();
  const api = useApi();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const {showToast, showError} = useToast();

  const form = useRequestForm(codeFormSchema, {code: formatCode(linkCode)}, async ({code}) => {
    const {isRegistered} = await api.post('/auth/email-code/verify', {body: {email, code}});
    const lastStep = {
      name: isRegistered ? 'NewPassword' : 'NewAccount',
      params: {purpose, email, code},
    } as const;
    navigation.reset({index: 1, routes: [{name: 'SignIn'}, lastStep]});
  });

  // A complete code is submitted by itself, whether it was typed, pasted or taken from the link.
  const enteredCode = normalizeCode(useWatch({control: form.control, name: 'code'}));
  const submitForm = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (enteredCode.length === EMAIL_CODE_LENGTH) submitForm();
  }, [enteredCode]);

  const resendMutation = useMutation({
    mutationFn: () => api.post('/auth/email-code', {body: {email, purpose, locale}}),
    onSuccess: () => showToast({message: t('auth.codeStep.resent')}),
    onError: showError,
  });

  return {form, isResending: resendMutation.isPending, resendCode: () => resendMutation.mutate()};
}
