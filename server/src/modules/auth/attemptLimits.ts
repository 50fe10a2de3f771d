import type {Dependencies} from '../../dependencies';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../../http/rateLimit';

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
export async function limitFailures<Result>(
  dependencies: Dependencies,
  limits: AttemptLimits,
  attempt: Attempt,
  verify: () => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(dependencies, limits, attempt);
  const result = await verify();
  for (const [limit, key] of listCounters(limits, attempt)) await refundRateLimit(dependencies, limit, key);
  return result;
}
