import {useMutation} from '@tanstack/react-query';
import {z} from 'zod';
import {useSession} from '@/entities/user/model/useSession';
import {useApi} from '@/shared/api/useApi';
import {useValidatedForm} from '@/shared/forms/useValidatedForm';

const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'required')
    .pipe(z.email({pattern: z.regexes.html5Email, error: 'email'})),
  password: z.string().min(1, 'required'),
});

export function useSignIn() {
  const api = useApi();
  const {isTokenRejected, startSession} = useSession();
  const form = useValidatedForm(credentialsSchema, {email: '', password: ''});

  const mutation = useMutation({
    mutationFn: async (body: z.output<typeof credentialsSchema>) =>
      startSession(await api.post('/auth/sign-in', {body})),
  });
  const submitForm = form.handleSubmit(credentials => mutation.mutate(credentials));

  return {
    control: form.control,
    isSubmitting: mutation.isPending,
    error: mutation.error,
    hasSessionExpired: isTokenRejected && mutation.isIdle,
    focusPassword: () => form.setFocus('password'),
    signIn: () => void submitForm(),
  };
}
