import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMember} from '@/entities/user/model/member';
import {useSignOut} from '@/entities/user/model/useSignOut';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {joinParts} from '@/shared/i18n/joinParts';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {useSyncSummary} from '@/shared/sync/useSyncSummary';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {Column} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Logo} from '@/shared/ui/Logo';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {MemberProfile} from './MemberProfile';

export function MoreScreen({navigation}: ScreenProps<'More'>) {
  const {t} = useTranslation();
  const {system} = useServices();
  const {team} = useMember();
  const {defaultVehicle} = useFleet();
  const syncSummary = useSyncSummary();
  const signOut = useSignOut();

  return (
    <Screen isRoot title={t('bottomBar.More')} headerContent={<MemberProfile />}>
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
      <Card>
        <ListRow
          title={t('user.signOut.action')}
          leading={<IconTile icon={LogOut} tone="danger" />}
          trailing={null}
          onPress={() => void signOut()}
        />
      </Card>
      <Column gap={4} align="center" justify="center" style={styles.brand}>
        <Logo size={40} />
        <Text variant="caption">
          {joinParts(t('common.appName'), t('about.version', {version: system.appVersion}))}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({brand: {flexGrow: 1}});
