import {isRouteLive, type Route, type RouteStatus} from '@domain/route';
import {getLocalDayIndex} from '@domain/timeZone';

const STATUS_ORDER: RouteStatus[] = ['active', 'draft', 'assigned', 'completed', 'cancelled'];

interface RouteListItem {
  route: Route;
  isFirstOfDay: boolean;
}

export function getStartDayIndex({startAt, start}: Route): number {
  return getLocalDayIndex(Date.parse(startAt), start.timeZone);
}

/**
 * Groups `routes` by day. The days with a live route come first, earliest first; the other days follow, latest
 * first. Within a day, routes are sorted by `STATUS_ORDER` and otherwise keep their order.
 */
export function createRouteListItems(routes: readonly Route[]): RouteListItem[] {
  const routesByDay = new Map<number, Route[]>();
  for (const route of routes) {
    const dayIndex = getStartDayIndex(route);
    routesByDay.set(dayIndex, [...(routesByDay.get(dayIndex) ?? []), route]);
  }

  const days = [...routesByDay].sort(([first], [second]) => first - second).map(([, dayRoutes]) => dayRoutes);
  const liveDays = days.filter(dayRoutes => dayRoutes.some(isRouteLive));
  const closedDays = days.filter(dayRoutes => !dayRoutes.some(isRouteLive)).reverse();
  return [...liveDays, ...closedDays].flatMap(dayRoutes =>
    dayRoutes
      .sort((first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status))
      .map((route, index) => ({route, isFirstOfDay: index === 0})),
  );
}
