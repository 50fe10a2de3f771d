import {useState} from 'react';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useSetDefaultVehicle} from '@/entities/vehicle/model/vehicleMutations';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';

export function useVehicleList() {
  const navigation = useAppNavigation();
  const {showError} = useToast();
  const {canDispatch, isReadOnly} = useMember();
  const {vehicles, defaultVehicle, error, reload} = useFleet();
  const defaultMutation = useSetDefaultVehicle();
  const [selectedVehicleId, expandVehicle] = useState<string | null>(null);

  const expandedVehicle =
    vehicles?.find(vehicle => vehicle.id === selectedVehicleId) ?? defaultVehicle ?? vehicles?.[0];

  return {
    vehicles,
    error,
    reload,
    isReadOnly,
    canEdit: canDispatch && !isReadOnly,
    defaultVehicleId: defaultVehicle?.id,
    expandedVehicleId: expandedVehicle?.id,
    expandVehicle,
    setDefaultVehicle: (vehicleId: string) => defaultMutation.mutate(vehicleId, {onError: showError}),
    duplicateVehicle: (templateVehicleId: string) =>
      navigation.navigate('VehicleEditor', {templateVehicleId}),
    openEditor: (vehicleId?: string) => navigation.navigate('VehicleEditor', {vehicleId}),
  };
}
