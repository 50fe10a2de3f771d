import {useEffect} from 'react';
import {isOwnTrip, type Route} from '@domain/route';
import {useMember} from '@/entities/user/model/member';
import {useToast} from '@/shared/ui/ToastProvider';
import {useRouteActions} from './useRouteActions';
import {useAssignedRoutes} from './useRoutes';

/** Returns a function that cancels `route`, or null unless it is a trip of the user's own. */
export function useOwnTripCancellation(route: Route): (() => void) | null {
  const {user, isReadOnly} = useMember();
  const {cancelRoute} = useRouteActions();
  const {showError} = useToast();
  if (isReadOnly || !isOwnTrip(route, user.id)) return null;
  return () => void cancelRoute(route.id).catch(showError);
}

/** Cancels each trip of their own that the user has started and has now left for `navigatedRouteId`. */
export function useOwnTripReplacement(navigatedRouteId: string | null): void {
  const {user, isReadOnly} = useMember();
  const {cancelRoute} = useRouteActions();
  const abandonedRouteId = useAssignedRoutes().find(
    route => route.id !== navigatedRouteId && route.status === 'active' && isOwnTrip(route, user.id),
  )?.id;
  const canCancel = navigatedRouteId !== null && !isReadOnly;

  useEffect(() => {
    // After a failure the trip stays on Today, where the user can end it.
    if (canCancel && abandonedRouteId) cancelRoute(abandonedRouteId).catch(() => undefined);
  }, [abandonedRouteId, canCancel, cancelRoute]);
}
