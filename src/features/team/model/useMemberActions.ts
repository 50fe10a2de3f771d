import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ACCOUNT_QUERY_KEY} from '@/entities/user/model/useAccountRefresh';
import {TEAM_MEMBERS_QUERY_KEY} from '@/entities/user/model/useTeamMembers';
import type {Schemas} from '@/shared/api/types';
import {useApi} from '@/shared/api/useApi';
import {useSyncEngine} from '@/shared/sync/useSync';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';
import {INVITE_QUERY_KEY} from './useInvite';

export type TeamMember = Schemas['TeamMember'];
export type MemberActions = ReturnType<typeof useMemberActions>;

export const ASSIGNABLE_ROLES = ['driver', 'dispatcher'] as const;

export function useMemberActions() {
  const {t} = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const syncEngine = useSyncEngine();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();

  const {mutate, isPending, variables} = useMutation({
    mutationFn: (change: {userId: string; sendRequest: () => Promise<void>}) => change.sendRequest(),
    onError: showError,
    async onSuccess() {
      // A removal unassigns routes.
      void syncEngine.synchronize();
      const queryKeys = [ACCOUNT_QUERY_KEY, TEAM_MEMBERS_QUERY_KEY, INVITE_QUERY_KEY];
      await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({queryKey})));
    },
  });

  async function confirmChange(
    action: 'transfer' | 'remove',
    member: TeamMember,
    sendRequest: () => Promise<void>,
  ) {
    const isConfirmed = await requestConfirmation({
      title: t(`team.${action}.title`, {name: member.displayName}),
      message: t(`team.${action}.message`),
      confirmLabel: t(`team.${action}.action`),
      isDestructive: action === 'remove',
    });
    if (isConfirmed) mutate({userId: member.id, sendRequest});
  }

  return {
    pendingUserId: isPending ? variables.userId : null,
    setRole: ({id: userId}: TeamMember, role: (typeof ASSIGNABLE_ROLES)[number]) =>
      mutate({
        userId,
        sendRequest: () => api.put('/team/members/{userId}/role', {path: {userId}, body: {role}}),
      }),
    transferOwnership: (member: TeamMember) =>
      void confirmChange('transfer', member, () => api.put('/team/owner', {body: {userId: member.id}})),
    removeMember: (member: TeamMember) =>
      void confirmChange('remove', member, () =>
        api.delete('/team/members/{userId}', {path: {userId: member.id}}),
      ),
  };
}
