import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ROUTE_STATUSES, type Route} from '@domain/route';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {useMember} from '@/entities/user/model/member';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useInitialSync} from '@/shared/sync/useSync';
import {createRouteListItems} from './routeListItems';

const ROUTE_FILTERS = ['all', ...ROUTE_STATUSES] as const;
type RouteFilter = (typeof ROUTE_FILTERS)[number];

function filterRoutes(routes: Route[], filter: RouteFilter): Route[] {
  return filter === 'all' ? routes : routes.filter(route => route.status === filter);
}

export function useRouteList() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatNumber} = useFormatters();
  const {canDispatch, isReadOnly} = useMember();
  const routes = useRoutes();
  const [filter, selectFilter] = useState<RouteFilter>('all');
  const items = useMemo(() => createRouteListItems(filterRoutes(routes, filter)), [routes, filter]);

  const filterOptions = ROUTE_FILTERS.map(value => ({
    value,
    label: t('common.filterCount', {
      label: value === 'all' ? t('common.all') : t(`route.statuses.${value}`),
      total: formatNumber(filterRoutes(routes, value).length),
    }),
  }));

  return {
    items,
    filter,
    filterOptions,
    canDispatch,
    now: useNow(),
    initialSync: useInitialSync(),
    hasRoutes: routes.length > 0,
    canPlan: !isReadOnly,
    selectFilter,
    planRoute: () => navigation.navigate('RoutePlanner', {}),
    openRoute: (routeId: string) => navigation.navigate('RouteDetail', {routeId}),
  };
}

export type RouteList = ReturnType<typeof useRouteList>;
