import {buildRouteStop} from '@test/factories/route';
import {suggestStartTime} from './startTime';

const NOW = '2027-01-12T07:02:10.000Z';
const nextDayPickup = buildRouteStop({kind: 'pickup', windowStart: '2027-01-13T06:00:00.000Z'});

it('starts 30 min before the first pickup window', () => {
  expect(suggestStartTime([nextDayPickup], NOW)).toBe('2027-01-13T05:30:00.000Z');
});

it('starts at the next multiple of 5 min when a pickup has no window', () => {
  expect(suggestStartTime([nextDayPickup, buildRouteStop({kind: 'pickup'})], NOW)).toBe(
    '2027-01-12T07:05:00.000Z',
  );
});
