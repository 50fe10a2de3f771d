import {expect, it} from 'vitest';
import {createOptimizationRuns} from '../../src/modules/planning/optimizationRuns';

const PLAN = {outcome: 'cheaper'};
const OTHER_PLAN = {outcome: 'unchanged'};

const startFastRun = async () => OTHER_PLAN;

/** Starts a run with the key `slow`, and returns after its first request has ended. */
async function startSlowRun() {
  const runs = createOptimizationRuns(1);
  const run = {};
  const promise = new Promise((resolve, reject) => Object.assign(run, {resolve, reject}));
  const error = await runs.joinRun('slow', () => promise).catch(reason => reason);
  return {runs, run, error};
}

it('answers 409 for a run that exceeds maxWaitMs', async () => {
  const {error} = await startSlowRun();

  expect(error).toMatchObject({status: 409, code: 'optimization_running'});
});

it('returns the result of the unfinished run to the repeated request', async () => {
  const {runs, run} = await startSlowRun();

  run.resolve(PLAN);

  expect(await runs.joinRun('slow', startFastRun)).toBe(PLAN);
});

it('rejects the repeated request with the error of the run', async () => {
  const {runs, run} = await startSlowRun();

  run.reject(new Error('No legal route'));

  await expect(runs.joinRun('slow', startFastRun)).rejects.toThrow('No legal route');
});

it('starts a new run once the result has been returned', async () => {
  const {runs, run} = await startSlowRun();
  run.resolve(PLAN);
  await runs.joinRun('slow', startFastRun);

  expect(await runs.joinRun('slow', startFastRun)).toBe(OTHER_PLAN);
});

it('starts a separate run for another key', async () => {
  const {runs} = await startSlowRun();

  expect(await runs.joinRun('other', startFastRun)).toBe(OTHER_PLAN);
});
