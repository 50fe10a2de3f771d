import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {projectBanConflicts} from '@domain/etaProjection';
import type {Route} from '@domain/route';
import {isStopOpen} from '@domain/stop';
import {useCodeText} from '@/shared/i18n/useCodeText';
import {useNow} from '@/shared/lib/useNow';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {Banner} from '@/shared/ui/Banner';
import {useIsPlanStale, useRouteVehicle} from '../model/useRoutes';
import {DirectionsNotices} from './DirectionsNotices';

/** Says why a live route has no usable plan, or else warns of what its plan runs into. */
export function RouteNotices({route}: {route: Route}) {
  const {t} = useTranslation();
  const getErrorText = useCodeText('errors');
  const isOnline = useIsOnline();
  const isPlanStale = useIsPlanStale(route);
  const vehicle = useRouteVehicle(route);
  const now = useNow();
  const {plan, planError} = route;

  const findOpenStopName = (stopId: string | null) =>
    route.stops.find(stop => stop.id === stopId && isStopOpen(stop))?.name;

  if (planError) {
    return (
      <Banner
        tone="danger"
        title={findOpenStopName(planError.stopId)}
        message={getErrorText(planError.code, {vehicle: vehicle?.name})}
      />
    );
  }
  if (!plan || isPlanStale) {
    return isOnline ? (
      <Banner tone="brand" icon={Hourglass} message={t('routeNotices.calculating')} />
    ) : (
      <Banner tone="warning" message={t('routeNotices.needsCalculation')} />
    );
  }
  return (
    <DirectionsNotices
      directions={plan.directions}
      stopNames={plan.stopIds.map(findOpenStopName)}
      hasDeparted={route.startedAt !== null}
      banConflicts={projectBanConflicts(route, now)}
    />
  );
}
