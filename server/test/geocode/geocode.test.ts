import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';
import {getDistanceM, translatePoint} from '@domain/geometry';
import {setUpTestServer} from '../support/testServer';
import {BERLIN, buildAddressExtract, FIELD_ROAD, importExtract, MUNICH, WAREHOUSE} from './extract';

const server = setUpTestServer();
let client;

beforeAll(async () => {
  await importExtract(server.dependencies.db, buildAddressExtract());
  ({client} = await server.createMember({role: 'driver'}));
});

const listResults = async (q, origin) =>
  (
    await client
      .get('/geocode')
      .query({q, ...origin})
      .expect(200)
  ).body.results;
const findFirstResult = async (q, origin) => (await listResults(q, origin))[0];
const describePoint = async point => (await client.get('/geocode/reverse').query(point).expect(200)).body;

describe('spelling', () => {
  it.each([
    'Müllerstraße 12, 13353 Berlin',
    'MÜLLERSTRASSE 12, 13353 BERLIN',
    'mullerstrasse 12',
    'Muellerstr.12',
    'Müller Str. Nr. 12',
    '13353 Berlin Müllerstraße 12',
    'Havel Baustoffe GmbH, Müllerstraße 12, Berlin',
    'Havel Baustoffe Müllerstraße 12',
    'Müllerstraße 12\nD-13353 Berlin\nDeutschland',
    'Mülelrstraße 12',
    'Müllerstrase 12',
    'Müllerstraße 12, Berlni',
    'Müllerstraße 12, Ber',
    'Müllerstraße 12 Tor 3',
  ])('resolves %j', async text => {
    expect(await findFirstResult(text)).toMatchObject({
      label: 'Müllerstraße 12, 13353 Berlin',
      precision: 'address',
    });
  });

  it.each([
    ['Müllerstr. 12 a', 'Müllerstraße 12A'],
    ['Müllerstr. 22', 'Müllerstraße 20-26'],
    ['friedrich karl str 24 berlin-tempelhof', 'Friedrich-Karl-Straße 24'],
    ['Marktpl. 3', 'Marktplatz 3'],
    ['Marktstr. 3', 'Marktstraße 3'],
    ['Ringstr. 46', 'Ringstraße 46'],
    ['Str. des 17. Juni 135', 'Straße des 17. Juni 135'],
    ['Str. 52 7', 'Straße 52 7'],
    ['Friedrich-K', 'Friedrich-Karl-Straße'],
    ['ul. A. Mickiewicza 9/4, 01-517 Warszawa', 'Adama Mickiewicza 9/4'],
    ['12bis bd St Michel, 75006 Paris', '12 bis Boulevard Saint-Michel'],
    ['Kerkstr 8 1017GL Amsterdam', 'Kerkstraat 8'],
    ['Corso Garibaldi, 17 Milano', 'Corso Giuseppe Garibaldi 17'],
    ['C/ Alcala, nº 21', 'Calle de Alcalá 21'],
    ['Str. Stirbei Voda nr. 4', 'Strada Știrbei Vodă 4'],
    ['1052 Budapest, Vaci u. 10.', 'Váci utca 10'],
    ['Noerre Soegade 11', 'Nørre Søgade 11'],
    ['ΟΔΟΣ ΕΡΜΟΥ 15, 10563 ΑΘΗΝΑ', 'Ερμού 15'],
    ['Ermou 15 Athina', 'Ερμού 15'],
    ['булевард Витоша 18, София', 'бул. Витоша 18'],
    ['bul. Vitosha 18 Sofia', 'бул. Витоша 18'],
    ['вул. Хрещатик, 22, Київ', 'вулиця Хрещатик 22'],
  ])('resolves %j to %j', async (text, name) => {
    expect((await findFirstResult(text)).name).toBe(name);
  });

  it('returns the same results with the Polish prefix "ul." and without diacritics', async () => {
    const expectedResults = await listResults('Młynarska 42, Warszawa');

    expect(expectedResults[0].label).toBe('Młynarska 42, 01-171 Warszawa');
    expect(await listResults('UL.MLYNARSKA 42, Warszawa')).toEqual(expectedResults);
  });
});

describe('kinds of result', () => {
  it('formats a village address without a street', async () => {
    expect(await findFirstResult('Dolní Čermná 314')).toMatchObject({
      label: 'Dolní Čermná 314, 561 53 Dolní Čermná',
      precision: 'address',
    });
  });

  it.each([
    ['company', 'spree lacke', 'Spree Lacke GmbH, Werkweg 1, 12099 Berlin'],
    ['street', 'Am Feldrain', 'Am Feldrain, Berlin'],
    ['settlement', 'Munich', 'München'],
    ['postcode', '13353', '13353, Berlin'],
    ['coordinates', '52.52, 13.4', 'Müllerstraße 12, 13353 Berlin'],
  ])('finds a result of precision %s', async (precision, text, label) => {
    expect(await findFirstResult(text)).toMatchObject({precision, label});
  });

  it('locates a building outline at its centre', async () => {
    expect(getDistanceM(await findFirstResult('Werkweg 1'), WAREHOUSE)).toBeLessThan(1);
  });

  it("gives a multipolygon without a postcode its street's postcode", async () => {
    expect(await findFirstResult('Werkweg 9')).toMatchObject({
      label: 'Werkweg 9, 12099 Berlin',
      precision: 'address',
    });
  });

  it('locates an unmapped house number at the nearest mapped one', async () => {
    const {lat, lon} = await findFirstResult('Müllerstraße 90');

    expect(await findFirstResult('Müllerstraße 88')).toMatchObject({
      name: 'Müllerstraße 88',
      precision: 'approximate',
      lat,
      lon,
    });
  });

  it("returns the result's time zone", async () => {
    expect((await findFirstResult('Ερμού 15')).timeZone).toBe('Europe/Athens');
  });

  it('returns nothing for an unknown street', async () => {
    expect(await listResults('Mönckebergstraße 7')).toEqual([]);
  });
});

describe('ranking', () => {
  it.each([
    [BERLIN, '10827 Berlin'],
    [MUNICH, '80331 München'],
  ])('ranks the address near %j first', async (origin, detail) => {
    expect((await findFirstResult('Hauptstraße 5', origin)).detail).toBe(detail);
  });

  it.each(['Hauptstraße 5 München', 'Munich, Hauptstraße 5', 'Hauptstraße 5 80331'])(
    'prefers the area in %j to a nearby one',
    async text => {
      expect((await findFirstResult(text, BERLIN)).detail).toBe('80331 München');
    },
  );
});

describe('isExactMatch', () => {
  it.each([
    'Hauptstr. 5, München',
    'Havel Baustoffe GmbH Müllerstraße 12, D-13353 Berlin, Germany',
    'Spree Lacke GmbH, Werkweg 1, Halle 2, 12099 Berlin',
    'ul. Mickiewicza 9, 01-517 Warszawa',
    'булевард Витоша 18, 1000 София',
    'Corso Garibaldi 17, 20121 Milano (MI)',
    'C.so Garibaldi 17 int. 3, 20121 Milano MI',
    'Müllerstr. 12, 2. OG, 13353 Berlin',
    'ul. Młynarska 42 m. 5, 01-171 Warszawa',
    'C/ Alcalá 21, 2º B, 28014 Madrid',
    'Nørre Søgade 11, 2. th., 1370 København',
    '1052 Budapest, Váci u. 10. 2. em. 3.',
    '12 bis bd Saint-Michel, BP 123, 75006 Paris Cedex 06',
    'Str. Știrbei Vodă nr. 4, bl. A, sc. 1, et. 2, ap. 3, Sector 1, București',
  ])('is true for %j', async text => {
    expect((await findFirstResult(text)).isExactMatch).toBe(true);
  });

  it.each([
    ['no city or postcode', 'Müllerstraße 12'],
    ['another city', 'Müllerstraße 12, Hamburg'],
    ['another postcode', 'Müllerstraße 12, 10115 Berlin'],
    ['an unmapped number', 'Müllerstraße 14, 13353 Berlin'],
    ['an unmapped number suffix', 'Müllerstraße 12b, 13353 Berlin'],
    ['no number', 'Müllerstraße, 13353 Berlin'],
    ['a typo', 'Möllerstraße 12, 13353 Berlin'],
    ['another street type', 'Müllerweg 12, 13353 Berlin'],
    ['a preposition instead of the street type', 'Am Tor 3, 10119 Berlin'],
    ['a longer street name', 'Neue Müllerstraße 12, 13353 Berlin'],
    ['a shorter street name', 'Karlstraße 24, Berlin'],
    ['two matching streets', 'Markt 3, 10317 Berlin'],
    ['a company with only its city', 'Spree Lacke GmbH, Berlin'],
  ])('is false with %s', async (_cause, text) => {
    expect((await findFirstResult(text, BERLIN)).isExactMatch).toBe(false);
  });
});

describe('reverse geocoding', () => {
  it.each([
    ['building', translatePoint(WAREHOUSE, 0, 40), 'Werkweg 1, 12099 Berlin'],
    ['street', translatePoint(FIELD_ROAD, 90, 120), 'Am Feldrain, Berlin'],
    ['settlement', translatePoint(MUNICH, 180, 4000), 'München'],
  ])('names a point by the nearest %s and keeps its coordinates', async (_kind, point, label) => {
    expect(await describePoint(point)).toMatchObject({label, ...point});
  });

  it('returns only the time zone outside the region', async () => {
    expect(await describePoint({lat: 38.72, lon: -9.14})).toMatchObject({
      label: '',
      timeZone: 'Europe/Lisbon',
    });
  });

  it.each([
    {lat: 90, lon: 180},
    {lat: -90, lon: -180},
  ])('returns a time zone at %j', async point => {
    expect((await describePoint(point)).timeZone).toMatch(/\w+\/\w+/);
  });
});

describe('input', () => {
  it('requires a session', async () => {
    await server.createClient().get('/geocode').query({q: 'Berlin'}).expect(401);
  });

  it('refuses q above 300 characters', async () => {
    await client
      .get('/geocode')
      .query({q: 'a'.repeat(301)})
      .expect(400);
  });

  it('answers any printable text', async () => {
    const fragment = fc.oneof(
      fc.string({unit: 'grapheme', maxLength: 5}),
      fc.constantFrom('Markt', '3', "'%\\", '99999999999', '{"}'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fragment, {maxLength: 10}), async fragments => {
        expect((await listResults(fragments.join(' '))).length).toBeLessThanOrEqual(8);
      }),
      {numRuns: 40},
    );
  });
});
