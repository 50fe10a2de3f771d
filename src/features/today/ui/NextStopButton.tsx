import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {Button} from '@/shared/ui/Button';
import {useRouteOverview} from '../model/useRouteOverview';

export function NextStopButton({route}: {route: Route}) {
  const {t} = useTranslation();
  const {nextStop, canNavigate, startNavigation, openStop} = useRouteOverview(route);

  if (nextStop?.status === 'arrived' && nextStop.orderId)
    return <Button icon={Package} label={t('today.openStop')} onPress={() => openStop(nextStop)} />;
  return (
    <Button
      icon={Navigation}
      label={route.status === 'active' ? t('today.continueNavigation') : t('today.startNavigation')}
      isDisabled={!canNavigate}
      onPress={startNavigation}
    />
  );
}
