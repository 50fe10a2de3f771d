import {describe, expect, it} from 'vitest';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import {
  buildInsertStops,
  buildMutation,
  buildSaveOrder,
  buildStartRoute,
  buildStopEvent,
} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildRouteStop} from '../../../test/factories/route';
import {TEST_NOW} from '../../../test/factories/time';
import {addToBacklog, MAX_BACKLOG_MUTATION_COUNT} from '../../src/modules/sync/backlog';
import {setTeamSubscription} from '../../src/modules/teams/activation';
import {createSyncMember, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {insertTwoPagesOfOrders} from './syncSupport';

const server = setUpTestServer();
const expireTrial = () => server.clock.advanceBy(31 * DAY_MS);

describe('an order dated before the expiry', () => {
  const buildEarlierOrder = () => buildMutation({...buildSaveOrder(buildOrder()), createdAt: TEST_NOW});

  async function createExpiredOwner() {
    const owner = await createSyncMember(server);
    await owner.synchronize();
    await owner.synchronize();
    expireTrial();
    return owner;
  }

  it('is accepted from a phone that was offline at the expiry', async () => {
    const owner = await createExpiredOwner();

    expect(await owner.fetchErrorCode(buildEarlierOrder())).toBeNull();
  });

  it('is accepted in a second batch that arrives weeks after the first', async () => {
    const owner = await createExpiredOwner();
    await owner.applyMutations(buildEarlierOrder());
    server.clock.advanceBy(21 * DAY_MS);

    expect(await owner.fetchErrorCode(buildEarlierOrder())).toBeNull();
  });

  it('is accepted after the phone has downloaded a further page between two batches', async () => {
    const owner = await createExpiredOwner();
    await insertTwoPagesOfOrders(server, owner.team);
    await owner.applyMutations(buildEarlierOrder());
    await owner.synchronize();

    expect(await owner.fetchErrorCode(buildEarlierOrder())).toBeNull();
  });

  it('is rejected once the phone has polled with an empty queue', async () => {
    const owner = await createExpiredOwner();
    await owner.synchronize();

    expect(await owner.fetchErrorCode(buildEarlierOrder())).toBe('trial_expired');
  });

  it("is accepted after only the user's other phone has polled", async () => {
    const owner = await createExpiredOwner();
    await owner.synchronize();

    const {results} = await owner.postSync({deviceId: 'other-phone', mutations: [buildEarlierOrder()]});

    expect(results).toMatchObject([{error: null}]);
  });

  it('is accepted however often an earlier mutation has been repeated', async () => {
    const owner = await createExpiredOwner();
    await addToBacklog(server.dependencies.db, owner, 'other-phone', MAX_BACKLOG_MUTATION_COUNT - 2);
    const repeatedMutation = buildEarlierOrder();
    await owner.applyMutations(repeatedMutation);
    await owner.applyMutations(repeatedMutation);

    expect(await owner.fetchErrorCode(buildEarlierOrder())).toBeNull();
  });

  it('is rejected from any phone once the user has sent MAX_BACKLOG_MUTATION_COUNT mutations', async () => {
    const owner = await createExpiredOwner();
    await addToBacklog(server.dependencies.db, owner, 'other-phone', MAX_BACKLOG_MUTATION_COUNT - 1);
    await owner.applyMutations(buildEarlierOrder());

    expect(await owner.fetchErrorCode(buildEarlierOrder())).toBe('trial_expired');
  });
});

it('accepts an order that was captured before a subscription was revoked', async () => {
  const owner = await createSyncMember(server);
  await setTeamSubscription(server.dependencies, owner.user.email, true);
  expireTrial();
  const createdAt = server.clock.getNow().toISOString();

  await setTeamSubscription(server.dependencies, owner.user.email, false);
  server.clock.advanceBy(MINUTE_MS);

  expect(await owner.fetchErrorCode({...buildSaveOrder(buildOrder()), createdAt})).toBeNull();
});

it('rejects the start of a route after the expiry', async () => {
  const {driver, route} = await createTeamWithRoute(server);
  expireTrial();

  expect(await driver.fetchErrorCode(buildStartRoute(route))).toBe('trial_expired');
});

it.each([
  ['a stop event', null, route => buildStopEvent(route, route.stops[0])],
  ['a fuel stop', null, route => buildInsertStops(route, [buildRouteStop({kind: 'fuel'})])],
  ['a new destination', 'trial_expired', route => buildInsertStops(route, [buildRouteStop()])],
  ['a new order', 'trial_expired', () => buildSaveOrder(buildOrder())],
])('answers %s on an active route with error %s after the expiry', async (_name, expectedCode, buildBody) => {
  const {driver, route} = await createTeamWithRoute(server);
  await driver.applyMutations(buildStartRoute(route));
  expireTrial();
  await driver.synchronize();

  expect(await driver.fetchErrorCode(buildBody(route))).toBe(expectedCode);
});
