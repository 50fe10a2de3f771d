import {beforeAll} from 'vitest';
import {getMetersPerLonDegree, METERS_PER_DEGREE} from '@domain/geometry';
import {formatInstant, MINUTE_MS} from '@domain/time';
import {buildOrder, buildStop} from '../../../test/factories/order';
import {buildRoute, buildRouteStop} from '../../../test/factories/route';
import {TEST_NOW} from '../../../test/factories/time';
import {buildVehicle} from '../../../test/factories/vehicle';
import {loadTariffs} from '../../src/modules/tolls/tariffs';
import {activateFakeRegion, createFakeRoutingEngine} from '../support/fakeRoutingEngine';
import {setUpTestServer} from '../support/testServer';
import {requestOptimization} from './requestOptimization';

const ORIGIN = {lat: 50, lon: 10};
const FAKE_TARIFF = {
  validFrom: '2020-01-01',
  validTo: null,
  source: 'Test',
  currency: 'EUR',
  rates: [{price: 0.125}],
};
const FAKE_TOLLS = {
  country: 'DE',
  timeZone: 'Europe/Berlin',
  roads: [{id: 'trunk', classes: ['trunk']}],
  schemes: [{name: 'Fake', kind: 'per_km', roads: ['trunk'], tariffs: [FAKE_TARIFF]}],
};

export const getPoint = (eastKm, northKm = 0) => ({
  lat: ORIGIN.lat + (1000 * northKm) / METERS_PER_DEGREE,
  lon: ORIGIN.lon + (1000 * eastKm) / getMetersPerLonDegree(ORIGIN.lat),
});

export const getTimeAfter = minutes => formatInstant(Date.parse(TEST_NOW) + minutes * MINUTE_MS);

export const getIds = stops => stops.map(stop => stop.id);

export const buildWaypoint = (point, overrides) => buildRouteStop({...point, serviceMin: 0, ...overrides});

export const buildTrip = (pickupPoint, deliveryPoint, overrides) =>
  buildOrder({pickup: buildStop(pickupPoint), delivery: buildStop(deliveryPoint), ...overrides});

/** Posts drafts, given as the overrides of `buildRoute`, for a truck with 30 L/100 km and a payload of 10 t. */
export function setUpPlanningClient(server, start) {
  const vehicle = buildVehicle({fuelLPer100: 30, payloadKg: 10_000});
  let client;
  beforeAll(async () => {
    ({client} = await server.createMember());
    await client.put(`/vehicles/${vehicle.id}`).send(vehicle).expect(200);
  });

  function buildDraft({orders = [], ...overrides}) {
    const {stops, ...fields} = buildRoute({
      vehicle,
      start: buildStop(start),
      orders,
      plan: null,
      ...overrides,
    });
    return {fields, stops, orders};
  }
  const postDraft = (action, overrides) => client.post(`/plans/${action}`).send(buildDraft(overrides));

  return {
    buildDraft,
    postDraft,
    previewRoute: async overrides => (await postDraft('preview', overrides).expect(200)).body,
    optimizeRoute: overrides => requestOptimization(client, buildDraft(overrides)),
  };
}

/** Routes start at `getPoint(0)` and drive 1 km a minute. Only the road due north from there has a toll. */
export function setUpFakePlanning() {
  const getRoadClass = (...ends) => (ends.every(({lon}) => lon === ORIGIN.lon) ? 'trunk' : 'secondary');
  const server = setUpTestServer({
    overrides: {
      routingEngine: createFakeRoutingEngine(getRoadClass),
      tariffs: loadTariffs({fake: FAKE_TOLLS}),
    },
  });
  beforeAll(() => activateFakeRegion(server.dependencies.db));
  return {server, ...setUpPlanningClient(server, ORIGIN)};
}
