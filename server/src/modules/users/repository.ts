import type {Database} from '../../db/database';
import type {User} from './schemas';

export const USER_COLUMNS = `users.id, email, display_name AS "displayName", locale, team_id AS "teamId", role,
  created_at AS "createdAt"`;

export function insertUser(db: Database, user: Omit<User, 'id'>, passwordHash: string): Promise<User> {
  return db.queryRow<User>(
    `INSERT INTO users (email, password_hash, display_name, locale, team_id, role, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${USER_COLUMNS}`,
    [user.email, passwordHash, user.displayName, user.locale, user.teamId, user.role, user.createdAt],
  );
}

export function findUserWithPasswordHash(
  db: Database,
  email: string,
): Promise<(User & {passwordHash: string}) | null> {
  return db.queryOptionalRow(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
    [email],
  );
}
