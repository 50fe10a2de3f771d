import Navigation from 'lucide-react-native/icons/navigation';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isOrderStopKind, type StopKind} from '@domain/stop';
import {OrderPodCards} from '@/entities/pod/ui/OrderPodCards';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import {Screen} from '@/shared/ui/Screen';
import {useRouteStop, type StopContext} from '../model/useRouteStop';
import {useStopDetail, type StopDetail} from '../model/useStopDetail';
import {StopCard} from './StopCard';
import {StopChecklist} from './StopChecklist';
import {StopUnavailableScreen} from './StopUnavailableScreen';

function StopButtons({kind, detail}: {kind: StopKind; detail: StopDetail}) {
  const {t} = useTranslation();
  const completion = isOrderStopKind(kind)
    ? {icon: PackageCheck, label: t(`stopDetail.complete.${kind}`)}
    : {label: t('stopDetail.complete.other')};
  return (
    <Row gap={12} align="stretch">
      {detail.canFail && (
        <Button
          variant="danger"
          label={t('stop.statuses.failed')}
          onPress={detail.reportFailure}
          style={styles.failButton}
        />
      )}
      <Button
        {...completion}
        isDisabled={detail.isCompleting}
        onPress={detail.completeStop}
        style={styles.completeButton}
      />
    </Row>
  );
}

function StopDetailView({context}: {context: StopContext}) {
  const {t} = useTranslation();
  const detail = useStopDetail(context);
  const {route, stop, order} = context;
  const {contactPhone} = stop;
  const {openPickup} = detail;

  return (
    <Screen
      title={t('stopDetail.title', {number: route.stops.indexOf(stop) + 1, total: route.stops.length})}
      actions={
        contactPhone !== null && (
          <IconButton
            icon={Phone}
            color="onBrand"
            label={t('stopDetail.call', {phone: contactPhone})}
            onPress={() => detail.callContact(contactPhone)}
          />
        )
      }
      banner={detail.isBlockedByTrial && <TrialBanner />}
      footer={detail.canComplete && <StopButtons kind={stop.kind} detail={detail} />}>
      {route.status === 'cancelled' && <Banner tone="warning" message={t('stopDetail.routeCancelled')} />}
      {openPickup && (
        <Banner
          tone="brand"
          message={t('stopDetail.pickupFirst')}
          action={{label: t('stopDetail.openPickup'), onPress: () => detail.openStop(openPickup.id)}}
        />
      )}
      <StopCard context={context}>
        {detail.canNavigate && (
          <Button
            variant="secondary"
            icon={Navigation}
            label={t('stopDetail.navigate')}
            onPress={detail.startNavigation}
          />
        )}
      </StopCard>
      {order && stop.kind === 'delivery' && stop.status === 'done' && <OrderPodCards orderId={order.id} />}
      {order && <StopChecklist context={context} canScan={detail.canComplete} />}
      {order && detail.canOpenOrder && (
        <Button
          variant="link"
          label={t('planner.stop.openOrder')}
          onPress={() => detail.openOrder(order.id)}
        />
      )}
    </Screen>
  );
}

export function StopDetailScreen({route: {params}}: ScreenProps<'StopDetail'>) {
  const context = useRouteStop(params);
  return context ? <StopDetailView key={params.stopId} context={context} /> : <StopUnavailableScreen />;
}

const styles = StyleSheet.create({failButton: {maxWidth: '50%'}, completeButton: {flex: 1}});
