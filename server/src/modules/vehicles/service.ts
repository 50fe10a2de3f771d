import type {Vehicle} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {ApiError, createNotFoundError} from '../../http/apiError';
import {processPlanRequests} from '../routes/planRequests';
import {listLiveRoutes} from '../routes/repository';
import {requestVehiclePlans} from '../routes/service';
import {runTeamTransaction} from '../sync/changeLog';
import {countOtherVehicles, deleteVehicle, upsertVehicle} from './repository';

const MAX_VEHICLE_COUNT = 1000;

/** Also routes the vehicle's live routes again, because other dimensions can make their roads illegal. */
export async function saveVehicle(
  dependencies: Dependencies,
  teamId: string,
  vehicle: Vehicle,
): Promise<Vehicle> {
  const {savedVehicle, routeIds} = await runTeamTransaction(dependencies, teamId, async transaction => {
    if ((await countOtherVehicles(transaction.db, teamId, vehicle.id)) >= MAX_VEHICLE_COUNT) {
      throw new ApiError(409, 'too_many_vehicles', `A team has at most ${MAX_VEHICLE_COUNT} vehicles`, {
        max: MAX_VEHICLE_COUNT,
      });
    }
    const row = await upsertVehicle(transaction.db, teamId, vehicle);
    return {savedVehicle: row, routeIds: await requestVehiclePlans(transaction, row)};
  });
  await processPlanRequests(dependencies, teamId, routeIds);
  return savedVehicle;
}

export function removeVehicle(dependencies: Dependencies, teamId: string, vehicleId: string): Promise<void> {
  return runTeamTransaction(dependencies, teamId, async ({db}) => {
    const [liveRoute] = await listLiveRoutes(db, teamId, {vehicleId});
    if (liveRoute)
      throw new ApiError(409, 'vehicle_in_use', `vehicleId ${vehicleId} is on live routeId ${liveRoute.id}`);
    if (!(await deleteVehicle(db, teamId, vehicleId))) throw createNotFoundError('vehicleId', vehicleId);
  });
}
