import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/apiError';
import {useIsOnline} from '@/shared/services/useIsOnline';
import type {Tone} from '@/shared/theme/palette';
import {isUserChange} from './queue';
import type {SyncState} from './syncEngine';
import {useSyncState} from './useSync';

const APPEARANCES = {
  rejected: {icon: TriangleAlert, tone: 'danger'},
  offline: {icon: CloudOff, tone: 'warning'},
  failed: {icon: CloudAlert, tone: 'warning'},
  syncing: {icon: RefreshCw, tone: 'brand'},
  synced: {icon: CloudCheck, tone: 'success'},
} satisfies Record<string, {icon: LucideIcon; tone: Tone}>;

type SyncStatus = keyof typeof APPEARANCES;

function countRejectedChanges({queue}: SyncState): number {
  return queue.filter(entry => entry.rejection).length;
}

function countWaitingChanges({queue}: SyncState): number {
  return queue.filter(entry => !entry.rejection && isUserChange(entry)).length;
}

/** A poll or an ETA report does not count as syncing, so the status does not flicker. */
function getSyncStatus(state: SyncState, isOnline: boolean): SyncStatus {
  if (countRejectedChanges(state) > 0) return 'rejected';
  if (!isOnline || hasErrorCode(state.error, 'needs_connection')) return 'offline';
  if (state.error) return 'failed';
  return state.syncedAt === null || countWaitingChanges(state) > 0 ? 'syncing' : 'synced';
}

/** Returns the state of the sync as an icon and a short label. */
export function useSyncSummary() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const status = useSyncState(state => getSyncStatus(state, isOnline));
  const rejectedCount = useSyncState(countRejectedChanges);
  const waitingCount = useSyncState(countWaitingChanges);

  function getLabel(): string {
    if (status === 'rejected') return t('sync.rejectedCount', {count: rejectedCount});
    if (status !== 'syncing' && waitingCount > 0) return t('sync.waitingCount', {count: waitingCount});
    return t(`sync.statuses.${status}`);
  }

  return {status, label: getLabel(), ...APPEARANCES[status]};
}
