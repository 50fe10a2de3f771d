import {NO_HAZMAT} from '@domain/hazmat';
import {getVehicleProfile} from '@domain/vehicle';
import {getVehiclePreset} from '@domain/vehiclePresets';

export const TRUCK = getVehicleProfile(getVehiclePreset('semiTrailer'));
export const VAN = getVehicleProfile(getVehiclePreset('van'));
export const CAR = getVehicleProfile(getVehiclePreset('car'));

export const buildHazmat = tunnelCode => ({hasHazmat: true, tunnelCode, avoidWaterZones: true});

/** Returns the body of POST /route, by default for a 40 t truck without dangerous goods. */
export function buildRouteRequest(stops, overrides = {}) {
  return {stops, vehicle: TRUCK, ...NO_HAZMAT, ...overrides};
}
