import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {importRegion} from '../../src/region/importRegion';
import {reportOutdatedRegion} from '../../src/region/reportOutdatedRegion';
import {createRoadNetwork} from '../support/roadNetwork';
import {setUpTestServer} from '../support/testServer';
import {setUpRouteClient} from './routeClient';

// Its time zone is an alias, which Valhalla does not accept.
const VADUZ = {lat: 47.14, lon: 9.52};
const {getPoint} = createRoadNetwork(VADUZ);
const STOPS = [getPoint(100, 0), getPoint(900, 0)];

function writeRoad(name, tags) {
  const network = createRoadNetwork(VADUZ);
  network.addWay(
    name,
    [
      [0, 0],
      [1000, 0],
    ],
    tags,
  );
  return network.writeExtract();
}

const oldExtractPath = await writeRoad('Old Road');
const newExtractPath = await writeRoad('New Road');
const footpathExtractPath = await writeRoad('Footpath', {highway: 'footway'});

const regionDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'gabarit-region-'));
afterAll(() => fs.rmSync(regionDirectory, {recursive: true}));

const server = setUpTestServer({settings: {REGION_DIRECTORY: regionDirectory}});
const {postRoute, getRoute} = setUpRouteClient(server);
beforeEach(() => server.dependencies.db.execute('DELETE FROM regions'));

const importExtract = (pbfPath, reportProgress = () => undefined) =>
  importRegion(server.dependencies.db, {pbfPath, regionDirectory, reportProgress});
const getRoadName = async () => (await getRoute(STOPS)).legs[0].maneuvers[0].roadName;
const getHealthStatus = async () => (await server.createClient().get('/health')).status;

it('answers GET /health with 503 without a region', async () => {
  expect(await getHealthStatus()).toBe(503);
});

it('names import:region when POST /route has no region', async () => {
  const {body} = await postRoute(STOPS).expect(503);

  expect(body.message).toContain('import:region');
});

it('answers GET /health with 200 after an import', async () => {
  await importExtract(oldExtractPath);

  expect(await getHealthStatus()).toBe(200);
});

it('answers GET /health with 503 when the graph of the region is missing', async () => {
  await importExtract(oldExtractPath);

  await server.dependencies.db.execute("UPDATE regions SET graph_id = 'missing'");

  expect(await getHealthStatus()).toBe(503);
});

it('logs that a region of an earlier graph format must be imported again', async () => {
  await importExtract(oldExtractPath);
  await server.dependencies.db.execute('UPDATE regions SET graph_format_version = DEFAULT');

  await reportOutdatedRegion(server.dependencies);

  expect(server.logLines.join('')).toContain('run import:region');
});

it('logs nothing for a region of the current graph format', async () => {
  await importExtract(oldExtractPath);

  await reportOutdatedRegion(server.dependencies);

  expect(server.logLines.join('')).not.toContain('import:region');
});

it('serves a new region without a restart', async () => {
  await importExtract(oldExtractPath);
  await getRoadName();

  await importExtract(newExtractPath);

  expect(await getRoadName()).toBe('New Road');
});

it.each([
  ['is missing', path.join(regionDirectory, 'missing.osm.pbf'), 'does not exist'],
  ['is not a PBF file', import.meta.filename, 'is not an OpenStreetMap PBF file'],
  ['has no roads', footpathExtractPath, 'contains no roads'],
])('keeps the previous region when the extract %s', async (_description, pbfPath, expectedMessage) => {
  await importExtract(oldExtractPath);

  await expect(importExtract(pbfPath)).rejects.toThrow(expectedMessage);

  expect(await getRoadName()).toBe('Old Road');
});

it('keeps the previous region when the last step fails', async () => {
  await importExtract(oldExtractPath);
  const failAtAddresses = stepName => {
    if (stepName === 'Indexing addresses') throw new Error('Simulated failure');
  };

  await expect(importExtract(newExtractPath, failAtAddresses)).rejects.toThrow('Simulated failure');

  expect(await getRoadName()).toBe('Old Road');
});

it('deletes a graph two imports after its own', async () => {
  await importExtract(oldExtractPath);
  await importExtract(newExtractPath);

  const {graphId} = await importExtract(newExtractPath);

  expect(fs.readdirSync(regionDirectory)).toEqual([graphId]);
});
