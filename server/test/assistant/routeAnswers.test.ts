import {beforeEach, describe, expect, it, vi} from 'vitest';
import {buildCreateRoute, buildStartRoute, buildStopEvent} from '../../../test/factories/mutation';
import {buildOrder, buildStop} from '../../../test/factories/order';
import {buildRoute, buildRouteStop, buildStraightDirections} from '../../../test/factories/route';
import {TEST_NOW} from '../../../test/factories/time';
import * as fuelService from '../../src/modules/fuel/service';
import * as routing from '../../src/modules/routing/calculateRoute';
import {createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';

const calculateRoute = vi.spyOn(routing, 'calculateRoute');
const searchStationsAhead = vi.spyOn(fuelService, 'searchStationsAhead');

const server = setUpTestServer();
const NEXT_STOP_QUESTION = 'What is my next stop?';
const TOLL_QUESTION = 'What are the tolls on my route?';
const GERMAN_TOLL = {
  country: 'DE',
  scheme: 'LKW-Maut',
  kind: 'distance',
  distanceKm: 100,
  ratePerKm: 0.348,
  dayCount: null,
  amount: 34.8,
  isEstimate: false,
  validFrom: '2024-07-01',
};

const askQuestion = async ({client}, text, position) =>
  (await client.post('/chat').send({text, position}).expect(200)).text;

function setRouteTolls(tolls) {
  calculateRoute.mockImplementation(async (_dependencies, {stops}) => ({
    ...buildStraightDirections(stops),
    tolls,
  }));
}

beforeEach(() => setRouteTolls([]));

describe('next stop', () => {
  it('is the first stop that is still open', async () => {
    const {driver, route, order} = await createTeamWithRoute(server);
    await driver.applyMutations(buildStartRoute(route), buildStopEvent(route, order.pickup));

    expect(await askQuestion(driver, NEXT_STOP_QUESTION)).toContain(order.delivery.address);
  });

  it("states the window in the stop's time zone, and the delay", async () => {
    const order = buildOrder({pickup: buildStop({windowEnd: TEST_NOW, timeZone: 'Europe/Helsinki'})});
    const {driver} = await createTeamWithRoute(server, {order});

    expect(await askQuestion(driver, NEXT_STOP_QUESTION)).toMatch(/closes: 12 Jan, 09:00\n- Expected delay/);
  });

  it('belongs to the route under way, although another starts earlier', async () => {
    const {driver, vehicle} = await createTeamWithRoute(server);
    const stops = [buildRouteStop({name: 'Truck wash'})];
    const route = buildRoute({vehicle, driverId: driver.user.id, stops, startAt: '2027-01-13T07:00:00.000Z'});
    await driver.applyMutations(buildCreateRoute(route), buildStartRoute(route));

    expect(await askQuestion(driver, NEXT_STOP_QUESTION)).toContain('Truck wash');
  });

  it("never comes from a colleague's route", async () => {
    const {team} = await createTeamWithRoute(server);
    const colleague = await server.createMember({role: 'driver', team});

    expect(await askQuestion(colleague, NEXT_STOP_QUESTION)).toContain('No open route is assigned to you');
  });
});

describe('tolls', () => {
  it.each([
    ['none', [], 'There are no tolls on your route.'],
    ['exact', [GERMAN_TOLL, GERMAN_TOLL], 'whole route: €69.60\n- Germany, LKW-Maut: €34.80'],
    ['estimated', [{...GERMAN_TOLL, isEstimate: true}], 'whole route: about €34.80'],
    ['unknown', [GERMAN_TOLL, {...GERMAN_TOLL, amount: null}], 'I cannot give a total'],
  ])('are described when they are %s', async (_name, tolls, expectedText) => {
    setRouteTolls(tolls);
    const {driver} = await createTeamWithRoute(server);

    expect(await askQuestion(driver, TOLL_QUESTION)).toContain(expectedText);
  });
});

describe('cheapest fuel', () => {
  const question = 'Where is the cheapest fuel ahead?';
  const station = {
    name: 'Autohof',
    address: 'Am Ring 1',
    timeZone: 'Europe/Berlin',
    prices: {diesel: 1.649},
    updatedAt: TEST_NOW,
    distanceKm: 12.34,
    detourKm: 0.8,
  };

  it("is the first station of a search from the caller's position", async () => {
    const {driver} = await createTeamWithRoute(server);
    const position = {lat: 52.5, lon: 13.4};
    searchStationsAhead.mockResolvedValue({stations: [station], fuelType: 'diesel'});

    expect(await askQuestion(driver, question, position)).toContain('€1.649 · Autohof, Am Ring 1');
    expect(searchStationsAhead.mock.lastCall.at(-1)).toEqual(position);
  });

  it('is unknown when no station has a price', async () => {
    const {driver} = await createTeamWithRoute(server);
    searchStationsAhead.mockResolvedValue({stations: [{...station, prices: {}}], fuelType: 'diesel'});

    expect(await askQuestion(driver, question)).toContain('no station with a current price');
  });
});
