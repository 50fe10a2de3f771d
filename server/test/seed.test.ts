import {beforeEach, expect, it} from 'vitest';
import {ORDER_STATUSES} from '@domain/order';
import {getWindowStatus} from '@domain/schedule';
import {DAY_MS} from '@domain/time';
import {buildCancelRoute, buildSaveOrder} from '../../test/factories/mutation';
import {SEED_TEAM_ID, SEED_USERS} from '../dev/seed/accounts';
import {seedDatabase} from '../dev/seed/seedDatabase';
import {createSyncMember} from './support/syncTeam';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer({region: 'sample'});
let owner;

const fetchEntities = async type => (await owner.postSync()).changes[type].updated;
const fetchDriverRoutes = async status =>
  (await fetchEntities('routes')).filter(
    route => route.driverId === SEED_USERS.driver.id && route.status === status,
  );

beforeEach(async () => {
  await server.dependencies.db.execute('DELETE FROM teams');
  await seedDatabase(server.dependencies);
  owner = await createSyncMember(server, {team: {id: SEED_TEAM_ID}});
});

it('creates orders of every status', async () => {
  const orders = await fetchEntities('orders');

  expect(new Set(orders.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
});

it('assigns the driver four stops that are reached on time', async () => {
  const [{stops}] = await fetchDriverRoutes('assigned');

  expect(stops.map(stop => stop.eta && getWindowStatus(stop.eta, stop))).toEqual(Array(4).fill('on_time'));
});

it('moves an untouched route to the present at the next start', async () => {
  server.clock.advanceBy(2 * DAY_MS);

  await seedDatabase(server.dependencies);

  expect(await fetchDriverRoutes('assigned')).toMatchObject([{startAt: server.clock.getNow().toISOString()}]);
});

it("keeps a developer's edit of a sample order", async () => {
  const [order] = await fetchEntities('orders');
  await owner.applyMutations(buildSaveOrder(order, {notes: 'Edited'}));

  await seedDatabase(server.dependencies);

  expect((await owner.fetchOrder(order)).notes).toBe('Edited');
});

it('assigns a new route after the developer has closed the sample route', async () => {
  const [route] = await fetchDriverRoutes('assigned');
  await owner.applyMutations(buildCancelRoute(route));

  await seedDatabase(server.dependencies);

  expect(await fetchDriverRoutes('assigned')).toHaveLength(1);
});
