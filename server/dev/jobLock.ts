import type {Database} from '../src/db/database';
import type {Job} from '../src/jobScheduler';

/** Holds the lock of a polling job, so that a scheduled poll cannot store an older document after `run`. */
export function runWithJobLock(db: Database, job: Job, run: () => Promise<void>): Promise<void> {
  return db.runTransaction(async transaction => {
    await transaction.execute('SELECT pg_advisory_xact_lock(hashtext($1))', [job.name]);
    await run();
  });
}
