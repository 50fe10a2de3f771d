import type {Vehicle} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {ApiError, createNotFoundError} from '../../http/apiError';
import {countOtherVehicles, deleteVehicle, upsertVehicle} from './repository';

const MAX_VEHICLE_COUNT = 1000;

export async function saveVehicle({db}: Dependencies, teamId: string, vehicle: Vehicle): Promise<Vehicle> {
  if ((await countOtherVehicles(db, teamId, vehicle.id)) >= MAX_VEHICLE_COUNT) {
    throw new ApiError(409, 'too_many_vehicles', `A team has at most ${MAX_VEHICLE_COUNT} vehicles`, {
      max: MAX_VEHICLE_COUNT,
    });
  }
  return upsertVehicle(db, teamId, vehicle);
}

export async function removeVehicle({db}: Dependencies, teamId: string, vehicleId: string): Promise<void> {
  if (!(await deleteVehicle(db, teamId, vehicleId))) throw createNotFoundError('vehicleId', vehicleId);
}
