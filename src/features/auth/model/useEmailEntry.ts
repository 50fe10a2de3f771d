import {z} from 'zod';
import {useApi} from '@/shared/api/useApi';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useLocale} from '@/shared/i18n/useLocale';
import {useAppNavigation, type ScreenParams} from '@/shared/navigation/screenParams';
import {emailSchema} from './emailSchema';

const emailFormSchema = z.object({email: emailSchema});

export function useEmailEntry({purpose, email: initialEmail}: ScreenParams['EmailEntry']) {
  const api = useApi();
  const navigation = useAppNavigation();
  const locale = useLocale();

  return useRequestForm(emailFormSchema, {email: initialEmail}, async ({email}) => {
    await api.post('/auth/email-code', {body: {email, purpose, locale}});
    navigation.navigate('CodeEntry', {purpose, email});
  });
}
