import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useNow} from '@/shared/lib/useNow';
import {useServices} from '@/shared/services/services';
import {isUserChange} from '@/shared/sync/queue';
import {useSyncEngine, useSyncState} from '@/shared/sync/useSync';
import {useSyncSummary} from '@/shared/sync/useSyncSummary';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';

export function useSyncStatus() {
  const {t} = useTranslation();
  const {system} = useServices();
  const {formatUpcomingTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const now = useNow();
  const engine = useSyncEngine();
  const {status, icon, tone} = useSyncSummary();
  const {queue, syncedAt, error} = useSyncState(state => state);
  const manualSync = useMutation({mutationFn: engine.synchronize});

  const formatTime = (instant: string) => formatUpcomingTime(instant, system.getTimeZone(), now);
  const changes = queue.filter(isUserChange);

  async function discardEntry(entryId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.discardEntry(entryId);
  }

  return {
    summary: {
      icon,
      tone,
      title: t(`sync.headings.${status}`),
      message: status === 'failed' ? getErrorMessage(error) : t(`sync.messages.${status}`),
      syncedText: syncedAt ? t('sync.lastSynced', {time: formatTime(syncedAt)}) : t('sync.neverSynced'),
    },
    /** Rejected entries first. */
    entries: [...changes.filter(entry => entry.rejection), ...changes.filter(entry => !entry.rejection)],
    formatTime,
    isSyncing: manualSync.isPending,
    synchronize: () => manualSync.mutate(),
    retryEntry: (entryId: string) => void engine.retryEntry(entryId).catch(showError),
    discardEntry: (entryId: string) => void discardEntry(entryId).catch(showError),
  };
}
