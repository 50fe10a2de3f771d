import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useApplyAccount} from '@/entities/user/model/useApplyAccount';
import {useApi} from '@/shared/api/useApi';
import {useSyncEngine} from '@/shared/sync/useSync';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';

export function useLeaveTeam() {
  const {t} = useTranslation();
  const api = useApi();
  const applyAccount = useApplyAccount();
  const syncEngine = useSyncEngine();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const {user, team} = useMember();

  const {mutate, isPending} = useMutation({
    async mutationFn() {
      // A former member can upload only proof, so queued edits are sent first.
      await syncEngine.synchronize();
      const {error} = syncEngine.store.getState();
      if (error) return showError(error);
      await api.delete('/team/membership');
      await applyAccount({user: {...user, teamId: null}, team: null});
    },
    onError: showError,
  });

  async function leaveTeam() {
    const isConfirmed = await requestConfirmation({
      title: t('team.leave.title', {team: team.name}),
      message: t('team.leave.message'),
      confirmLabel: t('team.leave.action'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return {isLeaving: isPending, leaveTeam: () => void leaveTeam()};
}
