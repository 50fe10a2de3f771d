import {getDefaultAxleCount, getDefaultPayloadKg, type VehicleFields} from './vehicle';

// prettier-ignore
const PRESET_DIMENSIONS = {
  semiTrailer: {type: 'truck', heightM: 4,   widthM: 2.55, lengthM: 16.5,  grossWeightT: 40,   axleLoadT: 11.5, fuelLPer100: 30},
  roadTrain:   {type: 'truck', heightM: 4,   widthM: 2.55, lengthM: 18.75, grossWeightT: 40,   axleLoadT: 11.5, fuelLPer100: 32},
  rigid26:     {type: 'truck', heightM: 4,   widthM: 2.55, lengthM: 10.5,  grossWeightT: 26,   axleLoadT: 11.5, fuelLPer100: 27},
  rigid18:     {type: 'truck', heightM: 3.8, widthM: 2.55, lengthM: 9.5,   grossWeightT: 18,   axleLoadT: 11.5, fuelLPer100: 24},
  rigid12:     {type: 'truck', heightM: 3.6, widthM: 2.55, lengthM: 9,     grossWeightT: 11.99, axleLoadT: 8.1, fuelLPer100: 20},
  rigid7:      {type: 'truck', heightM: 3.5, widthM: 2.55, lengthM: 8,     grossWeightT: 7.49, axleLoadT: 5,    fuelLPer100: 17},
  van:         {type: 'van',   heightM: 2.7, widthM: 2.05, lengthM: 6,     grossWeightT: 3.5,  axleLoadT: 2.25, fuelLPer100: 10.5},
  car:         {type: 'car',   heightM: 1.8, widthM: 1.85, lengthM: 4.5,   grossWeightT: 2.2,  axleLoadT: 1.2,  fuelLPer100: 6},
} satisfies Record<string, Partial<VehicleFields>>;

export type VehiclePresetId = keyof typeof PRESET_DIMENSIONS;
export const VEHICLE_PRESET_IDS = Object.keys(PRESET_DIMENSIONS) as VehiclePresetId[];

/** Returns typical values for a common Euro VI diesel vehicle. */
export function getVehiclePreset(presetId: VehiclePresetId): Omit<VehicleFields, 'name' | 'hazmatCapable'> {
  const dimensions = PRESET_DIMENSIONS[presetId];
  return {
    ...dimensions,
    axleCount: getDefaultAxleCount(dimensions.grossWeightT),
    payloadKg: getDefaultPayloadKg(dimensions.type, dimensions.grossWeightT),
    fuelType: 'diesel',
    emissionClass: 'euro6',
    co2Class: 1,
  };
}
