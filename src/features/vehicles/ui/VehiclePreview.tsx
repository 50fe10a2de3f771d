import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {parseDecimal} from '@domain/numberText';
import {VEHICLE_PROFILE_RANGES} from '@domain/vehicle';
import {Column} from '@/shared/ui/Layout';
import type {VehicleFormControl} from '../model/useVehicleEditor';
import {MAX_DRAWING_HEIGHT, VehicleDrawing} from './VehicleDrawing';

/** Returns the latest valid value of a dimension, so that the drawing is stable during typing. */
function useValidDimension(control: VehicleFormControl, name: 'heightM' | 'lengthM'): number {
  const {min, max} = VEHICLE_PROFILE_RANGES[name];
  const value = parseDecimal(useWatch({control, name}));
  const [validValue, setValidValue] = useState(value ?? min);
  if (value !== null && value !== validValue && value >= min && value <= max) setValidValue(value);
  return validValue;
}

export function VehiclePreview({control}: {control: VehicleFormControl}) {
  const [type, axleCount] = useWatch({control, name: ['type', 'axleCount']});
  const heightM = useValidDimension(control, 'heightM');
  const lengthM = useValidDimension(control, 'lengthM');
  // A constant height keeps the fields below still while the drawing changes.
  return (
    <Column justify="center" style={{height: MAX_DRAWING_HEIGHT}}>
      <VehicleDrawing vehicle={{type, axleCount, heightM, lengthM}} />
    </Column>
  );
}
