import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOrderForm} from '@/entities/order/model/useOrderForm';
import {useOrder, useOrders} from '@/entities/order/model/useOrders';
import {useMember} from '@/entities/user/model/member';
import {useAppNavigation, type ScreenParams} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';
import {createDuplicateDraft, createNewDraft, listRecentOrders, suggestWindowStart} from './orderDefaults';

export function useOrderEditor({orderId, templateOrderId, returnsToPlanner}: ScreenParams['OrderEditor']) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {showToast} = useToast();
  const {user} = useMember();
  const orders = useOrders();
  const order = useOrder(orderId);
  const templateOrder = useOrder(templateOrderId);
  const [recentOrders] = useState(() => (orderId ? [] : listRecentOrders(orders, user.id)));
  const form = useOrderForm({
    orderId,
    draft: templateOrder ? createDuplicateDraft(templateOrder) : (order ?? createNewDraft(recentOrders)),
    suggestedWindowStart: suggestWindowStart(recentOrders, clock.getNow()),
  });

  function closeEditor(savedOrderId: string) {
    if (returnsToPlanner)
      return navigation.popTo('RoutePlanner', {createdOrderId: savedOrderId}, {merge: true});

    const detailParams = {orderId: savedOrderId};
    // A new order can be far down in the list.
    const openAction = {
      label: t('planner.stop.openOrder'),
      onPress: () => navigation.navigate('OrderDetail', detailParams),
    };
    showToast({message: t('orders.saved'), action: orderId || templateOrderId ? undefined : openAction});
    if (templateOrderId) navigation.popTo('OrderDetail', detailParams);
    else navigation.goBack();
  }

  return {form, saveOrder: () => form.saveOrder(closeEditor)};
}
