import {expect, it, vi} from 'vitest';
import {startJobs} from '../src/jobScheduler';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();

it('runs a job again after it fails', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('feed unreachable'));

  const stopJobs = startJobs(server.dependencies, [{name: 'failing', intervalMs: 1, run}]);

  await expect.poll(() => run.mock.calls.length, {timeout: 30_000}).toBeGreaterThan(1);
  await stopJobs();
});

it('skips a job whose lock another connection holds', async () => {
  const lockedJob = {name: 'locked', intervalMs: 1, run: vi.fn()};
  const followingJob = {name: 'following', intervalMs: 1, run: vi.fn()};

  await server.dependencies.db.runTransaction(async transaction => {
    await transaction.execute(`SELECT pg_advisory_xact_lock(hashtext('locked'))`);
    const stopJobs = startJobs(server.dependencies, [lockedJob, followingJob]);
    await vi.waitUntil(() => followingJob.run.mock.calls.length > 0, {timeout: 30_000});
    await stopJobs();
  });

  expect(lockedJob.run).not.toHaveBeenCalled();
});
