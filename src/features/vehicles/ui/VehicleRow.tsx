import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@domain/vehicle';
import {useVehicleSummary} from '@/entities/vehicle/model/useVehicleSummary';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

interface VehicleRowProps {
  vehicle: Vehicle;
  isDefault: boolean;
  onPress: () => void;
}

export function VehicleRow({vehicle, isDefault, onPress}: VehicleRowProps) {
  const {t} = useTranslation();
  const getVehicleSummary = useVehicleSummary();
  return (
    <Card variant="list" onPress={onPress}>
      <ListRow
        title={vehicle.name}
        subtitle={getVehicleSummary(vehicle)}
        leading={<IconTile icon={VEHICLE_ICONS[vehicle.type]} />}
        trailing={
          isDefault ? (
            <Chip tone="brand" label={t('vehicles.default')} />
          ) : (
            <Icon icon={ChevronDown} size={20} />
          )
        }
      />
    </Card>
  );
}
