import Signature from 'lucide-react-native/icons/signature';
import {useTranslation} from 'react-i18next';
import type {QueueEntry} from '@/shared/sync/queue';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

/** The PODs that a former team has refused. */
export function RefusedPodList({entries}: {entries: QueueEntry[]}) {
  const {t} = useTranslation();
  return (
    <Card variant="list">
      {entries.map(({id, subject}) => (
        <ListRow key={id} title={t('pod.title')} subtitle={subject} leading={<IconTile icon={Signature} />} />
      ))}
      <Banner tone="warning" title={t('sync.sections.rejected')} message={t('errors.team_required')} />
    </Card>
  );
}
