import {useOrderForm} from '@/entities/order/model/useOrderForm';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {createScanDraft, listHighlightedFields, type Scan} from './scanDraft';

export function useScanReview(scan: Scan) {
  const {system} = useServices();
  const navigation = useAppNavigation();
  const viewer = useDisclosure();
  const form = useOrderForm({
    draft: createScanDraft(scan, system.getTimeZone()),
    highlightedFields: listHighlightedFields(scan),
    isDraftUnsaved: true,
  });

  return {
    form,
    viewer,
    confirmOrder: () => form.saveOrder(orderId => navigation.replace('OrderDetail', {orderId})),
    planRoute: () => form.saveOrder(orderId => navigation.replace('RoutePlanner', {orderIds: [orderId]})),
  };
}
