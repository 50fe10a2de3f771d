import {afterEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {encodePolyline} from '@domain/polyline';
import {TEST_NOW} from '../../../test/factories/time';
import {createDevFeedClient} from '../../dev/devFeedClient';
import {createDevTrafficFeed} from '../../dev/traffic/devTrafficFeed';
import {calculateRouteWithLegTolls} from '../../src/modules/routing/calculateRoute';
import {createRoadNetwork} from '../support/roadNetwork';
import {buildRouteRequest, CAR, TRUCK} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {setUpRouteClient} from './routeClient';

const network = createRoadNetwork();
const getPoints = positions => positions.map(([x, y]) => network.getPoint(x, y));

// Three roads from x = 1000 to 21000: tolled for 20 km, tolled for 4 km, and free but far longer.
const FEDERAL_ROAD = {highway: 'primary', ref: 'B 8', maxspeed: '100'};
network.addWay('west', [
  [0, 0],
  [1000, 0],
]);
network.addWay(
  'federal',
  [
    [1000, 0],
    [21_000, 0],
  ],
  FEDERAL_ROAD,
);
network.addWay(
  'mixed',
  [
    [1000, 0],
    [2000, 1000],
    [6000, 1000],
  ],
  FEDERAL_ROAD,
);
network.addWay('mixed', [
  [6000, 1000],
  [20_000, 1000],
  [21_000, 0],
]);
network.addWay(
  'free',
  [
    [1000, 0],
    [1000, -6000],
    [21_000, -6000],
    [21_000, 0],
  ],
  {maxheight: '4'},
);
network.addWay('east', [
  [21_000, 0],
  [23_000, 0],
]);
network.addWay('bridge', [
  [23_000, 0],
  [25_000, 0],
]);
network.addWay('bypass', [
  [23_000, 0],
  [24_000, 1500],
  [25_000, 0],
]);
network.addWay('end', [
  [25_000, 0],
  [26_000, 0],
]);

const STOPS = getPoints([
  [100, 0],
  [22_000, 0],
]);
const TOUR_STOPS = [...STOPS, network.getPoint(25_900, 0)];
const MOVED_TOUR_STOPS = TOUR_STOPS.with(0, network.getPoint(700, 0));

const trafficFeed = createDevTrafficFeed({getNow: () => new Date(TEST_NOW)});
const server = setUpTestServer({
  region: await network.writeExtract(),
  settings: {TRAFFIC_FEED_URLS: trafficFeed.url},
  overrides: {feedClient: createDevFeedClient([trafficFeed])},
});
const {getRoute} = setUpRouteClient(server);
afterEach(() => trafficFeed.resetEvents(server.dependencies));

const getMiddleWayName = ({polyline}) => network.listWayNames(polyline)[1];
const closeRoad = positions => trafficFeed.addEvent(server.dependencies, 'closure', getPoints(positions));

describe('route choice', () => {
  it('offers the fastest, the cheapest and the lowest-toll route', async () => {
    const {alternatives} = await getRoute(STOPS, {includeAlternatives: true, fuelCostPerKm: 0.54});

    expect(alternatives.map(route => [getMiddleWayName(route), ...route.preferences])).toEqual([
      ['federal', 'fastest'],
      ['mixed', 'cheapest'],
      ['free', 'lowest_toll'],
    ]);
  });

  it('offers one route when it wins every preference', async () => {
    const {alternatives} = await getRoute(STOPS, {vehicle: CAR, includeAlternatives: true});

    expect(alternatives).toMatchObject([{preferences: ['fastest', 'cheapest', 'lowest_toll']}]);
  });

  it('returns the route of the requested preference', async () => {
    expect(getMiddleWayName(await getRoute(STOPS, {preference: 'lowest_toll'}))).toBe('free');
  });

  it('weighs tolls against fuelCostPerKm', async () => {
    expect(getMiddleWayName(await getRoute(STOPS, {preference: 'cheapest', fuelCostPerKm: 0.05}))).toBe(
      'free',
    );
  });
});

describe('calculateRouteWithLegTolls', () => {
  it('assigns a toll to the leg that incurs it', async () => {
    const {legTollCosts} = await calculateRouteWithLegTolls(
      server.dependencies,
      buildRouteRequest(TOUR_STOPS),
    );

    expect(legTollCosts).toEqual([6.96, 0]);
  });
});

describe('durations', () => {
  it.each([
    ['a truck at 60 km/h', TRUCK, 10],
    ['a car at 100 km/h', CAR, 6],
  ])('times 10 km of German country road for %s', async (_description, vehicle, expectedMin) => {
    const {durationMin} = await getRoute(
      getPoints([
        [5000, 0],
        [15_000, 0],
      ]),
      {vehicle},
    );

    expect(durationMin).toBeCloseTo(expectedMin, 1);
  });
});

describe('refresh', () => {
  it('searches only the first leg when the first point has moved', async () => {
    server.dependencies.pathCache.clear();
    await getRoute(TOUR_STOPS);
    const runAction = vi.spyOn(server.dependencies.routingEngine, 'runAction');
    onTestFinished(() => runAction.mockRestore());

    await getRoute(MOVED_TOUR_STOPS);

    expect(runAction.mock.calls.map(([, action]) => action)).toEqual(['route', 'trace_attributes']);
  });

  it('avoids a new closure on a cached leg', async () => {
    await getRoute(TOUR_STOPS);

    await closeRoad([
      [23_500, 0],
      [24_500, 0],
    ]);

    expect(network.listWayNames((await getRoute(MOVED_TOUR_STOPS)).polyline)).toContain('bypass');
  });

  it('returns to a road whose closure has ended', async () => {
    await closeRoad([
      [23_500, 0],
      [24_500, 0],
    ]);
    await getRoute(TOUR_STOPS);

    await trafficFeed.resetEvents(server.dependencies);

    expect(network.listWayNames((await getRoute(MOVED_TOUR_STOPS)).polyline)).toContain('bridge');
  });
});

describe('currentLegPolyline', () => {
  const encodeLeg = positions =>
    encodePolyline(getPoints([[100, 0], [1000, 0], ...positions, [21_000, 0], [22_000, 0]]));
  const MIXED_LEG = encodeLeg([
    [2000, 1000],
    [6000, 1000],
    [20_000, 1000],
  ]);
  const FREE_LEG = encodeLeg([
    [1000, -6000],
    [21_000, -6000],
  ]);

  it('is kept when another road is only slightly faster', async () => {
    const route = await getRoute(STOPS, {currentLegPolyline: MIXED_LEG});

    expect([getMiddleWayName(route), route.timeSavedMin]).toEqual(['mixed', null]);
  });

  it('is replaced by a clearly faster road, with the time saved', async () => {
    const route = await getRoute(STOPS, {currentLegPolyline: FREE_LEG});

    expect([getMiddleWayName(route), route.timeSavedMin]).toEqual(['federal', 12]);
  });

  it('is kept when the faster road contradicts the preference', async () => {
    expect(
      getMiddleWayName(await getRoute(STOPS, {currentLegPolyline: FREE_LEG, preference: 'lowest_toll'})),
    ).toBe('free');
  });

  it('is replaced when it is illegal for the vehicle', async () => {
    const overrides = {
      currentLegPolyline: FREE_LEG,
      preference: 'lowest_toll',
      vehicle: {...TRUCK, heightM: 4.1},
    };

    expect(getMiddleWayName(await getRoute(STOPS, overrides))).toBe('mixed');
  });

  it('is replaced when it is closed', async () => {
    await closeRoad([
      [10_000, 1000],
      [11_000, 1000],
    ]);

    expect(getMiddleWayName(await getRoute(STOPS, {currentLegPolyline: MIXED_LEG}))).toBe('federal');
  });
});
