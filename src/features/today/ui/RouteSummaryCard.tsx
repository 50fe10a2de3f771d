import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {OfflineMapStatus} from '@/entities/offline-map/ui/OfflineMapStatus';
import {useOnBoardHazmatProfile, useRouteVehicle} from '@/entities/route/model/useRoutes';
import {BreakRows} from '@/entities/route/ui/BreakRows';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {useTollTotalText} from '@/entities/toll/model/useTollTotalText';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Layout';
import {Stat} from '@/shared/ui/Stat';
import type {RouteOverview} from '../model/useRouteOverview';

export function RouteSummaryCard({route, overview}: {route: Route; overview: RouteOverview}) {
  const {t} = useTranslation();
  const {formatDistance, formatDuration, formatMeters} = useFormatters();
  const getTollTotalText = useTollTotalText();
  const vehicle = useRouteVehicle(route);
  const {tunnelCode} = useOnBoardHazmatProfile(route);
  const {plan} = route;

  return (
    <Card>
      {plan && (
        <Row wrap gap={12}>
          <Stat value={formatDistance(plan.directions.distanceKm)} label={t('routeFigures.distance')} />
          <Stat value={formatDuration(plan.durationMin)} label={t('routeFigures.durationWithStops')} />
          <Stat value={getTollTotalText(plan.directions.tolls)} label={t('routeFigures.tolls')} />
        </Row>
      )}
      <Row wrap>
        {vehicle && (
          <Chip
            icon={VEHICLE_ICONS[vehicle.type]}
            label={joinParts(vehicle.name, formatMeters(vehicle.heightM))}
          />
        )}
        {tunnelCode && <Chip tone="hazmat" label={t('hazmat.adrCode', {code: tunnelCode})} />}
        <OfflineMapStatus route={route} />
      </Row>
      <Divider />
      {overview.stops.map((stop, index) => (
        <Fragment key={stop.id}>
          {plan && <BreakRows plan={plan} stop={stop} />}
          <StopRow
            stop={stop}
            stopNumber={index + 1}
            onPress={stop.orderId ? () => overview.openStop(stop) : undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}
