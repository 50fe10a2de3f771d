import {describe, expect, it} from 'vitest';
import {calculateTolls} from '../../src/modules/tolls/calculateTolls';
import {loadTariffs} from '../../src/modules/tolls/tariffs';
import {buildSegments, TRUCK} from './segments';

function buildTariff(overrides) {
  return {
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
    source: 'Test',
    currency: 'EUR',
    rates: [{price: 0.25}],
    ...overrides,
  };
}

function loadScheme(overrides) {
  const scheme = {name: 'Test toll', kind: 'per_km', tariffs: [buildTariff()], ...overrides};
  return loadTariffs({de: {country: 'DE', timeZone: 'Europe/Berlin', roads: [], schemes: [scheme]}});
}

describe('validity dates', () => {
  const nextTariff = buildTariff({validFrom: '2028-01-01', validTo: '2028-12-31', rates: [{price: 0.3}]});
  const tariffs = loadScheme({tariffs: [nextTariff, buildTariff()]});

  it.each([
    ['2026-12-31T23:59+01:00', 25, true],
    ['2027-12-31T23:59+01:00', 25, false],
    ['2028-01-01T00:00+01:00', 30, false],
    ['2029-01-01T00:00+01:00', 30, true],
  ])('prices a passage on %s at %i EUR with isEstimate %s', (at, amount, isEstimate) => {
    const {tolls} = calculateTolls(tariffs, buildSegments({country: 'DE', at}), TRUCK);

    expect(tolls).toMatchObject([{amount, isEstimate}]);
  });
});

describe('validation', () => {
  it.each([
    [{source: ''}, 'tariffs[0].source'],
    [{currency: 'USD'}, 'tariffs[0].currency'],
    [{validTo: '2026-12-31'}, 'validTo must not precede validFrom'],
    [{columns: ['E0-E5', 'E6-C5']}, 'columns must span'],
    [{columns: ['E0-EEV', 'E6-C5'], rates: [{price: [1]}]}, 'one entry for each of columns'],
    [{rates: [{price: '0,25'}]}, 'rates[0].price'],
    [{rates: [{massKg: '12000-7500', price: 1}]}, 'min must not exceed max'],
    [{rates: [{axels: '2', price: 1}]}, 'axels'],
    [{rates: [{roads: ['missing'], price: 1}]}, 'no rule with id "missing"'],
  ])('refuses a tariff with %j', (overrides, expectedMessage) => {
    expect(() => loadScheme({tariffs: [buildTariff(overrides)]})).toThrow(expectedMessage);
  });

  it('refuses a crossing without a corridor', () => {
    expect(() => loadScheme({kind: 'crossing'})).toThrow('must have a corridor');
  });

  it('refuses a direction without a corridor', () => {
    const tariff = buildTariff({rates: [{direction: 'forward', price: 1}]});

    expect(() => loadScheme({tariffs: [tariff]})).toThrow('must have a corridor');
  });
});
