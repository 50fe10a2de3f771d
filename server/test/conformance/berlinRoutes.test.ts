import path from 'node:path';
import {beforeAll, describe, expect, it} from 'vitest';
import {NO_HAZMAT} from '@domain/hazmat';
import {JUDGED_DEPARTURE, judgeRoute} from '../../benchmarks/routing/legalityJudge';
import {readRawExtract} from '../../benchmarks/routing/rawExtract';
import {setUpRouteClient} from '../routing/routeClient';
import {buildHazmat, CAR, TRUCK, VAN} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';

const pbfPath = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'osm/berlin.osm.pbf');
const {getRoute} = setUpRouteClient(setUpTestServer({region: pbfPath}));
let extract;

beforeAll(async () => {
  extract = await readRawExtract(pbfPath);
});

describe.each([
  {
    name: 'Köpenick railway bridge',
    stops: [
      {lat: 52.4566, lon: 13.5779},
      {lat: 52.4605, lon: 13.5805},
    ],
    tag: 'maxheight=3.8',
    permittedProfile: {vehicle: CAR},
    barredProfile: {vehicle: TRUCK, ...NO_HAZMAT},
  },
  {
    name: 'Tunnel Britz',
    stops: [
      {lat: 52.456, lon: 13.379},
      {lat: 52.43, lon: 13.533},
    ],
    tag: 'hazmat',
    permittedProfile: {vehicle: TRUCK},
    barredProfile: {vehicle: TRUCK, ...buildHazmat('D')},
  },
  {
    name: 'Tegel water zone',
    stops: [
      {lat: 52.5375, lon: 13.26},
      {lat: 52.579, lon: 13.279},
    ],
    tag: 'hazmat:water=no',
    permittedProfile: {vehicle: TRUCK},
    barredProfile: {vehicle: TRUCK, ...buildHazmat('D')},
  },
])('$name', ({stops, tag, permittedProfile, barredProfile}) => {
  async function listBarredSections(profile) {
    const {polyline} = await getRoute(stops, {...profile, departAt: JUDGED_DEPARTURE});
    return judgeRoute(extract, polyline, barredProfile).violations;
  }

  it('is on the route of a vehicle that may pass', async () => {
    expect(await listBarredSections(permittedProfile)).toContainEqual(expect.stringContaining(tag));
  });

  it('is avoided by a vehicle that may not', async () => {
    expect(await listBarredSections(barredProfile)).toEqual([]);
  });
});

// prettier-ignore
it.each([
  ['to a yard behind a low passage', TRUCK, [[52.5182, 13.29747], [52.5122, 13.29747]]],
  ['along a single service road', TRUCK, [[52.57582, 13.46759], [52.57654, 13.46803]]],
  ['out of the end of a driveway', VAN, [[52.49727, 13.58044], [52.51062, 13.57782], [52.52118, 13.59194]]],
])('finds a route %s', async (_description, vehicle, coordinates) => {
  const {legs} = await getRoute(coordinates.map(([lat, lon]) => ({lat, lon})), {vehicle});

  expect(legs).toHaveLength(coordinates.length - 1);
});

it('bypasses a restriction in mid-leg on local roads', async () => {
  const stops = [
    {lat: 52.46793, lon: 13.70408},
    {lat: 52.51024, lon: 13.5955},
  ];

  expect((await getRoute(stops)).distanceKm).toBeLessThan(30);
});
