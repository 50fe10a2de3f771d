import {useTranslation} from 'react-i18next';
import {getLastItem, sumBy} from '@domain/arrays';
import type {Vehicle} from '@domain/vehicle';
import {HazardList} from '@/entities/hazard/ui/HazardList';
import {useStopText} from '@/entities/stop/model/useStopText';
import {TollBreakdown} from '@/entities/toll/ui/TollBreakdown';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Layout';
import {Stat} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import type {RouteChoice} from '../model/useRouteChoices';

interface RouteChoiceDetailsProps {
  choice: RouteChoice;
  vehicle: Vehicle;
  destinationTimeZone: string;
}

export function RouteChoiceDetails({
  choice: {directions, cost, schedule},
  vehicle,
  destinationTimeZone,
}: RouteChoiceDetailsProps) {
  const {t} = useTranslation();
  const {formatDuration, formatMoney} = useFormatters();
  const {formatStopTime} = useStopText();
  const breakDurationMin = sumBy(schedule.breaks, ({durationMin}) => durationMin);

  return (
    <>
      <Row wrap gap={12}>
        <Stat
          value={formatStopTime(getLastItem(schedule.stops).eta, destinationTimeZone)}
          label={t('today.arrival')}
        />
        {breakDurationMin > 0 && (
          <Stat value={formatDuration(breakDurationMin)} label={t('routeFigures.breaks')} />
        )}
        <Stat value={formatMoney(cost.fuelCost)} label={t('fuel.costAtTeamPrice')} />
        <Stat
          value={
            directions.hasLiveTraffic ? t('routePreview.traffic.live') : t('routePreview.traffic.unavailable')
          }
          label={t('routePreview.traffic.label')}
        />
      </Row>
      {directions.tolls.length > 0 && (
        <>
          <Divider />
          <Text role="heading" variant="heading">
            {t('routeFigures.tolls')}
          </Text>
          <TollBreakdown tolls={directions.tolls} vehicle={vehicle} />
        </>
      )}
      {directions.hazards.length > 0 && (
        <>
          <Divider />
          <Text role="heading" variant="heading">
            {t('routePreview.hazards')}
          </Text>
          <HazardList hazards={directions.hazards} />
        </>
      )}
    </>
  );
}
