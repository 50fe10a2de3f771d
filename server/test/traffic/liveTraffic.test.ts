import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {decodePolyline} from '@domain/polyline';
import {formatInstant, HOUR_MS, MINUTE_MS} from '@domain/time';
import {TEST_NOW} from '../../../test/factories/time';
import {formatSituationPublication} from '../../dev/traffic/situationPublication';
import {pollTrafficFeeds} from '../../src/modules/traffic/pollTrafficFeeds';
import {listMatchedEvents} from '../../src/modules/traffic/repository';
import {activateRegion, findActiveRegion, insertRegion} from '../../src/region/repository';
import {setUpRouteClient} from '../routing/routeClient';
import {TRUCK} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {
  createClosure,
  createEndpointLocation,
  createJam,
  createLineLocation,
  createPointLocation,
  createPublication,
  createValidity,
} from './documents';
import {getPoint, network} from './trafficNetwork';

const WEST = getPoint(1000);
const EAST = getPoint(9000);
const MAIN_ROAD = {distanceKm: expect.closeTo(8, 1)};
const BYPASS = {distanceKm: expect.closeTo(11.4, 1)};

const createSection = (startM, endM) => createLineLocation([getPoint(startM), getPoint(endM)]);
const SECTION = createSection(4000, 5000);

const feedClient = {fetchFeed: vi.fn()};
const server = setUpTestServer({
  region: await network.writeExtract(),
  settings: {TRAFFIC_FEED_URLS: 'https://user:secret@feed.invalid/events.xml?key=secret'},
  overrides: {feedClient},
});
const {postRoute} = setUpRouteClient(server);

async function publishDocument(xml) {
  feedClient.fetchFeed.mockResolvedValue(Buffer.from(xml));
  await pollTrafficFeeds(server.dependencies);
}

const publishRecords = (...records) => publishDocument(createPublication(records));

async function failPoll() {
  feedClient.fetchFeed.mockRejectedValue(new Error('fetch failed'));
  await pollTrafficFeeds(server.dependencies);
}

async function requestRoute({stops = [WEST, EAST], ...overrides} = {}) {
  return (await postRoute(stops, overrides)).body;
}

beforeEach(() => publishRecords());
afterEach(() => vi.restoreAllMocks());

describe('closures', () => {
  it('avoids a closure that appears after the route was cached', async () => {
    expect(await requestRoute()).toMatchObject({...MAIN_ROAD, hasLiveTraffic: true});

    await publishRecords(createClosure(SECTION));

    expect(await requestRoute()).toMatchObject(BYPASS);
  });

  it('leaves the leg being driven when it closes', async () => {
    const {polyline} = await requestRoute();

    await publishRecords(createClosure(SECTION));

    expect(await requestRoute({currentLegPolyline: polyline})).toMatchObject(BYPASS);
  });

  it.each([
    ['a line', SECTION, MAIN_ROAD],
    ['a line of 10 m', createSection(4000, 4010), MAIN_ROAD],
    ['a point with a bearing', createPointLocation(getPoint(4000, 10), 80), MAIN_ROAD],
    ['a point without a bearing', createPointLocation(getPoint(4000, 10)), BYPASS],
    ['endpoints for both ways', createEndpointLocation(getPoint(4000), getPoint(5000), 'bothWays'), BYPASS],
  ])('closes only the reported directions of %s', async (_name, location, expectedReturnRoute) => {
    await publishRecords(createClosure(location));

    expect(await requestRoute()).toMatchObject(BYPASS);
    expect(await requestRoute({stops: [EAST, WEST]})).toMatchObject(expectedReturnRoute);
  });

  it('applies a height restriction only to higher vehicles', async () => {
    const heightCharacteristic = {comparisonOperator: 'greaterThan', vehicleHeight: 3.8};
    await publishRecords(createClosure(SECTION, {forVehiclesWithCharacteristicsOf: {heightCharacteristic}}));

    expect(await requestRoute()).toMatchObject(BYPASS);
    expect(await requestRoute({vehicle: {...TRUCK, heightM: 3.8}})).toMatchObject(MAIN_ROAD);
  });

  it('avoids a closure that starts during a break of the driver', async () => {
    const overallStartTime = formatInstant(Date.parse(TEST_NOW) + 40 * MINUTE_MS);
    await publishRecords(createClosure(SECTION, createValidity({overallStartTime})));
    const driverHours = {continuousDrivingMin: 269, dailyDrivingMin: 269, dutyMin: 269};

    expect(await requestRoute({driverHours})).toMatchObject(BYPASS);
  });

  it('keeps the junctions open that a closure slightly overshoots', async () => {
    await publishRecords(createClosure(createSection(1980, 8020)));

    expect(await requestRoute()).toMatchObject(BYPASS);
  });

  it('reaches a stop inside a closed section with a warning', async () => {
    await publishRecords(createClosure(createSection(8800, 9200)), createClosure(createSection(9200, 8800)));

    expect((await requestRoute()).hazards).toContainEqual(
      expect.objectContaining({type: 'traffic', cause: 'closure'}),
    );
  });

  it('refuses a route when every road to the stop is closed', async () => {
    await publishRecords(createClosure(createSection(8200, 8400)), createClosure(createSection(9800, 9600)));

    expect(await requestRoute()).toMatchObject({code: 'no_legal_route'});
  });
});

describe('jams', () => {
  it('bypasses a jam that takes longer than the detour', async () => {
    await publishRecords(createJam(SECTION, 360));

    expect(await requestRoute()).toMatchObject({...BYPASS, legs: [{trafficDelayMin: 0}]});
  });

  it('includes the delay of a jam that is shorter than the detour', async () => {
    const {durationMin} = await requestRoute();

    await publishRecords(createJam(SECTION, 180));

    expect(await requestRoute()).toMatchObject({
      ...MAIN_ROAD,
      durationMin: expect.closeTo(durationMin + 3, 1),
      legs: [{trafficDelayMin: expect.closeTo(3, 1)}],
    });
  });

  it('reports a jam on a later leg at its offset along the whole route', async () => {
    await publishRecords(createJam(SECTION, 120));

    expect((await requestRoute({stops: [WEST, getPoint(3000), EAST]})).hazards).toContainEqual({
      type: 'traffic',
      cause: 'jam',
      delayMin: 2,
      offsetM: expect.closeTo(3000, -1),
      lengthM: expect.closeTo(1000, -1),
    });
  });

  it.each(['jam', 'closure'])("bypasses the simulator's %s", async kind => {
    const now = new Date(TEST_NOW);
    await publishDocument(
      formatSituationPublication([{kind, points: [getPoint(4000), getPoint(5000)], createdAt: now}], now),
    );

    expect(await requestRoute()).toMatchObject(BYPASS);
  });
});

describe('expiry', () => {
  it('reopens a road when its record leaves the feed', async () => {
    await publishRecords(createClosure(SECTION));
    await requestRoute();

    await publishRecords();

    expect(await requestRoute()).toMatchObject(MAIN_ROAD);
  });

  it('reopens a road at the end time without another poll', async () => {
    const overallEndTime = formatInstant(Date.parse(TEST_NOW) + 10 * MINUTE_MS);
    await publishRecords(createClosure(SECTION, createValidity({overallEndTime})));
    expect(await requestRoute()).toMatchObject(BYPASS);

    server.clock.setNow(overallEndTime);

    expect(await requestRoute()).toMatchObject(MAIN_ROAD);
  });
});

describe('feed failures', () => {
  it.each([
    ['down', failPoll],
    ['malformed', () => publishDocument('<payload><situation>')],
  ])('routes without live traffic when the feed is %s', async (_name, pollFeed) => {
    await pollFeed();

    expect(await requestRoute()).toMatchObject({...MAIN_ROAD, hasLiveTraffic: false});
  });

  it('logs a failure without credentials', async () => {
    await failPoll();

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      feed: 'https://feed.invalid/events.xml',
      err: {message: 'fetch failed'},
    });
    expect(server.logLines.join()).not.toContain('secret');
  });

  it('reports no live traffic when polling has stopped', async () => {
    server.clock.advanceBy(16 * MINUTE_MS);

    expect(await requestRoute()).toMatchObject({hasLiveTraffic: false});
  });

  it.each([
    ['keeps a jam for 10 minutes', createJam(SECTION, 1800), 10 * MINUTE_MS, BYPASS],
    ['drops a jam after 16 minutes', createJam(SECTION, 1800), 16 * MINUTE_MS, MAIN_ROAD],
    ['keeps a closure for 23 hours', createClosure(SECTION), 23 * HOUR_MS, BYPASS],
    ['drops a closure after 25 hours', createClosure(SECTION), 25 * HOUR_MS, MAIN_ROAD],
  ])('%s of outage', async (_name, record, outageMs, expectedRoute) => {
    await publishRecords(record);
    server.clock.advanceBy(outageMs);

    await failPoll();

    expect(await requestRoute()).toMatchObject(expectedRoute);
  });
});

describe('matching', () => {
  const expectPoint = ({lat, lon}) => ({lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4)});

  async function listSectionStarts() {
    const [{sections}] = await listMatchedEvents(server.dependencies.db);
    return sections.map(section => decodePolyline(section.polyline)[0]);
  }

  it('selects the carriageway by direction, although the other one is nearer', async () => {
    await publishRecords(createClosure(createLineLocation([getPoint(2000, -4990), getPoint(3000, -4990)])));

    expect(await listSectionStarts()).toEqual([expectPoint(getPoint(2000, -5015))]);
  });

  it.each([
    ['on one carriageway', -5012, 1],
    ['in the central reservation', -5003, 2],
  ])(
    'matches a point without a bearing %s, at y = %d, to %d carriageways',
    async (_name, y, expectedCount) => {
      await publishRecords(createClosure(createPointLocation(getPoint(2000, y))));

      expect(await listSectionStarts()).toHaveLength(expectedCount);
    },
  );

  it('limits the closure of an exit to the slip road', async () => {
    const location = {
      supplementaryPositionalDescription: {carriageway: {carriageway: 'exitSlipRoad'}},
      ...createLineLocation([getPoint(4800, -5018), getPoint(5400, -5040), getPoint(6000, -5300)]),
    };

    await publishRecords(createClosure(location));

    expect(await listSectionStarts()).toEqual([expectPoint(getPoint(5000, -5015))]);
  });

  it('skips records outside the region and applies the others', async () => {
    await publishRecords(
      createClosure(createSection(90_000, 91_000)),
      createClosure(createPointLocation(getPoint(90_000))),
      createClosure(SECTION),
    );

    expect(await requestRoute()).toMatchObject({...BYPASS, hasLiveTraffic: true});
  });

  it('matches only new records', async () => {
    await publishRecords(createClosure(SECTION));
    const runAction = vi.spyOn(server.dependencies.routingEngine, 'runAction');

    await publishRecords(createClosure(SECTION), createJam(createSection(6000, 7000), 60));

    expect(runAction.mock.calls.filter(([, action]) => action === 'trace_attributes')).toHaveLength(1);
  });

  it('retries a record after the engine was unavailable', async () => {
    vi.spyOn(server.dependencies.routingEngine, 'runAction').mockRejectedValueOnce(
      new Error('Queue is full'),
    );
    await publishRecords(createClosure(SECTION));

    await publishRecords(createClosure(SECTION));

    expect(await requestRoute()).toMatchObject(BYPASS);
  });

  it('matches records again after a region change', async ({onTestFinished}) => {
    const {db, routingEngine} = server.dependencies;
    await publishRecords(createClosure(SECTION));
    const region = await findActiveRegion(db);
    const nextRegion = await insertRegion(db, {sourceName: 'next', graphId: region.graphId, roadPoints: []});
    await activateRegion(db, nextRegion.version);
    onTestFinished(() => activateRegion(db, region.version));
    const runAction = vi.spyOn(routingEngine, 'runAction');

    await publishRecords(createClosure(SECTION));

    expect(runAction).toHaveBeenCalledWith(nextRegion, 'trace_attributes', expect.anything());
  });
});
