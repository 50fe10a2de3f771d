import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useOwnTripReplacement} from '@/entities/route/model/useOwnTrip';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useIsOnline} from '@/shared/services/useIsOnline';
import type {Assignment} from './assignment';
import {useGuidance} from './useGuidance';

/** Starts guidance, and makes the route active once geometry exists for its vehicle and load. */
export function useActiveNavigation(assignment: Assignment) {
  const {store, retryRouting} = useGuidance(assignment);
  const {startRoute} = useRouteActions();
  const isOnline = useIsOnline();
  const [startError, setStartError] = useState<unknown>(null);

  const isRunning = useStore(store, ({nowMs}) => nowMs > 0);
  const hasLeg = useStore(store, ({leg}) => leg !== null);
  // Under way, a driver without a legal route needs the map to find a way out.
  const isUnderWay = assignment.route.status === 'active';
  const blockingFailure = useStore(store, ({leg, failure}) =>
    leg || (isUnderWay && failure?.isRefusal) ? null : failure,
  );

  const routeId = assignment.route.id;
  const needsStart = hasLeg && !isUnderWay && startError === null;
  useEffect(() => {
    if (needsStart) startRoute(routeId).catch(setStartError);
  }, [needsStart, routeId, startRoute]);
  useOwnTripReplacement(hasLeg ? routeId : null);

  return {
    store,
    needsConnection: isRunning && !hasLeg && !isOnline,
    blockingFailure,
    retryRouting,
    startError,
    retryStart: () => setStartError(null),
  };
}
