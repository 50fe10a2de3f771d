import {useState} from 'react';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {VehicleForm} from './VehicleForm';

export function VehicleEditorScreen({route: {params}}: ScreenProps<'VehicleEditor'>) {
  const {vehicles} = useFleet();
  // Read once, so that a refresh of the fleet does not change the open form.
  const [vehicle] = useState(vehicles?.find(({id}) => id === params.vehicleId) ?? null);
  const [template] = useState(vehicles?.find(({id}) => id === params.templateVehicleId) ?? null);
  return <VehicleForm vehicle={vehicle} template={template} />;
}
