import fc from 'fast-check';
import {formatInstant} from './time';
import {getEpochMs, getLocalDateTime} from './timeZone';

it('resolves a repeated local time to its first occurrence', () => {
  const epochMs = getEpochMs({year: 2027, month: 10, day: 31, hour: 2, minute: 30}, 'Europe/Berlin');

  expect(formatInstant(epochMs)).toBe('2027-10-31T00:30:00.000Z');
});

it('moves a skipped local time forward', () => {
  const epochMs = getEpochMs({year: 2027, month: 3, day: 28, hour: 2, minute: 30}, 'Europe/Berlin');

  expect(getLocalDateTime(epochMs, 'Europe/Berlin')).toMatchObject({hour: 3, minute: 30});
});

it('converts every existing local time to an instant with that local time', () => {
  const epochMsArbitrary = fc.integer({min: Date.UTC(2027, 0), max: Date.UTC(2029, 0)});

  fc.assert(
    fc.property(
      epochMsArbitrary,
      fc.constantFrom('Europe/Lisbon', 'Europe/Berlin', 'Europe/Athens'),
      (epochMs, timeZone) => {
        const localDateTime = getLocalDateTime(epochMs, timeZone);

        expect(getLocalDateTime(getEpochMs(localDateTime, timeZone), timeZone)).toEqual(localDateTime);
      },
    ),
  );
});
