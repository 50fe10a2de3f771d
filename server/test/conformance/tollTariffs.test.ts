import fs from 'node:fs';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import {describe, expect, it} from 'vitest';
import {sumBy} from '@domain/arrays';
import exchangeRates from '../../src/modules/tolls/data/exchangeRates.json';
import {getTolls, RIGID_TRUCK} from '../tolls/segments';

function readRows(fileName) {
  const filePath = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'tolls', fileName);
  return parse(fs.readFileSync(filePath), {columns: true});
}

const rateRows = readRows('truck_toll_rates.csv');
const REGION_POSITIONS = {'be-vlg': [51.03, 3.72], 'be-wal': [50.49, 4.86], 'be-bru': [50.846, 4.352]};
const ROADS_BY_TYPE = {
  all: {},
  motorway: {},
  other: {roadClass: 'primary', tags: {'toll:hgv': 'yes', ref: '1;DN1'}},
  zone_surcharge: {roadClass: 'tertiary', from: [55.68, 12.57]},
};

function getEmissionClass(row) {
  return {EEV: 'eev', ZE: 'zero'}[row.euro_class] ?? `euro${row.euro_class}`;
}

/** Prices the lightest and the heaviest vehicle of the row's band. */
function priceRow(row, date = row.valid_from) {
  const road = {
    country: row.scheme.slice(0, 2).toUpperCase(),
    from: REGION_POSITIONS[row.scheme],
    at: `${date}T12:00Z`,
    ...ROADS_BY_TYPE[row.road_type],
  };
  const bounds = [
    [row.min_mass_kg, row.min_axle_count],
    [row.max_mass_kg || 60_000, row.max_axle_count || 8],
  ];
  return bounds.map(([massKg, axleCount]) => {
    const vehicle = {
      ...RIGID_TRUCK,
      grossWeightT: massKg / 1000,
      axleCount: Number(axleCount),
      emissionClass: getEmissionClass(row),
      co2Class: Number(row.co2_class),
    };
    return {vehicle, toll: getTolls(vehicle, road).at(-1)};
  });
}

function matchesRow(row) {
  const rateEur = row.rate / exchangeRates.unitsPerEur[row.currency];
  return priceRow(row).every(({vehicle, toll}) => {
    if (toll?.validFrom !== row.valid_from) return false;
    if (row.unit === 'day') return Math.abs(toll.amount - rateEur) <= 0.005;
    const unitsPerKm = row.unit === 'tonne_km' ? Math.min(vehicle.grossWeightT, 40) : 1;
    return Math.abs(toll.ratePerKm - rateEur * unitsPerKm) <= 1e-6;
  });
}

describe('truck tariffs', () => {
  // Suburban sections are not located, so Hungary uses interurban rates and Slovenia an average.
  const comparableRows = rateRows.filter(row => row.road_type in ROADS_BY_TYPE);

  it(`equal ${comparableRows.length} of the ${rateRows.length} reference rates`, () => {
    expect(comparableRows.length).toBeGreaterThan(1000);
    expect(comparableRows.filter(row => !matchesRow(row))).toEqual([]);
  });

  it('are estimates after the reference’s last day, unless a later tariff starts', () => {
    const exactRows = comparableRows.filter(row => {
      if (!row.valid_to) return false;
      const nextDate = new Date(`${row.valid_to}T24:00Z`).toISOString().slice(0, 10);
      return priceRow(row, nextDate).some(({toll}) => !toll.isEstimate && toll.validFrom !== nextDate);
    });

    expect(exactRows).toEqual([]);
  });

  it('lie between the Slovenian interurban and suburban rates', () => {
    const outliers = rateRows.filter(row => {
      if (row.scheme !== 'si') return false;
      const [{toll}] = priceRow(row);
      return row.road_type === 'suburban' ? toll.ratePerKm >= row.rate : toll.ratePerKm <= row.rate;
    });

    expect(outliers).toEqual([]);
  });
});

describe('averages', () => {
  const pointRows = readRows('truck_toll_points.csv');

  it.each([
    {country: 'PT', km: 279, namePattern: /^A1 /},
    {country: 'GR', km: 200, namePattern: /^Ολυμπία Οδός: Μετωπικός (Ελευσίνας|Ισθμού|Κιάτου|Ελαιώνα|Ρίου)/},
  ])('are within 2 % of the plazas of the reference motorway in $country', ({namePattern, ...road}) => {
    const rowsByName = new Map(
      pointRows.filter(row => namePattern.test(row.name)).map(row => [row.name, row]),
    );

    for (const axleCount of [2, 3, 4, 5]) {
      const plazaTotal = sumBy([...rowsByName.values()], row => Number(row[`net_eur_${axleCount}_axles`]));
      const [toll] = getTolls({...RIGID_TRUCK, axleCount}, {...road, tags: {toll: 'yes'}});
      expect(Math.abs(toll.amount / plazaTotal - 1)).toBeLessThan(0.02);
    }
  });
});
