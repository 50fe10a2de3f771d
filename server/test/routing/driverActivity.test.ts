import {afterEach, expect, it, vi} from 'vitest';
import {isServingDrivers, recordDriverRequest} from '../../src/modules/routing/driverActivity';

afterEach(() => void vi.restoreAllMocks());

it.each([
  [true, 999],
  [false, 1000],
])('returns %s %i ms after the last route request', (expected, elapsedMs) => {
  const getTimeMs = vi.spyOn(performance, 'now').mockReturnValue(0);
  recordDriverRequest();

  getTimeMs.mockReturnValue(elapsedMs);

  expect(isServingDrivers()).toBe(expected);
});
