import {randomBytes} from 'node:crypto';
import {DAY_MS} from '@domain/time';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {hashText} from '../../hash';
import {findTeam} from '../teams/service';
import type {User} from '../users/schemas';
import {
  deleteOtherSessions,
  deleteSession,
  deleteSessionsExpiredBefore,
  findSessionUser,
  insertSession,
  updateSessionExpiry,
} from './repository';
import type {NewSession, Session} from './schemas';

type SessionDependencies = Pick<Dependencies, 'db' | 'clock'>;

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Limits the extension of a session to one write per day.
const EXTENSION_INTERVAL_MS = DAY_MS;

function getExpiryDate(now: Date): Date {
  return new Date(now.getTime() + IDLE_TIMEOUT_MS);
}

/** Stores only the token's hash, so that a copy of the database grants no access. */
export async function createSession({db, clock}: SessionDependencies, user: User): Promise<NewSession> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(db, hashText(token), user.id, getExpiryDate(clock.getNow()));
  return {token, user, team: await findTeam({db, clock}, user.teamId)};
}

/** Returns the session of a valid `token`, and extends its expiry. */
export async function findSession({db, clock}: SessionDependencies, token: string): Promise<Session | null> {
  const now = clock.getNow();
  const tokenHash = hashText(token);
  const row = await findSessionUser(db, tokenHash, now);
  if (!row) return null;

  const {expiresAt, ...user} = row;
  const extendedExpiryDate = getExpiryDate(now);
  if (extendedExpiryDate.getTime() - Date.parse(expiresAt) > EXTENSION_INTERVAL_MS) {
    await updateSessionExpiry(db, tokenHash, extendedExpiryDate);
  }
  return {user, team: await findTeam({db, clock}, user.teamId)};
}

export function revokeSession({db}: SessionDependencies, token: string): Promise<void> {
  return deleteSession(db, hashText(token));
}

export function revokeOtherSessions(db: Database, {user, token}: NewSession): Promise<void> {
  return deleteOtherSessions(db, user.id, hashText(token));
}

export function deleteExpiredSessions({db, clock}: SessionDependencies): Promise<void> {
  return deleteSessionsExpiredBefore(db, clock.getNow());
}
