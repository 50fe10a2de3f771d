import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@domain/vehicle';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {PickerButton} from '@/shared/ui/PickerButton';
import {useFleet} from '../model/useFleet';
import {useVehicleCreation} from '../model/useVehicleCreation';
import {VEHICLE_ICONS} from './vehicleIcons';
import {VehicleSheet} from './VehicleSheet';

export function VehiclePicker({
  vehicle,
  onSelect,
}: {
  vehicle: Vehicle | null;
  onSelect: (vehicleId: string) => void;
}) {
  const {t} = useTranslation();
  const {formatTonnes} = useFormatters();
  const {vehicles = []} = useFleet();
  const sheet = useDisclosure();
  const addVehicle = useVehicleCreation(onSelect);

  return (
    <>
      <PickerButton
        label={t('vehicle.label')}
        icon={VEHICLE_ICONS[vehicle?.type ?? 'truck']}
        tone={vehicle ? 'neutral' : 'brand'}
        valueText={
          vehicle ? joinParts(vehicle.name, formatTonnes(vehicle.grossWeightT)) : t('vehicle.choose')
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <VehicleSheet
          vehicles={vehicles}
          selectedVehicleId={vehicle?.id ?? null}
          onSelect={onSelect}
          onAdd={addVehicle}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
