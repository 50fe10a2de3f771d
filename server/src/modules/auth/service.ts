import {MINUTE_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../../http/rateLimit';
import {findUserWithPasswordHash} from '../users/repository';
import {verifyPassword} from './passwords';
import type {Credentials, NewSession} from './schemas';
import {createSession} from './sessions';

const FAILURES_PER_EMAIL: RateLimit = {name: 'signInPerEmail', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS};
const FAILURES_PER_IP_ADDRESS: RateLimit = {
  name: 'signInPerIpAddress',
  maxAttemptCount: 100,
  windowMs: 15 * MINUTE_MS,
};

export async function signIn(
  dependencies: Dependencies,
  {email, password}: Credentials,
  ipAddress: string,
): Promise<NewSession> {
  await consumeRateLimit(dependencies, FAILURES_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(dependencies, FAILURES_PER_EMAIL, email);

  const row = await findUserWithPasswordHash(dependencies.db, email);
  const isPasswordValid = await verifyPassword(password, row?.passwordHash ?? null);
  if (!row || !isPasswordValid)
    throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');

  await refundRateLimit(dependencies, FAILURES_PER_IP_ADDRESS, ipAddress);
  await refundRateLimit(dependencies, FAILURES_PER_EMAIL, email);
  const {passwordHash, ...user} = row;
  return createSession(dependencies, user);
}
