import {randomUUID} from 'node:crypto';
import type {Vehicle} from '@domain/vehicle';
import {getVehiclePreset, type VehiclePresetId} from '@domain/vehiclePresets';

export function buildVehicle(
  overrides: Partial<Vehicle> = {},
  presetId: VehiclePresetId = 'semiTrailer',
): Vehicle {
  return {
    ...getVehiclePreset(presetId),
    id: randomUUID(),
    name: 'Actros 1845',
    hazmatCapable: true,
    ...overrides,
  };
}
