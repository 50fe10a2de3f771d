import {useTranslation} from 'react-i18next';
import {isOrderDeletable, isOrderPlannable, type Order} from '@domain/order';
import {canEditOrder} from '@domain/sync/permissions';
import {useOrderActions} from '@/entities/order/model/useOrderActions';
import {useMember} from '@/entities/user/model/member';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';

export function useOrderCommands(order: Order) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {user, isReadOnly} = useMember();
  const {showToast, showError} = useToast();
  const orderActions = useOrderActions();
  const {id: orderId, customer} = order;
  const canEdit = !isReadOnly && canEditOrder(user, order);

  /** Resolves to whether the order was deleted. */
  async function deleteOrder(): Promise<boolean> {
    try {
      const undoDeletion = await orderActions.deleteOrder(orderId);
      showToast({
        message: t(order.routeId ? 'orders.deletedFromRoute' : 'orders.deleted', {customer}),
        action: {label: t('common.undo'), onPress: () => void undoDeletion().catch(showError)},
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {
    isReadOnly,
    canEdit,
    canPlan: canEdit && isOrderPlannable(order),
    canDelete: canEdit && isOrderDeletable(order),
    openOrder: () => navigation.navigate('OrderDetail', {orderId}),
    editOrder: () => navigation.navigate('OrderEditor', {orderId}),
    duplicateOrder: () => navigation.navigate('OrderEditor', {templateOrderId: orderId}),
    /** Without `routeId`, plans a new route. */
    planOrder: (routeId?: string) => navigation.navigate('RoutePlanner', {routeId, orderIds: [orderId]}),
    deleteOrder,
  };
}
