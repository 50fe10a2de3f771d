import {SECOND_MS} from '@domain/time';
import {ApiError} from '../../http/apiError';
import {createKeyedQueue} from '../../keyedQueue';

// The app's request timeout. Work for abandoned requests would keep an overloaded queue from draining.
const MAX_WAIT_MS = 15 * SECOND_MS;

const teamQueue = createKeyedQueue(1);

/**
 * Runs the calls of one team one after another within this process. If they waited for the team's lock in
 * PostgreSQL instead, one busy team would hold every pooled connection and block all other requests.
 */
export function runInTeamQueue<Result>(teamId: string, run: () => Promise<Result>): Promise<Result> {
  const deadlineMs = performance.now() + MAX_WAIT_MS;
  return teamQueue.runTask(teamId, () => {
    if (performance.now() <= deadlineMs) return run();
    throw new ApiError(
      503,
      'service_unavailable',
      `teamId ${teamId} was busy for more than ${MAX_WAIT_MS} ms`,
    );
  });
}
