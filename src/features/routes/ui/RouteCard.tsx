import {useTranslation} from 'react-i18next';
import {projectStopEtas} from '@domain/etaProjection';
import {getNextOpenStop, type Route, type RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {hasUnknownToll} from '@domain/toll';
import {shortenAddress} from '@/entities/place/model/addressText';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {useRoutePeriodText} from '@/entities/route/model/useRoutePeriods';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import {DriverAvatar} from '@/entities/route/ui/DriverAvatar';
import {RouteProgress} from '@/entities/route/ui/RouteProgress';
import {StopProgress} from '@/entities/stop/ui/StopRow';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {RouteAlertChips} from './RouteAlertChips';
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

function NextStopRow({stop}: {stop: RouteStop}) {
  const {t} = useTranslation();
  return (
    <Row gap={12}>
      <Column grow>
        <Text weight="medium" numberOfLines={2}>
          {t('routes.nextStop', {name: stop.name})}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {shortenAddress(stop.address, stop.name)}
        </Text>
      </Column>
      <StopProgress stop={stop} />
    </Row>
  );
}

export function RouteCard({route, now, onPress}: {route: Route; now: Date; onPress: () => void}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const getPeriodText = useRoutePeriodText(now, new Date(route.startAt));
  const getDriverName = useDriverName();
  const vehicle = useRouteVehicle(route);
  const {plan, stops} = route;
  const nextStop =
    route.status === 'active' ? getNextOpenStop({stops: projectStopEtas(route, now)}) : undefined;

  return (
    <Card variant="list" onPress={onPress}>
      <Row gap={12}>
        <DriverAvatar driverId={route.driverId} />
        <Column grow>
          <Row wrap gap={4} justify="space-between" align="flex-start">
            <Text variant="heading">{getDriverName(route.driverId)}</Text>
            <RouteStatusChip status={route.status} />
          </Row>
          <Text variant="secondary">
            {joinParts(
              getPeriodText(route),
              t('routeFigures.stopCount', {count: stops.length}),
              plan && formatDistance(plan.directions.distanceKm),
            )}
          </Text>
        </Column>
      </Row>
      {nextStop ? (
        <>
          <NextStopRow stop={nextStop} />
          <RouteProgress stops={stops} />
        </>
      ) : (
        stops.length > 0 && <Text numberOfLines={2}>{joinParts(...getDistinctNames(route))}</Text>
      )}
      <Row wrap>
        {vehicle && <Chip icon={VEHICLE_ICONS[vehicle.type]} label={vehicle.name} />}
        {plan && <CostChip plan={plan} />}
        <RouteAlertChips route={route} now={now} />
      </Row>
    </Card>
  );
}
