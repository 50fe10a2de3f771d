import {useTranslation} from 'react-i18next';
import {useTollTotalText} from '@/entities/toll/model/useTollTotalText';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Chip} from '@/shared/ui/Chip';
import {Row} from '@/shared/ui/Layout';
import type {Assignment} from '../model/assignment';
import {useGuidanceSelector} from '../model/useGuidanceSelector';

/** The vehicle and load that the route is legal for, and the tolls ahead. */
export function ProfileChips({assignment: {vehicle, hazmat}}: {assignment: Assignment}) {
  const {t} = useTranslation();
  const {formatMeters, formatTonnes} = useFormatters();
  const getTollTotalText = useTollTotalText();
  const tolls = useGuidanceSelector(({leg}) => leg?.itinerary.directions.tolls);

  return (
    <Row wrap gap={6}>
      <Chip
        icon={VEHICLE_ICONS[vehicle.type]}
        label={joinParts(formatMeters(vehicle.heightM), formatTonnes(vehicle.grossWeightT))}
      />
      {hazmat.hasHazmat && (
        <Chip
          tone="hazmat"
          label={hazmat.tunnelCode ? t('hazmat.adrCode', {code: hazmat.tunnelCode}) : t('vehicle.adr')}
        />
      )}
      {tolls && (
        <Chip
          label={tolls.length > 0 ? t('navigation.tolls', {total: getTollTotalText(tolls)}) : t('toll.none')}
        />
      )}
    </Row>
  );
}
