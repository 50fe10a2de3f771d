import {z} from 'zod';
import {createRefinement} from '@domain/validation';
import {
  EMISSION_CLASSES,
  FUEL_TYPES,
  getDefaultAxleCount,
  getDefaultCo2Class,
  getDefaultPayloadKg,
  MAX_VEHICLE_NAME_LENGTH,
  OPERATING_RANGES,
  validateVehicle,
  validateVehicleProfile,
  VEHICLE_PROFILE_RANGES,
  VEHICLE_TYPES,
  type Vehicle,
  type VehicleFields,
  type VehicleProfile,
} from '@domain/vehicle';
import {createTextSchema, describeRange, idSchema} from '../../http/schemas';

const profileShape = {
  type: z.enum(VEHICLE_TYPES),
  heightM: describeRange(z.number(), VEHICLE_PROFILE_RANGES.heightM),
  widthM: describeRange(z.number(), VEHICLE_PROFILE_RANGES.widthM),
  lengthM: describeRange(z.number(), VEHICLE_PROFILE_RANGES.lengthM),
  grossWeightT: describeRange(z.number(), VEHICLE_PROFILE_RANGES.grossWeightT),
  axleLoadT: describeRange(z.number(), VEHICLE_PROFILE_RANGES.axleLoadT),
  axleCount: describeRange(z.int(), VEHICLE_PROFILE_RANGES.axleCount),
  emissionClass: z.enum(EMISSION_CLASSES),
  co2Class: describeRange(z.int(), VEHICLE_PROFILE_RANGES.co2Class),
};

const fieldsShape = {
  ...profileShape,
  name: createTextSchema(MAX_VEHICLE_NAME_LENGTH),
  payloadKg: describeRange(z.int(), OPERATING_RANGES.payloadKg),
  fuelType: z.enum(FUEL_TYPES),
  fuelLPer100: describeRange(z.number(), OPERATING_RANGES.fuelLPer100),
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
