import fc from 'fast-check';
import {findBanConflicts} from './banConflicts';
import {getDriverHours} from './route';
import {calculateSchedule} from './schedule';
import {formatInstant, MINUTE_MS} from './time';

const parseTime = time => `2027-01-12T${time}:00.000Z`;

const ROAD_BAN = {
  offsetM: 70_000,
  lengthM: 2000,
  startsAt: parseTime('12:00'),
  endsAt: parseTime('14:00'),
  timeZone: 'UTC',
  nationalRule: null,
};
const NATIONAL_BAN = {
  ...ROAD_BAN,
  offsetM: 0,
  lengthM: 100_000,
  nationalRule: {country: 'AT', reason: 'night'},
};

/** Two legs of 50 km at 60 km/h. */
function buildJourney(startAt, {serviceMin = 0, windowStart = null, drivenMin = null} = {}) {
  const leg = {legDurationMin: 50, serviceMin, windowStart, windowEnd: null};
  const legs = [50_000, 100_000].map(endOffsetM => ({...leg, endOffsetM}));
  const schedule = calculateSchedule(startAt, legs, getDriverHours(drivenMin));
  return {start: {offsetM: 0, timeMs: Date.parse(startAt)}, legs, schedule};
}

const findConflictTimes = (bans, startTime, options) =>
  findBanConflicts(bans, buildJourney(parseTime(startTime), options)).map(({reachedAt}) =>
    reachedAt.slice(11, 16),
  );

it.each([
  ['leaves the section as the ban starts', '10:48', []],
  ['is inside the section when the ban starts', '10:49', ['12:00']],
  ['enters the section during the ban', '11:30', ['12:40']],
  ['enters the section as the ban ends', '12:50', []],
])('checks a vehicle that %s', (_name, startTime, expectedTimes) => {
  expect(findConflictTimes([ROAD_BAN], startTime)).toEqual(expectedTimes);
});

it('includes the service time of an earlier stop', () => {
  expect(findConflictTimes([ROAD_BAN], '10:30', {serviceMin: 30})).toEqual(['12:10']);
});

it('includes a break before the section', () => {
  expect(findConflictTimes([ROAD_BAN], '10:30', {drivenMin: 210})).toEqual(['12:25']);
});

it('excludes a break after the section', () => {
  expect(findConflictTimes([ROAD_BAN], '10:30', {drivenMin: 190})).toEqual([]);
});

it('ignores a ban during which the vehicle waits at a stop', () => {
  expect(findConflictTimes([NATIONAL_BAN], '11:00', {windowStart: parseTime('14:00')})).toEqual([]);
});

it('returns the offset of the vehicle when a national ban starts', () => {
  const [conflict] = findBanConflicts([NATIONAL_BAN], buildJourney(parseTime('11:30')));

  expect(conflict.offsetM).toBeCloseTo(30_000);
});

it('returns a period once when it applies to several sections', () => {
  expect(findConflictTimes([ROAD_BAN, {...ROAD_BAN, offsetM: 40_000}], '12:00')).toEqual(['12:40']);
});

it('returns a signposted ban in addition to a national ban of the same period', () => {
  expect(findConflictTimes([ROAD_BAN, NATIONAL_BAN], '12:00')).toEqual(['12:00', '13:10']);
});

it('returns a conflict exactly when the passage overlaps the period', () => {
  fc.assert(
    fc.property(fc.nat(900), fc.nat(240), (startMin, serviceMin) => {
      const startAt = formatInstant(Date.parse(parseTime('00:00')) + startMin * MINUTE_MS);
      const entryMin = startMin + serviceMin + 70;
      const expectedCount = entryMin + 2 > 12 * 60 && entryMin < 14 * 60 ? 1 : 0;

      expect(findBanConflicts([ROAD_BAN], buildJourney(startAt, {serviceMin}))).toHaveLength(expectedCount);
    }),
  );
});
