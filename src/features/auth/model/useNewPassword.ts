import {z} from 'zod';
import {validatePassword} from '@domain/accountRules';
import type {EmailCode} from '@domain/emailCode';
import {createRefinement} from '@domain/validation';
import {useApi} from '@/shared/api/useApi';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useOpenSession} from './useOpenSession';

const passwordFormSchema = z.object({password: z.string()}).superRefine(createRefinement(validatePassword));

export function useNewPassword({email, code}: EmailCode) {
  const api = useApi();
  const openSession = useOpenSession();
  return useRequestForm(passwordFormSchema, {password: ''}, async ({password}) =>
    openSession(await api.post('/auth/password-reset', {body: {email, code, password}})),
  );
}
