import type {Database} from '../../db/database';
import type {TeamMember} from './schemas';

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
