import {buildRouteStop} from '@test/factories/route';
import {suggestStartTime} from './startTime';

const NOW = '2027-01-12T07:02:10.000Z';
const nextDayPickup = buildRouteStop({kind: 'pickup', windowStart: '2027-01-13T06:00:00.000Z'});

it('starts 30 min before the first pickup window', () => {
  expect(suggestStartTime([nextDayPickup], NOW)).toBe('2027-01-13T05:30:00.000Z');
});

it('starts at the next multiple of 5 min when an order has no window', () => {
  expect(suggestStartTime([nextDayPickup, buildRouteStop({kind: 'pickup'})], NOW)).toBe(
    '2027-01-12T07:05:00.000Z',
  );
});

it('starts on the day of the delivery window when the pickup has no window', () => {
  const stops = [
    buildRouteStop({kind: 'pickup', serviceMin: 15}),
    buildRouteStop({kind: 'delivery', windowStart: '2027-01-13T08:00:00.000Z'}),
  ];

  expect(suggestStartTime(stops, NOW)).toBe('2027-01-13T07:15:00.000Z');
});

it('starts at once for a delivery on the next day that is 1,000 km away', () => {
  const stops = [
    buildRouteStop({kind: 'pickup', lat: 52}),
    buildRouteStop({kind: 'delivery', lat: 43, windowStart: '2027-01-13T08:00:00.000Z'}),
  ];

  expect(suggestStartTime(stops, NOW)).toBe('2027-01-12T07:05:00.000Z');
});
