import {useMutation} from '@tanstack/react-query';
import type {RouteFields} from '@domain/route';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useRouteSavedToast} from '@/entities/route/model/useRouteSavedToast';
import {useMember} from '@/entities/user/model/member';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';
import type {RouteDraft} from './useRouteDraft';

type Assignment = Partial<Pick<RouteFields, 'driverId'>>;

/** The sync engine checks the route's rules, and rejects a violation before it stores anything. */
export function useSaveRoute(draft: RouteDraft) {
  const {route, completeFields, changedFields, stops, stopEdits, hasChanges} = draft;
  const navigation = useAppNavigation();
  const {user} = useMember();
  const {createRoute, updateRoute} = useRouteActions();
  const {showError} = useToast();
  const showSavedToast = useRouteSavedToast();
  const {disableGuard} = useDiscardGuard(hasChanges);

  async function storeAndClose(assignment: Assignment) {
    if (route) {
      if (hasChanges || 'driverId' in assignment)
        await updateRoute(route.id, {...changedFields, ...assignment}, stopEdits);
      disableGuard();
      navigation.goBack();
    } else if (completeFields) {
      const routeId = await createRoute({...completeFields, ...assignment}, stops);
      disableGuard();
      // After assigning a route to someone else, a dispatcher goes on with the next one.
      if (assignment.driverId && assignment.driverId !== user.id) navigation.goBack();
      else navigation.replace('RouteDetail', {routeId});
    }
  }

  const mutation = useMutation({
    mutationFn: storeAndClose,
    onSuccess: (_result, {driverId}) => showSavedToast(driverId),
    onError: showError,
  });

  return {
    /** Stays true while the screen closes. */
    isSaving: mutation.isPending || mutation.isSuccess,
    saveRoute: () => mutation.mutate({}),
    assignRoute: (driverId: string | null) => mutation.mutate({driverId}),
  };
}
