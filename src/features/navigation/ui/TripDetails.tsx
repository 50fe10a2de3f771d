import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {useTranslation} from 'react-i18next';
import {ARRIVAL_RADIUS_M} from '@domain/guidance/arrival';
import {applyEtas} from '@domain/stop';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {DrivingBanBanner} from '@/entities/toll/ui/DrivingBanBanner';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Layout';
import type {Assignment} from '../model/assignment';
import {useGuidanceSelector} from '../model/useGuidanceSelector';

interface TripDetailsProps {
  assignment: Assignment;
  /** Omitted while the summary offers the arrival. */
  onManualArrival?: () => void;
}

export function TripDetails({assignment, onManualArrival}: TripDetailsProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const etas = useGuidanceSelector(({forecast}) => forecast?.etas ?? []);
  const drivingBans = useGuidanceSelector(({leg}) => leg?.itinerary.directions.drivingBans ?? []);
  const shortfallM = useGuidanceSelector(
    ({leg}) => leg?.itinerary.directions.legs[leg.legIndex]?.shortfallM ?? 0,
  );

  return (
    <Column gap={12}>
      {onManualArrival && (
        <Button
          variant="secondary"
          icon={MapPinCheck}
          label={t('navigation.arriveManually')}
          onPress={onManualArrival}
        />
      )}
      {shortfallM > ARRIVAL_RADIUS_M && (
        <Banner
          tone="warning"
          message={t('navigation.shortfall', {distance: formatDistance(shortfallM / 1000)})}
        />
      )}
      {drivingBans.map(ban => (
        <DrivingBanBanner key={`${ban.country}/${ban.startsAt}/${ban.reason}`} ban={ban} />
      ))}
      <Column>
        {applyEtas(assignment.route.stops, etas).map((stop, index) => (
          <StopRow key={stop.id} stop={stop} stopNumber={index + 1} />
        ))}
      </Column>
    </Column>
  );
}
