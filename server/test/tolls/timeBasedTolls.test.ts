import {describe, expect, it} from 'vitest';
import {roundToCents} from '@domain/cost';
import {CAR, getAmounts, getTolls, TRUCK, VAN} from './segments';

describe('day rates', () => {
  it.each([
    ['LU', 13, 1],
    ['SE', 147, 11.2275],
    ['LV', 22, 1],
    ['EE', 22, 1],
    ['GB', 9.67, 0.833],
  ])('charges one day in %s at %f in its currency', (country, price, unitsPerEur) => {
    expect(getTolls(TRUCK, {country, segmentCount: 5})).toMatchObject([
      {kind: 'day_rate', dayCount: 1, amount: roundToCents(price / unitsPerEur), isEstimate: false},
    ]);
  });

  it('starts a second calendar day at local midnight', () => {
    const tolls = getTolls(TRUCK, {country: 'LU', at: '2027-01-12T23:50+01:00', segmentCount: 2});

    expect(tolls).toMatchObject([{dayCount: 2, amount: 26}]);
  });

  it('charges no day on which the route rests', () => {
    expect(getAmounts(TRUCK, {country: 'LU'}, {country: 'LU', at: '2027-01-15T12:00Z'})).toEqual([26]);
  });

  it.each([
    ['2027-01-13T06:59Z', 1],
    ['2027-01-13T07:00Z', 2],
  ])('counts Estonian 24-hour periods from 07:00 UTC to %s as %i', (at, dayCount) => {
    expect(getTolls(TRUCK, {country: 'EE'}, {country: 'EE', at})).toMatchObject([{dayCount}]);
  });

  it('charges one Eurovignette for Luxembourg and Sweden on the same day', () => {
    expect(getAmounts(TRUCK, {country: 'LU'}, {country: 'SE'})).toEqual([13]);
  });

  it.each([
    ['2027-03-25', []],
    ['2027-03-26', [8]],
  ])('prices the Eurovignette for 11.99 t on %s at %j', (date, expectedAmounts) => {
    expect(getAmounts({...TRUCK, grossWeightT: 11.99}, {country: 'LU', at: `${date}T12:00Z`})).toEqual(
      expectedAmounts,
    );
  });

  it.each([
    ['2027-06-30', 5],
    ['2027-07-01', 7],
  ])('charges a van above 3 t in Latvia on %s %i EUR', (date, expectedAmount) => {
    expect(getAmounts(VAN, {country: 'LV', at: `${date}T12:00Z`})).toEqual([expectedAmount]);
  });
});

describe('vignettes', () => {
  it.each([
    {country: 'AT', vehicle: CAR, dayCount: 1, amount: 9.6},
    {country: 'CZ', vehicle: CAR, dayCount: 1, amount: 9.39},
    {country: 'SK', vehicle: VAN, dayCount: 1, amount: 8.1},
    {country: 'HU', vehicle: CAR, dayCount: 1, amount: 15.23},
    {country: 'HU', vehicle: VAN, dayCount: 1, amount: 21.65},
    {country: 'SI', vehicle: CAR, dayCount: 7, amount: 16},
    {country: 'SI', vehicle: VAN, dayCount: 7, amount: 32},
    {country: 'BG', vehicle: CAR, dayCount: 1, amount: 4.09},
    {country: 'RO', vehicle: CAR, dayCount: 1, amount: 3.5},
  ])('estimates $country for a $vehicle.type from the expired price', ({vehicle, ...expectedToll}) => {
    expect(getTolls(vehicle, {country: expectedToll.country})).toMatchObject([
      {...expectedToll, kind: 'vignette', isEstimate: true},
    ]);
  });

  it('charges the annual Swiss vignette of 40 CHF', () => {
    expect(getTolls(CAR, {country: 'CH'})).toMatchObject([{amount: 43.44, dayCount: 365, isEstimate: false}]);
  });

  it('charges once when the route enters Austria twice', () => {
    expect(getAmounts(CAR, {country: 'AT'}, {country: 'DE'}, {country: 'AT'})).toEqual([9.6]);
  });

  it('selects the cheapest vignette that lasts until the last use', () => {
    const tolls = getTolls(CAR, {country: 'AT'}, {country: 'AT', at: '2027-01-14T12:00Z'});

    expect(tolls).toMatchObject([{dayCount: 10, amount: 12.8}]);
  });

  it('charges none between the border and Kufstein-Süd', () => {
    const road = {country: 'AT', km: 4, from: [47.603, 12.183], to: [47.575, 12.15], tags: {ref: 'A12'}};

    expect(getTolls(CAR, road)).toEqual([]);
  });

  it('charges none on a motorway tagged toll=no', () => {
    expect(getTolls(CAR, {country: 'CZ', tags: {toll: 'no'}})).toEqual([]);
  });

  it('charges a truck of 3.5 t as a van', () => {
    expect(getAmounts({...VAN, type: 'truck'}, {country: 'SI'})).toEqual([32]);
  });

  it.each([
    ['2027-04-30T23:00+02:00', []],
    ['2027-05-01T00:00+02:00', [9]],
  ])('prices the planned Belgian vignette on %s at %j', (at, expectedAmounts) => {
    expect(getAmounts(CAR, {country: 'BE', at})).toEqual(expectedAmounts);
  });
});
