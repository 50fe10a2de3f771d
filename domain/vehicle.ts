import {validateRequiredText, type ValidationIssue} from './validation';

export const VEHICLE_TYPES = ['car', 'van', 'truck'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const FUEL_TYPES = ['diesel', 'petrol', 'electric', 'lng'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

// prettier-ignore
export const EMISSION_CLASSES = ['euro0', 'euro1', 'euro2', 'euro3', 'euro4', 'euro5', 'eev', 'euro6', 'zero'] as const;
export type EmissionClass = (typeof EMISSION_CLASSES)[number];

/** The properties of a vehicle that determine its legal roads and its tolls. */
export interface VehicleProfile {
  type: VehicleType;
  heightM: number;
  widthM: number;
  lengthM: number;
  /** Maximum permitted mass of the whole combination. */
  grossWeightT: number;
  axleLoadT: number;
  axleCount: number;
  emissionClass: EmissionClass;
  co2Class: number;
}

export interface VehicleFields extends VehicleProfile {
  name: string;
  payloadKg: number;
  fuelType: FuelType;
  /** Consumption per 100 km: litres, kg for LNG, kWh for electricity. */
  fuelLPer100: number;
  hazmatCapable: boolean;
}

export interface Vehicle extends VehicleFields {
  id: string;
}

export const MAX_VEHICLE_NAME_LENGTH = 60;
/** Above this mass, truck bans, truck speeds, truck tolls and driving-time rules apply. */
export const MAX_LIGHT_VEHICLE_WEIGHT_T = 3.5;

interface NumberRange {
  min: number;
  max: number;
  /** The validation code, which selects the message that names the unit. */
  code: string;
}

export const VEHICLE_PROFILE_RANGES = {
  heightM: {min: 1, max: 5, code: 'range_meters'},
  widthM: {min: 1, max: 4, code: 'range_meters'},
  lengthM: {min: 2, max: 35, code: 'range_meters'},
  grossWeightT: {min: 0.5, max: 76, code: 'range_tonnes'},
  axleLoadT: {min: 0.3, max: 20, code: 'range_tonnes'},
  axleCount: {min: 2, max: 12, code: 'range'},
  co2Class: {min: 1, max: 5, code: 'range'},
} satisfies Record<string, NumberRange>;

export const OPERATING_RANGES = {
  payloadKg: {min: 1, max: 60_000, code: 'range_kilograms'},
  fuelLPer100: {min: 1, max: 300, code: 'range'},
} satisfies Record<string, NumberRange>;

function validateRanges<Field extends string>(
  values: Record<NoInfer<Field>, number>,
  ranges: Record<Field, NumberRange>,
): ValidationIssue[] {
  return (Object.entries(ranges) as [Field, NumberRange][])
    .filter(([field, {min, max}]) => !(values[field] >= min && values[field] <= max))
    .map(([field, {min, max, code}]) => ({path: [field], code, params: {min, max}}));
}

export function validateVehicleProfile(profile: VehicleProfile): ValidationIssue[] {
  const issues = validateRanges(profile, VEHICLE_PROFILE_RANGES);
  // A heavier vehicle with type car or van would be routed through truck bans.
  if (profile.type !== 'truck' && profile.grossWeightT > MAX_LIGHT_VEHICLE_WEIGHT_T) {
    issues.push({
      path: ['grossWeightT'],
      code: 'truck_type_required',
      params: {max: MAX_LIGHT_VEHICLE_WEIGHT_T},
    });
  }
  return issues;
}

export function validateVehicle(vehicle: VehicleFields): ValidationIssue[] {
  const issues = [
    ...validateRequiredText('name', vehicle.name, MAX_VEHICLE_NAME_LENGTH),
    ...validateVehicleProfile(vehicle),
    ...validateRanges(vehicle, OPERATING_RANGES),
  ];
  if (vehicle.axleLoadT > vehicle.grossWeightT)
    issues.push({path: ['axleLoadT'], code: 'above_gross_weight'});
  if (vehicle.payloadKg >= vehicle.grossWeightT * 1000)
    issues.push({path: ['payloadKg'], code: 'above_gross_weight'});
  return issues;
}

/** Returns only the `VehicleProfile` properties of `vehicle`. */
export function getVehicleProfile(vehicle: VehicleProfile): VehicleProfile {
  const {type, heightM, widthM, lengthM, grossWeightT, axleLoadT, axleCount, emissionClass, co2Class} =
    vehicle;
  return {type, heightM, widthM, lengthM, grossWeightT, axleLoadT, axleCount, emissionClass, co2Class};
}

export function getDefaultAxleCount(grossWeightT: number): number {
  if (grossWeightT <= 18) return 2;
  if (grossWeightT <= 26) return 3;
  if (grossWeightT <= 36) return 4;
  return 5;
}

export function getDefaultPayloadKg(type: VehicleType, grossWeightT: number): number {
  const truckPayloadRatio = grossWeightT < 12 ? 0.4 : 0.6;
  const payloadRatio = {car: 0.25, van: 0.35, truck: truckPayloadRatio}[type];
  const stepKg = 50;
  return Math.floor((grossWeightT * 1000 * payloadRatio) / stepKg) * stepKg;
}

export function getDefaultCo2Class(emissionClass: EmissionClass): number {
  return emissionClass === 'zero' ? 5 : 1;
}
