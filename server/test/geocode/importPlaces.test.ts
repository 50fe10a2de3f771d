import {expect, it} from 'vitest';
import {translatePoint} from '@domain/geometry';
import {setUpTestServer} from '../support/testServer';
import {BERLIN, buildAddressExtract, createExtractBuilder, importExtract} from './extract';

const server = setUpTestServer();

const importData = data => importExtract(server.dependencies.db, data);

async function listLabels(text, origin = null) {
  const results = await server.dependencies.geocoder.searchAddresses(text, origin);
  return results.map(result => result.label);
}

it('stores fuel, charging and truck parking, but no car park', async () => {
  const version = await importData(buildAddressExtract());

  const rows = await server.dependencies.db.queryRows(
    'SELECT kind, brand FROM points_of_interest WHERE region_version = $1 ORDER BY kind',
    [version],
  );

  expect(rows).toEqual([
    {kind: 'charging', brand: null},
    {kind: 'fuel', brand: 'Alpentank'},
    {kind: 'truck_parking', brand: null},
  ]);
});

it('indexes the roads of an extract with no addresses and with missing nodes', async () => {
  const {data, addNode, addWay} = createExtractBuilder();
  addWay([addNode(BERLIN), 900], {highway: 'primary', name: 'Grenzstraße'});
  addWay([901, 902], {highway: 'primary', name: 'Grenzweg'});

  await importData(data);

  expect(await listLabels('Grenz')).toEqual(['Grenzstraße']);
});

it('searches only the active region', async () => {
  await importData(buildAddressExtract());

  await importData(createExtractBuilder().data);

  expect(await listLabels('Müllerstraße 12')).toEqual([]);
});

it.each([
  ['postcode', 'Dorfstraße 1, 10299', BERLIN],
  ['distance', 'Dorfst', translatePoint(BERLIN, 180, 299 * 2000)],
])('selects among 300 streets of one name by %s', async (_criterion, text, origin) => {
  const {data, addNode} = createExtractBuilder();
  for (let index = 0; index < 300; index++) {
    addNode(translatePoint(BERLIN, 180, index * 2000), {
      'addr:street': 'Dorfstraße',
      'addr:housenumber': '1',
      'addr:postcode': String(10_000 + index),
    });
  }

  await importData(data);

  expect((await listLabels(text, origin))[0]).toContain('10299');
});
