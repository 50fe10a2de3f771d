import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Truck from 'lucide-react-native/icons/truck';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenRootScreen} from '@/shared/navigation/rootScreens';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import type {RouteEnding} from '../model/useNavigationScreen';
import {useVoice} from '../model/useVoice';

const ENDING_ICONS = {completed: Flag, cancelled: Ban, reassigned: UserRoundX, noVehicle: Truck};

export function RouteEndScreen({ending}: {ending: RouteEnding}) {
  const {t} = useTranslation();
  const {speakText} = useVoice();
  const openRootScreen = useOpenRootScreen();
  const message = t(`navigation.endings.${ending}.message`);

  // A dispatcher can end the route while the driver watches the road.
  const speakMessage = useEffectEvent(() => speakText(message));
  useEffect(() => {
    if (ending === 'cancelled' || ending === 'reassigned') speakMessage();
  }, [ending]);

  return (
    <Screen
      title={t('navigation.title')}
      footer={<Button label={t('common.done')} onPress={() => openRootScreen('Today')} />}>
      <EmptyState
        icon={ENDING_ICONS[ending]}
        title={t(`navigation.endings.${ending}.title`)}
        message={message}
        isWarning={ending !== 'completed'}
      />
    </Screen>
  );
}
