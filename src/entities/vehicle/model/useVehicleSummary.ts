import {useTranslation} from 'react-i18next';
import type {VehicleProfile} from '@domain/vehicle';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinParts} from '@/shared/i18n/joinParts';

/** Returns a function that gives text such as "Truck · 4.0 m · 40 t". */
export function useVehicleSummary(): (vehicle: VehicleProfile) => string {
  const {t} = useTranslation();
  const {formatMeters, formatTonnes} = useFormatters();
  return ({type, heightM, grossWeightT}) =>
    joinParts(t(`vehicle.types.${type}`), formatMeters(heightM), formatTonnes(grossWeightT));
}
