import {describe, expect, it} from 'vitest';
import {MAX_MUTATION_COUNT} from '@domain/sync/protocol';
import {MINUTE_MS} from '@domain/time';
import {
  buildCancelRoute,
  buildCreateRoute,
  buildDeleteOrder,
  buildMutation,
  buildSaveOrder,
  buildStopEvent,
  REFUSED,
} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildRecordPod} from '../../../test/factories/pod';
import {buildRoute} from '../../../test/factories/route';
import {TEST_NOW} from '../../../test/factories/time';
import {ARCHIVE_DELAY_MS, archiveOldRoutes} from '../../src/modules/sync/archive';
import {pruneMutationResults, RESULT_RETENTION_MS} from '../../src/modules/sync/mutationResults';
import {pruneTombstones, TOMBSTONE_RETENTION_MS} from '../../src/modules/sync/pruneTombstones';
import {updateTeam} from '../../src/modules/teams/service';
import {createTeamWithPod, fetchPods, uploadPhoto} from '../pods/podSupport';
import {createSyncMember, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {insertTwoPagesOfOrders} from './syncSupport';

const server = setUpTestServer();

const countRows = (table, team) =>
  server.dependencies.db.execute(`SELECT FROM ${table} WHERE team_id = $1`, [team.id]);

async function runJobAfter(delayMs, runJob) {
  server.clock.advanceBy(delayMs);
  await server.dependencies.db.execute("UPDATE sessions SET expires_at = '2100-01-01'");
  await runJob(server.dependencies);
}

describe('pruneMutationResults', () => {
  const buildFullBatch = () => Array.from({length: MAX_MUTATION_COUNT}, () => buildDeleteOrder(buildOrder()));

  it("keeps only the results of a phone's latest batch", async () => {
    const owner = await createSyncMember(server);
    await owner.applyMutations(buildSaveOrder(buildOrder()));
    server.clock.advanceBy(MINUTE_MS);
    await owner.applyMutations(...buildFullBatch());

    await runJobAfter(RESULT_RETENTION_MS, pruneMutationResults);

    expect(await countRows('mutation_results', owner.team)).toBe(MAX_MUTATION_COUNT);
  });

  it('applies a mutation once when a phone repeats it months later', async () => {
    const {driver, route, order} = await createTeamWithRoute(server);
    const request = {
      deviceId: 'offline-phone',
      mutations: [buildMutation(buildStopEvent(route, order.pickup))],
    };
    await driver.postSync(request);
    server.clock.advanceBy(MINUTE_MS);
    await driver.applyMutations(...buildFullBatch());

    await runJobAfter(6 * RESULT_RETENTION_MS, pruneMutationResults);

    expect((await driver.postSync(request)).results).toMatchObject([{error: null}]);
  });
});

describe('pruneTombstones', () => {
  async function pruneDeletedOrder(owner) {
    const order = buildOrder();
    const {cursor: staleCursor} = await owner.applyMutations(buildSaveOrder(order));
    server.clock.advanceBy(MINUTE_MS);
    await owner.applyMutations(buildDeleteOrder(order));
    await runJobAfter(TOMBSTONE_RETENTION_MS, pruneTombstones);
    return {order, staleCursor};
  }

  it('replaces the cache of a phone that has missed a pruned deletion', async () => {
    const owner = await createSyncMember(server);
    const {staleCursor} = await pruneDeletedOrder(owner);

    expect(await owner.postSync({cursor: staleCursor})).toMatchObject({
      isReset: true,
      changes: {orders: {updated: [], removedIds: []}},
    });
  });

  it('keeps the cache of a phone that has received the deletion', async () => {
    const owner = await createSyncMember(server);
    await pruneDeletedOrder(owner);

    expect((await owner.synchronize()).isReset).toBe(false);
  });

  it('continues a new download through pruned versions', async () => {
    const owner = await createSyncMember(server);
    await insertTwoPagesOfOrders(server, owner.team);
    await pruneDeletedOrder(owner);
    const {cursor} = await owner.postSync();

    expect(await owner.postSync({cursor})).toMatchObject({isReset: false, hasMore: false});
  });

  it('does not restore the order for an edit from before its deletion', async () => {
    const owner = await createSyncMember(server);
    const {order} = await pruneDeletedOrder(owner);

    expect(await owner.fetchErrorCode({...buildSaveOrder(order), createdAt: TEST_NOW})).toBe('superseded');
  });
});

describe('archiveOldRoutes', () => {
  it('removes a completed route, its order and its POD from the phones', async () => {
    const {dispatcher, route, order, mutation} = await createTeamWithPod(server);

    await runJobAfter(ARCHIVE_DELAY_MS, archiveOldRoutes);

    expect((await dispatcher.synchronize()).changes).toMatchObject({
      routes: {removedIds: [route.id]},
      plans: {removedIds: [route.id]},
      orders: {removedIds: [order.id]},
      pods: {removedIds: [mutation.podId]},
    });
  });

  it('keeps a route that was completed more recently', async () => {
    const {dispatcher, route} = await createTeamWithPod(server);

    await runJobAfter(ARCHIVE_DELAY_MS - MINUTE_MS, archiveOldRoutes);

    expect(await dispatcher.fetchRoute(route)).toBeDefined();
  });

  it('keeps a live route', async () => {
    const {dispatcher, route} = await createTeamWithRoute(server);

    await runJobAfter(ARCHIVE_DELAY_MS, archiveOldRoutes);

    expect(await dispatcher.fetchRoute(route)).toBeDefined();
  });

  it('keeps a failed order that has been planned again', async () => {
    const {dispatcher, route, order, vehicle} = await createTeamWithRoute(server);
    await dispatcher.applyMutations(
      buildStopEvent(route, order.pickup, REFUSED),
      buildCreateRoute(buildRoute({orders: [order], vehicle})),
    );

    await runJobAfter(ARCHIVE_DELAY_MS, archiveOldRoutes);

    expect((await dispatcher.fetchOrder(order)).status).toBe('planned');
  });

  it('keeps the draft order of a cancelled route', async () => {
    const {dispatcher, route, order} = await createTeamWithRoute(server);
    await dispatcher.applyMutations(buildCancelRoute(route));

    await runJobAfter(ARCHIVE_DELAY_MS, archiveOldRoutes);

    expect((await dispatcher.fetchOrder(order)).status).toBe('draft');
  });
});

describe('an archived route', () => {
  const restoreRoutes = async ({client}, query) =>
    (await client.post('/sync/restore').send({query}).expect(200)).body.routeCount;

  async function createArchivedRoute() {
    const scenario = await createTeamWithPod(server, {order: buildOrder({customer: 'Bäckerei Müller'})});
    await updateTeam(server.dependencies, scenario.team.id, {isSubscribed: true});
    await runJobAfter(ARCHIVE_DELAY_MS, archiveOldRoutes);
    await runJobAfter(TOMBSTONE_RETENTION_MS, pruneTombstones);
    return scenario;
  }

  it('leaves no row in the change log', async () => {
    const {team} = await createArchivedRoute();

    expect(await countRows('sync_changes', team)).toBe(0);
  });

  it('returns to its driver, with its order and POD, after a search', async () => {
    const {driver, route, order, mutation} = await createArchivedRoute();

    await restoreRoutes(driver, 'mueller back');

    expect((await driver.synchronize()).changes).toMatchObject({
      routes: {updated: [{id: route.id}]},
      orders: {updated: [{id: order.id}]},
      pods: {updated: [{id: mutation.podId}]},
    });
  });

  it('is not found by a query with another word', async () => {
    const {dispatcher} = await createArchivedRoute();

    expect(await restoreRoutes(dispatcher, 'Metzgerei Müller')).toBe(0);
  });

  it('is not found by another driver', async () => {
    const {team} = await createArchivedRoute();

    expect(await restoreRoutes(await server.createMember({role: 'driver', team}), 'Müller')).toBe(0);
  });

  it('is not found by another team', async () => {
    await createArchivedRoute();

    expect(await restoreRoutes(await server.createMember(), 'Müller')).toBe(0);
  });

  it('returns with its earlier proof when a further POD arrives', async () => {
    const {dispatcher, driver, route, order} = await createArchivedRoute();

    await driver.applyMutations(buildRecordPod(route, order));

    expect(await fetchPods(dispatcher)).toHaveLength(2);
  });

  it('accepts a photo that arrives late', async () => {
    const {driver, photoPath} = await createArchivedRoute();

    await uploadPhoto(driver, photoPath).expect(204);

    expect(await fetchPods(driver)).toMatchObject([{pendingPhotoIds: []}]);
  });
});
