import fc from 'fast-check';
import {validateRoute} from '@domain/routeRules';
import {indexById} from '@domain/sync/protocol';
import {getStopEdits} from '@domain/sync/stopEdits';
import {buildOrder} from '@test/factories/order';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {moveStop, rebaseStopEdits, removeStop} from './stopSequence';

const orders = [buildOrder(), buildOrder(), buildOrder()];
const ordersById = indexById(orders);
const route = buildRoute({orders});
const [firstStop, ...laterStops] = route.stops;
const finishedStop = {...firstStop, status: 'done'};
const returnStop = buildRouteStop(route.start);
const activeTour = {...route, stops: [finishedStop, ...laterStops, returnStop]};

it('keeps the route valid, the finished stop first and the return last under any moves', () => {
  const index = fc.nat(activeTour.stops.length - 1);
  fc.assert(
    fc.property(fc.array(fc.tuple(index, index)), moves => {
      let tour = activeTour;
      for (const [fromIndex, toIndex] of moves)
        tour = {...tour, stops: moveStop(tour, fromIndex, toIndex).stops ?? tour.stops};

      expect(validateRoute(tour, ordersById)).toEqual([]);
      expect([tour.stops[0], tour.stops.at(-1)]).toEqual([finishedStop, returnStop]);
    }),
  );
});

it('refuses to move a delivery before its pickup', () => {
  expect(moveStop(route, 1, 0)).toEqual({outcome: 'delivery_before_pickup'});
});

it('removes both stops of an order', () => {
  expect(removeStop(route.stops, orders[0].delivery.id)).toEqual(route.stops.slice(2));
});

it('drops the removal of an order that has been picked up meanwhile', () => {
  const edits = getStopEdits(route.stops, removeStop(route.stops, firstStop.id));

  expect(rebaseStopEdits(edits, activeTour.stops, ordersById)).toEqual([]);
});

it('drops the insertion of an order that has been deleted meanwhile', () => {
  expect(rebaseStopEdits(getStopEdits([], route.stops), [], new Map())).toEqual([]);
});
