import {setTimeout} from 'node:timers/promises';
import type {Dependencies} from './dependencies';

/** Periodic work that one API process performs for all. */
export interface Job {
  name: string;
  intervalMs: number;
  run(dependencies: Dependencies): Promise<void>;
}

/** Skips the run while another process holds the job's advisory lock. */
async function runExclusively(dependencies: Dependencies, job: Job): Promise<void> {
  await dependencies.db.runTransaction(async transaction => {
    const {isAcquired} = await transaction.queryRow<{isAcquired: boolean}>(
      'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "isAcquired"',
      [job.name],
    );
    if (isAcquired) await job.run(dependencies);
  });
}

/** Runs each job now and then at its interval. Returns a function that stops after the current run. */
export function startJobs(dependencies: Dependencies, jobs: readonly Job[]): () => Promise<void> {
  const controller = new AbortController();
  const {signal} = controller;
  const entries = jobs.map(job => ({job, dueTimeMs: 0}));

  // Jobs run one at a time: each holds a pooled connection for its lock and needs another for its work.
  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      const entry = entries.reduce((earliest, other) =>
        other.dueTimeMs < earliest.dueTimeMs ? other : earliest,
      );
      try {
        await setTimeout(Math.max(0, entry.dueTimeMs - performance.now()), undefined, {signal});
        await runExclusively(dependencies, entry.job);
      } catch (error) {
        if (!controller.signal.aborted)
          dependencies.logger.error({err: error, job: entry.job.name}, 'Job failed');
      }
      entry.dueTimeMs = performance.now() + entry.job.intervalMs;
    }
  }

  const completion = runUntilAborted();
  return () => {
    controller.abort();
    return completion;
  };
}
