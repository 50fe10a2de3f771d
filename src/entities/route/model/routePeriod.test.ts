import {buildRouteStop} from '@test/factories/route';
import {doPeriodsOverlap, getRoutePeriod} from './routePeriod';

const parseTime = time => `2027-01-12T${time}:00.000Z`;
const buildPeriod = (start, end) => ({startAt: parseTime(start), endAt: end && parseTime(end)});

it('ends a period after the waiting and the service at the last stop', () => {
  const stop = buildRouteStop({eta: parseTime('08:00'), windowStart: parseTime('09:00'), serviceMin: 15});

  expect(getRoutePeriod(parseTime('07:00'), [stop])).toEqual(buildPeriod('07:00', '09:15'));
});

it.each([
  [true, '08:59', '10:00'],
  [false, '09:00', '10:00'],
  [false, '06:00', '07:00'],
  [false, '08:00', null],
])('returns %s for the overlap of 07:00 to 09:00 with %s to %s', (expectedResult, start, end) => {
  expect(doPeriodsOverlap(buildPeriod('07:00', '09:00'), buildPeriod(start, end))).toBe(expectedResult);
});
