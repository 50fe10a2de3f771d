import {ApiError} from '@/shared/api/apiError';
import {createTestEngine, NETWORK_ERROR} from '@test/createTestEngine';
import {buildSaveOrder} from '@test/factories/mutation';
import {buildOrder} from '@test/factories/order';
import {startSyncScheduler} from './syncScheduler';

const UNAUTHORIZED_ERROR = new ApiError({code: 'unauthorized', message: 'Token has expired'}, 401);
const order = buildOrder();

async function startTestEngine(error) {
  const testEngine = createTestEngine();
  if (error) testEngine.transport.mockRejectedValueOnce(error);
  const stopScheduler = startSyncScheduler(testEngine.engine);
  await jest.advanceTimersByTimeAsync(0);
  return {...testEngine, stopScheduler};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('downloads a change within 30 s', async () => {
  const {server, getState} = await startTestEngine();

  server.publish({orders: [order]});
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getState().entities.orders.has(order.id)).toBe(true);
});

it('sends a new mutation at once', async () => {
  const {engine, server} = await startTestEngine();

  await engine.enqueue([buildSaveOrder(order)]);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.mutations).toHaveLength(1);
});

it('doubles the delay after each failure, up to 25 s', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const {engine, transport} = createTestEngine();
  const startMs = Date.now();
  const requestTimesS = [];
  transport.mockImplementation(async () => {
    requestTimesS.push((Date.now() - startMs) / 1000);
    throw NETWORK_ERROR;
  });

  startSyncScheduler(engine);
  await jest.advanceTimersByTimeAsync(80_000);

  expect(requestTimesS).toEqual([0, 2, 6, 14, 30, 55, 80]);
});

it('sends nothing after a 401', async () => {
  const {engine, transport} = await startTestEngine(UNAUTHORIZED_ERROR);

  await engine.enqueue([buildSaveOrder(order)]);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(transport).toHaveBeenCalledTimes(1);
});

it('sends the queue when it is started again after a 401', async () => {
  const {engine, server, stopScheduler} = await startTestEngine(UNAUTHORIZED_ERROR);
  await engine.enqueue([buildSaveOrder(order)]);
  stopScheduler();

  startSyncScheduler(engine);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.mutations).toHaveLength(1);
});
