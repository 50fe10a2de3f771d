import type {EmailCode} from '@domain/emailCode';
import {MINUTE_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import {
  findUserWithPasswordHash,
  insertUser,
  lockPasswordHash,
  updatePasswordHash,
  type UserWithPasswordHash,
} from '../users/repository';
import {limitFailures, type AttemptLimits} from './attemptLimits';
import {redeemEmailCode, verifyEmailCode} from './emailCodes';
import {hashPassword, verifyPassword} from './passwords';
import type {Credentials, NewSession, PasswordReset, SignUp} from './schemas';
import {createSession, revokeOtherSessions} from './sessions';

const PASSWORD_LIMITS: AttemptLimits = {
  name: 'signIn',
  perSubject: 10,
  perIpAddress: 100,
  windowMs: 15 * MINUTE_MS,
};

/** Returns the user, or throws `refusal`. */
export function verifyCredentials(
  dependencies: Dependencies,
  {email, password}: Credentials,
  ipAddress: string,
  refusal: ApiError,
): Promise<UserWithPasswordHash> {
  return limitFailures(dependencies, PASSWORD_LIMITS, {subject: email, ipAddress}, async () => {
    const row = await findUserWithPasswordHash(dependencies.db, email);
    const isPasswordValid = await verifyPassword(password, row?.passwordHash ?? null);
    if (!row || !isPasswordValid) throw refusal;
    return row;
  });
}

export async function signIn(
  dependencies: Dependencies,
  credentials: Credentials,
  ipAddress: string,
): Promise<NewSession> {
  const refusal = new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  const {passwordHash, ...user} = await verifyCredentials(dependencies, credentials, ipAddress, refusal);
  return dependencies.db.runTransaction(async db => {
    // A password change during the verification would not revoke the new token.
    if (!(await lockPasswordHash(db, user.id, passwordHash))) throw refusal;
    return createSession({db, clock: dependencies.clock}, user);
  });
}

/** Only the holder of a valid code learns whether the address is registered. */
export async function getRegistrationStatus(
  dependencies: Dependencies,
  emailCode: EmailCode,
  ipAddress: string,
): Promise<{isRegistered: boolean}> {
  await verifyEmailCode(dependencies, emailCode, ipAddress);
  return {isRegistered: (await findUserWithPasswordHash(dependencies.db, emailCode.email)) !== null};
}

export function signUp(
  dependencies: Dependencies,
  {email, code, name, password, locale}: SignUp,
  ipAddress: string,
): Promise<NewSession> {
  const {clock} = dependencies;
  return redeemEmailCode(dependencies, {email, code}, ipAddress, async db => {
    if (await findUserWithPasswordHash(db, email))
      throw new ApiError(409, 'already_registered', 'email belongs to an existing account');
    const createdAt = clock.getNow().toISOString();
    const user = await insertUser(
      db,
      {email, displayName: name, locale, teamId: null, role: 'driver', createdAt},
      await hashPassword(password),
    );
    return createSession({db, clock}, user);
  });
}

export function resetPassword(
  dependencies: Dependencies,
  {email, code, password}: PasswordReset,
  ipAddress: string,
): Promise<NewSession> {
  return redeemEmailCode(dependencies, {email, code}, ipAddress, async db => {
    const user = await updatePasswordHash(db, email, await hashPassword(password));
    if (!user) throw new ApiError(404, 'not_found', 'email belongs to no account');
    const session = await createSession({db, clock: dependencies.clock}, user);
    await revokeOtherSessions(db, session);
    return session;
  });
}
