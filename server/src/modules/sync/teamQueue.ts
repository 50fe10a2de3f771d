import {SECOND_MS} from '@domain/time';
import {ApiError} from '../../http/apiError';

// The app's request timeout. Work for abandoned requests would keep an overloaded queue from draining.
const MAX_WAIT_MS = 15 * SECOND_MS;

const lastCompletionsByTeamId = new Map<string, Promise<unknown>>();

/**
 * Runs the calls of one team one after another within this process. If they waited for the team's lock in
 * PostgreSQL instead, one busy team would hold every pooled connection and block all other requests.
 */
export async function runInTeamQueue<Result>(teamId: string, run: () => Promise<Result>): Promise<Result> {
  const deadlineMs = performance.now() + MAX_WAIT_MS;
  const result = Promise.resolve(lastCompletionsByTeamId.get(teamId)).then(() => {
    if (performance.now() > deadlineMs)
      throw new ApiError(
        503,
        'service_unavailable',
        `teamId ${teamId} was busy for more than ${MAX_WAIT_MS} ms`,
      );
    return run();
  });
  const completion = Promise.allSettled([result]);
  lastCompletionsByTeamId.set(teamId, completion);

  await completion;
  if (lastCompletionsByTeamId.get(teamId) === completion) lastCompletionsByTeamId.delete(teamId);
  return result;
}
