import {indexById} from '@domain/sync/protocol';
import {buildOrder} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {TEST_NOW} from '@test/factories/time';
import {getTripDefaults} from './tripDefaults';

const ORDER = buildOrder({hazardClass: '3', tunnelCode: 'D'});
const STARTED = {driverId: 'driver', vehicleId: 'tanker', startedAt: TEST_NOW};
const LOADED = {vehicleId: 'tanker', tunnelCode: 'D'};
const EMPTY = {vehicleId: null, tunnelCode: null};

function buildHazmatRoute(status, stopStatuses) {
  const route = buildRoute({...STARTED, orders: [ORDER], status});
  return {...route, stops: route.stops.map((stop, index) => ({...stop, status: stopStatuses[index]}))};
}

const getDefaults = (...routes) => getTripDefaults(routes, indexById([ORDER]), 'driver');

it.each([
  ['keeps the load during the route', 'active', ['done', 'pending'], LOADED],
  ['keeps the load after a failed delivery', 'completed', ['done', 'failed'], LOADED],
  ['keeps the load after a cancellation in transit', 'cancelled', ['done', 'pending'], LOADED],
  ['has no load after the delivery', 'completed', ['done', 'done'], EMPTY],
  ['has no load after a failed pickup', 'completed', ['failed', 'failed'], EMPTY],
])('%s', (_name, status, stopStatuses, expectedDefaults) => {
  expect(getDefaults(buildHazmatRoute(status, stopStatuses))).toEqual(expectedDefaults);
});

it('keeps the load that the driver declared for their last trip', () => {
  const declaredHazmat = {hasHazmat: true, tunnelCode: 'D', avoidWaterZones: true};

  expect(getDefaults(buildRoute({...STARTED, status: 'cancelled', declaredHazmat}))).toEqual(LOADED);
});

it('has no load once a later trip was made without one', () => {
  const laterTrip = buildRoute({...STARTED, status: 'completed', startedAt: '2027-01-13T07:00:00.000Z'});

  expect(getDefaults(buildHazmatRoute('completed', ['done', 'failed']), laterTrip)).toEqual(EMPTY);
});

it("ignores another driver's route", () => {
  expect(getDefaults({...buildHazmatRoute('active', ['done', 'pending']), driverId: 'other'})).toEqual(EMPTY);
});
