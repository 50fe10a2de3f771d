import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {projectStopEtas} from '@domain/etaProjection';
import {isRouteLive, type Route} from '@domain/route';
import {getWindowStatus} from '@domain/schedule';
import type {RouteStop} from '@domain/stop';
import {useRouteHazmatProfile} from '@/entities/route/model/useRoutes';
import {Chip} from '@/shared/ui/Chip';

function isStopLate(stop: RouteStop): boolean {
  return stop.status === 'pending' && stop.eta !== null && getWindowStatus(stop.eta, stop) === 'late';
}

/** Chips for what needs a dispatcher's attention. Use it in a wrapping `Row`. */
export function RouteAlertChips({route, now}: {route: Route; now: Date}) {
  const {t} = useTranslation();
  const {tunnelCode} = useRouteHazmatProfile(route);
  const isLive = isRouteLive(route);
  const lateCount = isLive ? projectStopEtas(route, now).filter(isStopLate).length : 0;
  const failedCount = route.stops.filter(stop => stop.status === 'failed').length;

  return (
    <>
      {tunnelCode && <Chip tone="hazmat" label={t('hazmat.adrCode', {code: tunnelCode})} />}
      {lateCount > 0 && (
        <Chip tone="danger" icon={ClockAlert} label={t('routes.lateCount', {count: lateCount})} />
      )}
      {failedCount > 0 && (
        <Chip tone="danger" icon={X} label={t('routes.failedCount', {count: failedCount})} />
      )}
      {isLive && route.planError && (
        <Chip tone="danger" icon={TriangleAlert} label={t('routes.notCalculated')} />
      )}
    </>
  );
}
