import os from 'node:os';
import path from 'node:path';
import {LRUCache} from 'lru-cache';
import {HOUR_MS, MINUTE_MS} from '@domain/time';
import type {Logger} from '../../../logger';
import {createProcessPool, DEFAULT_MAX_PROCESS_COUNT, type ProcessPool} from '../../../processPool';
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

type ValhallaPool = ProcessPool<ValhallaTask, ValhallaResult>;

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
  matrix: {maxProcessCount: DEFAULT_MAX_PROCESS_COUNT, maxQueueLength: 32},
} satisfies Record<string, PoolLimits>;

function createPool(limits: PoolLimits, logger: Logger): ValhallaPool {
  const options = {
    workerName: 'valhalla',
    minProcessCount: 1,
    idleTimeoutMs: 10 * MINUTE_MS,
    // The binding keeps one engine, with its own tile cache, per libuv thread.
    env: {...process.env, UV_THREADPOOL_SIZE: '1'},
  };
  return createProcessPool({...options, ...limits}, logger);
}

/** Runs Valhalla in child processes. A process that crashes or exceeds its timeout is replaced. */
export function createEmbeddedEngine(
  regionDirectory: string,
  logger: Logger,
  poolLimits = DEFAULT_POOL_LIMITS,
): EmbeddedEngine {
  // A process serves one graph for its lifetime. The pools of a replaced region expire unused.
  const pools = new LRUCache<string, ValhallaPool>({
    max: 4,
    ttl: HOUR_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose(pool, _key, reason) {
      if (reason !== 'delete') void pool.close();
    },
  });

  function getPool({graphId}: Region, action: EngineAction): ValhallaPool {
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
      const result = await getPool(region, action)
        .runTask(task, AbortSignal.timeout(getActionTimeoutMs(action)))
        .catch((error: unknown) => {
          throw createUnavailableError(`Valhalla is overloaded or failed during ${action}`, error);
        });
      if ('refusal' in result) throw new EngineRefusalError(result.refusal.code, result.refusal.message);
      return result.response as Response;
    },

    listProcessIds: () => [...pools.values()].flatMap(pool => pool.listProcessIds()),

    async close() {
      const openPools = [...pools.values()];
      pools.clear();
      await Promise.all(openPools.map(pool => pool.close()));
    },
  };
}
