import type {Role} from '@domain/account';
import {DAY_MS, type Instant} from '@domain/time';
import type {Database} from '../../db/database';
import type {TeamMember} from './schemas';

// A phone dates its own proof, so a former member's right to upload it must end.
const PROOF_UPLOAD_PERIOD_MS = 30 * DAY_MS;

export function listTeamMembers(db: Database, teamId: string): Promise<TeamMember[]> {
  return db.queryRows<TeamMember>(
    `SELECT id, email, display_name AS "displayName", role FROM users
     WHERE team_id = $1 ORDER BY lower(display_name), id`,
    [teamId],
  );
}

export async function isTeamMember(db: Database, teamId: string, userId: string): Promise<boolean> {
  return (await db.execute('SELECT FROM users WHERE team_id = $1 AND id = $2', [teamId, userId])) > 0;
}

/** Returns false if the user already has a team. */
export async function insertMembership(
  db: Database,
  teamId: string,
  userId: string,
  role: Role,
): Promise<boolean> {
  const sql = 'UPDATE users SET team_id = $1, role = $3 WHERE id = $2 AND team_id IS NULL';
  return (await db.execute(sql, [teamId, userId, role])) > 0;
}

export async function updateMemberRole(
  db: Database,
  teamId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await db.execute('UPDATE users SET role = $3 WHERE team_id = $1 AND id = $2', [teamId, userId, role]);
}

/** Turns a member into a former member. */
export async function deleteMembership(
  db: Database,
  teamId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.execute(
    `WITH former_member AS (
       INSERT INTO former_members (team_id, user_id, role, removed_at)
       SELECT team_id, id, role, $3 FROM users WHERE team_id = $1 AND id = $2
       ON CONFLICT (team_id, user_id) DO UPDATE SET role = excluded.role, removed_at = excluded.removed_at)
     UPDATE users SET team_id = NULL, role = 'driver' WHERE team_id = $1 AND id = $2`,
    [teamId, userId, now],
  );
}

/** Returns null after `PROOF_UPLOAD_PERIOD_MS`. */
export function findFormerMembership(
  db: Database,
  teamId: string,
  userId: string,
  now: Date,
): Promise<{role: Role; removedAt: Instant} | null> {
  return db.queryOptionalRow(
    `SELECT role, removed_at AS "removedAt" FROM former_members
     WHERE team_id = $1 AND user_id = $2 AND removed_at > $3`,
    [teamId, userId, new Date(now.getTime() - PROOF_UPLOAD_PERIOD_MS)],
  );
}
