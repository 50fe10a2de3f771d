import {createIntegerRange} from '@domain/arrays';
import {HOUR_MS} from '@domain/time';
import {getLocalDayIndex} from '@domain/timeZone';
import {getCachedDayIndex} from './cachedDayIndex';

it.each([
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['Europe/Helsinki', '2027-10-31'],
  ['Atlantic/Azores', '2027-03-28'],
])('equals getLocalDayIndex in %s around the transition on %s', (timeZone, date) => {
  const epochsMs = createIntegerRange({min: -48, max: 72}).map(hours => Date.parse(date) + hours * HOUR_MS);

  expect(epochsMs.map(epochMs => getCachedDayIndex(epochMs, timeZone))).toEqual(
    epochsMs.map(epochMs => getLocalDayIndex(epochMs, timeZone)),
  );
});
