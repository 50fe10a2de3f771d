import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {translatePoint} from '@domain/geometry';
import {writePbf} from '../../src/region/osm/writePbf';
import {importPlaces} from '../../src/region/places/importPlaces';

export const BERLIN = {lat: 52.52, lon: 13.4};
export const MUNICH = {lat: 48.14, lon: 11.58};
export const WAREHOUSE = translatePoint(BERLIN, 180, 3000);
export const FIELD_ROAD = translatePoint(BERLIN, 270, 6000);

export function createExtractBuilder() {
  const data = {nodes: [], ways: [], relations: []};
  const addNode = (point, tags = {}) => data.nodes.push({id: data.nodes.length + 1, ...point, tags});
  const addWay = (nodeIds, tags = {}) => data.ways.push({id: data.ways.length + 1, nodeIds, tags});

  function addOutline(center, tags) {
    const nodeIds = [0, 90, 180, 270].map(bearingDeg => addNode(translatePoint(center, bearingDeg, 30)));
    return addWay([...nodeIds, nodeIds[0]], tags);
  }

  return {data, addNode, addWay, addOutline};
}

function createAddressTags(street, houseNumber, postcode, city) {
  return {
    'addr:street': street,
    'addr:housenumber': houseNumber,
    'addr:postcode': postcode,
    'addr:city': city,
  };
}

const BERLIN_ADDRESSES = [
  ['Müllerstraße', '12', '13353'],
  ['Müllerstraße', '12A', '13353'],
  ['Müllerstraße', '20-26', '13353'],
  ['Müllerstraße', '90', '13353'],
  ['Friedrich-Karl-Straße', '24', '12103'],
  ['Marktstraße', '3', '10317'],
  ['Marktplatz', '3', '10317'],
  ['Hauptstraße', '5', '10827'],
  ['Ringstraße', '46', '12205'],
  ['Straße des 17. Juni', '135', '10623'],
  ['Straße 52', '7', '13125'],
  ['Torstraße', '3', '10119'],
];

const FOREIGN_ADDRESSES = [
  [48.14, 11.57, 'Hauptstraße', '5', '80331', 'München'],
  [52.24, 20.97, 'Młynarska', '42', '01-171', 'Warszawa'],
  [52.27, 20.98, 'Adama Mickiewicza', '9', '01-517', 'Warszawa'],
  [48.85, 2.34, 'Boulevard Saint-Michel', '12 bis', '75006', 'Paris'],
  [52.37, 4.89, 'Kerkstraat', '8', '1017 GL', 'Amsterdam'],
  [45.47, 9.18, 'Corso Giuseppe Garibaldi', '17', '20121', 'Milano'],
  [40.42, -3.7, 'Calle de Alcalá', '21', '28014', 'Madrid'],
  [44.43, 26.1, 'Strada Știrbei Vodă', '4', '010111', 'București'],
  [47.5, 19.06, 'Váci utca', '10', '1052', 'Budapest'],
  [55.68, 12.57, 'Nørre Søgade', '11', '1370', 'København'],
  [37.98, 23.73, 'Ερμού', '15', '105 63', 'Αθήνα'],
  [42.69, 23.32, 'бул. Витоша', '18', '1000', 'София'],
  [50.45, 30.52, 'вулиця Хрещатик', '22', '01001', 'Київ'],
];

/** Invented buildings in the address formats of several countries. */
export function buildAddressExtract() {
  const {data, addNode, addWay, addOutline} = createExtractBuilder();
  addNode(BERLIN, {place: 'city', name: 'Berlin'});
  addNode(MUNICH, {place: 'city', name: 'München', 'name:en': 'Munich'});
  addNode(translatePoint(BERLIN, 90, 2000), {place: 'suburb', name: 'Tempelhof'});
  BERLIN_ADDRESSES.forEach((parts, index) =>
    addNode(translatePoint(BERLIN, 90, 400 * index), createAddressTags(...parts, 'Berlin')),
  );
  FOREIGN_ADDRESSES.forEach(([lat, lon, ...parts]) => addNode({lat, lon}, createAddressTags(...parts)));
  addNode(
    {lat: 49.98, lon: 16.56},
    {'addr:place': 'Dolní Čermná', 'addr:housenumber': '314', 'addr:postcode': '561 53'},
  );
  addNode({lat: 49.981, lon: 16.565}, {place: 'village', name: 'Dolní Čermná'});

  addOutline(WAREHOUSE, {
    building: 'warehouse',
    name: 'Spree Lacke GmbH',
    ...createAddressTags('Werkweg', '1', '12099', 'Berlin'),
  });
  data.relations.push({
    id: 1,
    members: [{type: 'way', role: 'outer', id: addOutline(translatePoint(WAREHOUSE, 180, 500))}],
    tags: {type: 'multipolygon', building: 'yes', 'addr:street': 'Werkweg', 'addr:housenumber': '9'},
  });
  addWay([addNode(FIELD_ROAD), addNode(translatePoint(FIELD_ROAD, 0, 100))], {
    highway: 'unclassified',
    name: 'Am Feldrain',
  });

  addNode(translatePoint(MUNICH, 0, 1000), {amenity: 'fuel', brand: 'Alpentank'});
  addNode(translatePoint(MUNICH, 0, 2000), {amenity: 'charging_station'});
  addOutline(translatePoint(MUNICH, 0, 3000), {amenity: 'parking', hgv: 'designated'});
  addOutline(translatePoint(MUNICH, 0, 4000), {amenity: 'parking'});
  return data;
}

/** Imports only the places of `data` as the active region, and returns its version. */
export async function importExtract(db, data) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'gabarit-places-'));
  try {
    const pbfPath = path.join(directory, 'extract.osm.pbf');
    await writePbf(pbfPath, [data]);
    await db.execute('UPDATE regions SET is_active = false');
    const {version} = await db.queryRow(
      `INSERT INTO regions (source_name, graph_id, road_points, is_active) VALUES ('test', 'test', '[]', true) RETURNING version`,
    );
    await importPlaces(db, pbfPath, version, () => undefined);
    return version;
  } finally {
    await fs.rm(directory, {recursive: true});
  }
}
