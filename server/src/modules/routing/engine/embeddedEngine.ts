import os from 'node:os';
import path from 'node:path';
import {LRUCache} from 'lru-cache';
import {Tinypool} from 'tinypool';
import {HOUR_MS, MINUTE_MS} from '@domain/time';
import type {Logger} from '../../../logger';
import {getWorkerPath} from '../../../paths';
import {getGraphPaths} from '../../../region/graph/graphPaths';
import type {Region} from '../../../region/repository';
import type {ValhallaResult, ValhallaTask} from '../../../workers/valhalla';
import {
  createUnavailableError,
  EngineRefusalError,
  getActionTimeoutMs,
  type EngineAction,
  type RoutingEngine,
} from './routingEngine';

interface PoolLimits {
  maxProcessCount: number;
  maxQueueLength: number;
}

export interface EmbeddedEngine extends RoutingEngine {
  listProcessIds(): number[];
}

// A matrix runs for seconds and cannot be interrupted, so matrices never share a process with routes.
const DEFAULT_POOL_LIMITS = {
  route: {maxProcessCount: Math.min(8, os.availableParallelism()), maxQueueLength: 500},
  matrix: {maxProcessCount: Math.min(4, Math.ceil(os.availableParallelism() / 2)), maxQueueLength: 32},
} satisfies Record<string, PoolLimits>;

function createPool({maxProcessCount, maxQueueLength}: PoolLimits, logger: Logger): Tinypool {
  const pool = new Tinypool({
    filename: getWorkerPath('valhalla'),
    runtime: 'child_process',
    minThreads: 1,
    maxThreads: maxProcessCount,
    maxQueue: maxQueueLength,
    idleTimeout: 10 * MINUTE_MS,
    // The binding keeps one engine, with its own tile cache, per libuv thread.
    env: {...process.env, UV_THREADPOOL_SIZE: '1'},
  });
  return pool.on('error', (error: unknown) => logger.warn({err: error}, 'Idle Valhalla process exited'));
}

/** Runs Valhalla in child processes. A process that crashes or exceeds its timeout is replaced. */
export function createEmbeddedEngine(
  regionDirectory: string,
  logger: Logger,
  poolLimits = DEFAULT_POOL_LIMITS,
): EmbeddedEngine {
  // A process serves one graph for its lifetime. The pools of a replaced region expire unused.
  const pools = new LRUCache<string, Tinypool>({
    max: 4,
    ttl: HOUR_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose(pool, _key, reason) {
      if (reason !== 'delete') void pool.destroy();
    },
  });

  function getPool({graphId}: Region, action: EngineAction): Tinypool {
    const poolName = action === 'sources_to_targets' ? 'matrix' : 'route';
    const key = `${graphId}:${poolName}`;
    const pool = pools.get(key) ?? createPool(poolLimits[poolName], logger);
    pools.set(key, pool);
    return pool;
  }

  return {
    async runAction<Response>(region: Region, action: EngineAction, request: object) {
      const {tileDirectory} = getGraphPaths(path.join(regionDirectory, region.graphId));
      const task: ValhallaTask = {tileDirectory, action, request};
      const result = (await getPool(region, action)
        .run(task, {signal: AbortSignal.timeout(getActionTimeoutMs(action))})
        .catch((error: unknown) => {
          throw createUnavailableError(`Valhalla is overloaded or failed during ${action}`, error);
        })) as ValhallaResult;
      if ('refusal' in result) throw new EngineRefusalError(result.refusal.code, result.refusal.message);
      return result.response as Response;
    },

    listProcessIds: () => [...pools.values()].flatMap(pool => pool.threads.map(worker => worker.threadId)),

    async close() {
      const openPools = [...pools.values()];
      pools.clear();
      await Promise.all(openPools.map(pool => pool.destroy()));
    },
  };
}
