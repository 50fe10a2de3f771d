import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {createOrderStop} from '@domain/order';
import {createSeededRandom} from '@domain/random';
import {listPermutations} from './permutations';
import {buildTrip, buildWaypoint, getIds, getPoint, getTimeAfter, setUpFakePlanning} from './planningClient';

const {server, postDraft, previewRoute, optimizeRoute} = setUpFakePlanning();

const [near, middle, far] = [10, 20, 30].map(eastKm => buildWaypoint(getPoint(eastKm)));
const finishStop = (stop, status = 'done') => ({...stop, status, finishedAt: getTimeAfter(0)});
const getOrderStops = order => ['pickup', 'delivery'].map(kind => createOrderStop(order, kind));

function buildScatteredStops(count, extentKm) {
  const random = createSeededRandom(count);
  return Array.from({length: count}, () => buildWaypoint(getPoint(random() * extentKm, random() * extentKm)));
}

describe('cost', () => {
  it('returns the cheapest order with its plan and the saving', async () => {
    const result = await optimizeRoute({stops: [far, near, middle]});

    const stopIds = getIds([near, middle, far]);
    expect(result).toMatchObject({
      outcome: 'cheaper',
      stopIds,
      plan: {stopIds, totalCost: 16.2},
      saving: {totalCost: 16.2, distanceKm: expect.closeTo(30), durationMin: expect.closeTo(30)},
    });
  });

  it('keeps an order that is already the cheapest', async () => {
    const result = await optimizeRoute({stops: [near, middle, far]});

    expect(result).toMatchObject({
      outcome: 'unchanged',
      stopIds: getIds([near, middle, far]),
      saving: {totalCost: 0},
    });
  });

  it('drives farther to save a toll', async () => {
    const stops = [buildWaypoint(getPoint(0, 10)), buildWaypoint(getPoint(11))];

    const result = await optimizeRoute({stops});

    expect(result).toMatchObject({
      plan: {tollCost: 0},
      saving: {totalCost: 0.71, distanceKm: expect.closeTo(-1)},
    });
  });

  it('matches the cheapest preview of all orders of a route with tolls', async () => {
    const stops = [getPoint(0, 10), getPoint(0, 20), getPoint(0, 30), getPoint(1, 21), getPoint(-1, 22)].map(
      point => buildWaypoint(point),
    );
    const previews = await Promise.all(
      listPermutations(stops).map(stopOrder => previewRoute({stops: stopOrder})),
    );

    const {plan} = await optimizeRoute({stops});

    expect(plan.totalCost).toBe(Math.min(...previews.map(preview => preview.plan.totalCost)));
  });

  it('keeps the submitted order when the matrix recommends more expensive ones', async () => {
    const {routingEngine} = server.dependencies;
    const {runAction} = routingEngine;
    const spy = vi
      .spyOn(routingEngine, 'runAction')
      .mockImplementation((region, action, request) =>
        runAction(region, action, {...request, targets: request.targets?.toReversed()}),
      );
    onTestFinished(() => spy.mockRestore());

    const {outcome} = await optimizeRoute({stops: [near, middle, far]});

    expect(outcome).toBe('unchanged');
  });
});

describe('windows', () => {
  it('finds the only feasible order of 30 stops', async () => {
    const stops = buildScatteredStops(30, 5).map((stop, index) => ({
      ...stop,
      windowStart: getTimeAfter(20 * index + 10),
      windowEnd: getTimeAfter(20 * index + 15),
    }));

    const {stopIds} = await optimizeRoute({stops: stops.toReversed()});

    expect(stopIds).toEqual(getIds(stops));
  });

  it('pays more to meet a window that the submitted order violates', async () => {
    const stops = [
      {...near, serviceMin: 30},
      {...far, windowEnd: getTimeAfter(40)},
    ];

    const result = await optimizeRoute({stops});

    expect(result).toMatchObject({
      outcome: 'repaired',
      stopIds: getIds([far, near]),
      saving: {totalCost: -10.8},
    });
  });

  it('keeps the submitted order and lists each violated window when no order is feasible', async () => {
    const stops = [far, {...middle, windowEnd: getTimeAfter(5.5)}, {...near, windowEnd: getTimeAfter(20.5)}];

    const result = await optimizeRoute({stops});

    expect(result).toMatchObject({
      outcome: 'infeasible',
      stopIds: getIds(stops),
      violatedWindows: [
        {stopId: middle.id, latenessMin: 35},
        {stopId: near.id, latenessMin: 30},
      ],
    });
  });

  describe('with a break due after 10 min', () => {
    const urgentStop = buildWaypoint(getPoint(-9.9), {windowEnd: getTimeAfter(40)});

    it('rejects a cheaper order that the break makes late', async () => {
      const {outcome} = await optimizeRoute({
        stops: [urgentStop, buildWaypoint(getPoint(2))],
        drivenMin: 260,
      });

      expect(outcome).toBe('unchanged');
    });

    it.each([8, 20])('serves the urgent stop before the break and %i nearer stops', async count => {
      const stops = [...buildScatteredStops(count, 1), urgentStop];

      const {stopIds} = await optimizeRoute({stops, drivenMin: 260});

      expect(stopIds[0]).toBe(urgentStop.id);
    });
  });
});

describe('load', () => {
  it('picks up before it delivers', async () => {
    const {outcome} = await optimizeRoute({orders: [buildTrip(getPoint(30), getPoint(10))]});

    expect(outcome).toBe('unchanged');
  });

  it.each([
    ['cheaper', 5000],
    ['unchanged', 5001],
    ['infeasible', 10_001],
  ])(
    'answers %s for two overlapping orders of %i kg and a payload of 10 t',
    async (expectedOutcome, weightKg) => {
      const orders = [
        buildTrip(getPoint(10), getPoint(30), {weightKg}),
        buildTrip(getPoint(20), getPoint(40), {weightKg}),
      ];

      const {outcome} = await optimizeRoute({orders});

      expect(outcome).toBe(expectedOutcome);
    },
  );
});

describe('fixed stops', () => {
  it('keeps the return to the start last', async () => {
    const returnStop = buildWaypoint(getPoint(0));

    const {outcome, stopIds} = await optimizeRoute({stops: [middle, near, far, returnStop]});

    expect([outcome, stopIds.at(-1)]).toEqual(['cheaper', returnStop.id]);
  });

  it.each([
    ['a finished stop', finishStop(far)],
    ['the stop at which the vehicle stands', {...far, status: 'arrived', windowEnd: getTimeAfter(-5)}],
    ['a fuel stop that comes next', {...far, kind: 'fuel'}],
  ])('continues from %s', async (_name, firstStop) => {
    const {stopIds} = await optimizeRoute({stops: [firstStop, near, middle], status: 'active'});

    expect(stopIds).toEqual(getIds([far, middle, near]));
  });

  it('moves a later fuel stop to where the tour passes it', async () => {
    const {stopIds} = await optimizeRoute({stops: [near, far, {...middle, kind: 'fuel'}]});

    expect(stopIds).toEqual(getIds([near, middle, far]));
  });

  it('returns the plan of a route with nothing to reorder', async () => {
    const result = await optimizeRoute({stops: [finishStop(far), near], status: 'active'});

    expect(result).toMatchObject({outcome: 'unchanged', etas: [{stopId: near.id}]});
  });
});

describe('goods on board', () => {
  const loadedOrder = buildTrip(getPoint(1), getPoint(25), {weightKg: 6000});
  const [loadedPickup, loadedDelivery] = getOrderStops(loadedOrder);
  const buildNextOrder = weightKg => buildTrip(getPoint(10), getPoint(30), {weightKg});

  it.each([
    ['cheaper', 4000],
    ['unchanged', 4001],
  ])(
    'answers %s when 6 t are on board and a pickup of %i kg lies on the way',
    async (expectedOutcome, weightKg) => {
      const order = buildNextOrder(weightKg);
      const stops = [finishStop(loadedPickup), loadedDelivery, ...getOrderStops(order)];

      const {outcome} = await optimizeRoute({orders: [loadedOrder, order], stops, status: 'active'});

      expect(outcome).toBe(expectedOutcome);
    },
  );

  it('leaves room for the goods of a failed delivery', async () => {
    const orders = [buildNextOrder(3000), buildNextOrder(3000)];
    const openStops = ['pickup', 'delivery'].flatMap(kind =>
      orders.map(order => createOrderStop(order, kind)),
    );
    const stops = [finishStop(loadedPickup), finishStop(loadedDelivery, 'failed'), ...openStops];

    const {stopIds} = await optimizeRoute({orders: [loadedOrder, ...orders], stops, status: 'active'});

    const kinds = stopIds.slice(2).map(stopId => stops.find(stop => stop.id === stopId).kind);
    expect(kinds).toEqual(['pickup', 'delivery', 'pickup', 'delivery']);
  });
});

describe('limits', () => {
  it('reorders 100 stops before a return to the start', async () => {
    const stops = [...buildScatteredStops(100, 20), buildWaypoint(getPoint(0))];

    const {outcome, stopIds} = await optimizeRoute({stops});

    expect([outcome, stopIds.toSorted()]).toEqual(['cheaper', getIds(stops).toSorted()]);
  });

  it('joins the same run only for the same draft', async () => {
    const spy = vi.spyOn(server.dependencies.optimizationRuns, 'joinRun');
    onTestFinished(() => spy.mockRestore());

    for (const stop of [near, near, far]) await optimizeRoute({stops: [stop]});

    expect(new Set(spy.mock.calls.map(([key]) => key)).size).toBe(2);
  });

  it('refuses 101 stops and names the limit', async () => {
    const {body} = await postDraft('optimize', {stops: buildScatteredStops(101, 20)}).expect(422);

    expect(body).toMatchObject({code: 'too_many_stops_to_optimize', details: {max: 100}});
  });
});
