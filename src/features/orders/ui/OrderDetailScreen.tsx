import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {getWindowStatus} from '@domain/schedule';
import type {RouteStop} from '@domain/stop';
import {useOrder} from '@/entities/order/model/useOrders';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {OrderStatusChip} from '@/entities/order/ui/OrderStatusChip';
import {OrderPodCards} from '@/entities/pod/ui/OrderPodCards';
import {SourceScanCard} from '@/entities/scan/ui/SourceScanCard';
import {StopFailureBanner} from '@/entities/stop/ui/StopFailureBanner';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screenParams';
import {UnavailableScreen} from '@/shared/sync/UnavailableScreen';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import {Screen} from '@/shared/ui/Screen';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {useOrderCommands} from '../model/useOrderCommands';
import {useOrderProgress} from '../model/useOrderProgress';
import {LoadCard} from './LoadCard';
import {OrderRouteCard} from './OrderRouteCard';
import {PlanOrderButtons} from './PlanOrderButtons';
import {StopDetailsCard} from './StopDetailsCard';

const MAX_LARGE_TITLE_LENGTH = 32;

function FailureBanner({stops}: {stops: RouteStop[]}) {
  const {t} = useTranslation();
  const stop = stops.find(({failReason}) => failReason !== null);
  if (!stop) return <Banner tone="danger" message={t('orders.detail.routeCancelled')} />;
  return <StopFailureBanner stop={stop} />;
}

function OrderDetail({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const commands = useOrderCommands(order);
  const now = useNow();
  const {route, pickup, delivery} = useOrderProgress(order, now);
  const hasPassedWindow = [pickup, delivery].some(
    stop => getWindowStatus(now.toISOString(), stop) === 'late',
  );
  const isFailed = order.status === 'failed';

  function closeAndDeleteOrder() {
    navigation.goBack();
    void commands.deleteOrder();
  }

  return (
    <Screen
      title={t('orders.detail.title')}
      actions={
        commands.canEdit && (
          <IconButton icon={Pencil} color="onBrand" label={t('common.edit')} onPress={commands.editOrder} />
        )
      }
      headerContent={
        <>
          <Text
            variant={order.customer.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'figure'}
            color="onBrand">
            {order.customer}
          </Text>
          <Row wrap>
            <OrderStatusChip status={order.status} />
            <HazmatPlate order={order} />
          </Row>
        </>
      }
      banner={commands.isReadOnly && <TrialBanner />}
      footer={commands.canPlan && <PlanOrderButtons order={order} onPlan={commands.planOrder} />}>
      {route && isFailed && <FailureBanner stops={[pickup, delivery]} />}
      {isFailed && route?.status === 'active' && pickup.status === 'done' && (
        <Banner tone="warning" icon={Truck} message={t('orders.detail.stillOnBoard')} />
      )}
      {commands.canPlan && hasPassedWindow && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          message={t('orders.detail.windowPassed')}
          action={{label: t('orders.editTitle'), onPress: commands.editOrder}}
        />
      )}
      <OrderPodCards orderId={order.id} />
      {route && <OrderRouteCard route={route} />}
      <StopDetailsCard kind="pickup" stop={pickup} />
      <StopDetailsCard kind="delivery" stop={delivery} />
      <LoadCard order={order} />
      {order.notes !== '' && (
        <SectionCard icon={StickyNote} title={t('order.notes')}>
          <Text selectable>{order.notes}</Text>
        </SectionCard>
      )}
      {order.sourceScanId && <SourceScanCard scanId={order.sourceScanId} />}
      {!commands.isReadOnly && (
        <Button
          variant="secondary"
          icon={Copy}
          label={t('orders.detail.duplicate')}
          onPress={commands.duplicateOrder}
        />
      )}
      {commands.canDelete && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('orders.detail.delete')}
          onPress={closeAndDeleteOrder}
        />
      )}
    </Screen>
  );
}

export function OrderDetailScreen({route: {params}}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  const order = useOrder(params.orderId);
  if (order) return <OrderDetail key={order.id} order={order} />;
  return (
    <UnavailableScreen
      screenTitle={t('orders.detail.title')}
      icon={PackageX}
      title={t('orders.detail.missing')}
      message={t('errors.not_found')}
    />
  );
}
