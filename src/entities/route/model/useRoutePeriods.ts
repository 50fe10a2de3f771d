import {useTranslation} from 'react-i18next';
import {projectStopEtas} from '@domain/etaProjection';
import {isRouteLive, type Route} from '@domain/route';
import {useStopText} from '@/entities/stop/model/useStopText';
import {joinParts} from '@/shared/i18n/joinParts';
import {useNow} from '@/shared/lib/useNow';
import {doPeriodsOverlap, getRoutePeriod, type RoutePeriod} from './routePeriod';
import {useRoutes} from './useRoutes';

type RoutePredicate = (route: Route) => boolean;

function getProjectedPeriod(route: Route, now: Date): RoutePeriod {
  return getRoutePeriod(route.startedAt ?? route.startAt, projectStopEtas(route, now));
}

/** Returns a function that gives text such as "7:00–11:20", without the date on the day of `referenceDate`. */
export function useRoutePeriodText(now: Date, referenceDate = now): (route: Route) => string | null {
  const {formatWindow} = useStopText(referenceDate);
  return route => {
    const {startAt, endAt} = getProjectedPeriod(route, now);
    return formatWindow({windowStart: startAt, windowEnd: endAt, timeZone: route.start.timeZone});
  };
}

/** Tells when the live routes that match a predicate occupy their vehicle and their driver. */
export function useBookings() {
  const {t} = useTranslation();
  const now = useNow();
  const getPeriodText = useRoutePeriodText(now);
  const liveRoutes = useRoutes().filter(isRouteLive);

  function describeBookings(predicate: RoutePredicate): string | undefined {
    const times = joinParts(...liveRoutes.filter(predicate).map(getPeriodText));
    return times ? t('route.booked', {times}) : undefined;
  }

  function isBookedDuring(period: RoutePeriod, predicate: RoutePredicate): boolean {
    return liveRoutes
      .filter(predicate)
      .some(route => doPeriodsOverlap(period, getProjectedPeriod(route, now)));
  }

  return {describeBookings, isBookedDuring};
}
