import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {AccountSection} from './AccountSection';
import {DisplaySection} from './DisplaySection';
import {DrivingSection} from './DrivingSection';
import {TrialCard} from './TrialCard';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {system} = useServices();
  return (
    <Screen title={t('settings.title')}>
      <TrialCard />
      <DisplaySection />
      <DrivingSection />
      <AccountSection />
      <Card>
        <ListRow
          title={t('about.title')}
          subtitle={t('about.version', {version: system.appVersion})}
          leading={<IconTile icon={Info} />}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
