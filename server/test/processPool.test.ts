import {expect, it, onTestFinished} from 'vitest';
import {createLogger} from '../src/logger';
import {createProcessPool, QueueFullError} from '../src/processPool';
import {SOLUTIONS, TASK} from './planning/solverTask';

function startPool() {
  const options = {workerName: 'tourSolver', maxProcessCount: 1, maxQueueLength: 1, idleTimeoutMs: 60_000};
  const pool = createProcessPool(options, createLogger('silent'));
  onTestFinished(pool.close);
  return {pool, runTask: (signal = new AbortController().signal) => pool.runTask(TASK, signal)};
}

it('ignores the abort of a task that it has refused', async () => {
  const {runTask} = startPool();
  const acceptedTasks = Promise.all([runTask(), runTask()]);
  const controller = new AbortController();
  await expect(runTask(controller.signal)).rejects.toThrow(QueueFullError);

  controller.abort();

  expect(await acceptedTasks).toEqual([SOLUTIONS, SOLUTIONS]);
});

it('removes an aborted task from the queue', async () => {
  const {runTask} = startPool();
  const controller = new AbortController();
  const [runningTask, abortedTask] = [runTask(), runTask(controller.signal)];

  controller.abort();

  await expect(abortedTask).rejects.toThrow('aborted');
  expect(await Promise.all([runningTask, runTask()])).toEqual([SOLUTIONS, SOLUTIONS]);
});

it('starts no process for a waiting task after it is closed', async () => {
  const {pool, runTask} = startPool();
  const results = Promise.allSettled([runTask(), runTask()]);

  await pool.close();
  await results;

  expect(pool.listProcessIds()).toEqual([]);
});
