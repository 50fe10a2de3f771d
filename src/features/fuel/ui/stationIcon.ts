import type {LucideIcon} from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type {FuelType} from '@domain/vehicle';

export function getStationIcon(fuelType: FuelType): LucideIcon {
  return fuelType === 'electric' ? PlugZap : Fuel;
}
