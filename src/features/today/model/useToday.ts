import {useState} from 'react';
import {useAssignedRoutes} from '@/entities/route/model/useRoutes';
import {useInitialSync} from '@/shared/sync/useSync';

export function useToday() {
  const routes = useAssignedRoutes();
  const [selectedRouteId, selectRoute] = useState<string | null>(null);
  const route = routes.find(({id}) => id === selectedRouteId) ?? routes[0];

  return {
    route,
    otherRoutes: routes.filter(otherRoute => otherRoute !== route),
    initialSync: useInitialSync(),
    selectRoute,
  };
}

export type Today = ReturnType<typeof useToday>;
