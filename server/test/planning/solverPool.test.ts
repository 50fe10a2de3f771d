import os from 'node:os';
import {expect, it, onTestFinished, vi} from 'vitest';
import {createLogger} from '../../src/logger';
import {createSolverPool} from '../../src/modules/planning/solverPool';
import {SOLUTIONS, TASK} from './solverTask';

async function startPool() {
  const pool = createSolverPool(createLogger('silent'), {maxProcessCount: 1, maxQueueLength: 2});
  onTestFinished(() => pool.close());
  const solveTask = () => pool.solveTour(TASK);
  await solveTask();
  return {pool, solveTask, processId: pool.listProcessIds()[0]};
}

it('solves in a child process of low priority', async () => {
  const {processId} = await startPool();

  expect(processId).not.toBe(process.pid);
  expect(os.getPriority(processId)).toBeGreaterThanOrEqual(os.constants.priority.PRIORITY_BELOW_NORMAL);
});

it('replaces a process that is killed while idle', async () => {
  const {pool, solveTask, processId} = await startPool();

  process.kill(processId, 'SIGKILL');
  await vi.waitUntil(() => !pool.listProcessIds().includes(processId), {timeout: 10_000});

  expect(await solveTask()).toEqual(SOLUTIONS);
});

it('fails only the running task when its process is killed', async () => {
  const {solveTask, processId} = await startPool();
  process.kill(processId, 'SIGSTOP');
  const results = Promise.allSettled([solveTask(), solveTask()]);

  process.kill(processId, 'SIGKILL');

  expect(await results).toMatchObject([{reason: {status: 503}}, {value: SOLUTIONS}]);
});

it('refuses a task above the queue limit with 503', async () => {
  const {solveTask} = await startPool();

  const results = await Promise.allSettled([solveTask(), solveTask(), solveTask(), solveTask()]);

  expect(results.map(({reason}) => reason?.status)).toEqual([undefined, undefined, undefined, 503]);
});
