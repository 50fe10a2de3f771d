import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {
  createUserLimiter,
  MAX_OPEN_REQUEST_COUNT,
  MAX_RUNNING_REQUEST_COUNT,
  RUNNING_TIME_LIMIT,
  TIME_UNIT_MS,
} from '../../src/http/userLimiter';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();
const handleImmediately = async () => undefined;

describe('a user whose slots are all taken', () => {
  /** Sends twice as many searches as there are slots. None ends before `finishSearches` is called. */
  async function fillSlots() {
    const {client} = await server.createMember();
    const events = new EventEmitter();
    const released = once(events, 'release');
    const searchAddresses = vi
      .spyOn(server.dependencies.geocoder, 'searchAddresses')
      .mockImplementation(() => released.then(() => []));
    onTestFinished(() => searchAddresses.mockRestore());
    const responses = Promise.all(
      Array.from({length: 2 * MAX_RUNNING_REQUEST_COUNT}, () => client.get('/geocode?q=depot')),
    );
    await vi.waitUntil(() => searchAddresses.mock.calls.length >= MAX_RUNNING_REQUEST_COUNT, 20_000);

    function finishSearches() {
      events.emit('release');
      return responses;
    }
    return {searchAddresses, finishSearches};
  }

  it('starts no further request while another user is served', async () => {
    const {searchAddresses, finishSearches} = await fillSlots();

    await (await server.createMember()).client.get('/vehicles').expect(200);
    const startedCount = searchAddresses.mock.calls.length;
    await finishSearches();

    expect(startedCount).toBe(MAX_RUNNING_REQUEST_COUNT);
  });

  it('gets an answer to every waiting request', async () => {
    const {finishSearches} = await fillSlots();

    const responses = await finishSearches();

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([200]));
  });
});

it('refuses a request above MAX_OPEN_REQUEST_COUNT', async () => {
  const limiter = createUserLimiter(server.dependencies);
  for (let count = 0; count < MAX_OPEN_REQUEST_COUNT; count++)
    void limiter.runRequest('user', () => new Promise(vi.fn()));

  await expect(limiter.runRequest('user', handleImmediately)).rejects.toMatchObject({status: 429});
});

describe('running time', () => {
  function useFakePerformance() {
    vi.useFakeTimers({toFake: ['performance']});
    onTestFinished(() => void vi.useRealTimers());
  }

  /** Each limiter stands for one process, and by itself stays below the limit. */
  async function exceedLimitInTwoProcesses() {
    useFakePerformance();
    const userId = randomUUID();
    const limiters = [createUserLimiter(server.dependencies), createUserLimiter(server.dependencies)];
    for (let unitIndex = 0; unitIndex < RUNNING_TIME_LIMIT.maxAttemptCount + 1; unitIndex++)
      await limiters[unitIndex % 2].runRequest(userId, async () => void vi.advanceTimersByTime(TIME_UNIT_MS));
    return () => limiters[0].runRequest(userId, handleImmediately);
  }

  it('is limited across processes', async () => {
    const sendRequest = await exceedLimitInTwoProcesses();

    await expect(sendRequest()).rejects.toMatchObject({status: 429, code: 'rate_limited'});
  });

  it('is available again in the next window', async () => {
    const sendRequest = await exceedLimitInTwoProcesses();

    server.clock.advanceBy(RUNNING_TIME_LIMIT.windowMs);

    await expect(sendRequest()).resolves.toBeUndefined();
  });

  it('causes one query for 1,000 requests of 10 ms', async () => {
    useFakePerformance();
    const queryRow = vi.fn(server.dependencies.db.queryRow);
    const limiter = createUserLimiter({...server.dependencies, db: {queryRow}});

    for (let count = 0; count < 1000; count++)
      await limiter.runRequest('user', async () => void vi.advanceTimersByTime(10));

    expect(queryRow).toHaveBeenCalledOnce();
  });
});
