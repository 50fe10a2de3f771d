import type {LucideIcon} from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import type {VehicleType} from '@domain/vehicle';

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {car: Car, van: Van, truck: Truck};
