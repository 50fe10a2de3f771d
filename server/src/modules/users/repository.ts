import type {Locale} from '@domain/locale';
import type {Database} from '../../db/database';
import type {User} from './schemas';

export const USER_COLUMNS = `users.id, email, display_name AS "displayName", locale, team_id AS "teamId", role,
  created_at AS "createdAt"`;

export type UserWithPasswordHash = User & {passwordHash: string};

export function insertUser(db: Database, user: Omit<User, 'id'>, passwordHash: string): Promise<User> {
  return db.queryRow<User>(
    `INSERT INTO users (email, password_hash, display_name, locale, team_id, role, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${USER_COLUMNS}`,
    [user.email, passwordHash, user.displayName, user.locale, user.teamId, user.role, user.createdAt],
  );
}

export function findUserWithPasswordHash(db: Database, email: string): Promise<UserWithPasswordHash | null> {
  return db.queryOptionalRow(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
    [email],
  );
}

/** Blocks a change of the password until the transaction ends. Returns false if `passwordHash` is not current. */
export async function lockPasswordHash(db: Database, userId: string, passwordHash: string): Promise<boolean> {
  const sql = 'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE';
  return (await db.execute(sql, [userId, passwordHash])) > 0;
}

/** Returns null if no user has `email`. */
export function updatePasswordHash(db: Database, email: string, passwordHash: string): Promise<User | null> {
  return db.queryOptionalRow<User>(
    `UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING ${USER_COLUMNS}`,
    [email, passwordHash],
  );
}

export async function updateDisplayName(db: Database, userId: string, displayName: string): Promise<void> {
  await db.execute('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

export async function updateLocale(db: Database, userId: string, locale: Locale): Promise<void> {
  await db.execute('UPDATE users SET locale = $2 WHERE id = $1', [userId, locale]);
}

/** Returns false if the user has a team. */
export async function deleteUserWithoutTeam(db: Database, userId: string): Promise<boolean> {
  const rowCount = await db.execute(
    `WITH deleted AS (DELETE FROM users WHERE id = $1 AND team_id IS NULL RETURNING id)
     INSERT INTO deleted_users SELECT id FROM deleted`,
    [userId],
  );
  return rowCount > 0;
}

export async function isUserDeleted(db: Database, userId: string): Promise<boolean> {
  return (await db.execute('SELECT FROM deleted_users WHERE id = $1', [userId])) > 0;
}
