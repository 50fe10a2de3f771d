import {skipToken, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@domain/time';
import {FORMER_TEAMS_QUERY_KEY} from '@/entities/user/model/localData';
import {useSession} from '@/entities/user/model/useSession';
import {useServices} from '@/shared/services/services';
import type {QueueEntry} from '@/shared/sync/queue';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {closeFormerTeams} from './closeFormerTeams';
import {RefusedPodList} from './RefusedPodList';

/** Runs `closeFormerTeams` when the user or the team changes, and repeats it until no upload remains. */
export function useFormerTeamCleanup(): void {
  const {t} = useTranslation();
  const services = useServices();
  const {session} = useSession();
  const requestConfirmation = useConfirm();

  function confirmDiscard(refusedPods: QueueEntry[]): Promise<boolean> {
    return requestConfirmation({
      title: t('sync.discard.title'),
      details: <RefusedPodList entries={refusedPods} />,
      message: t('sync.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
  }

  useQuery({
    queryKey: FORMER_TEAMS_QUERY_KEY,
    queryFn: session ? ({signal}) => closeFormerTeams(services, session, signal, confirmDiscard) : skipToken,
    staleTime: query => (query.state.data === 0 ? Infinity : 0),
    refetchInterval: query => (query.state.data === 0 ? false : MINUTE_MS),
  });
}
