import {randomUUID} from 'node:crypto';
import {buildMutation, buildSaveOrder} from '../../test/factories/mutation';
import {buildOrder, buildStop} from '../../test/factories/order';
import {expect} from './fixtures';
import {getAuthorizationHeaders, getTestLogin} from './logins';

/** `pickup` and `delivery` are landmarks, optionally with other fields of a stop. */
export function buildTrip(customer, pickup, delivery, fields = {}) {
  return buildOrder({customer, pickup: buildStop(pickup), delivery: buildStop(delivery), ...fields});
}

/** Creates `orders` through the API, in the team of `login`. */
export async function createOrders(request, orders, login = getTestLogin('dispatcher')) {
  const mutations = orders.map(order => buildMutation(buildSaveOrder(order)));
  const response = await request.post('/api/sync', {
    headers: await getAuthorizationHeaders(request, login),
    data: {deviceId: randomUUID(), cursor: null, mutations},
    failOnStatusCode: true,
  });
  expect((await response.json()).results.filter(result => result.error)).toEqual([]);
}

export async function addOrdersToRoute({app, page}, orders) {
  await app.pressButton('Add orders');
  for (const {customer} of orders) {
    await page.getByLabel('Customer or address').fill(customer);
    await page.getByRole('checkbox', {name: customer}).click();
  }
  await app.pressButton(/^Add \d+ orders?$/);
}

/** Opens the planner as the dispatcher, whose seeded routes make the depot the start, with `orders` as the stops. */
export async function planRoute({app, page}, orders) {
  await app.open('dispatcher');
  await app.openTab('Routes');
  await app.pressButton('Plan route');
  await addOrdersToRoute({app, page}, orders);
}
