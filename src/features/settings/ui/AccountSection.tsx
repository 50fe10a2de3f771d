import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {Avatar} from '@/entities/user/ui/Avatar';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {SectionCard} from '@/shared/ui/SectionCard';

export function AccountSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {user, isReadOnly} = useMember();
  return (
    <SectionCard title={t('account.title')}>
      <ListRow
        title={user.displayName}
        subtitle={user.email}
        leading={<Avatar name={user.displayName} />}
        onPress={isReadOnly ? undefined : () => navigation.navigate('UserName')}
      />
      <Divider />
      <ListRow
        title={t('account.changePassword')}
        leading={<IconTile icon={KeyRound} />}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Divider />
      <ListRow
        title={t('account.delete.action')}
        leading={<IconTile icon={Trash} tone="danger" />}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SectionCard>
  );
}
