import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Weight from 'lucide-react-native/icons/weight';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOrderStopKind, type RouteStop} from '@domain/stop';
import {projectStopEtas} from '@domain/etaProjection';
import type {Instant} from '@domain/time';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {useStopText} from '@/entities/stop/model/useStopText';
import {StopFailureBanner} from '@/entities/stop/ui/StopFailureBanner';
import {WindowStatusChip} from '@/entities/stop/ui/WindowStatusChip';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useNow} from '@/shared/lib/useNow';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import type {StopContext} from '../model/useRouteStop';
import {PlaceHeading} from './PlaceHeading';

function StatusChip({stop, eta}: {stop: RouteStop; eta: Instant | null}) {
  const {t} = useTranslation();
  const {formatStopTime} = useStopText();
  const instant = stop.finishedAt ?? stop.arrivedAt ?? eta;
  if (!instant) return null;

  const time = formatStopTime(instant, stop.timeZone);
  const kind = isOrderStopKind(stop.kind) ? stop.kind : 'other';
  switch (stop.status) {
    case 'pending':
      return <Chip tone="brand" icon={Clock} label={t('stopDetail.expectedAt', {time})} />;
    case 'arrived':
      return <Chip tone="success" icon={Check} label={t('stopDetail.arrivedAt', {time})} />;
    case 'done':
      return <Chip tone="success" icon={Check} label={t(`stopDetail.finishedAt.${kind}`, {time})} />;
    case 'failed':
      return <Chip tone="danger" icon={X} label={t('stopDetail.finishedAt.failed', {time})} />;
  }
}

export function StopCard({
  context: {route, stop, order},
  children,
}: {
  context: StopContext;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const {formatKilograms} = useFormatters();
  const styles = useStyles();
  const projectedStop = projectStopEtas(route, useNow()).find(({id}) => id === stop.id);
  const eta = route.status === 'cancelled' ? null : (projectedStop?.eta ?? null);
  const arrivalTime = stop.status === 'failed' ? null : (stop.arrivedAt ?? stop.finishedAt ?? eta);

  return (
    <Card>
      <PlaceHeading label={t(`stop.kinds.${stop.kind}`)} name={stop.name} address={stop.address} />
      <Row wrap>
        <StatusChip stop={stop} eta={eta} />
        {order && <Chip icon={Weight} label={formatKilograms(order.weightKg)} />}
        <WindowStatusChip stop={stop} eta={arrivalTime} />
        {order && <HazmatPlate order={order} />}
      </Row>
      <StopFailureBanner stop={stop} />
      {order?.notes ? (
        <Row gap={10} align="flex-start" style={styles.notes}>
          <Icon icon={StickyNote} size={20} />
          <Text variant="secondary" color="textPrimary">
            {order.notes}
          </Text>
        </Row>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  notes: {padding: 12, borderRadius: RADII.input, backgroundColor: colors.screenBackground},
}));
