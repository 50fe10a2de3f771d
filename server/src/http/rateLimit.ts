import type {Instant} from '@domain/time';
import type {Dependencies} from '../dependencies';
import {hashText} from '../hash';
import {ApiError} from './apiError';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

type RateLimitDependencies = Pick<Dependencies, 'db' | 'clock'>;

/** Keys are hashed because subjects are e-mail and IP addresses. */
function getKeyHash(limit: RateLimit, subject: string): Buffer {
  return hashText(`${limit.name}:${subject}`);
}

export function createRateLimitError({name, maxAttemptCount}: RateLimit, resetsAt: Instant): ApiError {
  return new ApiError(429, 'rate_limited', `${name} allows ${maxAttemptCount} attempts until ${resetsAt}`, {
    resetsAt,
  });
}

/** Counts one attempt by `subject` in a fixed window. Returns the window's end above the limit, and otherwise null. */
export async function recordAttempt(
  {db, clock}: RateLimitDependencies,
  limit: RateLimit,
  subject: string,
): Promise<Instant | null> {
  const now = clock.getNow();
  const {attemptCount, resetsAt} = await db.queryRow<{attemptCount: number; resetsAt: Instant}>(
    `INSERT INTO rate_limits AS stored (key_hash, attempt_count, resets_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN stored.resets_at > $2 THEN stored.attempt_count + 1 ELSE 1 END,
       resets_at = CASE WHEN stored.resets_at > $2 THEN stored.resets_at ELSE $3 END
     RETURNING attempt_count AS "attemptCount", resets_at AS "resetsAt"`,
    [getKeyHash(limit, subject), now, new Date(now.getTime() + limit.windowMs)],
  );
  return attemptCount > limit.maxAttemptCount ? resetsAt : null;
}

/** Counts one attempt by `subject`, and throws 429 above `limit.maxAttemptCount`. */
export async function consumeRateLimit(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const blockedUntil = await recordAttempt(dependencies, limit, subject);
  if (blockedUntil !== null) throw createRateLimitError(limit, blockedUntil);
}

/** Takes back one attempt, for limits that count only failures. */
export async function refundRateLimit(
  {db}: RateLimitDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db.execute('UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = $1', [
    getKeyHash(limit, subject),
  ]);
}

export async function deleteExpiredRateLimits({db, clock}: RateLimitDependencies): Promise<void> {
  await db.execute('DELETE FROM rate_limits WHERE resets_at <= $1', [clock.getNow()]);
}
