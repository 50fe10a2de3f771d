import Barcode from 'lucide-react-native/icons/barcode';
import Signature from 'lucide-react-native/icons/signature';
import Weight from 'lucide-react-native/icons/weight';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Order} from '@domain/order';
import {getWindowStatus} from '@domain/schedule';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {OrderStatusChip} from '@/entities/order/ui/OrderStatusChip';
import {OrderStopLines} from '@/entities/order/ui/OrderStopLines';
import {useOrderPods} from '@/entities/pod/model/usePods';
import {WindowStatusChip} from '@/entities/stop/ui/WindowStatusChip';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {useOrderCommands} from '../model/useOrderCommands';
import {useOrderProgress} from '../model/useOrderProgress';
import {SwipeToDelete} from './SwipeToDelete';

interface OrderCardProps {
  order: Order;
  /** The instant by which the list has assigned the order to a day. */
  epochMs: number | null;
  now: Date;
}

export const OrderCard = memo(function OrderCard({order, epochMs, now}: OrderCardProps) {
  const {t} = useTranslation();
  const {formatKilograms, formatNumber} = useFormatters();
  const {canDelete, openOrder, deleteOrder} = useOrderCommands(order);
  const {pickup, delivery} = useOrderProgress(order, now);
  const lateStop = [pickup, delivery].find(stop => stop.eta && getWindowStatus(stop.eta, stop) === 'late');
  const failReason = pickup.failReason ?? delivery.failReason;
  const hasPod = useOrderPods(order.id).length > 0;
  const barcodeCount = order.barcodes.length;

  const renderCard = (isSwiping: boolean) => (
    <Card
      variant="list"
      testID="order-card"
      accessibilityActions={canDelete ? [{name: 'delete', label: t('common.delete')}] : undefined}
      onAccessibilityAction={({nativeEvent}) => {
        if (nativeEvent.actionName === 'delete') void deleteOrder();
      }}
      onPress={() => {
        if (!isSwiping) openOrder();
      }}
      style={styles.card}>
      <Row align="flex-start" justify="space-between">
        <Column grow>
          <Text variant="heading" numberOfLines={2}>
            {order.customer}
          </Text>
        </Column>
        <OrderStatusChip status={order.status} />
      </Row>
      <OrderStopLines pickup={pickup} delivery={delivery} referenceDate={new Date(epochMs ?? now)} />
      <Row wrap>
        <Chip icon={Weight} label={formatKilograms(order.weightKg)} />
        {barcodeCount > 0 && (
          <Column aria-label={t('order.barcodeCount', {count: barcodeCount})}>
            <Chip icon={Barcode} label={formatNumber(barcodeCount)} />
          </Column>
        )}
        <HazmatPlate order={order} />
        {hasPod && <Chip icon={Signature} label={t('orders.proof')} />}
        {lateStop && <WindowStatusChip stop={lateStop} eta={lateStop.eta} />}
        {failReason && <Chip tone="danger" label={t(`stop.failReasons.${failReason}`)} />}
      </Row>
    </Card>
  );
  return canDelete ? <SwipeToDelete onDelete={deleteOrder}>{renderCard}</SwipeToDelete> : renderCard(false);
});

const styles = StyleSheet.create({card: {gap: 10, paddingVertical: 14}});
