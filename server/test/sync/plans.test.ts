import {beforeEach, describe, expect, it, vi} from 'vitest';
import {getDistanceM} from '@domain/geometry';
import {getPointAtOffset, measureLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import {isPlanStale} from '@domain/routePlan';
import {indexById} from '@domain/sync/protocol';
import {HOUR_MS, MINUTE_MS} from '@domain/time';
import {
  buildCancelRoute,
  buildCreateRoute,
  buildEtaReport,
  buildInsertStops,
  buildSaveOrder,
  buildStartRoute,
  buildStopEvent,
  buildUpdateRoute,
  REFUSED,
} from '../../../test/factories/mutation';
import {PAINT_HAZMAT} from '../../../test/factories/order';
import {buildRoute, buildRouteStop, buildStraightDirections} from '../../../test/factories/route';
import {ApiError} from '../../src/http/apiError';
import {compactOldPlans, PLAN_DETAIL_RETENTION_MS} from '../../src/modules/routes/compactPlans';
import {PLAN_RETRY_DELAY_MS, processDuePlanRequests} from '../../src/modules/routes/planRequests';
import * as routing from '../../src/modules/routing/calculateRoute';
import {createSyncTeam, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';

const calculateRoute = vi.spyOn(routing, 'calculateRoute');

const server = setUpTestServer();
const putVehicle = ({client}, vehicle) => client.put(`/vehicles/${vehicle.id}`).send(vehicle).expect(200);

beforeEach(() => {
  calculateRoute
    .mockReset()
    .mockImplementation(async (_dependencies, {stops}) => buildStraightDirections(stops));
});

describe('a new route', () => {
  it('gets a current plan in the response to its creation', async () => {
    const {dispatcher, vehicle} = await createSyncTeam(server);

    const {changes} = await dispatcher.applyMutations(buildCreateRoute(buildRoute({vehicle})));

    const route = {...changes.routes.updated[0], plan: changes.plans.updated[0]};
    expect(isPlanStale(route, indexById([]), vehicle)).toBe(false);
  });

  it("is costed with the team's fuel price and the tolls", async () => {
    calculateRoute.mockImplementation(async (_dependencies, {stops}) => ({
      ...buildStraightDirections(stops),
      distanceKm: 200,
      tollCost: 25,
    }));

    const {driver, route} = await createTeamWithRoute(server, {vehicleFields: {fuelLPer100: 30}});

    expect(await driver.fetchPlan(route)).toMatchObject({fuelCost: 108, totalCost: 133});
  });

  it('is empty up to the pickup and loaded up to the delivery', async () => {
    const {driver, route} = await createTeamWithRoute(server);

    const {emptyKm, loadedKm, directions} = await driver.fetchPlan(route);

    expect([emptyKm, loadedKm]).toEqual(directions.legs.map(leg => leg.distanceKm));
  });

  it('gets its plan from the job after the engine was unavailable', async () => {
    calculateRoute.mockRejectedValueOnce(new ApiError(503, 'service_unavailable', 'Engine is busy'));
    const {driver, route} = await createTeamWithRoute(server);
    server.clock.advanceBy(PLAN_RETRY_DELAY_MS);

    await processDuePlanRequests(server.dependencies);

    expect((await driver.synchronize()).changes).toMatchObject({
      routes: {updated: [{planError: null}]},
      plans: {updated: [{id: route.id}]},
    });
  });
});

describe('a stored plan', () => {
  it.each([
    ['the start', ({route}) => buildStartRoute(route)],
    ['an ETA report', ({route}) => buildEtaReport(route, '2027-01-12T09:00:00.000Z')],
    ['a stop event', ({route, order}) => buildStopEvent(route, order.pickup)],
  ])('is not sent again after %s', async (_name, buildBody) => {
    const team = await createTeamWithRoute(server);

    const {changes} = await team.driver.applyMutations(buildBody(team));

    expect(changes).toMatchObject({routes: {updated: [{id: team.route.id}]}, plans: {updated: []}});
  });

  it('is calculated with the tunnel code after an order becomes dangerous goods', async () => {
    const {dispatcher, order} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(buildSaveOrder(order, PAINT_HAZMAT));

    expect(calculateRoute.mock.lastCall[1]).toMatchObject({
      hasHazmat: true,
      tunnelCode: 'D',
      avoidWaterZones: true,
    });
  });

  it('is removed from the former driver after a reassignment', async () => {
    const {dispatcher, driver, route} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(buildUpdateRoute(route, {driverId: null}));

    expect((await driver.synchronize()).changes.plans).toEqual({updated: [], removedIds: [route.id]});
  });

  it('is replaced after an edit of the vehicle', async () => {
    const {dispatcher, driver, vehicle} = await createTeamWithRoute(server);

    await putVehicle(dispatcher, {...vehicle, heightM: 4.2});

    expect((await driver.synchronize()).changes.plans.updated).toMatchObject([{vehicle: {heightM: 4.2}}]);
  });

  it('is withdrawn, naming the stop, when no legal route exists any more', async () => {
    const {dispatcher, driver, vehicle, route, order} = await createTeamWithRoute(server);
    calculateRoute.mockRejectedValue(new ApiError(422, 'no_legal_route', 'No path', {stopIndex: 2}));

    await putVehicle(dispatcher, {...vehicle, heightM: 4.8});

    expect((await driver.synchronize()).changes).toMatchObject({
      routes: {updated: [{planError: {code: 'no_legal_route', stopId: order.delivery.id}}]},
      plans: {removedIds: [route.id]},
    });
  });

  it('leaves no ETA when it is withdrawn', async () => {
    const {dispatcher, driver, vehicle} = await createTeamWithRoute(server);
    calculateRoute.mockRejectedValue(new ApiError(422, 'no_legal_route', 'No path', {stopIndex: 2}));

    await putVehicle(dispatcher, {...vehicle, heightM: 4.8});

    const [route] = (await driver.synchronize()).changes.routes.updated;
    expect(route.stops.map(stop => stop.eta)).toEqual([null, null]);
  });

  it('is not overwritten by a slower calculation for an earlier input', async () => {
    const {dispatcher, vehicle, route} = await createTeamWithRoute(server);
    calculateRoute.mockImplementationOnce(async (_dependencies, {stops}) => {
      await putVehicle(dispatcher, {...vehicle, heightM: 4.4});
      return buildStraightDirections(stops);
    });

    await putVehicle(dispatcher, {...vehicle, heightM: 3.5});

    expect((await dispatcher.fetchPlan(route)).vehicle.heightM).toBe(4.4);
  });
});

describe('a route that is under way', () => {
  it('counts new ETAs from its last finished stop', async () => {
    const {driver, route, order} = await createTeamWithRoute(server);
    server.clock.advanceBy(3 * HOUR_MS);

    await driver.applyMutations(
      buildStopEvent(route, order.pickup),
      buildInsertStops(route, [buildRouteStop()]),
    );

    const {stops} = await driver.fetchRoute(route);
    const remainingMin = (Date.parse(stops[1].eta) - server.clock.getNow()) / MINUTE_MS;
    expect(remainingMin).toBeCloseTo(route.plan.directions.legs[1].durationMin);
  });

  it('leaves out the delivery of a failed pickup', async () => {
    const {driver, route, order} = await createTeamWithRoute(server);
    const depot = buildRouteStop();

    await driver.applyMutations(
      buildInsertStops(route, [depot]),
      buildStopEvent(route, order.pickup, REFUSED),
    );

    expect((await driver.fetchPlan(route)).stopIds).toEqual([order.pickup.id, depot.id]);
  });
});

describe('an old plan', () => {
  async function fetchOldPlan({dispatcher, route}) {
    server.clock.advanceBy(PLAN_DETAIL_RETENTION_MS);
    await compactOldPlans(server.dependencies);
    return dispatcher.fetchPlan(route);
  }

  it('keeps its maneuvers while the route is live', async () => {
    const {directions} = await fetchOldPlan(await createTeamWithRoute(server));

    expect(directions.legs[0].maneuvers).toHaveLength(2);
  });

  it('is reduced to an outline through its stops once the route is closed', async () => {
    const team = await createTeamWithRoute(server);
    await team.dispatcher.applyMutations(buildCancelRoute(team.route));

    const {polyline, legs} = (await fetchOldPlan(team)).directions;

    const legEnd = getPointAtOffset(measureLine(decodePolyline(polyline)), legs[0].endOffsetM);
    expect(getDistanceM(legEnd, team.order.pickup)).toBeLessThan(1);
    expect(legs[0].maneuvers).toEqual([]);
  });
});

describe('deleting a vehicle', () => {
  it('is refused while it is on a live route', async () => {
    const {dispatcher, vehicle} = await createTeamWithRoute(server);

    const response = await dispatcher.client.delete(`/vehicles/${vehicle.id}`);

    expect(response).toMatchObject({status: 409, body: {code: 'vehicle_in_use'}});
  });

  it('succeeds after its route is cancelled', async () => {
    const {dispatcher, vehicle, route} = await createTeamWithRoute(server);
    await dispatcher.applyMutations(buildCancelRoute(route));

    expect((await dispatcher.client.delete(`/vehicles/${vehicle.id}`)).status).toBe(204);
  });
});
