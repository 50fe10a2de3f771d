import {useTranslation} from 'react-i18next';
import {useApi} from '@/shared/api/useApi';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';
import {useSession} from './useSession';

export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const api = useApi();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const {endSession} = useSession();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('user.signOut.title'),
      message: t('user.signOut.message'),
      confirmLabel: t('user.signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Signing out must work offline. If revocation fails, the phone's only copy of the token is still deleted.
    await Promise.allSettled([api.post('/auth/sign-out'), endSession().catch(showError)]);
  };
}
