import {z} from 'zod';
import {createRefinement} from '@domain/validation';
import {
  EMISSION_CLASSES,
  FUEL_TYPES,
  getDefaultAxleCount,
  getDefaultCo2Class,
  getDefaultPayloadKg,
  MAX_VEHICLE_NAME_LENGTH,
  validateVehicle,
  validateVehicleProfile,
  VEHICLE_TYPES,
  type Vehicle,
  type VehicleFields,
  type VehicleProfile,
} from '@domain/vehicle';
import {createTextSchema, idSchema} from '../../http/schemas';

const profileShape = {
  type: z.enum(VEHICLE_TYPES),
  heightM: z.number(),
  widthM: z.number(),
  lengthM: z.number(),
  grossWeightT: z.number(),
  axleLoadT: z.number(),
  axleCount: z.int(),
  emissionClass: z.enum(EMISSION_CLASSES),
  co2Class: z.int(),
};

const fieldsShape = {
  ...profileShape,
  name: createTextSchema(MAX_VEHICLE_NAME_LENGTH),
  payloadKg: z.int(),
  fuelType: z.enum(FUEL_TYPES),
  fuelLPer100: z.number(),
  hazmatCapable: z.boolean(),
};

export const vehicleProfileSchema = z
  .object(profileShape)
  .superRefine(createRefinement(validateVehicleProfile))
  .meta({id: 'VehicleProfile'}) satisfies z.ZodType<VehicleProfile>;

export const vehicleFieldsSchema = z
  .object(fieldsShape)
  .partial({axleCount: true, co2Class: true, payloadKg: true})
  .transform((fields): VehicleFields => ({
    ...fields,
    axleCount: fields.axleCount ?? getDefaultAxleCount(fields.grossWeightT),
    co2Class: fields.co2Class ?? getDefaultCo2Class(fields.emissionClass),
    payloadKg: fields.payloadKg ?? getDefaultPayloadKg(fields.type, fields.grossWeightT),
  }))
  .superRefine(createRefinement(validateVehicle));

export const vehicleSchema = z
  .object({id: idSchema, ...fieldsShape})
  .meta({id: 'Vehicle'}) satisfies z.ZodType<Vehicle>;

export const vehicleParamsSchema = z.object({vehicleId: idSchema});

export const fleetSchema = z
  .object({vehicles: z.array(vehicleSchema), defaultVehicleId: idSchema.nullable()})
  .meta({id: 'Fleet'});
