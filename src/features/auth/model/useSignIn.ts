import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {EmailCodePurpose} from '@domain/emailCode';
import {existingPasswordSchema} from '@/entities/user/model/formSchemas';
import {useSession} from '@/entities/user/model/useSession';
import {useApi} from '@/shared/api/useApi';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {emailSchema} from './emailSchema';
import {useOpenSession} from './useOpenSession';

const credentialsSchema = z.object({email: emailSchema, password: existingPasswordSchema});

export function useSignIn() {
  const api = useApi();
  const navigation = useAppNavigation();
  const {isTokenRejected} = useSession();
  const openSession = useOpenSession();
  const form = useRequestForm(credentialsSchema, {email: '', password: ''}, async body =>
    openSession(await api.post('/auth/sign-in', {body})),
  );
  const email = useWatch({control: form.control, name: 'email'});

  return {
    form,
    hasSessionExpired: isTokenRejected && !form.error,
    requestEmailCode: (purpose: EmailCodePurpose) => navigation.navigate('EmailEntry', {purpose, email}),
  };
}
