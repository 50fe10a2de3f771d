import {skipToken, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@domain/time';
import {FORMER_TEAMS_QUERY_KEY} from '@/entities/user/model/localData';
import {useSession} from '@/entities/user/model/useSession';
import {joinParts} from '@/shared/i18n/joinParts';
import {useServices} from '@/shared/services/services';
import type {QueueEntry} from '@/shared/sync/queue';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {closeFormerTeams} from './closeFormerTeams';

/** Runs `closeFormerTeams` when the user or the team changes, and repeats it until no upload remains. */
export function useFormerTeamCleanup(): void {
  const {t} = useTranslation();
  const services = useServices();
  const {session} = useSession();
  const requestConfirmation = useConfirm();

  function confirmDiscard(refusedPods: QueueEntry[]): Promise<boolean> {
    const podLines = refusedPods.map(({subject}) =>
      joinParts(t('sync.changes.recordPod'), subject, t('sync.sections.rejected')),
    );
    return requestConfirmation({
      title: t('sync.discard.title'),
      message: [podLines.join('\n'), t('sync.discard.message')].join('\n\n'),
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
