import {indexById} from '@domain/sync/protocol';
import {buildOrder, buildStop} from '@test/factories/order';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {TEST_NOW} from '@test/factories/time';
import {addOrderStops} from './addOrderStops';

const plannedOrder = buildOrder({weightKg: 600});
const route = buildRoute({orders: [plannedOrder]});

function addOrder(tour, order) {
  return addOrderStops(tour, [order], {payloadKg: 1000, ordersById: indexById([plannedOrder, order])});
}

const getKinds = stops => stops.map(stop => stop.kind);

it('loads orders from one pickup together', () => {
  const stops = addOrder(route, buildOrder({weightKg: 400}));

  expect(getKinds(stops)).toEqual(['pickup', 'pickup', 'delivery', 'delivery']);
});

it.each([
  ['exceeds the payload', {weightKg: 401}],
  ['has another pickup location', {pickup: buildStop({lat: 52.4})}],
  ['has another pickup window', {pickup: buildStop({windowStart: TEST_NOW})}],
])('appends both stops of an order that %s', (_name, overrides) => {
  const stops = addOrder(route, buildOrder({weightKg: 400, ...overrides}));

  expect(getKinds(stops)).toEqual(['pickup', 'delivery', 'pickup', 'delivery']);
});

it('does not join a pickup that is done', () => {
  const [pickup, delivery] = route.stops;

  const stops = addOrder(
    {...route, stops: [{...pickup, status: 'done'}, delivery]},
    buildOrder({weightKg: 400}),
  );

  expect(getKinds(stops)).toEqual(['pickup', 'delivery', 'pickup', 'delivery']);
});

it('keeps the return to the start last', () => {
  const returnStop = buildRouteStop(route.start);

  expect(addOrder({...route, stops: [...route.stops, returnStop]}, buildOrder()).at(-1)).toBe(returnStop);
});

it('does not add an order twice', () => {
  expect(addOrder(route, plannedOrder)).toEqual(route.stops);
});
