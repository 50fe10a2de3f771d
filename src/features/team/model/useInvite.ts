import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useApi} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';

export const INVITE_QUERY_KEY = ['invite'];

export function useInvite() {
  const {t} = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const {sharing} = useServices();
  const {showError} = useToast();
  const {team} = useMember();

  const {data, error, refetch} = useQuery({
    queryKey: INVITE_QUERY_KEY,
    queryFn: ({signal}) => api.get('/team/invite-code', {signal}),
  });
  const rotateMutation = useMutation({
    mutationFn: () => api.post('/team/invite-code'),
    onSuccess: invite => queryClient.setQueryData(INVITE_QUERY_KEY, invite),
    onError: showError,
  });

  async function rotateCode() {
    const isConfirmed = await requestConfirmation({
      title: t('team.invite.rotateTitle'),
      message: t('team.invite.rotateMessage'),
      confirmLabel: t('team.invite.rotate'),
    });
    if (isConfirmed) rotateMutation.mutate();
  }

  function shareCode() {
    sharing
      .shareText(t('team.invite.shareMessage', {team: team.name, code: data?.inviteCode}))
      .catch(showError);
  }

  return {
    inviteCode: data?.inviteCode,
    error,
    isRotating: rotateMutation.isPending,
    reload: () => void refetch(),
    rotateCode: () => void rotateCode(),
    shareCode,
  };
}
