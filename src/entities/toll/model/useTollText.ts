import {useTranslation} from 'react-i18next';
import {getTollClass, getTollCo2Class, type TollItem} from '@domain/toll';
import type {VehicleProfile} from '@domain/vehicle';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';

const DAYS_PER_YEAR = 365;

export function useTollText() {
  const {t} = useTranslation();
  const {formatDate, formatDistance, formatMoney, formatNumber, formatTonnes} = useFormatters();

  function formatDistanceTimesRate(distanceKm: number, ratePerKm: number): string {
    const fractionDigitCount = ratePerKm.toFixed(4).endsWith('0') ? 3 : 4;
    return t('toll.distanceTimesRate', {
      distance: t('units.kilometers', {value: formatNumber(distanceKm, distanceKm < 1 ? 2 : 1, 1)}),
      rate: formatMoney(ratePerKm, fractionDigitCount),
    });
  }

  /** Words what the amount pays for. */
  function formatTollBasis({kind, distanceKm, ratePerKm, dayCount, amount}: TollItem): string {
    if (amount === null) return formatDistance(distanceKm);
    if (ratePerKm !== null) return formatDistanceTimesRate(distanceKm, ratePerKm);
    if (dayCount === null) return t('toll.section');
    if (kind === 'day_rate') return t('toll.dayRate', {count: dayCount});
    return dayCount >= DAYS_PER_YEAR ? t('toll.annualVignette') : t('toll.vignette', {count: dayCount});
  }

  function formatTariffClass(vehicle: VehicleProfile): string {
    const tollClass = getTollClass(vehicle);
    if (tollClass !== 'truck') return t(`vehicle.types.${tollClass}`);
    return joinParts(
      formatTonnes(vehicle.grossWeightT),
      t('toll.axleCount', {count: vehicle.axleCount}),
      t(`vehicle.emissionClasses.${vehicle.emissionClass}`),
      t('toll.co2Class', {co2Class: getTollCo2Class(vehicle)}),
    );
  }

  return {
    formatTollBasis,
    formatTariffClass,
    formatVatBasis: (vehicle: VehicleProfile) =>
      t(getTollClass(vehicle) === 'truck' ? 'toll.netOfVat' : 'toll.pricePaid'),
    formatTariffDate: (validFrom: string) => t('toll.tariffDate', {date: formatDate(validFrom, 'UTC')}),
  };
}
