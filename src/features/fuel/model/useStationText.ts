import {useTranslation} from 'react-i18next';
import type {FuelStation} from '@domain/fuelStation';
import {MINUTE_MS, type Instant} from '@domain/time';
import type {FuelType} from '@domain/vehicle';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
// Driving through a forecourt beside the road stays below both limits.
const MIN_DETOUR_KM = 0.2;
const MIN_DETOUR_MIN = 3;

export function useStationText(fuelType: FuelType) {
  const {t} = useTranslation();
  const {formatDistance, formatDuration, formatMoney} = useFormatters();

  function formatDetour({detourKm, detourMin}: FuelStation): string {
    if (detourKm >= MIN_DETOUR_KM) return t('fuel.detourDistance', {distance: formatDistance(detourKm)});
    if (detourMin >= MIN_DETOUR_MIN) return t('fuel.detourDuration', {duration: formatDuration(detourMin)});
    return t('fuel.onRoute');
  }

  function formatPriceAge(updatedAt: Instant, now: Date): string {
    const ageMin = Math.floor((now.getTime() - Date.parse(updatedAt)) / MINUTE_MS);
    if (ageMin < 1) return t('fuel.priceJustUpdated');
    return t('fuel.priceAge', {duration: formatDuration(ageMin < 60 ? ageMin : ageMin - (ageMin % 60))});
  }

  return {
    formatPriceAge,
    formatName: ({name}: FuelStation) =>
      name || t(fuelType === 'electric' ? 'fuel.unnamedCharger' : 'fuel.unnamedStation'),
    formatLocation: (station: FuelStation) =>
      joinParts(
        t('fuel.distanceAhead', {distance: formatDistance(station.distanceKm)}),
        formatDetour(station),
      ),
    /** Raises the third decimal, as on a station's price sign. */
    formatPumpPrice: (price: number) =>
      formatMoney(price, 3).replace(/\d(?=\D*$)/, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit))),
  };
}
