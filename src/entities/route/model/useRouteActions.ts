import {useMemo} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {RouteFields} from '@domain/route';
import type {RouteStopFields, StopEta} from '@domain/stop';
import type {StopEvent} from '@domain/stopEvent';
import {getStopPosition, type StopEdit} from '@domain/sync/stopEdits';
import type {SyncEngine} from '@/shared/sync/syncEngine';
import {useSyncEngine} from '@/shared/sync/useSync';

function createRouteActions({enqueue, store}: SyncEngine) {
  const getPosition = (routeId: string, beforeStopId: string | null) =>
    getStopPosition(store.getState().entities.routes.get(routeId)?.stops ?? [], beforeStopId);

  /** Pass only the fields that the user has changed, so that another user's edits of the others survive. */
  const updateRoute = (routeId: string, fields: Partial<RouteFields>, stopEdits: StopEdit[] = []) =>
    enqueue([{type: 'updateRoute', routeId, fields, stopEdits}]);

  return {
    /** Returns the ID of the new route. */
    createRoute: async (fields: RouteFields, stops: RouteStopFields[]): Promise<string> => {
      const routeId = generateUuid();
      await enqueue([{type: 'createRoute', routeId, fields, stops}]);
      return routeId;
    },
    updateRoute,
    assignRoute: (routeId: string, driverId: string | null) => updateRoute(routeId, {driverId}),
    /** `beforeStopId` null appends the stop. */
    insertStop: (routeId: string, stop: RouteStopFields, beforeStopId: string | null) =>
      updateRoute(routeId, {}, [{type: 'insertStop', stop, position: getPosition(routeId, beforeStopId)}]),
    removeStop: (routeId: string, stopId: string) => updateRoute(routeId, {}, [{type: 'removeStop', stopId}]),
    startRoute: (routeId: string) => enqueue([{type: 'startRoute', routeId}]),
    cancelRoute: (routeId: string) => enqueue([{type: 'cancelRoute', routeId}]),
    recordStopEvent: (routeId: string, stopId: string, event: StopEvent) =>
      enqueue([{type: 'recordStopEvent', routeId, stopId, event}]),
    reportEtas: (routeId: string, etas: StopEta[]) => enqueue([{type: 'reportEtas', routeId, etas}]),
  };
}

type RouteActions = ReturnType<typeof createRouteActions>;

/** Each action resolves once it is stored on the phone, and rejects with an `ApiError`. */
export function useRouteActions(): RouteActions {
  const engine = useSyncEngine();
  return useMemo(() => createRouteActions(engine), [engine]);
}
