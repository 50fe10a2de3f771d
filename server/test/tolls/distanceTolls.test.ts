import {describe, expect, it} from 'vitest';
import {roundToCents} from '@domain/cost';
import {CAR, getAmounts, getTolls, RIGID_TRUCK, TRUCK, VAN} from './segments';

const GHENT = [51.03, 3.72];
const NAMUR = [50.49, 4.86];
const BRUSSELS = [50.846, 4.352];

describe('100 km of motorway for 40 t, five axles, Euro VI, CO2 class 1', () => {
  it('costs 34.80 EUR in Germany', () => {
    expect(getTolls(TRUCK, {country: 'DE'})).toEqual([
      {
        country: 'DE',
        scheme: 'LKW-Maut',
        kind: 'distance',
        distanceKm: 100,
        ratePerKm: 0.348,
        dayCount: null,
        amount: 34.8,
        isEstimate: false,
        validFrom: '2024-07-01',
      },
    ]);
  });

  it.each([
    {country: 'AT', amount: 59.27},
    {country: 'CH', amount: 95.6, unitsPerEur: 0.9209},
    {country: 'LI', amount: 95.6, unitsPerEur: 0.9209},
    {country: 'NL', amount: 20.6},
    {country: 'BE', amount: 29.7, from: GHENT},
    {country: 'BE', amount: 21.2, from: NAMUR},
    {country: 'BE', amount: 17.1, from: BRUSSELS},
    {country: 'PL', amount: 58, unitsPerEur: 4.4463},
    {country: 'CZ', amount: 596.44, unitsPerEur: 24.504},
    {country: 'SK', amount: 26.77},
    {country: 'DK', amount: 110, unitsPerEur: 7.4757},
    {country: 'LT', amount: 11.1},
    {country: 'BG', amount: 21},
    {country: 'HU', amount: 16_865.65, unitsPerEur: 364.45, isEstimate: true},
    {country: 'RO', amount: 39.67, unitsPerEur: 5.349, isEstimate: true},
    {country: 'SI', amount: 29.7, isEstimate: true},
  ])(
    'costs $amount in the currency of $country',
    ({amount, unitsPerEur = 1, isEstimate = false, ...road}) => {
      expect(getTolls(TRUCK, road)).toMatchObject([{amount: roundToCents(amount / unitsPerEur), isEstimate}]);
    },
  );
});

describe('vehicle classes', () => {
  it.each([
    [3.5, []],
    [3.5001, [15.1]],
    [7.499, [15.1]],
    [7.5, [17.7]],
    [12, [23.8]],
    [18, [23.8]],
    [18.001, [30.3]],
  ])('selects the German mass band for %f t', (grossWeightT, expectedAmounts) => {
    expect(getAmounts({...RIGID_TRUCK, grossWeightT}, {country: 'DE'})).toEqual(expectedAmounts);
  });

  it.each([
    ['euro0', 1, 51.6],
    ['eev', 1, 38.9],
    ['euro5', 3, 38.9],
    ['euro6', 3, 33.2],
    ['euro6', 5, 34.8],
    ['zero', 1, 0],
  ])('charges %s with CO2 class %i at %f EUR', (emissionClass, co2Class, expectedAmount) => {
    expect(getAmounts({...TRUCK, emissionClass, co2Class}, {country: 'DE'})).toEqual([expectedAmount]);
  });

  it('counts at most 40 t for tonne-kilometres', () => {
    expect(getAmounts({...TRUCK, grossWeightT: 44}, {country: 'CH'})).toEqual([103.81]);
  });

  it('counts every axle of a rigid truck in Lithuania', () => {
    expect(getAmounts({...RIGID_TRUCK, grossWeightT: 32, axleCount: 4}, {country: 'LT'})).toEqual([11.5]);
  });
});

describe('networks', () => {
  it.each([
    ['secondary', {ref: 'B 96a'}, [34.8]],
    ['primary', {ref: 'L 30;B 5'}, [34.8]],
    ['motorway', {toll: 'no'}, [34.8]],
    ['motorway', {'toll:hgv': 'no'}, []],
    ['trunk', {ref: 'L 40'}, []],
    ['tertiary', {ref: 'A 5'}, []],
    ['tertiary', {ref: 'AB 12'}, []],
  ])('prices a German %s road with tags %j at %j', (roadClass, tags, expectedAmounts) => {
    expect(getAmounts(TRUCK, {country: 'DE', roadClass, tags})).toEqual(expectedAmounts);
  });

  it.each([
    [{country: 'CH'}, [103.81]],
    [{country: 'BE', from: BRUSSELS}, [27.1]],
    [{country: 'BE', from: GHENT}, []],
  ])('prices a residential street in %j at %j', (road, expectedAmounts) => {
    expect(getAmounts(TRUCK, {...road, roadClass: 'residential'})).toEqual(expectedAmounts);
  });

  it('returns one item for each rate of a scheme', () => {
    const nationalRoad = {country: 'PL', km: 20, roadClass: 'primary', tags: {'toll:N3': 'yes'}};

    const tolls = getTolls(TRUCK, {country: 'PL'}, nationalRoad, {country: 'PL'});

    expect(tolls).toMatchObject([
      {distanceKm: 200, amount: 26.09},
      {distanceKm: 20, amount: 1.98},
    ]);
  });

  it('labels a road that is only assumed to be tolled as an estimate', () => {
    expect(getTolls(TRUCK, {country: 'CZ', roadClass: 'trunk'})).toMatchObject([{isEstimate: true}]);
  });

  it('adds the surcharge in a Danish environmental zone', () => {
    const copenhagenStreet = {country: 'DK', roadClass: 'tertiary', from: [55.68, 12.57]};

    expect(getAmounts(TRUCK, copenhagenStreet)).toEqual([14.71, 7.36]);
  });
});

describe('concession averages', () => {
  it.each([
    ['FR', [10.2, 15.6, 20.92, 28.58]],
    ['IT', [7.87, 8.05, 6.6, 15.6]],
    ['ES', [9.1, 9.1, 10.5, 13.88]],
    ['PT', [9.2, 15.7, 12.76, 18.29]],
    ['HR', [6.9, 10.9, 11.6, 17.6]],
    ['GR', [7, 17.5, 14.11, 19.84]],
    ['RS', [4, 6.5, 13, 26]],
  ])('estimates %s as paid for cars and vans, and net of VAT for trucks', (country, expectedAmounts) => {
    const tolls = [CAR, VAN, RIGID_TRUCK, TRUCK].flatMap(vehicle =>
      getTolls(vehicle, {country, tags: {toll: 'yes'}}),
    );

    expect(tolls).toMatchObject(expectedAmounts.map(amount => ({amount, isEstimate: true})));
  });

  it('charges nothing on an untagged French motorway', () => {
    expect(getTolls(TRUCK, {country: 'FR'})).toEqual([]);
  });

  it('charges nothing on an ended Spanish concession that is still tagged', () => {
    expect(getTolls(CAR, {country: 'ES', tags: {ref: 'AP-2', toll: 'yes'}})).toEqual([]);
  });

  it('uses the operator’s rate on the Italian A35', () => {
    expect(getAmounts(TRUCK, {country: 'IT', tags: {ref: 'A35'}})).toEqual([52.95]);
  });
});

it.each([
  ['A 5', [47.7, 7.52]],
  ['A 6', [49.21, 7.0]],
])('charges no German toll on the border section of the %s', (ref, from) => {
  expect(getTolls(TRUCK, {country: 'DE', km: 5, from, tags: {ref}})).toEqual([]);
});

it('applies the rate of an Italian operator to a truck with two axles', () => {
  expect(getAmounts(RIGID_TRUCK, {country: 'IT', tags: {ref: 'A35'}})).toEqual([roundToCents(27.7 / 1.22)]);
});
