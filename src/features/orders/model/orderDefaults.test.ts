import {buildOrder, buildStop} from '@test/factories/order';
import {TEST_NOW} from '@test/factories/time';
import {createNewDraft, listRecentOrders, suggestWindowStart} from './orderDefaults';

const TOMORROW = '2027-01-13T08:00:00.000Z';
const YESTERDAY = '2027-01-11T08:00:00.000Z';

const buildOrderFrom = address =>
  buildOrder({pickup: buildStop({address, serviceMin: 3, windowStart: TOMORROW})});

it("lists only the user's orders, latest first", () => {
  const [earlier, later] = [YESTERDAY, TEST_NOW].map(updatedAt => buildOrder({createdBy: 'user', updatedAt}));

  expect(listRecentOrders([earlier, buildOrder(), later], 'user')).toEqual([later, earlier]);
});

it('fills in a repeated pickup without its ID and window', () => {
  const orders = ['Mill', 'Depot', 'Depot'].map(buildOrderFrom);
  const {id, windowStart, windowEnd, ...expectedPickup} = orders[1].pickup;

  expect(createNewDraft(orders)).toEqual({pickup: expectedPickup});
});

it('fills in nothing when the pickups differ', () => {
  expect(createNewDraft(['Mill', 'Depot'].map(buildOrderFrom))).toEqual({});
});

it.each([
  [TOMORROW, TOMORROW],
  [null, YESTERDAY],
])('suggests %s after an order whose window starts at %s', (expectedStart, windowStart) => {
  const order = buildOrder({delivery: buildStop({windowStart})});

  expect(suggestWindowStart([order], new Date(TEST_NOW))).toBe(expectedStart);
});
