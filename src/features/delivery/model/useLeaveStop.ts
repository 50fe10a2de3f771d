import {useTranslation} from 'react-i18next';
import {getDistanceM} from '@domain/geometry';
import {ARRIVAL_RADIUS_M} from '@domain/guidance/arrival';
import {getNextOpenStop} from '@domain/route';
import {isOrderStopKind, type RouteStop} from '@domain/stop';
import {joinParts} from '@/shared/i18n/joinParts';
import {useAppNavigation, type ScreenName} from '@/shared/navigation/screenParams';
import {useSyncEngine} from '@/shared/sync/useSync';
import {useToast} from '@/shared/ui/ToastProvider';
import type {StopContext} from './useRouteStop';

const STOP_SCREEN_NAMES: ScreenName[] = ['StopDetail', 'StopFailure', 'PodCapture'];

function isAtSameSite(stop: RouteStop, nextStop: RouteStop): boolean {
  return isOrderStopKind(nextStop.kind) && getDistanceM(stop, nextStop) <= ARRIVAL_RADIUS_M;
}

/** Returns a function that closes the screens of a finished stop, and leads on to the next or to the day's summary. */
export function useLeaveStop() {
  const {t} = useTranslation();
  const {store} = useSyncEngine();
  const {showToast} = useToast();
  const navigation = useAppNavigation();

  function resetStack(routes: {name: ScreenName; key?: string; params?: object}[]): void {
    navigation.reset({index: routes.length - 1, routes});
  }

  return ({route: {id: routeId}, stop}: StopContext, outcome: 'delivered' | 'done' | 'failed'): void => {
    const route = store.getState().entities.routes.get(routeId);
    const earlierScreens = navigation.getState().routes.filter(({name}) => !STOP_SCREEN_NAMES.includes(name));
    if (route?.status === 'completed')
      return resetStack([...earlierScreens.slice(0, 1), {name: 'DaySummary', params: {routeId}}]);

    const message = t(`stopDetail.saved.${outcome}`);
    const nextStop = route && getNextOpenStop(route);
    const isNavigating = earlierScreens.at(-1)?.name === 'Navigation';
    if (!nextStop || (isNavigating && !isAtSameSite(stop, nextStop))) {
      showToast({message});
      return resetStack(earlierScreens);
    }
    // On the screen of the next stop, the message must name the stop that it is about.
    showToast({message: joinParts(message, stop.name)});
    resetStack([...earlierScreens, {name: 'StopDetail', params: {routeId, stopId: nextStop.id}}]);
  };
}
