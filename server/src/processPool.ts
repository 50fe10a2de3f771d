import {EventEmitter, once} from 'node:events';
import os from 'node:os';
import {Tinypool} from 'tinypool';
import type {Logger} from './logger';
import {getWorkerPath} from './paths';

interface ProcessPoolOptions {
  /** The name of a module in `workers/`. */
  workerName: string;
  minProcessCount?: number;
  maxProcessCount: number;
  maxQueueLength: number;
  idleTimeoutMs: number;
  env?: Record<string, string>;
}

export interface ProcessPool<Task, Result> {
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
  {workerName, minProcessCount = 0, maxProcessCount, maxQueueLength, idleTimeoutMs, env}: ProcessPoolOptions,
  logger: Logger,
): ProcessPool<Task, Result> {
  // Tinypool's own queue is not used. It starts no process after one is killed, and it throws an uncaught exception
  // when the signal of a task that it has refused is aborted.
  const waiters = new Set<EventEmitter>();
  let runningTaskCount = 0;
  let isClosed = false;
  const pool = new Tinypool({
    filename: getWorkerPath(workerName),
    runtime: 'child_process',
    minThreads: minProcessCount,
    maxThreads: maxProcessCount,
    idleTimeout: idleTimeoutMs,
    env,
  });
  pool.on('error', (error: unknown) => logger.warn({err: error, workerName}, 'Idle worker process exited'));

  async function acquireSlot(signal: AbortSignal): Promise<void> {
    if (runningTaskCount < maxProcessCount) {
      runningTaskCount++;
      return;
    }
    if (waiters.size >= maxQueueLength)
      throw new QueueFullError(`The ${workerName} queue is full at maxQueueLength ${maxQueueLength}`);
    const waiter = new EventEmitter();
    waiters.add(waiter);
    await once(waiter, 'slot', {signal}).finally(() => waiters.delete(waiter));
  }

  /** Passes the slot to the first task that still waits for one. */
  function releaseSlot(): void {
    for (const waiter of waiters) if (waiter.emit('slot')) return;
    runningTaskCount--;
  }

  return {
    async runTask(task, signal) {
      await acquireSlot(signal);
      try {
        if (isClosed) throw new Error(`The ${workerName} pool is closed`);
        return (await pool.run(task, {signal})) as Result;
      } finally {
        releaseSlot();
      }
    },
    listProcessIds: () => pool.threads.map(worker => worker.threadId),
    close() {
      isClosed = true;
      return pool.destroy();
    },
  };
}
