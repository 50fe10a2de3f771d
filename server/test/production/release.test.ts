// Installs the built server in a temporary directory with production dependencies only, and uses it as an operator would.
import {execFile} from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import supertest from 'supertest';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {buildCreateRoute, buildMutation, buildSaveOrder} from '../../../test/factories/mutation';
import {buildOrder, buildStop} from '../../../test/factories/order';
import {buildRecordPod} from '../../../test/factories/pod';
import {buildRoute, buildRouteStop} from '../../../test/factories/route';
import {buildVehicle} from '../../../test/factories/vehicle';
import {createDatabaseIfMissing, dropDatabase, generateTemporaryDatabaseUrl} from '../../dev/databaseAdmin';
import {readDevEnvironment} from '../../dev/environment';
import {COMPANIES, DEPOT, FUEL_STATIONS} from '../../dev/sample-region/landmarks';
import {SAMPLE_PBF_PATH} from '../../dev/sample-region/paths';
import {SERVER_DIRECTORY} from '../../src/paths';
import testLogins from '../../../dev/test-logins.json';
import {requestOptimization} from '../planning/requestOptimization';
import {renderPage} from '../scans/renderPage';
import {startProductionProcess} from '../support/productionProcess';
import {buildRouteRequest} from '../support/routeRequest';
import {startSmtpServer} from '../support/smtpServer';

/** The same list as in docs/operating.md. */
const RELEASE_FILES = [
  'package.json',
  'package-lock.json',
  'bin',
  'dist',
  'knowledge',
  'migrations',
  'tilemaker',
];
const EMAIL = 'owner@example.com';

const releaseDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'gabarit-release-'));
const smtpServer = await startSmtpServer();
const settings = {
  ...smtpServer.settings,
  NODE_ENV: 'production',
  // Vitest sets NODE_PATH, and npm adds the checkout's executables to PATH.
  NODE_PATH: '',
  PATH: process.env.PATH.split(path.delimiter)
    .filter(directory => !directory.includes('node_modules'))
    .join(path.delimiter),
  DATABASE_URL: generateTemporaryDatabaseUrl(readDevEnvironment().DATABASE_URL),
  REGION_DIRECTORY: 'region',
  TILES_PATH: 'tiles.mbtiles',
};
const vehicle = buildVehicle();
let api;
let client;

async function runNpm(...npmArguments) {
  const options = {cwd: releaseDirectory, env: {...process.env, ...settings}};
  return (await promisify(execFile)('npm', npmArguments, options)).stdout;
}

async function signUpOwner() {
  const agent = supertest.agent(api.url);
  await agent.post('/auth/email-code').send({email: EMAIL, purpose: 'signUp', locale: 'en'}).expect(204);
  const [code] = /^\d[\d ]+$/m.exec(smtpServer.messages[0].data);
  const account = {email: EMAIL, code, name: 'Owner', password: 'correct horse battery', locale: 'en'};
  const {body} = await agent.post('/auth/sign-up').send(account).expect(200);
  await agent.auth(body.token, {type: 'bearer'}).post('/team').send({name: 'Test Haulage'}).expect(200);
  return agent;
}

beforeAll(async () => {
  for (const name of RELEASE_FILES)
    await fs.cp(path.join(SERVER_DIRECTORY, name), path.join(releaseDirectory, name), {recursive: true});
  await runNpm('ci', '--omit=dev', '--no-audit');
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await runNpm('run', 'import:region', '--', SAMPLE_PBF_PATH);
  api = await startProductionProcess(['npm', 'start'], releaseDirectory, settings);
  client = await signUpOwner();
  await client.put(`/vehicles/${vehicle.id}`).send(vehicle).expect(200);
}, 900_000);

afterAll(async () => {
  await api?.stop();
  await smtpServer.stop();
  await dropDatabase(settings.DATABASE_URL);
  await fs.rm(releaseDirectory, {recursive: true});
});

it('is healthy after import:region', async () => {
  await client.get('/health').expect(200);
});

it('has no test login', async () => {
  await client.post('/auth/sign-in').send(testLogins[0]).expect(401);
});

it('has no dev endpoint', async () => {
  await client.get('/dev/mails').expect(404);
});

it('calculates a route with tolls', async () => {
  const {body} = await client
    .post('/route')
    .send(buildRouteRequest([DEPOT, COMPANIES.brewery]))
    .expect(200);

  expect(body.tollCost).toBeGreaterThan(0);
});

it('finds an address', async () => {
  const {body} = await client.get('/geocode').query({q: DEPOT.address}).expect(200);

  expect(body.results[0]).toMatchObject({isExactMatch: true, timeZone: DEPOT.timeZone});
});

it('optimises a route', async () => {
  const stops = [COMPANIES.brewery, COMPANIES.paperMill, COMPANIES.chemicalPlant].map(buildRouteStop);
  const fields = buildRoute({vehicle, stops, start: DEPOT});

  const body = await requestOptimization(client, {fields, stops, orders: []});

  expect(body.outcome).toBe('cheaper');
});

it('reads the text and the barcode of a document', async () => {
  const page = await renderPage(
    ['Delivery note', 'Customer: Erlbach Paints Ltd', 'Gross weight: 1200 kg'],
    '40123456',
  );

  const {body} = await client.post('/scans').attach('image', page, 'page.jpg').expect(200);

  expect(body.fields).toMatchObject({weightKg: {value: 1200}, barcodes: {value: ['40123456']}});
});

it('renders a POD as a PDF', async () => {
  const order = buildOrder({pickup: buildStop(DEPOT), delivery: buildStop(COMPANIES.paperMill)});
  const route = buildRoute({orders: [order], vehicle, start: DEPOT});
  const recordPod = buildRecordPod(route, order);
  const mutations = [buildSaveOrder(order), buildCreateRoute(route), recordPod].map(buildMutation);
  await client.post('/sync').send({deviceId: 'test-device', cursor: null, mutations}).expect(200);

  await client.get(`/pods/${recordPod.podId}/pdf`).expect(200).expect('Content-Type', 'application/pdf');
});

it('answers a question from the knowledge base', async () => {
  await client
    .post('/chat')
    .send({text: 'When must I take a break?'})
    .expect(200, /45 min/);
});

it('serves the tiles of build:tiles', async () => {
  await runNpm('run', 'build:tiles', '--', SAMPLE_PBF_PATH);

  await client.get('/tiles/metadata').expect(200);
});

it('runs import:fuel-prices', async () => {
  const {lat, lon} = FUEL_STATIONS.erlbruckWest;
  const priceList = `latitude,longitude,date,diesel\n${lat},${lon},${new Date().toISOString()},1.65`;
  await fs.writeFile(path.join(releaseDirectory, 'prices.csv'), priceList);

  expect(await runNpm('run', 'import:fuel-prices', '--', 'prices.csv')).toContain('Prices stored: 1');
});

it('runs activate:team', async () => {
  await runNpm('run', 'activate:team', '--', EMAIL);

  expect((await client.get('/auth/session')).body.team.subscriptionState).toBe('active');
});

it('stops with all its workers when npm start receives SIGTERM', async () => {
  const otherApi = await startProductionProcess(['npm', 'start'], releaseDirectory, settings);
  await supertest(otherApi.url).get('/health').expect(200);

  expect(await otherApi.stop()).toBe(0);
});
