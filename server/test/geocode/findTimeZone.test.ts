import {expect, it} from 'vitest';
import {findTimeZone} from '../../src/modules/geocode/findTimeZone';

it('returns the name of the Ukrainian zone that older phones accept', () => {
  expect(findTimeZone({lat: 50.45, lon: 30.52})).toBe('Europe/Kiev');
});
