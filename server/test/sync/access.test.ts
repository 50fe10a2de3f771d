import {describe, expect, it} from 'vitest';
import {createOrderStop} from '@domain/order';
import {
  buildCancelRoute,
  buildCreateRoute,
  buildDeleteOrder,
  buildInsertStops,
  buildSaveOrder,
  buildStartRoute,
  buildStopEvent,
  buildUpdateRoute,
} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildRoute, buildRouteStop} from '../../../test/factories/route';
import {createSyncMember, createSyncTeam, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();
const NO_CHANGES = {updated: [], removedIds: []};
const buildFuelStopInsertion = route => buildInsertStops(route, [buildRouteStop({kind: 'fuel'})]);

describe('visibility', () => {
  it("sends a driver nothing of a colleague's route", async () => {
    const {team} = await createTeamWithRoute(server);
    const colleague = await createSyncMember(server, {role: 'driver', team});

    const {changes} = await colleague.synchronize();

    expect(changes).toMatchObject({orders: NO_CHANGES, routes: NO_CHANGES, plans: NO_CHANGES});
  });

  it('sends the orders of a route to the driver who takes it over', async () => {
    const {team, dispatcher, route, order} = await createTeamWithRoute(server);
    const colleague = await createSyncMember(server, {role: 'driver', team});
    await colleague.synchronize();

    await dispatcher.applyMutations(buildUpdateRoute(route, {driverId: colleague.user.id}));

    expect((await colleague.synchronize()).changes.orders.updated).toMatchObject([{id: order.id}]);
  });

  it('removes a reassigned route and its orders from the former driver', async () => {
    const {dispatcher, driver, route, order} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(buildUpdateRoute(route, {driverId: null}));

    expect((await driver.synchronize()).changes).toMatchObject({
      orders: {updated: [], removedIds: [order.id]},
      routes: {updated: [], removedIds: [route.id]},
    });
  });

  it('restarts the download of a dispatcher who becomes a driver', async () => {
    const {team} = await createTeamWithRoute(server);
    const member = await createSyncMember(server, {role: 'dispatcher', team});
    await member.synchronize();

    await server.dependencies.db.execute("UPDATE users SET role = 'driver' WHERE id = $1", [member.user.id]);

    expect(await member.synchronize()).toMatchObject({isReset: true, changes: {orders: NO_CHANGES}});
  });

  it("lists only the members of the caller's team", async () => {
    const {dispatcher, driver} = await createSyncTeam(server);
    await server.createMember();

    const {body} = await dispatcher.client.get('/team/members').expect(200);

    expect(body.members.map(member => member.id)).toEqual([dispatcher.user.id, driver.user.id]);
  });
});

describe('the assigned driver', () => {
  it.each([
    ['start the route', ({route}) => buildStartRoute(route)],
    ['add a fuel stop', ({route}) => buildFuelStopInsertion(route)],
    ['create an order', () => buildSaveOrder(buildOrder())],
    [
      'create their own route',
      ({vehicle, driver}) => buildCreateRoute(buildRoute({vehicle, driverId: driver.user.id})),
    ],
  ])('may %s', async (_name, buildBody) => {
    const team = await createTeamWithRoute(server);

    expect(await team.driver.fetchErrorCode(buildBody(team))).toBeNull();
  });

  it.each([
    ['edit its order', ({order}) => buildSaveOrder(order, {weightKg: 1})],
    ['delete its order', ({order}) => buildDeleteOrder(order)],
    ['cancel the route', ({route}) => buildCancelRoute(route)],
    ['reassign the route', ({route, dispatcher}) => buildUpdateRoute(route, {driverId: dispatcher.user.id})],
    [
      'remove its order',
      ({route, order}) => buildUpdateRoute(route, {}, [{type: 'removeStop', stopId: order.pickup.id}]),
    ],
    [
      'plan for someone else',
      ({vehicle, dispatcher}) => buildCreateRoute(buildRoute({vehicle, driverId: dispatcher.user.id})),
    ],
  ])('may not %s', async (_name, buildBody) => {
    const team = await createTeamWithRoute(server);

    expect(await team.driver.fetchErrorCode(buildBody(team))).toBe('forbidden');
  });
});

describe('another driver', () => {
  it('may not record a stop event', async () => {
    const {team, route, order} = await createTeamWithRoute(server);
    const colleague = await createSyncMember(server, {role: 'driver', team});

    expect(await colleague.fetchErrorCode(buildStopEvent(route, order.pickup))).toBe('forbidden');
  });

  it('cannot plan an order that they do not see', async () => {
    const {dispatcher, driver, vehicle} = await createSyncTeam(server);
    const order = buildOrder();
    await dispatcher.applyMutations(buildSaveOrder(order));

    expect(await driver.fetchErrorCode(buildCreateRoute(buildRoute({orders: [order], vehicle})))).toBe(
      'order_not_found',
    );
  });
});

describe('another team', () => {
  it.each([
    ['not_found', other => buildCancelRoute(other.route)],
    ['vehicle_not_found', (other, route) => buildUpdateRoute(route, {vehicleId: other.vehicle.id})],
    ['driver_not_found', (other, route) => buildUpdateRoute(route, {driverId: other.driver.user.id})],
    ['order_not_found', (other, route) => buildInsertStops(route, [createOrderStop(other.order, 'pickup')])],
  ])('gets %s for a foreign ID', async (expectedCode, buildBody) => {
    const otherTeam = await createTeamWithRoute(server);
    const {dispatcher, route} = await createTeamWithRoute(server);

    expect(await dispatcher.fetchErrorCode(buildBody(otherTeam, route))).toBe(expectedCode);
  });

  it('does not overwrite an order by using its ID', async () => {
    const {dispatcher, order} = await createTeamWithRoute(server);
    const otherOwner = await createSyncMember(server);

    await otherOwner.applyMutations(buildSaveOrder(order, {customer: 'Other'}));

    expect((await dispatcher.fetchOrder(order)).customer).toBe(order.customer);
  });
});
