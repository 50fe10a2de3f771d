import {expect, it} from 'vitest';
import {NO_HAZMAT} from '@domain/hazmat';
import {calculateMatrix} from '../../src/modules/routing/calculateMatrix';
import {createRoadNetwork} from '../support/roadNetwork';
import {TRUCK} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {setUpRouteClient} from './routeClient';

const ENGLAND = {lat: 52.55, lon: -1.45};
const STREET_TAGS = {maxspeed: '50'};
const GRID_OFFSETS_M = Array.from({length: 41}, (_value, index) => index * 100);

const network = createRoadNetwork(ENGLAND);
for (const offsetM of GRID_OFFSETS_M) {
  network.addWay(
    'street',
    GRID_OFFSETS_M.map(x => [x, offsetM]),
    STREET_TAGS,
  );
  network.addWay(
    'avenue',
    GRID_OFFSETS_M.map(y => [offsetM, y]),
    STREET_TAGS,
  );
}
network.addWay(
  'country road',
  GRID_OFFSETS_M.map(x => [x, 12_000]),
  STREET_TAGS,
);

const CITY_STOPS = [network.getPoint(1050, 2000), network.getPoint(2950, 2000)];
const COUNTRY_STOPS = [network.getPoint(1050, 12_000), network.getPoint(2950, 12_000)];

const server = setUpTestServer({region: await network.writeExtract()});
const {getRoute} = setUpRouteClient(server);

async function getAverageSpeedKmh(stops) {
  const {distanceKm, durationMin} = await getRoute(stops);
  return (60 * distanceKm) / durationMin;
}

it('times a city street well below its speed limit', async () => {
  expect(await getAverageSpeedKmh(CITY_STOPS)).toBeLessThan(28);
});

it('times a country road at its speed limit', async () => {
  expect(await getAverageSpeedKmh(COUNTRY_STOPS)).toBeCloseTo(50, 0);
});

it('gives a matrix the duration of the route in a city', async () => {
  const {durationMin} = await getRoute(CITY_STOPS);

  const {durationsMin} = await calculateMatrix(server.dependencies, {
    points: CITY_STOPS,
    vehicle: TRUCK,
    hazmat: NO_HAZMAT,
  });

  expect(durationsMin[0][1] / durationMin).toBeCloseTo(1, 1);
});

it('marks the maneuvers of a country that drives on the left', async () => {
  const {legs} = await getRoute(CITY_STOPS);

  expect(legs[0].maneuvers).toMatchObject([{isLeftHandTraffic: true}, {isLeftHandTraffic: true}]);
});
