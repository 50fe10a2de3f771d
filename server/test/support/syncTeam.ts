import {indexById} from '@domain/sync/protocol';
import {buildCreateRoute, buildMutation, buildSaveOrder} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildRoute} from '../../../test/factories/route';
import {buildVehicle} from '../../../test/factories/vehicle';

/** Creates a member with a phone that keeps its cursor. A mutation body may set its own `id` and `createdAt`. */
export async function createSyncMember(server, options) {
  const member = await server.createMember(options);
  let cursor = null;

  async function postSync(request) {
    const body = {deviceId: 'test-device', cursor: null, mutations: [], ...request};
    return (await member.client.post('/sync').send(body).expect(200)).body;
  }

  async function synchronize(...bodies) {
    const createdAt = server.clock.getNow().toISOString();
    const response = await postSync({
      cursor,
      mutations: bodies.map(body => buildMutation({createdAt, ...body})),
    });
    cursor = response.cursor;
    return response;
  }

  const fetchEntity = async (type, id) => indexById((await postSync()).changes[type].updated).get(id);

  return {
    ...member,
    postSync,
    synchronize,
    /** Returns null if the mutation is applied. */
    fetchErrorCode: async body => (await synchronize(body)).results[0].error?.code ?? null,
    /** Throws if a mutation is rejected. */
    async applyMutations(...bodies) {
      const response = await synchronize(...bodies);
      const error = response.results.find(result => result.error)?.error;
      if (error) throw new Error(`Mutation was rejected with ${error.code}: ${error.message}`);
      return response;
    },
    fetchOrder: ({id}) => fetchEntity('orders', id),
    fetchRoute: ({id}) => fetchEntity('routes', id),
    fetchPlan: ({id}) => fetchEntity('plans', id),
  };
}

export async function createSyncTeam(server, vehicleFields) {
  const dispatcher = await createSyncMember(server, {role: 'dispatcher'});
  const {team} = dispatcher;
  const driver = await createSyncMember(server, {role: 'driver', team});
  const vehicle = buildVehicle(vehicleFields);
  await dispatcher.client.put(`/vehicles/${vehicle.id}`).send(vehicle).expect(200);
  return {team, dispatcher, driver, vehicle};
}

/** Creates a team whose driver has downloaded an assigned route with one order. */
export async function createTeamWithRoute(server, {order = buildOrder(), vehicleFields, routeFields} = {}) {
  const syncTeam = await createSyncTeam(server, vehicleFields);
  const {dispatcher, driver, vehicle} = syncTeam;
  const route = buildRoute({orders: [order], vehicle, driverId: driver.user.id, ...routeFields});
  await dispatcher.applyMutations(buildSaveOrder(order), buildCreateRoute(route));
  await driver.synchronize();
  return {...syncTeam, order, route};
}
