import type {Vehicle} from '@domain/vehicle';
import {getVehiclePreset} from '@domain/vehiclePresets';
import type {Dependencies} from '../../src/dependencies';
import {upsertDefaultVehicle} from '../../src/modules/vehicles/repository';
import {saveVehicle} from '../../src/modules/vehicles/service';
import {SEED_TEAM_ID, SEED_USERS} from './accounts';

export const SEED_VEHICLES = {
  truck: {
    ...getVehiclePreset('semiTrailer'),
    id: '00000000-0000-4000-8000-000000000021',
    name: 'Actros 1845',
    hazmatCapable: true,
  },
  van: {
    ...getVehiclePreset('van'),
    id: '00000000-0000-4000-8000-000000000022',
    name: 'Sprinter 317',
    hazmatCapable: false,
  },
  car: {
    ...getVehiclePreset('car'),
    id: '00000000-0000-4000-8000-000000000023',
    name: 'Caddy',
    hazmatCapable: false,
  },
} satisfies Record<string, Vehicle>;

export async function seedVehicles(dependencies: Dependencies): Promise<void> {
  for (const vehicle of Object.values(SEED_VEHICLES)) await saveVehicle(dependencies, SEED_TEAM_ID, vehicle);
  for (const user of Object.values(SEED_USERS)) {
    await upsertDefaultVehicle(dependencies.db, SEED_TEAM_ID, user.id, SEED_VEHICLES.truck.id);
  }
}
