import {useFocusEffect} from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {SIZES} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {useToast} from '@/shared/ui/ToastProvider';
import {useRouteOverview} from '../model/useRouteOverview';

const FOOTER_HEIGHT = SIZES.button + 24;

export function NextStopButton({route}: {route: Route}) {
  const {t} = useTranslation();
  const {nextStop, canNavigate, startNavigation, openStop} = useRouteOverview(route);
  const {raiseToasts} = useToast();
  useFocusEffect(useCallback(() => raiseToasts(FOOTER_HEIGHT), [raiseToasts]));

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
