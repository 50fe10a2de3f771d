import {useTranslation} from 'react-i18next';
import {projectStopEtas} from '@domain/etaProjection';
import {isRouteLive, type Route} from '@domain/route';
import {canManageRoute} from '@domain/sync/permissions';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useIsPlanStale} from '@/entities/route/model/useRoutes';
import {useRouteSavedToast} from '@/entities/route/model/useRouteSavedToast';
import {useMember} from '@/entities/user/model/member';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';

export function useRouteDetail(route: Route) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {user, canDispatch, isReadOnly} = useMember();
  const routeActions = useRouteActions();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const showSavedToast = useRouteSavedToast();
  const now = useNow();
  const isPlanStale = useIsPlanStale(route);

  const routeId = route.id;
  const isLive = isRouteLive(route);
  const isActive = route.status === 'active';
  const isEditable = isLive && !isReadOnly;
  const isDriver = route.driverId === user.id;
  // Under way, the ETAs come from the driver's phone and do not depend on the plan.
  const hasValidEtas = isActive || (isLive && !isPlanStale);
  const canManage = canManageRoute(user, route);

  async function confirmAndCancel() {
    const isConfirmed = await requestConfirmation({
      title: t('routes.detail.cancel.title'),
      message: isActive ? t('routes.detail.cancel.activeMessage') : t('routes.detail.cancel.message'),
      confirmLabel: t('routes.detail.cancel.action'),
      cancelLabel: t('routes.detail.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await routeActions.cancelRoute(routeId);
  }

  function assignDriver(driverId: string | null) {
    if (driverId === route.driverId) return;
    routeActions.assignRoute(routeId, driverId).then(() => showSavedToast(driverId), showError);
  }

  return {
    route,
    now,
    stops: hasValidEtas ? projectStopEtas(route, now) : route.stops.map(stop => ({...stop, eta: null})),
    isLive,
    isReadOnly,
    // A closed route keeps its plan, whatever happens to its vehicle later.
    isPlanStale: isLive && isPlanStale,
    canEdit: isEditable && (canManage || isDriver),
    canAssign: isEditable && canDispatch,
    canCancel: isEditable && canManage,
    canNavigate: isDriver && (isEditable || isActive),
    assignDriver,
    cancelRoute: () => void confirmAndCancel().catch(showError),
    editRoute: () => navigation.navigate('RoutePlanner', {routeId}),
    startNavigation: () => navigation.navigate('Navigation', {routeId}),
    openCostSummary: () => navigation.navigate('CostSummary', {routeId}),
    openStop: (stopId: string) => navigation.navigate('StopDetail', {routeId, stopId}),
  };
}

export type RouteDetail = ReturnType<typeof useRouteDetail>;
