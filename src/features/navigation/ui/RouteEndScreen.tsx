import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Truck from 'lucide-react-native/icons/truck';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStop} from '@domain/stop';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {useOpenRootScreen} from '@/shared/navigation/rootScreens';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import type {RouteEnding} from '../model/useNavigationScreen';
import {useVoice} from '../model/useVoice';

const ENDING_ICONS = {completed: Flag, cancelled: Ban, reassigned: UserRoundX, noVehicle: Truck};

export function RouteEndScreen({ending, stops}: {ending: RouteEnding; stops: readonly RouteStop[]}) {
  const {t} = useTranslation();
  const {speakText} = useVoice();
  const openRootScreen = useOpenRootScreen();
  const isCompleted = ending === 'completed';
  const lastStop = stops.at(-1);
  const content =
    isCompleted && lastStop?.kind === 'waypoint'
      ? {title: t('navigation.endings.arrived.title'), message: lastStop.address}
      : {title: t(`navigation.endings.${ending}.title`), message: t(`navigation.endings.${ending}.message`)};

  // A dispatcher can end the route while the driver watches the road.
  const speakMessage = useEffectEvent(() => speakText(content.message));
  useEffect(() => {
    if (ending === 'cancelled' || ending === 'reassigned') speakMessage();
  }, [ending]);

  return (
    <Screen
      title={t('navigation.title')}
      footer={<Button label={t('common.done')} onPress={() => openRootScreen('Today')} />}>
      <EmptyState {...content} icon={ENDING_ICONS[ending]} isWarning={!isCompleted}>
        {isCompleted && stops.length > 1 && (
          <Card>
            {stops.map((stop, index) => (
              <StopRow key={stop.id} stop={stop} stopNumber={index + 1} />
            ))}
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}
