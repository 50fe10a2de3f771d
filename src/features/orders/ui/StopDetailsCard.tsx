import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {getWindowStatus} from '@domain/schedule';
import type {OrderStopKind, RouteStop} from '@domain/stop';
import type {Instant} from '@domain/time';
import {OrderStopCard} from '@/entities/order/ui/OrderStopCard';
import {useCallContact} from '@/entities/stop/model/useCallContact';
import {useStopText} from '@/entities/stop/model/useStopText';
import {WINDOW_STATUS_STYLES} from '@/entities/stop/ui/windowStatusStyles';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {Divider} from '@/shared/ui/Divider';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';

/** Compares the actual arrival, or else the ETA, with the window. */
function PunctualityChip({stop}: {stop: RouteStop}) {
  const {formatWindowStatus} = useStopText();
  const arrival = stop.arrivedAt ?? stop.eta;
  if (!arrival || stop.status === 'failed' || !(stop.windowStart ?? stop.windowEnd)) return null;
  return (
    <Chip
      {...WINDOW_STATUS_STYLES[getWindowStatus(arrival, stop)]}
      label={formatWindowStatus(arrival, stop)}
    />
  );
}

export function StopDetailsCard({kind, stop}: {kind: OrderStopKind; stop: RouteStop}) {
  const {t} = useTranslation();
  const callContact = useCallContact();
  const {formatDuration} = useFormatters();
  const {formatStopTime, formatWindow} = useStopText();
  const {contactPhone} = stop;
  const formatOptionalTime = (instant: Instant | null) => instant && formatStopTime(instant, stop.timeZone);
  const doneLabel = kind === 'pickup' ? t('orders.detail.pickedUp') : t('order.statuses.delivered');

  return (
    <OrderStopCard kind={kind} status={stop.status} trailing={<PunctualityChip stop={stop} />}>
      <Text selectable weight="medium">
        {stop.address}
      </Text>
      <Divider />
      <Column gap={8}>
        <ValueRow label={t('orders.detail.window')} value={formatWindow(stop) ?? t('order.anyTime')} />
        <ValueRow label={t(`order.serviceTimes.${kind}`)} value={formatDuration(stop.serviceMin)} />
        <ValueRow label={t('orders.detail.eta')} value={formatOptionalTime(stop.eta)} />
        <ValueRow label={t('stop.statuses.arrived')} value={formatOptionalTime(stop.arrivedAt)} />
        <ValueRow
          label={stop.status === 'done' ? doneLabel : t('stop.statuses.failed')}
          value={formatOptionalTime(stop.finishedAt)}
        />
      </Column>
      {contactPhone && (
        <Button
          isCompact
          variant="secondary"
          icon={Phone}
          label={t('stopDetail.call', {phone: contactPhone})}
          onPress={() => callContact(contactPhone)}
        />
      )}
    </OrderStopCard>
  );
}
