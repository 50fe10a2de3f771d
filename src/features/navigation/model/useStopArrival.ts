import {useTranslation} from 'react-i18next';
import {isOrderStopKind, type RouteStop} from '@domain/stop';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {joinParts} from '@/shared/i18n/joinParts';
import {useOpenRootScreen} from '@/shared/navigation/rootScreens';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';
import type {Assignment} from './assignment';

/** Returns a function that records the arrival at a stop. A stop without goods to hand over is then done. */
export function useStopArrival({route, openStops}: Assignment): (stop: RouteStop) => void {
  const {t} = useTranslation();
  const {recordStopEvent} = useRouteActions();
  const {showError, showToast} = useToast();
  const navigation = useAppNavigation();
  const openRootScreen = useOpenRootScreen();

  async function recordArrival({id: stopId, status, kind, name}: RouteStop): Promise<void> {
    if (status === 'pending') await recordStopEvent(route.id, stopId, {type: 'arrived'});
    if (isOrderStopKind(kind)) return navigation.navigate('StopDetail', {routeId: route.id, stopId});
    await recordStopEvent(route.id, stopId, {type: 'done'});
    if (openStops.length > 1) return showToast({message: joinParts(name, t('stop.statuses.done'))});
    if (route.stops.some(stop => stop.orderId)) return navigation.replace('DaySummary', {routeId: route.id});
    openRootScreen('Today');
    showToast({message: joinParts(t('navigation.endings.arrived.title'), name)});
  }

  return stop => void recordArrival(stop).catch(showError);
}
