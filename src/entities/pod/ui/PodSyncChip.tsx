import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import type {Pod} from '@domain/pod';
import {Chip} from '@/shared/ui/Chip';
import {usePodSyncState} from '../model/usePods';

export function PodSyncChip({pod}: {pod: Pod}) {
  const {t} = useTranslation();
  const {isSynced} = usePodSyncState(pod);
  if (isSynced) return <Chip icon={CloudCheck} label={t('sync.statuses.synced')} />;
  return <Chip tone="warning" icon={CloudUpload} label={t('pod.unsynced')} />;
}
