import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {isWithinEditDistance, listSingleEdits} from '../../src/modules/geocode/text/edits';
import {listHouseKeys} from '../../src/modules/geocode/text/houseNumbers';
import {parseCoordinates} from '../../src/modules/geocode/text/parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '52.51, 13.4',
    '52,51 13,4',
    '52,51; 13,4',
    '(52.51,13.4)',
    '52.51° N, 13.4° E',
    `52°30'36"N 13°24'00"E`,
    `N 52° 30.6' E 13° 24'`,
    'geo:52.51,13.4',
    'https://maps.example/?q=52.51%2C13.4',
    'https://maps.example/place/Gate/@52.6,13.5,17z/data=!3d52.51!4d13.4',
  ])('parses %s', text => {
    expect(parseCoordinates(text)).toEqual({lat: expect.closeTo(52.51, 6), lon: expect.closeTo(13.4, 6)});
  });

  it('reads the western hemisphere as negative', () => {
    expect(parseCoordinates('38.7N 9.1W')).toEqual({lat: 38.7, lon: -9.1});
  });

  it.each(['12, 14', '95.1, 13.4', 'Hauptstraße 52.5'])('returns null for %s', text => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('parses any formatted point', () => {
    const createDegrees = max => fc.integer({min: -max * 1e5, max: max * 1e5}).map(value => value / 1e5);
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
        expect(parseCoordinates(`${lat.toFixed(5)}, ${lon.toFixed(5)}`)).toEqual({lat, lon});
      }),
    );
  });
});

describe('listHouseKeys', () => {
  it.each([
    ['12 A', ['12a']],
    ['2-6;9', ['2', '4', '6', '9']],
    ['1-4', ['1', '2', '3', '4']],
    ['12/1', ['12']],
    ['3/7', ['3']],
  ])('expands %s', (houseNumber, expectedKeys) => {
    expect(listHouseKeys(houseNumber).sort()).toEqual(expectedKeys);
  });
});

describe('isWithinEditDistance', () => {
  it('accepts every single edit', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{1,8}$/), text =>
        listSingleEdits(text).every(edit => isWithinEditDistance(text, edit, 1)),
      ),
    );
  });

  it('refuses two edits when maxEditCount is 1', () => {
    expect(isWithinEditDistance('haupt', 'hxupx', 1)).toBe(false);
  });
});
