import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getItem} from '@domain/arrays';
import type {Order} from '@domain/order';
import {isRouteLive, type Route} from '@domain/route';
import {canManageRoute} from '@domain/sync/permissions';
import {useOrder, useOrdersById} from '@/entities/order/model/useOrders';
import {useMember} from '@/entities/user/model/member';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation, type ScreenParams} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';
import {createPlanRequest} from './planRequest';
import {moveStop, removeStop} from './stopSequence';
import {useOptimization} from './useOptimization';
import {usePlanPreview} from './usePlanPreview';
import {useRouteDraft, type RouteDraft} from './useRouteDraft';
import {useSaveRoute} from './useSaveRoute';

/** Adds the order that the editor has returned to `draft`, once. */
function useCreatedOrder(draft: RouteDraft, createdOrderId: string | undefined): void {
  const order = useOrder(createdOrderId);
  const [addedOrderId, setAddedOrderId] = useState<string | null>(null);
  if (order && order.id !== addedOrderId) {
    setAddedOrderId(order.id);
    draft.addOrders([order]);
  }
}

/** `route` is undefined for a new route. */
export function useRoutePlanner(
  route: Route | undefined,
  {orderIds = [], candidateOrderIds, createdOrderId}: ScreenParams['RoutePlanner'],
) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {user, canDispatch, isReadOnly} = useMember();
  const {showToast} = useToast();
  const draft = useRouteDraft(route, orderIds);
  useCreatedOrder(draft, createdOrderId);
  const request = createPlanRequest(draft, useOrdersById());
  const optimization = useOptimization(draft, request);
  const preview = usePlanPreview(draft, request, optimization.result);
  const saving = useSaveRoute(draft);
  // Null while the picker is closed. Without `orderIds` it lists every order that can be planned.
  const [pickerScope, setPickerScope] = useState<{orderIds?: string[]} | null>(
    candidateOrderIds ? {orderIds: candidateOrderIds} : null,
  );
  const orderPicker = {scope: pickerScope, open: () => setPickerScope({}), close: () => setPickerScope(null)};
  const startSearch = useDisclosure();
  const isClosed = route !== undefined && !isRouteLive(route);

  /** Returns whether the sequence has changed. */
  function tryMoveStop(fromIndex: number, toIndex: number): boolean {
    const result = moveStop(draft, fromIndex, toIndex);
    if (result.outcome === 'moved') draft.setStops(result.stops);
    if (result.outcome === 'delivery_before_pickup')
      showToast({message: t('errors.delivery_before_pickup', {name: getItem(draft.stops, fromIndex).name})});
    return result.outcome === 'moved';
  }

  function addOrders(orders: Order[]) {
    draft.addOrders(orders);
    orderPicker.close();
  }

  function createOrder() {
    orderPicker.close();
    navigation.navigate('OrderEditor', {returnsToPlanner: true});
  }

  function openCostSummary() {
    if (preview.plan) navigation.navigate('CostSummary', {plan: preview.plan, stops: preview.stops});
  }

  return {
    ...saving,
    draft,
    preview,
    optimization,
    orderPicker,
    startSearch,
    isReadOnly,
    isClosed,
    canAssign: canDispatch,
    canChangeOrders: !route || canManageRoute(user, route),
    canSave: draft.completeFields !== null && !isReadOnly && !isClosed,
    tryMoveStop,
    addOrders,
    createOrder,
    openCostSummary,
    removeStop: (stopId: string) => draft.setStops(removeStop(draft.stops, stopId)),
    editVehicle: () => navigation.navigate('VehicleEditor', {vehicleId: draft.vehicle?.id}),
    openOrder: (orderId: string) => navigation.navigate('OrderDetail', {orderId}),
  };
}

export type RoutePlanner = ReturnType<typeof useRoutePlanner>;
