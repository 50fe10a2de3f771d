import {json} from 'node:stream/consumers';
import {afterAll, describe, expect, it, onTestFinished, vi} from 'vitest';
import {COMPANIES, DEPOT} from '../../dev/sample-region/landmarks';
import {calculateRoute} from '../../src/modules/routing/calculateRoute';
import {createEmbeddedEngine} from '../../src/modules/routing/engine/embeddedEngine';
import {createHttpEngine} from '../../src/modules/routing/engine/httpEngine';
import {probeEngine} from '../../src/modules/routing/engine/probeEngine';
import {createPathCache} from '../../src/modules/routing/path/pathCache';
import {findActiveRegion} from '../../src/region/repository';
import {startHttpServer} from '../../src/server';
import {buildRouteRequest} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';

const LOCATIONS = [DEPOT, COMPANIES.dairy].map(({lat, lon}) => ({lat, lon}));
const ROUTE_REQUEST = {locations: LOCATIONS, costing: 'auto'};
const MATRIX_REQUEST = {sources: LOCATIONS, targets: LOCATIONS, costing: 'auto'};

const server = setUpTestServer({region: 'sample'});

describe('embedded engine', () => {
  async function startEngine() {
    const {config, logger, db} = server.dependencies;
    const limits = {maxProcessCount: 1, maxQueueLength: 2};
    const engine = createEmbeddedEngine(config.REGION_DIRECTORY, logger, {route: limits, matrix: limits});
    onTestFinished(() => engine.close());
    const region = await findActiveRegion(db);
    const runRoute = () => engine.runAction(region, 'route', ROUTE_REQUEST);
    const runMatrix = () => engine.runAction(region, 'sources_to_targets', MATRIX_REQUEST);
    await runRoute();
    return {engine, runRoute, runMatrix, processId: engine.listProcessIds()[0]};
  }

  it('replaces a process that is killed while idle', async () => {
    const {engine, runRoute, processId} = await startEngine();

    process.kill(processId, 'SIGKILL');
    await vi.waitUntil(() => !engine.listProcessIds().includes(processId), {timeout: 10_000});

    expect(await runRoute()).toHaveProperty('trip.legs');
  });

  it('fails only the running request when its process is killed', async () => {
    const {runRoute, processId} = await startEngine();
    process.kill(processId, 'SIGSTOP');
    const results = Promise.allSettled([runRoute(), runRoute()]);

    process.kill(processId, 'SIGKILL');

    expect(await results).toMatchObject([{reason: {status: 503}}, {status: 'fulfilled'}]);
  });

  it('refuses a request above the queue limit with 503', async () => {
    const {runRoute} = await startEngine();

    const results = await Promise.allSettled([runRoute(), runRoute(), runRoute(), runRoute()]);

    expect(results.map(({reason}) => reason?.status)).toEqual([undefined, undefined, undefined, 503]);
  });

  it('routes while the matrix process is blocked', async () => {
    const {engine, runRoute, runMatrix, processId} = await startEngine();
    await runMatrix();
    const matrixProcessId = engine.listProcessIds().find(id => id !== processId);
    process.kill(matrixProcessId, 'SIGSTOP');
    const matrix = runMatrix();

    expect(await runRoute()).toHaveProperty('trip.legs');

    process.kill(matrixProcessId, 'SIGCONT');
    await matrix;
  });
});

describe('HTTP engine', async () => {
  // Answers like a Valhalla service below /valhalla, and like a failing proxy elsewhere.
  const mockService = await startHttpServer(
    async (request, response) => {
      const [, prefix, action] = request.url.split('/');
      if (prefix !== 'valhalla') return response.writeHead(502).end('Bad Gateway');
      const {routingEngine, db} = server.dependencies;
      await routingEngine.runAction(await findActiveRegion(db), action, await json(request)).then(
        body => response.end(JSON.stringify(body)),
        error =>
          response.writeHead(400).end(JSON.stringify({error_code: error.valhallaCode, error: error.message})),
      );
    },
    '127.0.0.1',
    0,
  );
  afterAll(() => mockService.stop());

  const calculateThrough = (servicePath, stops) =>
    calculateRoute(
      {
        ...server.dependencies,
        routingEngine: createHttpEngine(mockService.url + servicePath),
        pathCache: createPathCache(),
      },
      buildRouteRequest(stops),
    );

  it('returns the same route as the embedded engine', async () => {
    const expectedRoute = await calculateRoute(server.dependencies, buildRouteRequest(LOCATIONS));

    expect(await calculateThrough('/valhalla/', LOCATIONS)).toEqual(expectedRoute);
  });

  it("converts the service's refusal into one that names the stop", async () => {
    await expect(calculateThrough('/valhalla', [DEPOT, {lat: 40, lon: 0}])).rejects.toMatchObject({
      code: 'stop_outside_region',
      details: {stopIndex: 1},
    });
  });

  it('rejects with 503 when the service has the graph of another region', async () => {
    const engine = createHttpEngine(`${mockService.url}/valhalla`);

    await expect(
      probeEngine(engine, {version: 2, graphId: '0123456789abcdef'}, LOCATIONS),
    ).rejects.toMatchObject({status: 503});
  });

  it('rejects with 503 when the service fails', async () => {
    await expect(calculateThrough('/failing', LOCATIONS)).rejects.toMatchObject({status: 503});
  });
});
