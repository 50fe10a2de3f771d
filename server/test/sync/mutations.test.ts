import {describe, expect, it} from 'vitest';
import {formatInstant, MINUTE_MS} from '@domain/time';
import {
  buildCancelRoute,
  buildCreateRoute,
  buildDeleteOrder,
  buildEtaReport,
  buildInsertStops,
  buildSaveOrder,
  buildStartRoute,
  buildStopEvent,
  buildUpdateRoute,
  DONE,
  REFUSED,
} from '../../../test/factories/mutation';
import {buildOrder, PAINT_HAZMAT} from '../../../test/factories/order';
import {buildRoute, buildRouteStop} from '../../../test/factories/route';
import {TEST_NOW} from '../../../test/factories/time';
import {createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();
const addMinutes = minuteCount => formatInstant(Date.parse(TEST_NOW) + minuteCount * MINUTE_MS);
const buildStopEvents = (route, ...events) =>
  events.map((event, index) => buildStopEvent(route, route.stops[index], event));

describe('statuses', () => {
  it.each([
    ['assignment', 'assigned', 'planned', () => []],
    ['unassignment', 'draft', 'planned', route => [buildUpdateRoute(route, {driverId: null})]],
    ['the start', 'active', 'planned', route => [buildStartRoute(route)]],
    ['the pickup', 'active', 'in_transit', route => buildStopEvents(route, DONE)],
    ['the delivery', 'completed', 'delivered', route => buildStopEvents(route, DONE, DONE)],
    ['a failed delivery', 'completed', 'failed', route => buildStopEvents(route, DONE, REFUSED)],
    ['a failed pickup', 'completed', 'failed', route => buildStopEvents(route, REFUSED)],
    ['cancellation', 'cancelled', 'draft', route => [buildCancelRoute(route)]],
    [
      'cancellation with goods on board',
      'cancelled',
      'failed',
      route => [...buildStopEvents(route, DONE), buildCancelRoute(route)],
    ],
  ])('after %s the route is %s and the order %s', async (_name, routeStatus, orderStatus, buildBodies) => {
    const {dispatcher, route, order} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(...buildBodies(route));

    expect((await dispatcher.fetchRoute(route)).status).toBe(routeStatus);
    expect((await dispatcher.fetchOrder(order)).status).toBe(orderStatus);
  });

  it('stores reported ETAs without changing updatedAt', async () => {
    const {dispatcher, driver, route} = await createTeamWithRoute(server);
    server.clock.setNow(addMinutes(5));
    const eta = addMinutes(90);

    await driver.applyMutations(buildEtaReport(route, eta));

    expect(await dispatcher.fetchRoute(route)).toMatchObject({updatedAt: TEST_NOW, stops: [{eta}, {eta}]});
  });
});

describe('a planned order', () => {
  it('passes an edit on to its route', async () => {
    const {dispatcher, route, order} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(
      buildSaveOrder(order, {delivery: {...order.delivery, address: 'Am Hafen 2'}}),
    );

    expect((await dispatcher.fetchRoute(route)).stops[1].address).toBe('Am Hafen 2');
  });

  it('cannot become dangerous goods on an unsuitable vehicle', async () => {
    const {dispatcher, order} = await createTeamWithRoute(server, {
      vehicleFields: {name: 'Atego', hazmatCapable: false},
    });

    const {results} = await dispatcher.synchronize(buildSaveOrder(order, PAINT_HAZMAT));

    expect(results[0].error).toMatchObject({code: 'vehicle_not_hazmat_capable', details: {vehicle: 'Atego'}});
  });

  it('leaves its route when it is deleted', async () => {
    const {dispatcher, route, order} = await createTeamWithRoute(server);

    await dispatcher.applyMutations(buildDeleteOrder(order));

    expect(await dispatcher.fetchRoute(route)).toMatchObject({stops: [], status: 'cancelled'});
  });

  it('cannot be deleted after its pickup', async () => {
    const {dispatcher, driver, route, order} = await createTeamWithRoute(server);
    await driver.applyMutations(...buildStopEvents(route, DONE));

    expect(await dispatcher.fetchErrorCode(buildDeleteOrder(order))).toBe('order_not_deletable');
  });

  it('cannot be put on a second route', async () => {
    const {dispatcher, order, vehicle} = await createTeamWithRoute(server);
    const secondRoute = buildRoute({orders: [order], vehicle});

    expect(await dispatcher.fetchErrorCode(buildCreateRoute(secondRoute))).toBe('order_already_planned');
  });

  it('can be planned again after it has failed', async () => {
    const {dispatcher, route, order, vehicle} = await createTeamWithRoute(server);
    const secondRoute = buildRoute({orders: [order], vehicle});

    await dispatcher.applyMutations(...buildStopEvents(route, REFUSED), buildCreateRoute(secondRoute));

    expect(await dispatcher.fetchOrder(order)).toMatchObject({status: 'planned', routeId: secondRoute.id});
  });
});

describe('concurrent edits', () => {
  /** Applies `laterBody`, then uploads `earlierBody` as from a phone that was offline. Returns its error code. */
  async function uploadEarlierEdit(member, laterBody, earlierBody) {
    server.clock.setNow(addMinutes(10));
    await member.applyMutations(laterBody);
    return member.fetchErrorCode({...earlierBody, createdAt: addMinutes(5)});
  }

  it.each([
    ['edit', order => buildSaveOrder(order, {notes: 'Later'})],
    ['deletion', buildDeleteOrder],
  ])('rejects an edit of an order that precedes its last %s', async (_name, buildLaterBody) => {
    const {dispatcher, order} = await createTeamWithRoute(server);

    expect(await uploadEarlierEdit(dispatcher, buildLaterBody(order), buildSaveOrder(order))).toBe(
      'superseded',
    );
  });

  it.each([
    ['the same field', 'superseded', {drivenMin: 10}],
    ['another field', null, {preference: 'cheapest'}],
  ])('answers an earlier edit of %s of a route with error %s', async (_name, expectedCode, fields) => {
    const {dispatcher, route} = await createTeamWithRoute(server);
    const laterBody = buildUpdateRoute(route, {drivenMin: 20});

    expect(await uploadEarlierEdit(dispatcher, laterBody, buildUpdateRoute(route, fields))).toBe(
      expectedCode,
    );
  });

  it("keeps a driver's fuel stop and a dispatcher's new order", async () => {
    const {dispatcher, driver, route, order} = await createTeamWithRoute(server);
    const newOrder = buildOrder();

    await dispatcher.applyMutations(
      buildSaveOrder(newOrder),
      buildInsertStops(route, buildRoute({orders: [newOrder]}).stops),
    );
    await driver.applyMutations(buildInsertStops(route, [buildRouteStop({kind: 'fuel'})], order.delivery.id));

    const {stops} = await dispatcher.fetchRoute(route);
    expect(stops.map(stop => stop.kind)).toEqual(['pickup', 'fuel', 'delivery', 'pickup', 'delivery']);
  });

  it('accepts a fuel stop after an edit of the vehicle has overloaded the route', async () => {
    const {dispatcher, driver, route, vehicle} = await createTeamWithRoute(server);
    await dispatcher.client
      .put(`/vehicles/${vehicle.id}`)
      .send({...vehicle, payloadKg: 100})
      .expect(200);

    expect(await driver.fetchErrorCode(buildInsertStops(route, [buildRouteStop({kind: 'fuel'})]))).toBeNull();
  });
});

describe('a delivery made offline', () => {
  it.each([
    ['edited the order', ({order}) => buildSaveOrder(order, {notes: 'Gate 3'})],
    ['deleted the order', ({order}) => buildDeleteOrder(order)],
    ['cancelled the route', ({route}) => buildCancelRoute(route)],
    [
      'reassigned the route',
      ({route, dispatcher}) => buildUpdateRoute(route, {driverId: dispatcher.user.id}),
    ],
  ])('counts although the dispatcher has since %s', async (_name, buildBody) => {
    const team = await createTeamWithRoute(server);
    const {dispatcher, driver, route, order} = team;
    server.clock.setNow(addMinutes(10));
    await dispatcher.applyMutations(buildBody(team));

    await driver.applyMutations(
      ...buildStopEvents(route, DONE, DONE).map(body => ({...body, createdAt: TEST_NOW})),
    );

    expect(await dispatcher.fetchOrder(order)).toMatchObject({status: 'delivered', routeId: route.id});
  });

  it('takes the order off the route on which it has been planned since', async () => {
    const {dispatcher, driver, route, order, vehicle} = await createTeamWithRoute(server);
    const secondRoute = buildRoute({orders: [order], vehicle});
    await dispatcher.applyMutations(buildCancelRoute(route), buildCreateRoute(secondRoute));

    await driver.applyMutations(...buildStopEvents(route, DONE, DONE));

    expect((await dispatcher.fetchRoute(secondRoute)).stops).toEqual([]);
  });
});
