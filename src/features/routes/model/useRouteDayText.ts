import type {Route} from '@domain/route';
import {getLocalDayIndex} from '@domain/timeZone';
import {useDayText} from '@/shared/i18n/useDayText';
import {getStartDayIndex} from './routeListItems';

/** Returns a function that names the day of a route, in the zone of its start. */
export function useRouteDayText(now: Date): (route: Route) => string {
  const getDayText = useDayText();
  return route => getDayText(getStartDayIndex(route), getLocalDayIndex(now.getTime(), route.start.timeZone));
}
