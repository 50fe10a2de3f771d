import type {VehicleProfile, VehicleType} from '@domain/vehicle';

export const COMPARISON_OPERATORS = [
  'greaterThan',
  'greaterThanOrEqualTo',
  'equalTo',
  'lessThanOrEqualTo',
  'lessThan',
] as const;

export interface DimensionCondition {
  dimension: 'heightM' | 'widthM' | 'lengthM' | 'grossWeightT' | 'axleLoadT' | 'axleCount';
  operator: (typeof COMPARISON_OPERATORS)[number];
  value: number;
}

/** Matches a vehicle that meets every criterion. */
export interface VehicleFilter {
  vehicleTypes: readonly VehicleType[];
  isHazmatOnly: boolean;
  conditions: DimensionCondition[];
}

function meetsCondition(vehicle: VehicleProfile, {dimension, operator, value}: DimensionCondition): boolean {
  switch (operator) {
    case 'greaterThan':
      return vehicle[dimension] > value;
    case 'greaterThanOrEqualTo':
      return vehicle[dimension] >= value;
    case 'equalTo':
      return vehicle[dimension] === value;
    case 'lessThanOrEqualTo':
      return vehicle[dimension] <= value;
    case 'lessThan':
      return vehicle[dimension] < value;
  }
}

export function matchesVehicle(
  filters: readonly VehicleFilter[],
  vehicle: VehicleProfile,
  hasHazmat: boolean,
): boolean {
  if (filters.length === 0) return true;
  return filters.some(
    filter =>
      filter.vehicleTypes.includes(vehicle.type) &&
      (hasHazmat || !filter.isHazmatOnly) &&
      filter.conditions.every(condition => meetsCondition(vehicle, condition)),
  );
}
