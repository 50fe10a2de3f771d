import {useTranslation} from 'react-i18next';
import {hasUnknownToll, type TollItem} from '@domain/toll';
import type {VehicleProfile} from '@domain/vehicle';
import {joinParts} from '@/shared/i18n/joinParts';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {useTollText} from '../model/useTollText';
import {TollRow} from './TollRow';

interface TollBreakdownProps {
  tolls: readonly TollItem[];
  /** The vehicle that `tolls` were calculated for. */
  vehicle: VehicleProfile;
}

function findCommonTariffDate(tolls: readonly TollItem[]): string | undefined {
  const dates = [...new Set(tolls.flatMap(toll => toll.validFrom ?? []))];
  return dates.length === 1 ? dates[0] : undefined;
}

/** The content of a card or sheet about tolls, without its heading and total. */
export function TollBreakdown({tolls, vehicle}: TollBreakdownProps) {
  const {t} = useTranslation();
  const {formatTariffClass, formatTariffDate, formatVatBasis} = useTollText();
  if (tolls.length === 0) return <Text variant="secondary">{t('toll.noneOnRoute')}</Text>;

  const commonDate = findCommonTariffDate(tolls);
  return (
    <Column gap={12}>
      {tolls.map((toll, index) => (
        <TollRow key={index} toll={toll} hasTariffDate={!commonDate} />
      ))}
      <Column>
        {hasUnknownToll(tolls) && (
          <Text variant="secondary" weight="medium" color="warning">
            {t('toll.unknownNote')}
          </Text>
        )}
        <Text variant="secondary">{formatTariffClass(vehicle)}</Text>
        <Text variant="secondary">
          {joinParts(formatVatBasis(vehicle), commonDate && formatTariffDate(commonDate))}
        </Text>
      </Column>
    </Column>
  );
}
