import {createNotFoundError} from '../../http/apiError';
import {defineOperation} from '../../http/operation';
import {findDefaultVehicleId, listVehicles, upsertDefaultVehicle} from './repository';
import {fleetSchema, vehicleFieldsSchema, vehicleParamsSchema, vehicleSchema} from './schemas';
import {removeVehicle, saveVehicle} from './service';

export const vehicleOperations = [
  defineOperation({
    operationId: 'listVehicles',
    summary: "Returns the team's vehicles and the caller's default vehicle",
    method: 'get',
    path: '/vehicles',
    access: 'driver',
    response: fleetSchema,
    handleRequest: async ({db}, {caller: {team, user}}) => ({
      vehicles: await listVehicles(db, team.id),
      defaultVehicleId: await findDefaultVehicleId(db, team.id, user.id),
    }),
  }),

  defineOperation({
    operationId: 'saveVehicle',
    summary: 'Creates or replaces a vehicle; the client chooses the ID, so a retry creates no duplicate',
    method: 'put',
    path: '/vehicles/{vehicleId}',
    access: 'dispatcher',
    params: vehicleParamsSchema,
    body: vehicleFieldsSchema,
    response: vehicleSchema,
    handleRequest: (dependencies, {caller, params, body}) =>
      saveVehicle(dependencies, caller.team.id, {id: params.vehicleId, ...body}),
  }),

  defineOperation({
    operationId: 'deleteVehicle',
    summary: 'Deletes a vehicle',
    method: 'delete',
    path: '/vehicles/{vehicleId}',
    access: 'dispatcher',
    params: vehicleParamsSchema,
    handleRequest: (dependencies, {caller, params}) =>
      removeVehicle(dependencies, caller.team.id, params.vehicleId),
  }),

  defineOperation({
    operationId: 'setDefaultVehicle',
    summary: "Sets the caller's default vehicle",
    method: 'put',
    path: '/default-vehicle',
    access: 'driver',
    body: vehicleParamsSchema,
    async handleRequest({db}, {caller: {team, user}, body: {vehicleId}}) {
      if (!(await upsertDefaultVehicle(db, team.id, user.id, vehicleId)))
        throw createNotFoundError('vehicleId', vehicleId);
    },
  }),
];
