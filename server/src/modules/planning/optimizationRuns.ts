import {setTimeout} from 'node:timers/promises';
import {LRUCache} from 'lru-cache';
import {MINUTE_MS, SECOND_MS} from '@domain/time';
import {ApiError} from '../../http/apiError';
import type {OptimizedPlan} from './schemas';

/** Lets an optimisation outlast the request that started it. */
export interface OptimizationRuns {
  /**
   * Waits for the run that an earlier call with `key` has left unfinished, or else for a new one. After
   * `maxWaitMs` it rejects with a 409 `ApiError`, and the run continues.
   */
  joinRun(key: string, startRun: () => Promise<OptimizedPlan>): Promise<OptimizedPlan>;
}

/** Leaves 5 s of the app's timeout for the transfer of the plan. */
const DEFAULT_MAX_WAIT_MS = 10 * SECOND_MS;
const MAX_RUN_COUNT = 100;

export function createOptimizationRuns(maxWaitMs = DEFAULT_MAX_WAIT_MS): OptimizationRuns {
  const runs = new LRUCache<string, Promise<OptimizedPlan>>({
    max: MAX_RUN_COUNT,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
  });

  return {
    async joinRun(key, startRun) {
      const run = runs.get(key) ?? startRun();
      runs.delete(key);
      const plan = await Promise.race([run, setTimeout(maxWaitMs, null, {ref: false})]);
      if (plan) return plan;

      runs.set(key, run);
      throw new ApiError(
        409,
        'optimization_running',
        `No result within maxWaitMs ${maxWaitMs}; repeat the request`,
      );
    },
  };
}
