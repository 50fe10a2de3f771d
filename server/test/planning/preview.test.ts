import {describe, expect, it} from 'vitest';
import {createOrderStop} from '@domain/order';
import {buildTrip, buildWaypoint, getPoint, getTimeAfter, setUpFakePlanning} from './planningClient';

const {server, buildDraft, postDraft, previewRoute} = setUpFakePlanning();

const order = buildTrip(getPoint(10), getPoint(30));
const pickup = createOrderStop(order, 'pickup');
const delivery = createOrderStop(order, 'delivery');

it('acceptance check 5, cost calculation: 200 km at 30 L/100 km and 1.80 with tolls of 25', async () => {
  const {plan} = await previewRoute({stops: [buildWaypoint(getPoint(0, 200))]});

  expect(plan).toMatchObject({
    fuelPrice: {price: 1.8, station: null},
    fuelCost: 108,
    tollCost: 25,
    totalCost: 133,
  });
});

it('splits the distance by the load of an order that has not synced', async () => {
  const {plan} = await previewRoute({orders: [order]});

  expect(plan).toMatchObject({emptyKm: expect.closeTo(10), loadedKm: expect.closeTo(20)});
});

it('previews an overloaded route', async () => {
  const {plan} = await previewRoute({orders: [{...order, weightKg: 20_000}]});

  expect(plan.stopIds).toEqual([pickup.id, delivery.id]);
});

it('calculates the ETAs of a route under way from its last finished stop', async () => {
  server.clock.setNow(getTimeAfter(60));
  const stops = [{...pickup, status: 'done', finishedAt: getTimeAfter(60)}, delivery];

  const {etas} = await previewRoute({orders: [order], stops, status: 'active'});

  expect(etas.map(({eta}) => Date.parse(eta))).toEqual([expect.closeTo(Date.parse(getTimeAfter(80)), -3)]);
});

describe.each(['preview', 'optimize'])('POST /plans/%s', action => {
  const failStop = stop => ({...stop, status: 'failed', failReason: 'pickup_failed'});

  it.each([
    ['stops_required', {stops: []}],
    ['stops_required', {orders: [order], stops: [pickup, delivery].map(failStop)}],
    ['too_many_stops', {stops: Array.from({length: 121}, () => buildWaypoint(getPoint(1)))}],
    ['order_not_found', {stops: [pickup, delivery]}],
    ['order_stop_missing', {orders: [order], stops: [pickup]}],
    ['delivery_before_pickup', {orders: [order], stops: [delivery, pickup]}],
    ['duplicate_stop', {orders: [order], stops: [pickup, delivery, {...delivery, id: order.id}]}],
  ])('refuses with %s', async (code, draft) => {
    const {body} = await postDraft(action, draft).expect(422);

    expect(body.code).toBe(code);
  });

  it("refuses another team's vehicle", async () => {
    const {client} = await server.createMember();

    const {body} = await client
      .post(`/plans/${action}`)
      .send(buildDraft({orders: [order]}))
      .expect(404);

    expect(body.code).toBe('vehicle_not_found');
  });
});
