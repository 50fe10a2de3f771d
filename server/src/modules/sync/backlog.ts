// A backlog is the work that a phone captured before its team's trial ended, and uploads afterwards. The phone dates
// that work itself, so the server bounds it by what it has observed.
import type {Database} from '../../db/database';
import type {Member} from '../../http/authentication';

/** Per member. Covers weeks without a connection, and stops a client that never polls or that varies its deviceId. */
export const MAX_BACKLOG_MUTATION_COUNT = 5000;

const KEY_COLUMNS = 'user_id, team_id, trial_ended_at, device_id';

function getKey({user, team}: Member, deviceId: string): string[] {
  return [user.id, team.id, team.trialEndsAt, deviceId];
}

/** Call it when the queue of the phone is known to be empty. */
export async function markBacklogUploaded(db: Database, member: Member, deviceId: string): Promise<void> {
  await db.execute(
    `INSERT INTO sync_backlogs AS stored (${KEY_COLUMNS}, is_uploaded) VALUES ($1, $2, $3, $4, true)
     ON CONFLICT (${KEY_COLUMNS}) DO UPDATE SET is_uploaded = true WHERE NOT stored.is_uploaded`,
    getKey(member, deviceId),
  );
}

export async function addToBacklog(
  db: Database,
  member: Member,
  deviceId: string,
  mutationCount: number,
): Promise<void> {
  await db.execute(
    `INSERT INTO sync_backlogs AS stored (${KEY_COLUMNS}, mutation_count) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (${KEY_COLUMNS}) DO UPDATE SET mutation_count = stored.mutation_count + $5`,
    [...getKey(member, deviceId), mutationCount],
  );
}

export async function isBacklogClosed(db: Database, member: Member, deviceId: string): Promise<boolean> {
  const {isClosed} = await db.queryRow<{isClosed: boolean}>(
    `SELECT (bool_or(is_uploaded AND device_id = $4) OR sum(mutation_count) >= $5) IS TRUE AS "isClosed"
     FROM sync_backlogs WHERE user_id = $1 AND team_id = $2 AND trial_ended_at = $3`,
    [...getKey(member, deviceId), MAX_BACKLOG_MUTATION_COUNT],
  );
  return isClosed;
}
