import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {getEasterSundayMs, getOrthodoxEasterSundayMs} from '../../src/modules/driving-bans/banDays';
import {BANS_BY_COUNTRY} from '../../src/modules/driving-bans/banRules';
import {findDrivingBans} from '../../src/modules/driving-bans/findDrivingBans';
import {buildSegments, reverseRoad, RIGID_TRUCK, TRUCK, VAN} from '../tolls/segments';

const SUNDAY_AFTERNOON = '2027-01-17T14:00+01:00';
const CITIES = {
  Berlin: [52.52, 13.4],
  Potsdam: [52.39, 13.06],
  Hanover: [52.37, 9.73],
  Frankfurt: [50.11, 8.68],
  Cologne: [50.94, 6.96],
  Munich: [48.14, 11.58],
};

const getBans = (vehicle, ...roads) => findDrivingBans(buildSegments(...roads), vehicle);
const toInstant = time => new Date(time).toISOString();

describe('hours', () => {
  it('names the country, the hours and the zone of a Sunday ban', () => {
    expect(getBans(TRUCK, {country: 'DE', at: SUNDAY_AFTERNOON, segmentCount: 3})).toEqual([
      {
        country: 'DE',
        reason: 'weekend',
        startsAt: '2027-01-16T23:00:00.000Z',
        endsAt: '2027-01-17T21:00:00.000Z',
        timeZone: 'Europe/Berlin',
      },
    ]);
  });

  it.each([
    ['AT', 'weekend', '2027-01-16T15:00+01:00', '2027-01-17T22:00+01:00'],
    ['CH', 'weekend', '2027-01-16T22:00+01:00', '2027-01-18T05:00+01:00'],
    ['FR', 'weekend', '2027-01-16T22:00+01:00', '2027-01-17T22:00+01:00'],
    ['IT', 'weekend', '2027-01-17T09:00+01:00', '2027-01-17T22:00+01:00'],
    ['IT', 'weekend', '2027-06-06T07:00+02:00', '2027-06-06T22:00+02:00'],
    ['CZ', 'weekend', '2027-01-17T13:00+01:00', '2027-01-17T22:00+01:00'],
    ['SK', 'weekend', '2027-01-17T06:00+01:00', '2027-01-17T22:00+01:00'],
    ['HU', 'weekend', '2027-07-10T15:00+02:00', '2027-07-11T22:00+02:00'],
    ['DE', 'weekend', '2027-07-10T07:00+02:00', '2027-07-10T20:00+02:00'],
    ['DE', 'public_holiday', '2027-05-06T00:00+02:00', '2027-05-06T22:00+02:00'],
    ['SI', 'public_holiday', '2027-03-26T14:00+01:00', '2027-03-26T22:00+01:00'],
    ['PL', 'public_holiday', '2027-11-10T18:00+01:00', '2027-11-10T22:00+01:00'],
    ['PL', 'weekend', '2028-06-23T18:00+02:00', '2028-06-23T22:00+02:00'],
    ['PL', 'weekend', '2028-09-03T08:00+02:00', '2028-09-03T22:00+02:00'],
    ['HU', 'public_holiday', '2027-08-20T08:00+02:00', '2027-08-22T22:00+02:00'],
    ['HU', 'public_holiday', '2027-12-23T22:00+01:00', '2027-12-26T22:00+01:00'],
    ['SK', 'public_holiday', '2027-05-01T09:00+02:00', '2027-05-01T19:00+02:00'],
    ['AT', 'night', '2027-01-12T22:00+01:00', '2027-01-13T05:00+01:00'],
    ['LI', 'night', '2027-01-12T22:00+01:00', '2027-01-13T05:00+01:00'],
  ])('finds the %s %s ban from %s to %s', (country, reason, startsAt, endsAt) => {
    expect(getBans(TRUCK, {country, at: startsAt})).toMatchObject([
      {reason, startsAt: toInstant(startsAt), endsAt: toInstant(endsAt)},
    ]);
  });

  it.each(['2027-01-16T23:59+01:00', '2027-01-17T22:00+01:00'])('finds no German ban at %s', at => {
    expect(getBans(TRUCK, {country: 'DE', at, km: 0.5})).toEqual([]);
  });

  it('finds a ban that starts during the drive', () => {
    expect(getBans(TRUCK, {country: 'DE', at: '2027-01-16T23:30+01:00', segmentCount: 10})).toHaveLength(1);
  });

  it('follows the change to summer time', () => {
    expect(getBans(TRUCK, {country: 'DE', at: '2027-03-28T12:00Z'})).toMatchObject([
      {startsAt: toInstant('2027-03-28T00:00+01:00'), endsAt: toInstant('2027-03-28T22:00+02:00')},
    ]);
  });

  it.each([
    ['Orthodox Good Friday', 'RO', 'A2', '2027-04-30T06:00+03:00'],
    ['the eve of a holiday', 'RO', 'A2', '2027-05-31T16:00+03:00'],
    ['Good Friday', 'HR', 'D8', '2027-03-26T15:00+01:00'],
    ['the Friday before a holiday on a Monday', 'HR', 'D8', '2027-10-29T15:00+02:00'],
    ['the Sunday after a holiday on a Saturday', 'HR', 'D8', '2027-05-02T12:00+02:00'],
  ])('finds the ban on %s in %s on the %s from %s', (_description, country, ref, at) => {
    expect(getBans(TRUCK, {country, at, tags: {ref}})).toMatchObject([{startsAt: toInstant(at)}]);
  });

  it('joins a Sunday and the following holiday', () => {
    expect(getBans(TRUCK, {country: 'FR', at: '2027-05-16T12:00Z'})).toMatchObject([
      {reason: 'public_holiday', endsAt: toInstant('2027-05-17T22:00+02:00')},
    ]);
  });

  it('reports a ban once when the route returns to the country', () => {
    const bans = getBans(TRUCK, {country: 'DE', at: SUNDAY_AFTERNOON}, {country: 'NL'}, {country: 'DE'});

    expect(bans).toHaveLength(1);
  });
});

describe('vehicles', () => {
  it.each([
    ['DE', 7.5, 0],
    ['DE', 7.51, 1],
    ['CH', 3.5, 0],
    ['CH', 3.51, 1],
    ['PL', 40, 0],
  ])('finds in %s for a rigid truck of %f t %i Sunday bans', (country, grossWeightT, expectedCount) => {
    expect(getBans({...RIGID_TRUCK, grossWeightT}, {country, at: SUNDAY_AFTERNOON})).toHaveLength(
      expectedCount,
    );
  });

  it.each(['DE', 'CZ'])('bans a light truck with a trailer in %s', country => {
    const combination = {...TRUCK, grossWeightT: 7, lengthM: 13};

    expect(getBans(combination, {country, at: SUNDAY_AFTERNOON})).toHaveLength(1);
  });

  it('does not ban a van', () => {
    expect(getBans(VAN, {country: 'DE', at: SUNDAY_AFTERNOON})).toEqual([]);
  });
});

describe('scope', () => {
  it.each([
    ['2027-05-27', ['Frankfurt', 'Cologne', 'Munich']],
    ['2028-10-31', ['Potsdam', 'Hanover']],
    ['2027-11-01', ['Cologne', 'Munich']],
  ])('applies the regional German holiday on %s in %j', (date, expectedCities) => {
    const bannedCities = Object.keys(CITIES).filter(
      city => getBans(TRUCK, {country: 'DE', from: CITIES[city], at: `${date}T12:00Z`}).length > 0,
    );

    expect(bannedCities).toEqual(expectedCities);
  });

  it.each([
    ['CZ', SUNDAY_AFTERNOON],
    ['DE', '2027-07-10T12:00Z'],
  ])('leaves minor roads in %s open on %s', (country, at) => {
    expect(getBans(TRUCK, {country, at, roadClass: 'tertiary'})).toEqual([]);
  });

  it.each([
    [['BE', 'LU', 'DE'], true],
    [['LU', 'DE'], false],
    [['BE', 'LU'], false],
    [['DE', 'LU', 'BE'], false],
  ])('treats %j as banned transit through Luxembourg: %s', (countries, isBanned) => {
    const bans = getBans(TRUCK, ...countries.map(country => ({country, at: SUNDAY_AFTERNOON})));

    expect(bans.some(ban => ban.country === 'LU')).toBe(isBanned);
  });

  it.each([
    ['euro2', 1],
    ['euro3', 0],
  ])(
    'finds for an international %s truck in the Hungarian winter %i bans',
    (emissionClass, expectedCount) => {
      const bans = getBans({...TRUCK, emissionClass}, {country: 'HU', at: SUNDAY_AFTERNOON}, {country: 'RS'});

      expect(bans).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['southbound', '2027-03-20', 1],
    ['northbound', '2027-03-20', 0],
    ['northbound', '2027-03-06', 1],
    ['northbound', '2027-03-05', 0],
  ])('finds on the Brenner motorway %s in the morning of %s %i bans', (direction, date, expectedCount) => {
    const road = {
      country: 'AT',
      tags: {ref: 'A13'},
      from: [47.04, 11.485],
      to: [47.01, 11.5],
      at: `${date}T09:00Z`,
    };

    expect(getBans(TRUCK, direction === 'southbound' ? road : reverseRoad(road))).toHaveLength(expectedCount);
  });

  it('bans transit through Luxembourg to Germany on 15 August', () => {
    const roads = ['BE', 'LU', 'DE'].map(country => ({country, at: '2028-08-15T12:00Z'}));

    expect(getBans(TRUCK, ...roads)).toMatchObject([{country: 'LU'}]);
  });

  it('has no Swiss ban on 26 December when Christmas Day is a Monday', () => {
    expect(getBans(TRUCK, {country: 'CH', at: '2028-12-26T12:00Z'})).toEqual([]);
  });
});

it.each(['2008-03-23', '2025-04-20', '2027-03-28', '2038-04-25', '2049-04-18', '2076-04-19'])(
  'calculates Easter Sunday %s',
  date => {
    expect(getEasterSundayMs(Number(date.slice(0, 4)))).toBe(Date.parse(date));
  },
);

it.each(['2025-04-20', '2026-04-12', '2027-05-02', '2028-04-16'])(
  'calculates Orthodox Easter Sunday %s',
  date => {
    expect(getOrthodoxEasterSundayMs(Number(date.slice(0, 4)))).toBe(Date.parse(date));
  },
);

it('reports only bans that are in force at the time of passage', () => {
  const countryArbitrary = fc.constantFrom(...Object.keys(BANS_BY_COUNTRY));
  const timeArbitrary = fc.integer({min: Date.parse('2027-01-01'), max: Date.parse('2031-01-01')});
  fc.assert(
    fc.property(countryArbitrary, timeArbitrary, (country, timeMs) => {
      for (const ban of getBans(TRUCK, {country, at: toInstant(timeMs)})) {
        expect(Date.parse(ban.startsAt)).toBeLessThanOrEqual(timeMs);
        expect(Date.parse(ban.endsAt)).toBeGreaterThan(timeMs);
      }
    }),
    {numRuns: 500},
  );
});
