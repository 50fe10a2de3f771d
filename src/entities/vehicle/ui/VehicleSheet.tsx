import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@domain/vehicle';
import {useBookings} from '@/entities/route/model/useRoutePeriods';
import {useMember} from '@/entities/user/model/member';
import {joinParts} from '@/shared/i18n/joinParts';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {useVehicleSummary} from '../model/useVehicleSummary';
import {VEHICLE_ICONS} from './vehicleIcons';

interface VehicleSheetProps {
  vehicles: readonly Vehicle[];
  selectedVehicleId: string | null;
  onSelect: (vehicleId: string) => void;
  /** Defaults to opening the editor, without selecting the vehicle that it creates. */
  onAdd?: () => void;
  onClose: () => void;
}

export function VehicleSheet({vehicles, selectedVehicleId, onSelect, onAdd, onClose}: VehicleSheetProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {canDispatch, isReadOnly} = useMember();
  const getVehicleSummary = useVehicleSummary();
  const {describeBookings} = useBookings();

  const options = vehicles.map(vehicle => ({
    value: vehicle.id,
    label: vehicle.name,
    description: joinParts(getVehicleSummary(vehicle), vehicle.hazmatCapable && t('vehicle.adr')),
    warning: describeBookings(route => route.vehicleId === vehicle.id),
    icon: VEHICLE_ICONS[vehicle.type],
  }));

  function openEditor() {
    onClose();
    if (onAdd) onAdd();
    else navigation.navigate('VehicleEditor', {});
  }

  return (
    <OptionSheet
      title={t('vehicle.choose')}
      options={options}
      value={selectedVehicleId}
      onChange={onSelect}
      onClose={onClose}
      footer={
        canDispatch &&
        !isReadOnly && (
          <Button variant="secondary" icon={Plus} label={t('vehicle.add')} onPress={openEditor} />
        )
      }
    />
  );
}
