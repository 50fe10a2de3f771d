import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {getLocalDayIndex} from '@domain/timeZone';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {getStartDayIndex} from './routeListItems';

const DAY_NAMES_BY_OFFSET = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns a function that gives text such as "Today · Tuesday 12 January", in the zone of the route's start. */
export function useRouteDayText(now: Date): (route: Route) => string {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  return route => {
    const {timeZone} = route.start;
    const dayName = DAY_NAMES_BY_OFFSET.get(
      getStartDayIndex(route) - getLocalDayIndex(now.getTime(), timeZone),
    );
    return joinParts(dayName && t(`routes.days.${dayName}`), formatDay(route.startAt, timeZone));
  };
}
