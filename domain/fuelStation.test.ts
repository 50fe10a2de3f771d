import {buildRouteStop} from '../test/factories/route';
import {findNewlyLateStops} from './fuelStation';

const parseTime = time => `2027-01-12T${time}:00.000Z`;
const DELIVERY = buildRouteStop({name: 'Delivery', eta: parseTime('09:50'), windowEnd: parseTime('10:00')});

it('returns a stop that the delay moves past its window', () => {
  expect(findNewlyLateStops([DELIVERY], DELIVERY.id, 17)).toEqual([{name: 'Delivery', latenessMin: 7}]);
});

it('omits a stop that comes before the station', () => {
  const laterStop = buildRouteStop({eta: parseTime('11:00')});

  expect(findNewlyLateStops([DELIVERY, laterStop], laterStop.id, 17)).toEqual([]);
});

it('omits a stop that is already late', () => {
  expect(findNewlyLateStops([{...DELIVERY, eta: parseTime('10:05')}], DELIVERY.id, 17)).toEqual([]);
});

it('subtracts the waiting time at an earlier stop from the delay', () => {
  const pickup = buildRouteStop({eta: parseTime('08:40'), windowStart: parseTime('09:00')});

  expect(findNewlyLateStops([pickup, DELIVERY], pickup.id, 17)).toEqual([]);
});
