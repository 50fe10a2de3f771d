import fs from 'node:fs';
import path from 'node:path';
import {iso1A2Code} from '@rapideditor/country-coder';
import {describe, expect, it} from 'vitest';
import {parseFeed} from '../../src/modules/fuel/prices/parseFeed';
import {isPlausiblePrice} from '../../src/modules/fuel/prices/priceReport';

const readSample = fileName =>
  fs.readFileSync(path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'fuel', fileName));

// Each pattern finds the diesel prices in the raw text, independently of the parser.
const SPANISH_PATTERN = /"Precio Gasoleo A":\s*"([\d,]+)"/g;
const SAMPLES = [
  ['fr_instantane.xml', 'FR', /<prix nom="Gazole"[^>]* valeur="([\d.]+)"/g],
  ['fr_export.json', 'FR', /"gazole_prix":\s*([\d.]+)/g],
  ['es_minetur_girona.json', 'ES', SPANISH_PATTERN],
  ['es_minetur_santiago.json', 'ES', SPANISH_PATTERN],
  ['it_prezzo_alle_8.csv', 'IT', /\|Gasolio\|([\d.]+)\|1\|/g],
];

describe.each(SAMPLES)('%s', (fileName, country, dieselPattern) => {
  const body = readSample(fileName);
  const parseSample = () => parseFeed(body, readSample('it_anagrafica_impianti_attivi.csv'));
  const listPrices = async () => (await parseSample()).flatMap(report => report.prices);

  it('yields every diesel price of the file', async () => {
    const matches = [...body.toString().matchAll(dieselPattern)];
    const expectedPrices = matches.map(([, text]) => Number(text.replace(',', '.')));

    const prices = (await listPrices()).filter(({fuelType}) => fuelType === 'diesel').map(({price}) => price);

    expect(expectedPrices).not.toHaveLength(0);
    expect(prices.sort()).toEqual(expectedPrices.sort());
  });

  it('yields only plausible prices', async () => {
    expect((await listPrices()).filter(price => !isPlausiblePrice(price))).toEqual([]);
  });

  it(`locates every station in ${country}`, async () => {
    const countries = (await parseSample()).map(({lat, lon}) => iso1A2Code([lon, lat]));

    expect(new Set(countries)).toEqual(new Set([country]));
  });
});
