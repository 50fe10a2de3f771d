import {expect, it} from 'vitest';
import {TEST_NOW} from '../../../test/factories/time';
import {parsePriceList} from '../../src/modules/fuel/price-list/parsePriceList';

const NOW = new Date(TEST_NOW);
const HEADER = 'latitude,longitude,date,diesel';

it.each([
  ['commas', `${HEADER}\n48.3,12.7,2027-01-11 06:30,1.649\n`],
  ['semicolons and decimal commas', 'Breitengrad;Längengrad;Datum;Diesel\r\n48,3;12,7;11.01.2027 6:30;1,649'],
  ['tabs', 'LAT\tLON\tUpdated at\tDiesel (EUR/l)\n48.3\t12.7\t11/01/2027 06:30:00\t1,649 €'],
  ['a title row', `"Fuel card, week 2\n\n${HEADER}\n48.3,12.7,2027-01-11 06:30,1.649`],
  ['empty rows', `${HEADER}\n\n48.3,12.7,2027-01-11 06:30,1.649\n,,,\n`],
  ['a UTC offset', `${HEADER}\n48.3,12.7,2027-01-11T05:30:00Z,1.649`],
  ['other columns', `"Name, town",${HEADER},petrol\n"Nord, Erlbruck",48.3,12.7,2027-01-11 06:30,"1,649",-`],
])('reads a list with %s', (_form, text) => {
  expect(parsePriceList(text, NOW)).toMatchObject([
    {lat: 48.3, lon: 12.7, fuelType: 'diesel', price: 1.649, updatedAt: '2027-01-11T05:30:00.000Z'},
  ]);
});

it.each([
  ['an empty file', '', 'Missing columns: latitude, longitude, date, diesel or'],
  ['a missing column', 'latitude;longitude;diesel', 'Missing columns: date.'],
  ['a repeated column', `${HEADER},Diesel price`, 'more than one column for diesel'],
  [
    'a price in cents',
    `${HEADER}\n48.3,12.7,2027-01-11,164.9`,
    'Line 2: diesel must be a price from 0.5 to 4 EUR',
  ],
  ['an unquoted decimal comma', `${HEADER}\n48.3,12.7,2027-01-11,1,649`, 'Line 2: expected 4 fields, got 5'],
  ['an impossible date', `Title\n${HEADER}\n48.3,12.7,31.11.2026,1.649`, 'Line 3: date must be YYYY-MM-DD'],
  ['a month-first date', `${HEADER}\n48.3,12.7,01/11/2027,1.649`, 'year or day first, got "01/11/2027"'],
  ['a missing coordinate', `${HEADER}\n,12.7,2027-01-11,1.649`, 'Line 2: latitude must be decimal degrees'],
  ['an unclosed quotation mark', `${HEADER}\n"48.3,12.7,2027-01-11,1.649`, 'Invalid CSV: Quote Not Closed'],
])('names the cause for %s', (_problem, text, expectedMessage) => {
  expect(() => parsePriceList(text, NOW)).toThrow(expectedMessage);
});
