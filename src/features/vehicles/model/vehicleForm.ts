import {z} from 'zod';
import {createRefinement} from '@domain/validation';
import {
  EMISSION_CLASSES,
  FUEL_TYPES,
  validateVehicle,
  VEHICLE_TYPES,
  type VehicleFields,
} from '@domain/vehicle';
import {decimalTextSchema, groupedNumberTextSchema} from '@/shared/forms/numberSchemas';

export const vehicleFormSchema = z
  .object({
    name: z.string().trim(),
    type: z.enum(VEHICLE_TYPES),
    heightM: decimalTextSchema,
    widthM: decimalTextSchema,
    lengthM: decimalTextSchema,
    grossWeightT: decimalTextSchema,
    axleLoadT: decimalTextSchema,
    axleCount: z.number(),
    payloadKg: groupedNumberTextSchema.transform(Math.floor),
    fuelType: z.enum(FUEL_TYPES),
    fuelLPer100: decimalTextSchema,
    emissionClass: z.enum(EMISSION_CLASSES),
    co2Class: z.number(),
    hazmatCapable: z.boolean(),
  })
  .superRefine(createRefinement(validateVehicle));

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

export function createVehicleFormValues(
  vehicle: VehicleFields,
  formatInputNumber: (value: number) => string,
): VehicleFormValues {
  const {name, type, axleCount, fuelType, emissionClass, co2Class, hazmatCapable} = vehicle;
  return {
    name,
    type,
    axleCount,
    fuelType,
    emissionClass,
    co2Class,
    hazmatCapable,
    heightM: formatInputNumber(vehicle.heightM),
    widthM: formatInputNumber(vehicle.widthM),
    lengthM: formatInputNumber(vehicle.lengthM),
    grossWeightT: formatInputNumber(vehicle.grossWeightT),
    axleLoadT: formatInputNumber(vehicle.axleLoadT),
    payloadKg: formatInputNumber(vehicle.payloadKg),
    fuelLPer100: formatInputNumber(vehicle.fuelLPer100),
  };
}
