import {setImmediate} from 'node:timers/promises';
import {zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import {parseFeed} from '../../src/modules/fuel/prices/parseFeed';
import {buildFrenchXml, buildItalianPrices, buildItalianStations, buildSpanishFeed} from './feedDocuments';

describe('French feed', () => {
  const DIESEL = '<prix nom="Gazole" id="1" maj="2027-07-01 07:26:29" valeur="1.956"/>';

  it('reads scaled coordinates and local time from the ZIP archive', async () => {
    const archive = Buffer.from(zipSync({'prices.xml': buildFrenchXml(DIESEL)}));

    expect(await parseFeed(archive)).toEqual([
      {
        lat: expect.closeTo(43.421426, 6),
        lon: expect.closeTo(-0.598996, 6),
        prices: [{fuelType: 'diesel', price: 1.956, updatedAt: '2027-07-01T05:26:29.000Z'}],
      },
    ]);
  });

  it('omits a fuel that is out of stock', async () => {
    const [report] = await parseFeed(buildFrenchXml(`${DIESEL}<rupture id="1" nom="Gazole" fin=""/>`));

    expect(report.prices).toEqual([]);
  });

  it('omits a station without coordinates', async () => {
    expect(await parseFeed(buildFrenchXml(DIESEL, 'latitude="" longitude=""'))).toEqual([]);
  });

  it('reads the times of the JSON export as local time', async () => {
    const record = {geom: {lat: 48, lon: 3}, e10_prix: 1.8, e10_maj: '2027-01-12T07:40:00+00:00'};

    const [report] = await parseFeed(Buffer.from(JSON.stringify([record])));

    expect(report.prices).toEqual([{fuelType: 'petrol', price: 1.8, updatedAt: '2027-01-12T06:40:00.000Z'}]);
  });
});

describe('Spanish feed', () => {
  const STATION = {lat: 42.9, lon: -8.5, diesel: 1.588};

  it('reads decimal commas, and only road fuels', async () => {
    expect(await parseFeed(buildSpanishFeed([STATION]))).toEqual([
      {
        lat: 42.9,
        lon: -8.5,
        prices: [{fuelType: 'diesel', price: 1.588, updatedAt: '2027-01-12T06:50:00.000Z'}],
      },
    ]);
  });

  it('omits a station that does not sell to the public', async () => {
    expect(await parseFeed(buildSpanishFeed([{...STATION, saleType: 'R'}]))).toEqual([]);
  });
});

describe('Italian feed', () => {
  const PRICES = buildItalianPrices(
    '7|Gasolio|2.099|0|12/01/2027 07:30:00',
    '7|Gasolio|1.899|1|12/01/2027 07:00:00',
  );

  it('prefers the self-service price', async () => {
    const [report] = await parseFeed(PRICES, buildItalianStations('7|Rossi|Nord|45.1|9.2'));

    expect(report.prices).toEqual([
      {fuelType: 'diesel', price: 1.899, updatedAt: '2027-01-12T06:00:00.000Z'},
    ]);
  });

  it('locates a station whose name has an unescaped separator and quotation mark', async () => {
    const stations = buildItalianStations('7|"Rossi|Nord | Est|45.1|9.2');

    expect(await parseFeed(PRICES, stations)).toMatchObject([{lat: 45.1, lon: 9.2}]);
  });

  it('returns to the event loop while it parses a large file', async () => {
    const stations = buildItalianStations(...Array(5000).fill('7|Rossi|Nord|45.1|9.2'));

    const first = await Promise.race([parseFeed(PRICES, stations), setImmediate('other task')]);

    expect(first).toBe('other task');
  });

  it('names the station file when it is missing', async () => {
    await expect(parseFeed(PRICES)).rejects.toThrow('anagrafica_impianti_attivi.csv');
  });
});

it('rejects an HTML error page', async () => {
  await expect(parseFeed(Buffer.from('<html>Maintenance</html>'))).rejects.toThrow('Expected the French');
});
