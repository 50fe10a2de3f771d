import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {SectionCard} from '@/shared/ui/SectionCard';
import {ExportRow} from './ExportRow';

export function TeamDataSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {team, isReadOnly} = useMember();
  return (
    <SectionCard title={t('team.data')}>
      <ListRow
        title={t('team.name')}
        subtitle={team.name}
        leading={<IconTile icon={Pencil} />}
        onPress={isReadOnly ? undefined : () => navigation.navigate('TeamName')}
      />
      <Divider />
      <ExportRow />
      <Divider />
      <ListRow
        title={t('team.delete.action')}
        leading={<IconTile icon={Trash} tone="danger" />}
        onPress={() => navigation.navigate('DeleteTeam')}
      />
    </SectionCard>
  );
}
