import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Route} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {useStopText} from '@/entities/stop/model/useStopText';
import {isLongName, StopName} from '@/entities/stop/ui/StopName';
import {WindowStatusChip} from '@/entities/stop/ui/WindowStatusChip';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {RouteOverview} from '../model/useRouteOverview';

interface NextStopCardProps {
  route: Route;
  stop: RouteStop;
  overview: RouteOverview;
}

export function NextStopCard({route, stop, overview}: NextStopCardProps) {
  const {t} = useTranslation();
  const {formatStopTime} = useStopText();
  const isShortWindow = useIsShortWindow();
  const ordersById = useOrdersById();
  const order = stop.orderId === null ? undefined : ordersById.get(stop.orderId);
  const hasArrived = stop.status === 'arrived';
  const arrivalTime = hasArrived ? stop.arrivedAt : stop.eta;
  const hasChips = Boolean(stop.windowStart ?? stop.windowEnd ?? order?.hazardClass);
  const hasLongName = isLongName(stop.name);
  const nameAndAddress = (
    <Column gap={2}>
      <StopName name={stop.name} />
      <Text variant="secondary">{stop.address}</Text>
    </Column>
  );

  return (
    <Card style={styles.card}>
      <Touchable aria-label={t('today.routeDetails')} onPress={overview.openRoute}>
        <RouteMap route={route} isInteractive={false} style={{height: isShortWindow ? 144 : 190}} />
      </Touchable>
      <Column gap={12} style={styles.details}>
        <Row gap={12} align={hasLongName ? 'center' : 'flex-start'} style={hasLongName && styles.labelRow}>
          <Column grow gap={2}>
            <Text variant="label">
              {t('today.nextStop', {
                kind: t(`stop.kinds.${stop.kind}`),
                number: overview.stops.indexOf(stop) + 1,
                total: overview.stops.length,
              })}
            </Text>
            {!hasLongName && nameAndAddress}
          </Column>
          {arrivalTime && (
            <Column accessible style={styles.arrival}>
              <Text variant="label" align="right">
                {hasArrived ? t('stop.statuses.arrived') : t('today.arrival')}
              </Text>
              <Text variant="figure" align="right">
                {formatStopTime(arrivalTime, stop.timeZone)}
              </Text>
            </Column>
          )}
        </Row>
        {hasLongName && nameAndAddress}
        {order && hasChips && (
          <Row wrap>
            <WindowStatusChip stop={stop} eta={arrivalTime} />
            <HazmatPlate order={order} />
          </Row>
        )}
        {overview.cancelOwnTrip && (
          <Button variant="link" label={t('today.endTrip')} onPress={overview.cancelOwnTrip} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  details: {padding: 16},
  labelRow: {marginBottom: -8},
  arrival: {maxWidth: '40%'},
});
