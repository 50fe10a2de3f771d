import {MINUTE_MS, SECOND_MS} from '@domain/time';
import type {Logger} from '../../logger';
import {createProcessPool, DEFAULT_MAX_PROCESS_COUNT} from '../../processPool';
import type {SolverTask} from '../../workers/tourSolver';
import {createUnavailableError} from '../routing/engine/routingEngine';
import type {Solution} from './solver/problem';

export interface SolverPool {
  /** Rejects with a 503 `ApiError` when the queue is full, or the process dies or exceeds its timeout. */
  solveTour(task: SolverTask): Promise<Solution[]>;
  listProcessIds(): number[];
  close(): Promise<void>;
}

const DEFAULT_POOL_LIMITS = {maxProcessCount: DEFAULT_MAX_PROCESS_COUNT, maxQueueLength: 16};
/** Includes the time in the queue. */
const TASK_TIMEOUT_MS = 30 * SECOND_MS;

export function createSolverPool(logger: Logger, poolLimits = DEFAULT_POOL_LIMITS): SolverPool {
  const {runTask, listProcessIds, close} = createProcessPool<SolverTask, Solution[]>(
    {workerName: 'tourSolver', idleTimeoutMs: 30 * MINUTE_MS, ...poolLimits},
    logger,
  );

  async function solveTour(task: SolverTask): Promise<Solution[]> {
    try {
      return await runTask(task, AbortSignal.timeout(TASK_TIMEOUT_MS));
    } catch (error) {
      throw createUnavailableError('The tour solver is overloaded or failed', error);
    }
  }

  return {solveTour, listProcessIds, close};
}
