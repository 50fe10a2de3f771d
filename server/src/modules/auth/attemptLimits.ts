import type {Dependencies} from '../../dependencies';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../../http/rateLimit';
import {createKeyedQueue} from '../../keyedQueue';

/** The maximum attempt counts within `windowMs`. */
export interface AttemptLimits {
  name: string;
  perSubject: number;
  perIpAddress: number;
  windowMs: number;
}

interface Attempt {
  /** An e-mail address or a user ID. */
  subject: string;
  ipAddress: string;
}

// An attempt counts while it runs, so this stays below every limit. Otherwise correct attempts could exceed one.
const verificationQueue = createKeyedQueue(4);

function listCounters(
  {name, perSubject, perIpAddress, windowMs}: AttemptLimits,
  attempt: Attempt,
): [RateLimit, string][] {
  return [
    [{name: `${name}PerIpAddress`, maxAttemptCount: perIpAddress, windowMs}, attempt.ipAddress],
    [{name, maxAttemptCount: perSubject, windowMs}, attempt.subject],
  ];
}

/** Counts `attempt`, and throws 429 above either limit. */
export async function consumeAttempt(
  dependencies: Dependencies,
  limits: AttemptLimits,
  attempt: Attempt,
): Promise<void> {
  for (const [limit, key] of listCounters(limits, attempt)) await consumeRateLimit(dependencies, limit, key);
}

/** Counts `attempt` only if `verify` throws. It counts first and refunds later, so parallel guesses are limited too. */
export function limitFailures<Result>(
  dependencies: Dependencies,
  limits: AttemptLimits,
  attempt: Attempt,
  verify: () => Promise<Result>,
): Promise<Result> {
  return verificationQueue.runTask(attempt.ipAddress, async () => {
    await consumeAttempt(dependencies, limits, attempt);
    const result = await verify();
    for (const [limit, key] of listCounters(limits, attempt)) await refundRateLimit(dependencies, limit, key);
    return result;
  });
}
