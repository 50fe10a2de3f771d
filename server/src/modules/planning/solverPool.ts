import os from 'node:os';
import {Tinypool} from 'tinypool';
import {MINUTE_MS, SECOND_MS} from '@domain/time';
import type {Logger} from '../../logger';
import {getWorkerPath} from '../../paths';
import type {SolverTask} from '../../workers/tourSolver';
import {createUnavailableError} from '../routing/engine/routingEngine';
import type {Solution} from './solver/problem';

export interface SolverPool {
  /** Rejects with a 503 `ApiError` when the queue is full, or the process dies or exceeds its timeout. */
  solveTour(task: SolverTask): Promise<Solution[]>;
  listProcessIds(): number[];
  close(): Promise<void>;
}

const DEFAULT_LIMITS = {
  maxProcessCount: Math.min(4, Math.ceil(os.availableParallelism() / 2)),
  maxQueueLength: 16,
};
/** Includes the time in the queue. */
const TASK_TIMEOUT_MS = 30 * SECOND_MS;

/** Runs the solver in child processes, of which the first starts with the first task. A dead one is replaced. */
export function createSolverPool(
  logger: Logger,
  {maxProcessCount, maxQueueLength} = DEFAULT_LIMITS,
): SolverPool {
  let pool: Tinypool | undefined;

  function createPool(): Tinypool {
    return new Tinypool({
      filename: getWorkerPath('tourSolver'),
      runtime: 'child_process',
      minThreads: 1,
      maxThreads: maxProcessCount,
      maxQueue: maxQueueLength,
      idleTimeout: MINUTE_MS,
    }).on('error', (error: unknown) => logger.warn({err: error}, 'Idle solver process exited'));
  }

  return {
    async solveTour(task) {
      pool ??= createPool();
      try {
        return (await pool.run(task, {signal: AbortSignal.timeout(TASK_TIMEOUT_MS)})) as Solution[];
      } catch (error) {
        throw createUnavailableError('The tour solver is overloaded or failed', error);
      }
    },
    listProcessIds: () => pool?.threads.map(worker => worker.threadId) ?? [],
    close: async () => pool?.destroy(),
  };
}
