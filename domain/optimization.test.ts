import {buildRoute, buildRouteStop} from '@test/factories/route';
import {findReturnStop, partitionStops} from './optimization';

const {start} = buildRoute();

it('takes no delivery at the start for a return', () => {
  const stops = [buildRouteStop(), buildRouteStop({...start, kind: 'delivery'})];

  expect(findReturnStop({start, stops})).toBeNull();
});

it('fixes the open stops before the one at which the vehicle stands', () => {
  const stops = [buildRouteStop(), buildRouteStop({status: 'arrived'}), buildRouteStop()];

  expect(partitionStops({start, stops})).toEqual({
    leadingStops: stops.slice(0, 2),
    movableStops: stops.slice(2),
    returnStop: null,
  });
});

it('finds nothing to move among fuel and break stops alone', () => {
  const stops = [buildRouteStop({kind: 'fuel'}), buildRouteStop({kind: 'break'})];

  expect(partitionStops({start, stops}).movableStops).toEqual([]);
});
