import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {beforeAll, describe, expect, it, vi} from 'vitest';
import {systemClock} from '@domain/time';
import {buildMutation, buildSaveOrder} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {DEV_DEFAULTS} from '../../dev/environment';
import {COMPANIES, DEPOT} from '../../dev/sample-region/landmarks';
import {runTeamTransaction} from '../../src/modules/sync/changeLog';
import {SERVER_DIRECTORY} from '../../src/paths';
import {TEST_NOW} from '../../../test/factories/time';
import {createTeamWithPod, uploadPhoto} from '../pods/podSupport';
import {startProductionProcess} from '../support/productionProcess';
import {buildRouteRequest} from '../support/routeRequest';
import {startSmtpServer} from '../support/smtpServer';
import {setUpTestServer} from '../support/testServer';
import {startDatabaseProxy} from './databaseProxy';

const UNAVAILABLE = {status: 503, body: {code: 'service_unavailable'}};
// Empty values override those of server/.env.
const NO_EXTERNAL_SERVICES = {VALHALLA_URL: '', TRAFFIC_FEED_URLS: '', FUEL_FEED_URLS: '', LLM_BASE_URL: ''};

// The first API runs in the test's process, and the second in its own, behind the database proxy.
const server = setUpTestServer({region: 'sample', overrides: {clock: systemClock}});
let proxy;
let secondApi;

beforeAll(async () => {
  const smtpServer = await startSmtpServer();
  proxy = await startDatabaseProxy(server.dependencies.config.DATABASE_URL);
  secondApi = await startProductionProcess(
    [process.execPath, '--import', 'tsx', 'src/main.ts'],
    SERVER_DIRECTORY,
    {
      ...DEV_DEFAULTS,
      ...NO_EXTERNAL_SERVICES,
      ...smtpServer.settings,
      DATABASE_URL: proxy.databaseUrl,
    },
  );
  return async () => {
    await secondApi.stop();
    await Promise.all([proxy.stop(), smtpServer.stop()]);
  };
});

const createSecondClient = ({token}) => supertest.agent(secondApi.url).auth(token, {type: 'bearer'});
const buildOrderMutation = () => buildMutation(buildSaveOrder(buildOrder()));
const postSync = (client, mutations, cursor = null) =>
  client.post('/sync').send({deviceId: 'test-device', cursor, mutations});
const listOrderIds = ({body}) => body.changes.orders.updated.map(({id}) => id);

async function createClients() {
  const member = await server.createMember();
  return {team: member.team, firstClient: member.client, secondClient: createSecondClient(member)};
}

describe('two API processes on one database', () => {
  it('both refuse a token that one has revoked', async () => {
    const {firstClient, secondClient} = await createClients();
    await secondClient.get('/auth/session').expect(200);

    await firstClient.post('/auth/sign-out').expect(204);

    await secondClient.get('/auth/session').expect(401);
  });

  it('share a rate limit', async () => {
    const body = {email: `${randomUUID()}@example.com`, purpose: 'signUp', locale: 'en'};
    const statuses = [];

    for (const url of Array(3).fill([server.url, secondApi.url]).flat())
      statuses.push((await supertest(url).post('/auth/email-code').send(body)).status);

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('apply a mutation once when both receive it', async () => {
    const {firstClient, secondClient} = await createClients();
    const mutation = buildOrderMutation();

    const responses = await Promise.all(
      [firstClient, secondClient].map(client => postSync(client, [mutation])),
    );

    expect(responses[0].body).toMatchObject({results: [{error: null}], cursor: expect.stringMatching(/:1$/)});
    expect(responses[1].body).toEqual(responses[0].body);
  });

  it('deliver every concurrent write to a phone that alternates between them', async () => {
    const {firstClient, secondClient} = await createClients();
    const clients = Array(10).fill([firstClient, secondClient]).flat();
    const orderIds = [];
    let cursor = null;
    async function pullOrders(client) {
      const response = await postSync(client, [], cursor);
      cursor = response.body.cursor;
      orderIds.push(...listOrderIds(response));
    }

    const mutations = clients.map(buildOrderMutation);
    const writes = Promise.all(clients.map((client, index) => postSync(client, [mutations[index]])));
    for (const client of clients) await pullOrders(client);
    await writes;
    await pullOrders(firstClient);

    expect(orderIds.sort()).toEqual(mutations.map(({orderId}) => orderId).sort());
  });

  it('both serve a photo that one has received', async () => {
    const {driver, photoPath} = await createTeamWithPod(server);

    await uploadPhoto(driver, photoPath).expect(204);

    await createSecondClient(driver).get(photoPath).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('calculate the same route', async () => {
    const {firstClient, secondClient} = await createClients();
    const request = buildRouteRequest([DEPOT, COMPANIES.brewery], {departAt: TEST_NOW});

    const {body} = await firstClient.post('/route').send(request).expect(200);

    await secondClient.post('/route').send(request).expect(200, body);
  });
});

describe('a database outage', () => {
  /** Sends `mutation`, and calls `interrupt` while its transaction waits for the team's lock. */
  function interruptSync({team, secondClient}, mutation, interrupt) {
    const {dependencies} = server;
    return runTeamTransaction(dependencies, team.id, async () => {
      const pendingResponse = Promise.resolve(postSync(secondClient, [mutation]));
      const {pid} = await vi.waitFor(
        () =>
          dependencies.db.queryRow(
            "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
          ),
        {timeout: 30_000},
      );
      await interrupt(pid);
      return pendingResponse;
    });
  }

  it.each(['/health', '/vehicles'])('makes GET %s answer 503', async path => {
    const {secondClient} = await createClients();

    expect(await proxy.runDuringOutage(() => secondClient.get(path))).toMatchObject(UNAVAILABLE);
  });

  it('needs no restart of the API afterwards', async () => {
    const {secondClient} = await createClients();
    await secondClient.get('/health').expect(200);

    await proxy.runDuringOutage(() => secondClient.get('/health').expect(503));

    await secondClient.get('/health').expect(200);
  });

  it.each([
    ['loses its connection', () => proxy.runDuringOutage(() => undefined)],
    [
      'is terminated by PostgreSQL',
      pid => server.dependencies.db.execute('SELECT pg_terminate_backend($1)', [pid]),
    ],
  ])('lets the phone retry a sync that %s', async (_description, interrupt) => {
    const clients = await createClients();
    const mutation = buildOrderMutation();

    expect(await interruptSync(clients, mutation, interrupt)).toMatchObject(UNAVAILABLE);

    expect(listOrderIds(await postSync(clients.secondClient, [mutation]))).toEqual([mutation.orderId]);
  });
});
