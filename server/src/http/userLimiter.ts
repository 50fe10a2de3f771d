// Limits each user by the time that their requests run. A limit on their number would be too low for polls, or too
// high for routes.
import {LRUCache} from 'lru-cache';
import {MINUTE_MS, SECOND_MS, type Instant} from '@domain/time';
import type {Dependencies} from '../dependencies';
import {createKeyedQueue} from '../keyedQueue';
import {ApiError} from './apiError';
import {createRateLimitError, recordAttempt, type RateLimit} from './rateLimit';

export const MAX_RUNNING_REQUEST_COUNT = 16;
export const MAX_OPEN_REQUEST_COUNT = 2000;
/** Running time is recorded in PostgreSQL in whole units, so that nearly no request causes a write. */
export const TIME_UNIT_MS = 10 * SECOND_MS;
// A request is recorded when it ends, so a window also receives time from the previous one.
const CARRIED_UNIT_COUNT = 2;

/** What one process can run for a user in a window. It takes effect only when several processes serve them. */
export const RUNNING_TIME_LIMIT: RateLimit = {
  name: 'runningTime',
  maxAttemptCount: MAX_RUNNING_REQUEST_COUNT * (MINUTE_MS / TIME_UNIT_MS + CARRIED_UNIT_COUNT),
  windowMs: MINUTE_MS,
};

const MAX_TRACKED_USER_COUNT = 10_000;

interface Usage {
  unrecordedMs: number;
  blockedUntil: Instant | null;
}

export interface UserLimiter {
  /** Waits for one of the user's slots, or throws 429. */
  runRequest(userId: string, handleRequest: () => Promise<void>): Promise<void>;
}

export function createUserLimiter(dependencies: Pick<Dependencies, 'db' | 'clock' | 'logger'>): UserLimiter {
  const {clock, logger} = dependencies;
  const requestQueue = createKeyedQueue(MAX_RUNNING_REQUEST_COUNT);
  const usagesByUserId = new LRUCache<string, Usage>({
    max: MAX_TRACKED_USER_COUNT,
    memoMethod: () => ({unrecordedMs: 0, blockedUntil: null}),
  });

  /** Never rejects, because the response has already been sent. */
  async function recordRunningTime(userId: string, usage: Usage, durationMs: number): Promise<void> {
    usage.unrecordedMs += durationMs;
    if (usage.unrecordedMs < TIME_UNIT_MS) return;
    usage.unrecordedMs = 0;
    try {
      usage.blockedUntil = await recordAttempt(dependencies, RUNNING_TIME_LIMIT, userId);
    } catch (error) {
      logger.warn({err: error}, 'Running time was not recorded');
    }
  }

  async function runInSlot(userId: string, handleRequest: () => Promise<void>): Promise<void> {
    const usage = usagesByUserId.memo(userId);
    if (usage.blockedUntil !== null && clock.getNow().toISOString() < usage.blockedUntil)
      throw createRateLimitError(RUNNING_TIME_LIMIT, usage.blockedUntil);
    const startTimeMs = performance.now();
    try {
      await handleRequest();
    } finally {
      await recordRunningTime(userId, usage, performance.now() - startTimeMs);
    }
  }

  return {
    async runRequest(userId, handleRequest) {
      if (requestQueue.getTaskCount(userId) >= MAX_OPEN_REQUEST_COUNT)
        throw new ApiError(
          429,
          'rate_limited',
          `userId ${userId} has ${MAX_OPEN_REQUEST_COUNT} open requests`,
        );
      await requestQueue.runTask(userId, () => runInSlot(userId, handleRequest));
    },
  };
}
