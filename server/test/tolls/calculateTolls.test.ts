import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {sumKnownTolls} from '@domain/toll';
import {EMISSION_CLASSES} from '@domain/vehicle';
import {calculateTolls} from '../../src/modules/tolls/calculateTolls';
import {buildSegments, CAR, getAmounts, getTolls, TARIFFS, TRUCK, VAN} from './segments';

describe('unknown tolls', () => {
  it('names a tagged road that no scheme prices', () => {
    const road = {
      country: 'AT',
      km: 30,
      roadClass: 'secondary',
      name: 'Hochalpenstraße',
      tags: {toll: 'yes'},
    };

    expect(getTolls(CAR, road)).toMatchObject([{scheme: 'Hochalpenstraße', distanceKm: 30, amount: null}]);
  });

  it.each([
    ['a motorway in a country without tariffs', CAR, {country: 'NO'}],
    ['a ferry', TRUCK, {country: 'CH', isFerry: true}],
    ['a van in Lithuania', VAN, {country: 'LT'}],
    [
      'a 7.5 t truck in Sweden from 26 March 2027',
      {...TRUCK, grossWeightT: 7.5},
      {country: 'SE', at: '2027-03-26T12:00Z'},
    ],
    [
      'a car on the Rio–Antirrio bridge',
      CAR,
      {country: 'GR', km: 3, from: [38.311, 21.78], to: [38.331, 21.766]},
    ],
    ['a truck toll outside every scheme', TRUCK, {country: 'FR', tags: {'toll:hgv': 'yes'}}],
    ['a truck in Gipuzkoa', TRUCK, {country: 'ES', from: [43.13, -2.08], tags: {ref: 'N-I'}}],
  ])('has no amount for %s', (_title, vehicle, road) => {
    expect(getAmounts(vehicle, road)).toEqual([null]);
  });

  it('reports the M6 Toll beside the levy', () => {
    expect(getAmounts(TRUCK, {country: 'GB', tags: {ref: 'M6 Toll', toll: 'yes'}})).toEqual([11.61, null]);
  });

  it('ignores a truck toll tag for a car', () => {
    expect(getTolls(CAR, {country: 'FR', tags: {'toll:hgv': 'yes'}})).toEqual([]);
  });

  it('reports nothing in a country whose file has no scheme', () => {
    expect(getTolls(TRUCK, {country: 'FI'})).toEqual([]);
  });
});

describe('toll starts', () => {
  const street = {country: 'DE', km: 5, roadClass: 'residential'};
  const motorway = {country: 'DE', km: 10};
  const getTollStarts = (vehicle, ...roads) =>
    calculateTolls(TARIFFS, buildSegments(...roads), vehicle).tollStarts;

  it('marks each tolled stretch and each new country', () => {
    expect(getTollStarts(TRUCK, street, motorway, street, motorway, {country: 'AT'})).toEqual([
      {type: 'toll_start', country: 'DE', offsetM: 5000, lengthM: 10_000},
      {type: 'toll_start', country: 'DE', offsetM: 20_000, lengthM: 10_000},
      {type: 'toll_start', country: 'AT', offsetM: 30_000, lengthM: 100_000},
    ]);
  });

  it('joins stretches across a short free road', () => {
    expect(getTollStarts(TRUCK, street, motorway, {...street, km: 0.2}, motorway)).toHaveLength(1);
  });

  it('marks nothing when the route begins on the toll road', () => {
    expect(getTollStarts(TRUCK, motorway)).toEqual([]);
  });

  it('marks nothing for an exempt vehicle', () => {
    expect(getTollStarts({...TRUCK, emissionClass: 'zero'}, street, motorway)).toEqual([]);
  });
});

describe('properties', () => {
  const truckArbitrary = fc
    .record({
      grossWeightT: fc.double({min: 3.501, max: 76, noNaN: true}),
      axleCount: fc.integer({min: 2, max: 12}),
      emissionClass: fc.constantFrom(...EMISSION_CLASSES),
      co2Class: fc.integer({min: 1, max: 5}),
    })
    .map(fields => ({...TRUCK, ...fields}));
  const vehicleArbitrary = fc.oneof(fc.constantFrom(CAR, VAN), truckArbitrary);
  const roadsArbitrary = fc.array(
    fc.record({
      country: fc.constantFrom(...TARIFFS.keys(), 'NO', null),
      km: fc.integer({min: 1, max: 100}),
      roadClass: fc.constantFrom('motorway', 'trunk', 'primary', 'residential'),
      tags: fc.constantFrom({}, {toll: 'yes'}, {toll: 'no'}, {'toll:hgv': 'yes'}, {ref: 'A1'}),
    }),
    {maxLength: 8},
  );

  function assertForAllRoutes(assertion) {
    fc.assert(fc.property(vehicleArbitrary, roadsArbitrary, assertion));
  }

  it('never lowers the total when the route gets longer', () => {
    assertForAllRoutes((vehicle, roads) => {
      const shorterTotal = sumKnownTolls(getTolls(vehicle, ...roads.slice(0, -1)));

      expect(sumKnownTolls(getTolls(vehicle, ...roads))).toBeGreaterThanOrEqual(shorterTotal);
    });
  });

  it('does not depend on how roads are split into segments', () => {
    assertForAllRoutes((vehicle, roads) => {
      const splitRoads = roads.map(road => ({...road, segmentCount: 7}));

      expect(getTolls(vehicle, ...splitRoads)).toEqual(getTolls(vehicle, ...roads));
    });
  });

  it('returns amounts that equal kilometres × rate', () => {
    assertForAllRoutes((vehicle, roads) => {
      for (const toll of getTolls(vehicle, ...roads).filter(({ratePerKm}) => ratePerKm !== null)) {
        expect(Math.abs(toll.amount - toll.distanceKm * toll.ratePerKm)).toBeLessThan(0.006);
      }
    });
  });

  it('has a price for every truck under every national distance tariff', () => {
    const countries = [
      'DE',
      'AT',
      'CH',
      'LI',
      'NL',
      'BE',
      'PL',
      'CZ',
      'SK',
      'HU',
      'SI',
      'DK',
      'BG',
      'RO',
      'LT',
    ];
    fc.assert(
      fc.property(truckArbitrary, truck => {
        const amounts = getAmounts(truck, ...countries.map(country => ({country})));

        expect(amounts).toEqual(countries.map(() => expect.any(Number)));
      }),
    );
  });
});
