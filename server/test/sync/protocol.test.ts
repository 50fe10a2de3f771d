import {describe, expect, it} from 'vitest';
import {
  buildDeleteOrder,
  buildMutation,
  buildSaveOrder,
  buildStopEvent,
} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {TEST_NOW} from '../../../test/factories/time';
import {runTeamTransaction} from '../../src/modules/sync/changeLog';
import {createSyncMember, createSyncTeam, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {insertTwoPagesOfOrders} from './syncSupport';

const server = setUpTestServer();
const getOrderIds = response => response.changes.orders.updated.map(order => order.id);
const getErrorCodes = response => response.results.map(result => result.error?.code ?? null);

describe('mutations', () => {
  it('stores one event when a mutation is sent repeatedly and concurrently', async () => {
    const {driver, route, order, team} = await createTeamWithRoute(server);
    const mutation = buildMutation(buildStopEvent(route, order.pickup));

    await Promise.all([driver.applyMutations(mutation, mutation), driver.applyMutations(mutation)]);

    const events = await server.dependencies.db.queryRows('SELECT id FROM stop_events WHERE team_id = $1', [
      team.id,
    ]);
    expect(events).toEqual([{id: mutation.id}]);
  });

  it('does not restore a deleted order when its creation is sent again', async () => {
    const owner = await createSyncMember(server);
    const order = buildOrder();
    const creation = buildMutation(buildSaveOrder(order));
    await owner.applyMutations(creation, buildDeleteOrder(order));

    await owner.applyMutations(creation);

    expect(await owner.fetchOrder(order)).toBeUndefined();
  });

  it.each([
    ['null', null],
    ['a text', 'saveOrder'],
    ['an unknown type', buildMutation({type: 'paintTruck'})],
    ['an ID that is no UUID', buildMutation({...buildSaveOrder(buildOrder()), id: 7})],
    ['a NUL character', buildMutation(buildSaveOrder(buildOrder({notes: 'a\0b'})))],
    ['a weight above the limit', buildMutation(buildSaveOrder(buildOrder({weightKg: 40_001})))],
  ])('rejects %s and applies the next mutation', async (_name, invalidMutation) => {
    const owner = await createSyncMember(server);

    const response = await owner.postSync({
      mutations: [invalidMutation, buildMutation(buildSaveOrder(buildOrder()))],
    });

    expect(getErrorCodes(response)).toEqual(['validation_failed', null]);
  });

  it('applies the next mutation after one fails in the database', async () => {
    const owner = await createSyncMember(server);
    await server.dependencies.db.execute(
      "ALTER TABLE orders ADD CHECK (record ->> 'customer' <> 'Unstorable')",
    );

    const response = await owner.synchronize(
      buildSaveOrder(buildOrder({customer: 'Unstorable'})),
      buildSaveOrder(buildOrder()),
    );

    expect(getErrorCodes(response)).toEqual(['internal_error', null]);
  });

  it('refuses a request with more than 100 mutations', async () => {
    const {client} = await createSyncMember(server);

    const response = await client
      .post('/sync')
      .send({deviceId: 'a', cursor: null, mutations: Array(101).fill({})});

    expect(response.status).toBe(400);
  });

  it('clamps a timestamp in the future to server time', async () => {
    const owner = await createSyncMember(server);
    const order = buildOrder();

    await owner.applyMutations({...buildSaveOrder(order), createdAt: '2031-01-01T00:00:00.000Z'});

    expect((await owner.fetchOrder(order)).updatedAt).toBe(TEST_NOW);
  });
});

describe('changes', () => {
  it('transfers one change after one edit', async () => {
    const owner = await createSyncMember(server);
    const orders = [buildOrder(), buildOrder(), buildOrder()];
    await owner.applyMutations(...orders.map(order => buildSaveOrder(order)));

    const response = await owner.applyMutations(buildSaveOrder(orders[1], {notes: 'Gate 3'}));

    expect(getOrderIds(response)).toEqual([orders[1].id]);
  });

  it('reports a deletion', async () => {
    const {dispatcher, driver, order} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(buildDeleteOrder(order));

    expect((await driver.synchronize()).changes.orders).toEqual({updated: [], removedIds: [order.id]});
  });

  it('splits a large download into pages', async () => {
    const owner = await createSyncMember(server);
    const orders = await insertTwoPagesOfOrders(server, owner.team);

    const pages = [await owner.synchronize(), await owner.synchronize()];

    expect(pages.map(page => page.hasMore)).toEqual([true, false]);
    expect(pages.flatMap(getOrderIds).sort()).toEqual(orders.map(order => order.id).sort());
  });

  it('skips no change while others commit concurrently', async () => {
    const {dispatcher, driver} = await createSyncTeam(server);
    const orders = Array.from({length: 30}, () => buildOrder());
    const receivedIds = [];
    let isWriting = true;

    const writes = Promise.all(orders.map(order => driver.applyMutations(buildSaveOrder(order))));
    const completion = writes.finally(() => (isWriting = false));
    while (isWriting) receivedIds.push(...getOrderIds(await dispatcher.synchronize()));
    await completion;
    receivedIds.push(...getOrderIds(await dispatcher.synchronize()));

    expect(receivedIds.sort()).toEqual(orders.map(order => order.id).sort());
  });

  it("answers a poll while the team's lock is held", async () => {
    const {driver, team} = await createTeamWithRoute(server);

    const response = await runTeamTransaction(server.dependencies, team.id, () => driver.synchronize());

    expect(getOrderIds(response)).toEqual([]);
  });

  it.each([
    ['malformed', () => 'abc'],
    ['ahead of the server', cursor => `${cursor}000`],
    ['from another epoch', cursor => `x${cursor}`],
  ])('restarts the download for a cursor that is %s', async (_name, changeCursor) => {
    const {dispatcher, order} = await createTeamWithRoute(server);
    const {cursor} = await dispatcher.synchronize();

    const response = await dispatcher.postSync({cursor: changeCursor(cursor)});

    expect(response).toMatchObject({isReset: true, changes: {orders: {updated: [{id: order.id}]}}});
  });
});
