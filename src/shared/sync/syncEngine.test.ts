import {
  buildCreateRoute,
  buildDeleteOrder,
  buildEtaReport,
  buildSaveOrder,
  buildStopEvent,
} from '@test/factories/mutation';
import {buildOrder} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {createTestEngine, NETWORK_ERROR} from '@test/createTestEngine';

const order = buildOrder();
const otherOrder = buildOrder({customer: 'Marzahn Metallbau'});
const route = buildRoute({orders: [order]});
const LATER = '2027-01-12T09:00:00.000Z';

async function createSyncedEngine(routes = [route]) {
  const testEngine = createTestEngine();
  testEngine.server.publish({orders: [order, otherOrder], routes});
  await testEngine.engine.synchronize();
  return testEngine;
}

async function restartEngine(previous) {
  const testEngine = createTestEngine(previous);
  await testEngine.engine.load();
  return testEngine;
}

function corruptEntry({entries}, id) {
  entries.set(
    [...entries.keys()].find(key => key.includes(id)),
    '{"version":1,"val',
  );
}

describe('enqueue', () => {
  it('restores unsent mutations in order after a restart', async () => {
    const first = createTestEngine();
    await first.engine.enqueue([buildSaveOrder(order), buildCreateRoute(route)]);
    await first.engine.enqueue([buildStopEvent(route, order.pickup)]);

    const {getState} = await restartEngine(first);

    expect(getState().entities.orders.get(order.id).status).toBe('in_transit');
  });

  it('stores several mutations in one write', async () => {
    const {engine, storage} = createTestEngine();
    const setMany = jest.spyOn(storage, 'setMany');

    await engine.enqueue([buildSaveOrder(order), buildSaveOrder(otherOrder)]);

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).length)).toEqual([2]);
  });

  it('stores none of the mutations when a rule refuses one', async () => {
    const {engine, storage} = createTestEngine();

    const result = engine.enqueue([buildSaveOrder(order), buildSaveOrder(otherOrder, {customer: ''})]);

    await expect(result).rejects.toMatchObject({code: 'validation_failed'});
    expect(storage.entries.size).toBe(0);
  });

  it('rejects and applies nothing when the write fails', async () => {
    const {engine, storage, getState} = createTestEngine();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(engine.enqueue([buildSaveOrder(order)])).rejects.toMatchObject({code: 'storage_failed'});

    expect(getState().entities.orders.size).toBe(0);
  });

  it('keeps only the latest ETA report of a route', async () => {
    const {engine, getState} = await createSyncedEngine();

    await engine.enqueue([buildEtaReport(route, route.startAt)]);
    await engine.enqueue([buildEtaReport(route, LATER)]);

    expect(getState().queue).toMatchObject([{mutation: buildEtaReport(route, LATER)}]);
  });

  it('lets a phone with a slow clock edit the version that it has seen', async () => {
    const {engine, server} = createTestEngine();
    server.publish({orders: [{...order, updatedAt: LATER}]});
    await engine.synchronize();

    await engine.enqueue([buildSaveOrder(order, {notes: 'Gate 3'})]);
    await engine.synchronize();

    expect(server.getOrder(order.id).notes).toBe('Gate 3');
  });
});

describe('synchronize', () => {
  it('resends a mutation under the same ID after a lost response and a restart', async () => {
    const first = createTestEngine();
    await first.engine.enqueue([buildSaveOrder(order)]);
    first.transport.mockImplementationOnce(async request => {
      first.server.handleRequest(request);
      throw NETWORK_ERROR;
    });
    await first.engine.synchronize();

    const {engine, server, getState} = await restartEngine(first);
    await engine.synchronize();

    expect([server.mutations.length, getState().queue.length]).toEqual([1, 0]);
  });

  it('sends a mutation that is queued during a request', async () => {
    const {engine, server, transport} = createTestEngine();
    transport.mockImplementationOnce(async request => {
      await engine.enqueue([buildSaveOrder(order)]);
      return server.handleRequest(request);
    });

    await engine.synchronize();

    expect(server.mutations).toMatchObject([{orderId: order.id}]);
  });

  it('sends a long queue in batches', async () => {
    const {engine, transport} = createTestEngine();
    await engine.enqueue(Array.from({length: 130}, () => buildSaveOrder(buildOrder())));

    await engine.synchronize();

    expect(transport.mock.calls.map(([request]) => request.mutations.length)).toEqual([100, 30]);
  });

  it('reverts a rejected mutation and keeps its reason across a restart', async () => {
    const first = await createSyncedEngine();
    await first.engine.enqueue([buildSaveOrder(otherOrder, {notes: 'Mine'})]);
    first.server.publish({orders: [{...otherOrder, notes: 'Theirs', updatedAt: LATER}]});
    await first.engine.synchronize();

    const {entities, queue} = (await restartEngine(first)).getState();

    expect(entities.orders.get(otherOrder.id).notes).toBe('Theirs');
    expect(queue).toMatchObject([{subject: otherOrder.customer, rejection: {code: 'superseded'}}]);
  });

  it('keeps the identity of unchanged entities', async () => {
    const {engine, server, getState} = await createSyncedEngine();
    const {orders, plans} = getState().entities;

    server.publish({orders: [{...otherOrder, notes: 'Gate 3'}]});
    await engine.synchronize();

    expect(getState().entities.orders.get(order.id)).toBe(orders.get(order.id));
    expect(getState().entities.plans).toBe(plans);
  });

  it('replaces the cache when the server does not accept the cursor', async () => {
    const {storage} = await createSyncedEngine();
    const {engine, getState} = createTestEngine({storage});

    await engine.synchronize();

    expect(getState().entities.orders.size).toBe(0);
  });

  describe('with an interrupted download', () => {
    async function interruptDownload() {
      const testEngine = createTestEngine();
      const {engine, server, transport} = testEngine;
      server.publish({orders: [order]});
      transport.mockImplementationOnce(async request => ({...server.handleRequest(request), hasMore: true}));
      transport.mockRejectedValueOnce(NETWORK_ERROR);
      await engine.synchronize();
      return testEngine;
    }

    it('shows none of its pages', async () => {
      expect((await interruptDownload()).getState().entities.orders.size).toBe(0);
    });

    it('continues after the last page that arrived', async () => {
      const {engine, transport, getState} = await interruptDownload();

      await engine.synchronize();

      expect(transport.mock.lastCall[0].cursor).not.toBeNull();
      expect(getState().entities.orders.size).toBe(1);
    });
  });
});

describe('storage', () => {
  const buildRouteWithPolyline = polyline => ({
    ...route,
    plan: {...route.plan, directions: {...route.plan.directions, polyline}},
  });
  const longRoute = buildRouteWithPolyline('Αθήνα🚚'.repeat(200_000));
  const getPolyline = ({getState}) => getState().entities.plans.get(route.id).directions.polyline;

  it('stores a plan of several MB in values below 1 MB', async () => {
    const first = await createSyncedEngine([longRoute]);

    const byteCounts = [...first.storage.entries.values()].map(value => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(getPolyline(await restartEngine(first)) === longRoute.plan.directions.polyline).toBe(true);
  });

  it('reads a short plan that has replaced a long one', async () => {
    const first = await createSyncedEngine([longRoute]);
    jest.spyOn(first.storage, 'removeMany').mockRejectedValue(new Error('SQLITE_IOERR'));

    first.server.publish({routes: [buildRouteWithPolyline('abc')]});
    await first.engine.synchronize();

    expect(getPolyline(await restartEngine(first))).toBe('abc');
  });

  it('leaves no key of a deleted order or a sent mutation', async () => {
    const {engine, storage} = await createSyncedEngine();
    const keyCount = storage.entries.size;

    await engine.enqueue([buildDeleteOrder(otherOrder)]);
    await engine.synchronize();

    expect(storage.entries.size).toBe(keyCount - 1);
  });

  it('reports a corrupt queue entry and sends the others', async () => {
    const first = createTestEngine();
    await first.engine.enqueue([buildSaveOrder(order), buildSaveOrder(otherOrder)]);
    corruptEntry(first.storage, first.getState().queue[0].id);

    const {engine, server, getState} = await restartEngine(first);
    await engine.synchronize();

    expect(server.mutations).toMatchObject([{orderId: otherOrder.id}]);
    expect(getState().queue).toMatchObject([{rejection: {code: 'corrupt_entry'}}]);
  });

  it('downloads a corrupt order again', async () => {
    const first = await createSyncedEngine();
    corruptEntry(first.storage, order.id);

    const {engine, getState} = await restartEngine(first);
    await engine.synchronize();

    expect(getState().entities.orders.has(order.id)).toBe(true);
  });

  it('sends the stored queue once a failed read succeeds', async () => {
    const first = createTestEngine();
    await first.engine.enqueue([buildSaveOrder(order)]);
    jest.spyOn(first.storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

    const {engine, server} = await restartEngine(first);
    await engine.synchronize();

    expect(server.mutations).toHaveLength(1);
  });
});
