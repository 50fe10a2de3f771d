import {useTranslation} from 'react-i18next';
import type {Route, RoutePlan} from '@domain/route';
import {hasUnknownToll} from '@domain/toll';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {DriverAvatar} from './DriverAvatar';
import {RouteAlertChips} from './RouteAlertChips';
import {RouteProgress} from './RouteProgress';
import {RouteStatusChip} from './RouteStatusChip';

/** Returns the customers, or the names of the stops of a route without orders. */
function getDistinctNames({stops}: Route): string[] {
  const orderStops = stops.filter(stop => stop.orderId !== null);
  return [...new Set((orderStops.length > 0 ? orderStops : stops).map(stop => stop.name))];
}

function CostChip({plan}: {plan: RoutePlan}) {
  const {t} = useTranslation();
  const amount = useFormatters().formatMoney(plan.totalCost);
  return (
    <Chip label={hasUnknownToll(plan.directions.tolls) ? t('routeFigures.atLeast', {amount}) : amount} />
  );
}

export function RouteCard({route, now, onPress}: {route: Route; now: Date; onPress: () => void}) {
  const {t} = useTranslation();
  const {formatDistance, formatTime} = useFormatters();
  const getDriverName = useDriverName();
  const vehicle = useRouteVehicle(route);
  const {plan, stops} = route;

  return (
    <Card variant="list" onPress={onPress}>
      <Row gap={12}>
        <DriverAvatar driverId={route.driverId} />
        <Column grow>
          <Row justify="space-between" align="flex-start">
            <Text variant="heading">{getDriverName(route.driverId)}</Text>
            <RouteStatusChip status={route.status} />
          </Row>
          <Text variant="secondary">
            {joinParts(
              formatTime(route.startAt, route.start.timeZone),
              t('routeFigures.stopCount', {count: stops.length}),
              plan && formatDistance(plan.directions.distanceKm),
            )}
          </Text>
        </Column>
      </Row>
      {stops.length > 0 && <Text numberOfLines={2}>{joinParts(...getDistinctNames(route))}</Text>}
      {route.status === 'active' && <RouteProgress stops={stops} />}
      <Row wrap>
        {vehicle && <Chip icon={VEHICLE_ICONS[vehicle.type]} label={vehicle.name} />}
        {plan && <CostChip plan={plan} />}
        <RouteAlertChips route={route} now={now} />
      </Row>
    </Card>
  );
}
