import {useTranslation} from 'react-i18next';
import {projectStopEtas} from '@domain/etaProjection';
import {isRouteLive, type Route} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {canManageRoute} from '@domain/sync/permissions';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useIsPlanStale, useRouteVehicle} from '@/entities/route/model/useRoutes';
import {useRouteSavedToast} from '@/entities/route/model/useRouteSavedToast';
import {getVehicleChange} from '@/entities/route/model/vehicleChange';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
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
  const vehicle = useRouteVehicle(route);
  const {vehicles = []} = useFleet();

  const routeId = route.id;
  const isLive = isRouteLive(route);
  const isActive = route.status === 'active';
  const isEditable = isLive && !isReadOnly;
  const isDriver = route.driverId === user.id;
  // Under way, the ETAs come from the driver's phone and do not depend on the plan.
  const hasValidEtas = isActive || (isLive && !isPlanStale);
  const isUnroutable = route.plan === null && route.planError !== null;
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

  function assignVehicle(vehicleId: string) {
    const newVehicle = vehicles.find(({id}) => id === vehicleId);
    if (!newVehicle || vehicleId === route.vehicleId) return;
    const fields = getVehicleChange({vehicle, drivenMin: route.drivenMin}, newVehicle);
    routeActions.updateRoute(routeId, fields).then(() => showSavedToast(), showError);
  }

  /** For a dispatcher, a failed stop opens its order, where it can be planned again. */
  function openStop({id: stopId, orderId, status}: RouteStop) {
    if (orderId && status === 'failed' && canDispatch && !isDriver)
      navigation.navigate('OrderDetail', {orderId});
    else navigation.navigate('StopDetail', {routeId, stopId});
  }

  return {
    route,
    vehicle,
    vehicles,
    now,
    stops: hasValidEtas ? projectStopEtas(route, now) : route.stops.map(stop => ({...stop, eta: null})),
    isLive,
    isReadOnly,
    // A closed route keeps its plan, whatever happens to its vehicle later.
    isPlanStale: isLive && isPlanStale,
    canEdit: isEditable && (canManage || isDriver),
    canAssign: isEditable && canDispatch,
    canCancel: isEditable && canManage,
    canNavigate: isDriver && (isActive || (isEditable && !isUnroutable)),
    assignDriver,
    assignVehicle,
    cancelRoute: () => void confirmAndCancel().catch(showError),
    editRoute: () => navigation.navigate('RoutePlanner', {routeId}),
    startNavigation: () => navigation.navigate('Navigation', {routeId}),
    openCostSummary: () => navigation.navigate('CostSummary', {routeId}),
    openStop,
  };
}

export type RouteDetail = ReturnType<typeof useRouteDetail>;
