import {z} from 'zod';
import {validateName, validatePassword} from '@domain/accountRules';
import type {EmailCode} from '@domain/emailCode';
import {createRefinement} from '@domain/validation';
import {useApi} from '@/shared/api/useApi';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useLocale} from '@/shared/i18n/useLocale';
import {useOpenSession} from './useOpenSession';

const accountFormSchema = z
  .object({name: z.string().trim(), password: z.string()})
  .superRefine(createRefinement(validateName))
  .superRefine(createRefinement(validatePassword));

export function useNewAccount({email, code}: EmailCode) {
  const api = useApi();
  const locale = useLocale();
  const openSession = useOpenSession();
  return useRequestForm(accountFormSchema, {name: '', password: ''}, async fields =>
    openSession(await api.post('/auth/sign-up', {body: {...fields, email, code, locale}})),
  );
}
