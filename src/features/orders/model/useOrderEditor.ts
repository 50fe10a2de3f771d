import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import type {Stop} from '@domain/stop';
import type {OrderDraft} from '@/entities/order/model/orderForm';
import {useOrderForm} from '@/entities/order/model/useOrderForm';
import {useOrder} from '@/entities/order/model/useOrders';
import {useAppNavigation, type ScreenParams} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';

/** Omits what belongs to one consignment only: stop IDs, windows, barcodes and the scan. */
function createDuplicateDraft(order: Order): OrderDraft {
  const copyStop = ({id, windowStart, windowEnd, ...stop}: Stop) => stop;
  return {
    ...order,
    pickup: copyStop(order.pickup),
    delivery: copyStop(order.delivery),
    barcodes: [],
    sourceScanId: null,
  };
}

export function useOrderEditor({orderId, templateOrderId}: ScreenParams['OrderEditor']) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const order = useOrder(orderId);
  const templateOrder = useOrder(templateOrderId);
  const form = useOrderForm({
    orderId,
    draft: templateOrder ? createDuplicateDraft(templateOrder) : (order ?? {}),
  });

  function closeEditor(savedOrderId: string) {
    showToast({message: t('orders.saved')});
    if (templateOrderId) navigation.popTo('OrderDetail', {orderId: savedOrderId});
    else navigation.goBack();
  }

  return {form, saveOrder: () => form.saveOrder(closeEditor)};
}
