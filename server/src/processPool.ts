import {EventEmitter, once} from 'node:events';
import os from 'node:os';
import {Tinypool} from 'tinypool';
import type {Logger} from './logger';
import {getWorkerPath} from './paths';

interface ProcessPoolOptions {
  /** The name of a module in `workers/`. */
  workerName: string;
  maxProcessCount: number;
  maxQueueLength: number;
  idleTimeoutMs: number;
}

interface ProcessPool<Task, Result> {
  /** Aborting `signal` removes the task from the queue, or ends the process that runs it. */
  runTask: (task: Task, signal: AbortSignal) => Promise<Result>;
  listProcessIds: () => number[];
  close: () => Promise<void>;
}

export class QueueFullError extends Error {}

/** Leaves half of the cores to requests and routing. */
export const DEFAULT_MAX_PROCESS_COUNT = Math.min(4, Math.ceil(os.availableParallelism() / 2));

/** Runs tasks in child processes, which start on demand and end when idle. A dead process fails only its own task. */
export function createProcessPool<Task, Result>(
  {workerName, maxProcessCount, maxQueueLength, idleTimeoutMs}: ProcessPoolOptions,
  logger: Logger,
): ProcessPool<Task, Result> {
  const maxPendingTaskCount = maxProcessCount + maxQueueLength;
  let pendingTaskCount = 0;
  let runningTaskCount = 0;
  const events = new EventEmitter().setMaxListeners(maxPendingTaskCount);
  const pool = new Tinypool({
    filename: getWorkerPath(workerName),
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: maxProcessCount,
    idleTimeout: idleTimeoutMs,
  });
  pool.on('error', (error: unknown) => logger.warn({err: error, workerName}, 'Idle worker process exited'));

  // Tasks wait here because Tinypool starts no process for its own queue after one is cancelled or killed.
  async function runQueuedTask(task: Task, signal: AbortSignal): Promise<Result> {
    while (runningTaskCount >= maxProcessCount) await once(events, 'taskEnd', {signal});
    runningTaskCount++;
    try {
      return (await pool.run(task, {signal})) as Result;
    } finally {
      runningTaskCount--;
      events.emit('taskEnd');
    }
  }

  return {
    async runTask(task, signal) {
      if (pendingTaskCount >= maxPendingTaskCount)
        throw new QueueFullError(`The ${workerName} queue is full at maxQueueLength ${maxQueueLength}`);
      pendingTaskCount++;
      try {
        return await runQueuedTask(task, signal);
      } finally {
        pendingTaskCount--;
      }
    },
    listProcessIds: () => pool.threads.map(worker => worker.threadId),
    close: () => pool.destroy(),
  };
}
