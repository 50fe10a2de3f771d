import {beforeEach, describe, expect, it, vi} from 'vitest';
import {HOUR_MS} from '@domain/time';
import {buildCreateRoute} from '../../../test/factories/mutation';
import {buildRoute, buildRouteStop} from '../../../test/factories/route';
import {importPriceList} from '../../src/modules/fuel/price-list/importPriceList';
import {BATCH_REPORT_COUNT, matchStations} from '../../src/modules/fuel/prices/matchStations';
import {pollFuelFeeds} from '../../src/modules/fuel/prices/pollFuelFeeds';
import {CAR} from '../support/routeRequest';
import {createSyncTeam} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {buildItalianPrices, buildItalianStations, buildSpanishFeed} from './feedDocuments';
import {createFuelRegion} from './fuelRegion';

const {network, stations, start, destination} = createFuelRegion();
const server = setUpTestServer({region: await network.writeExtract()});

beforeEach(async () => {
  await server.dependencies.db.execute('DELETE FROM fuel_prices');
});

function pollDocuments(...documents) {
  const urls = documents.map((_document, index) => `http://feeds.invalid/${index}`);
  const feedClient = {fetchFeed: async url => documents[urls.indexOf(url)]};
  return pollFuelFeeds({...server.dependencies, feedClient}, urls);
}

function publishPrices(pricesByStation) {
  const reports = Object.entries(pricesByStation).map(([key, diesel]) => ({...stations[key], diesel}));
  return pollDocuments(buildSpanishFeed(reports));
}

async function startTrip({vehicleFields, places = [destination]} = {}) {
  const {team, dispatcher, driver, vehicle} = await createSyncTeam(server, vehicleFields);
  const route = buildRoute({vehicle, driverId: driver.user.id, start, stops: places.map(buildRouteStop)});
  await dispatcher.applyMutations(buildCreateRoute(route));
  await driver.applyMutations({type: 'startRoute', routeId: route.id});

  const requestStations = (query, {client} = driver) =>
    client.get('/fuel').query({routeId: route.id, ...query});
  const fetchStations = async query => (await requestStations(query).expect(200)).body.stations;
  return {
    team,
    driver,
    route,
    requestStations,
    fetchNames: async query => (await fetchStations(query)).map(station => station.name),
    fetchStation: async (name, query) => (await fetchStations(query)).find(station => station.name === name),
  };
}

describe('GET /fuel', () => {
  it('sorts the usable stations within 5 km by price, then by detour, and those without a price last', async () => {
    await publishPrices({north: 1.7, south: 1.7, bridge: 1.6, remote: 1.5});
    const trip = await startTrip();

    expect(await trip.fetchNames()).toEqual([
      'Behind the bridge',
      'South services',
      'North services',
      'Roadside',
    ]);
  });

  it('reports almost no detour for a station on its own carriageway', async () => {
    const trip = await startTrip();

    expect((await trip.fetchStation('South services')).detourKm).toBeLessThan(0.1);
  });

  it('measures the detour to the opposite carriageway through the junctions', async () => {
    const trip = await startTrip();

    expect((await trip.fetchStation('North services')).detourKm).toBeGreaterThan(19);
  });

  it("measures a truck's detour around a low bridge", async () => {
    const trip = await startTrip();

    expect((await trip.fetchStation('Behind the bridge')).detourKm).toBeGreaterThan(9);
  });

  it("measures a car's detour under a low bridge to the turn at the end of the road", async () => {
    const trip = await startTrip({vehicleFields: {...CAR, payloadKg: 400}});

    expect((await trip.fetchStation('Cul-de-sac')).detourKm).toBeCloseTo(0.6, 1);
  });

  it('omits a station behind a time ban that is in force', async () => {
    const trip = await startTrip();

    expect(await trip.fetchNames()).not.toContain('Night only');
  });

  it('measures the distance from the position of the vehicle', async () => {
    const trip = await startTrip();

    expect((await trip.fetchStation('South services', network.getPoint(8000, 0))).distanceKm).toBeCloseTo(
      3,
      1,
    );
  });

  it('omits stations far behind the vehicle', async () => {
    const trip = await startTrip();

    expect(await trip.fetchNames(network.getPoint(8000, 0))).toEqual(['South services', 'North services']);
  });

  it('searches along the new path of a vehicle that has left the plan', async () => {
    const trip = await startTrip();

    expect(await trip.fetchNames({...network.getPoint(3000, -5800), headingDeg: 0})).toContain('Remote');
  });

  it('assigns a station to the leg with the least detour', async () => {
    const trip = await startTrip({places: [destination, start]});

    expect(await trip.fetchStation('North services')).toMatchObject({
      beforeStopId: trip.route.stops[1].id,
      detourKm: expect.closeTo(0, 0),
    });
  });

  it('lists nothing after the arrival at the last stop', async () => {
    const {driver, route, fetchNames} = await startTrip();
    const event = {type: 'arrived'};

    await driver.applyMutations({
      type: 'recordStopEvent',
      routeId: route.id,
      stopId: route.stops[0].id,
      event,
    });

    expect(await fetchNames()).toEqual([]);
  });

  it.each([
    ['electric', ['Charger']],
    ['lng', ['South services']],
  ])('lists only the stations for the fuel type %s', async (fuelType, expectedNames) => {
    const trip = await startTrip({vehicleFields: {fuelType}});

    expect(await trip.fetchNames()).toEqual(expectedNames);
  });

  it('answers 409 for a route without a plan', async () => {
    const trip = await startTrip({places: [{...destination, lat: 40}]});

    expect((await trip.requestStations().expect(409)).body.code).toBe('route_not_planned');
  });

  it("answers 404 for another driver's route", async () => {
    const trip = await startTrip();
    const otherDriver = await server.createMember({role: 'driver', team: trip.team});

    expect((await trip.requestStations({}, otherDriver)).status).toBe(404);
  });

  it("answers 404 for another team's route", async () => {
    const trip = await startTrip();

    expect((await trip.requestStations({}, await server.createMember())).status).toBe(404);
  });
});

describe('fuel price of a plan', () => {
  async function fetchPlanPrice() {
    const {driver, route} = await startTrip();
    return (await driver.fetchPlan(route)).fuelPrice;
  }

  it('is the cheapest one in the corridor at a station that admits the vehicle', async () => {
    await publishPrices({roadside: 1.7, south: 1.65, carsOnly: 1.55, remote: 1.5});

    expect(await fetchPlanPrice()).toEqual({
      price: 1.65,
      station: {name: 'South services', updatedAt: '2027-01-12T06:50:00.000Z'},
    });
  });

  it("is the team's price when all prices are older than 72 hours", async () => {
    await publishPrices({roadside: 1.7});
    server.clock.advanceBy(72 * HOUR_MS);

    expect(await fetchPlanPrice()).toEqual({price: 1.8, station: null});
  });
});

async function fetchRoadsidePrice() {
  const trip = await startTrip();
  return (await trip.fetchStation('Roadside')).prices.diesel;
}

describe('matchStations', () => {
  const matchReports = (reports, db = server.dependencies.db) => matchStations(db, 'fuel', reports);

  it('pairs both sides of a motorway although both reports are nearer to one side', async () => {
    const reports = [network.getPoint(11_000, -100), network.getPoint(11_000, 0)];

    const matches = await matchReports(reports);

    expect(reports.map(report => matches.get(report).lat)).toEqual(
      [stations.south, stations.north].map(({lat}) => expect.closeTo(lat, 5)),
    );
  });

  it('does not pair a report with a station 200 m away', async () => {
    expect((await matchReports([network.getPoint(1140, -155)])).size).toBe(0);
  });

  it('processes a large feed in batches', async () => {
    const queryRows = vi.fn(server.dependencies.db.queryRows);

    await matchReports(Array(BATCH_REPORT_COUNT + 1).fill(stations.roadside), {queryRows});

    expect(queryRows).toHaveBeenCalledTimes(2);
  });
});

describe('pollFuelFeeds', () => {
  it('joins the two Italian files', async () => {
    await pollDocuments(
      buildItalianPrices('7|Gasolio|1.899|1|12/01/2027 07:00:00'),
      buildItalianStations(`7|Rossi|Nord|${stations.roadside.lat}|${stations.roadside.lon}`),
    );

    expect(await fetchRoadsidePrice()).toBe(1.899);
  });

  it('withdraws a price that the feed no longer has', async () => {
    await publishPrices({roadside: 1.7});
    await publishPrices({south: 1.8});

    expect(await fetchRoadsidePrice()).toBeUndefined();
  });

  it.each([
    ['is truncated', buildSpanishFeed([stations.south]).subarray(0, 80)],
    ['has no stations', buildSpanishFeed([])],
  ])('keeps the stored prices when the feed %s', async (_problem, document) => {
    await publishPrices({roadside: 1.7});
    await pollDocuments(document);

    expect(await fetchRoadsidePrice()).toBe(1.7);
  });

  it('ignores a placeholder price', async () => {
    await publishPrices({roadside: 0.001});

    expect(await fetchRoadsidePrice()).toBeUndefined();
  });
});

describe('importPriceList', () => {
  function importRows(...rows) {
    const lines = rows.map(([{lat, lon}, date, diesel]) => [lat, lon, date, diesel].join());
    return importPriceList(server.dependencies, ['latitude,longitude,date,diesel', ...lines].join('\n'));
  }

  it('supersedes an older feed price', async () => {
    await publishPrices({roadside: 1.7});
    await importRows([stations.roadside, '2027-01-12 07:55', 1.75]);

    expect(await fetchRoadsidePrice()).toBe(1.75);
  });

  it('keeps the newest of several lines for one station', async () => {
    await importRows([stations.roadside, '2027-01-11', 1.6], [stations.roadside, '2027-01-12', 1.75]);

    expect(await fetchRoadsidePrice()).toBe(1.75);
  });

  it('names each skipped line with its cause', async () => {
    const result = await importRows([start, '2027-01-12', 1.7], [stations.south, '2027-01-02', 1.7]);

    expect(result.warnings).toEqual([
      expect.stringMatching(/^Line 2 skipped: no fuel station/),
      expect.stringMatching(/^Line 3 skipped: .* more than 72 hours ago/),
    ]);
  });
});
