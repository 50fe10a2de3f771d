import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useSignOut} from '@/entities/user/model/useSignOut';
import {Avatar} from '@/entities/user/ui/Avatar';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {joinParts} from '@/shared/i18n/joinParts';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {useSyncSummary} from '@/shared/sync/useSyncSummary';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';

export function MoreScreen({navigation}: ScreenProps<'More'>) {
  const {t} = useTranslation();
  const {user, team} = useMember();
  const {defaultVehicle} = useFleet();
  const syncSummary = useSyncSummary();
  const signOut = useSignOut();

  return (
    <Screen isRoot title={t('bottomBar.More')}>
      <Card>
        <Row gap={16}>
          <Avatar name={user.displayName} size={56} />
          <Column grow>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="secondary">{joinParts(t(`user.roles.${user.role}`), team.name)}</Text>
            <Text variant="secondary">{user.email}</Text>
          </Column>
        </Row>
      </Card>
      <Card>
        <ListRow
          title={t('vehicles.title')}
          subtitle={defaultVehicle?.name}
          leading={<IconTile icon={Truck} />}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <Divider />
        <ListRow
          title={t('team.title')}
          subtitle={team.name}
          leading={<IconTile icon={Users} />}
          onPress={() => navigation.navigate('Team')}
        />
        <Divider />
        <ListRow
          title={t('settings.title')}
          subtitle={joinParts(t('settings.language'), t('account.title'))}
          leading={<IconTile icon={Settings} />}
          onPress={() => navigation.navigate('Settings')}
        />
        <Divider />
        <ListRow
          title={t('sync.title')}
          subtitle={syncSummary.label}
          leading={<IconTile icon={syncSummary.icon} tone={syncSummary.tone} />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </Card>
      <Button
        variant="danger"
        icon={LogOut}
        label={t('user.signOut.action')}
        onPress={() => void signOut()}
      />
    </Screen>
  );
}
