import type {Route} from '@domain/route';
import {RouteNotices} from '@/entities/route/ui/RouteNotices';
import {useRouteOverview} from '../model/useRouteOverview';
import {NextStopCard} from './NextStopCard';
import {RouteSummaryCard} from './RouteSummaryCard';

export function CurrentRoute({route}: {route: Route}) {
  const overview = useRouteOverview(route);
  return (
    <>
      <RouteNotices route={route} />
      {overview.nextStop && <NextStopCard route={route} stop={overview.nextStop} overview={overview} />}
      <RouteSummaryCard route={route} overview={overview} />
    </>
  );
}
