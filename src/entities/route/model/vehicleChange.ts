import {getInitialDrivenMin, type RouteFields} from '@domain/route';
import type {Vehicle} from '@domain/vehicle';

export function requiresBreaks(vehicle: Vehicle | undefined): boolean {
  return vehicle !== undefined && getInitialDrivenMin(vehicle) !== null;
}

/** Returns the fields that move a route to `vehicle`. Breaks that only the previous vehicle required are dropped. */
export function getVehicleChange(
  previous: {vehicle: Vehicle | undefined; drivenMin: number | null},
  vehicle: Vehicle,
): Pick<RouteFields, 'vehicleId' | 'drivenMin'> {
  if (requiresBreaks(vehicle)) return {vehicleId: vehicle.id, drivenMin: previous.drivenMin ?? 0};
  return {vehicleId: vehicle.id, drivenMin: requiresBreaks(previous.vehicle) ? null : previous.drivenMin};
}
