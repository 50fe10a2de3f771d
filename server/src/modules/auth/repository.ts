import type {Instant} from '@domain/time';
import type {Database} from '../../db/database';
import {USER_COLUMNS} from '../users/repository';
import type {User} from '../users/schemas';

export async function insertSession(
  db: Database,
  tokenHash: Buffer,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  await db.execute('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    expiresAt,
  ]);
}

export function findSessionUser(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<(User & {expiresAt: Instant}) | null> {
  return db.queryOptionalRow(
    `SELECT ${USER_COLUMNS}, expires_at AS "expiresAt"
     FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}

export async function updateSessionExpiry(db: Database, tokenHash: Buffer, expiresAt: Date): Promise<void> {
  await db.execute('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [tokenHash, expiresAt]);
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.execute('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteSessionsExpiredBefore(db: Database, now: Date): Promise<void> {
  await db.execute('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

export async function deleteOtherSessions(
  db: Database,
  userId: string,
  keptTokenHash: Buffer,
): Promise<void> {
  await db.execute('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [userId, keptTokenHash]);
}

interface EmailCodeHashes {
  emailHash: Buffer;
  codeHash: Buffer;
}

export async function insertEmailCode(
  db: Database,
  {emailHash, codeHash}: EmailCodeHashes,
  expiresAt: Date,
): Promise<void> {
  await db.execute('INSERT INTO email_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)', [
    emailHash,
    codeHash,
    expiresAt,
  ]);
}

export async function hasEmailCode(
  db: Database,
  {emailHash, codeHash}: EmailCodeHashes,
  now: Date,
): Promise<boolean> {
  const rowCount = await db.execute(
    'SELECT FROM email_codes WHERE email_hash = $1 AND code_hash = $2 AND expires_at > $3',
    [emailHash, codeHash, now],
  );
  return rowCount > 0;
}

/** Returns the number of deleted codes. */
export function deleteEmailCodes(db: Database, emailHash: Buffer): Promise<number> {
  return db.execute('DELETE FROM email_codes WHERE email_hash = $1', [emailHash]);
}

export async function deleteEmailCodesExpiredBefore(db: Database, now: Date): Promise<void> {
  await db.execute('DELETE FROM email_codes WHERE expires_at <= $1', [now]);
}
