import {DAY_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {runTeamTransaction, type TeamTransaction} from './changeLog';

/** A phone that has been offline for longer may have to replace its cache. */
export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

const IS_TOMBSTONE = `(is_archived OR entity_type = 'orders' AND EXISTS (
  SELECT FROM orders WHERE orders.team_id = sync_changes.team_id AND orders.id = entity_id AND is_deleted))`;

async function deleteTombstones({db, teamId}: TeamTransaction, maxChangedAt: Date): Promise<void> {
  await db.execute(
    `WITH pruned AS (
       DELETE FROM sync_changes WHERE team_id = $1 AND changed_at <= $2 AND ${IS_TOMBSTONE} RETURNING version)
     UPDATE teams SET sync_pruned_version = greatest(sync_pruned_version, (SELECT max(version) FROM pruned))
     WHERE id = $1`,
    [teamId, maxChangedAt],
  );
}

/** Deletes the log rows of archived entities and deleted orders. */
export async function pruneTombstones(dependencies: Dependencies): Promise<void> {
  const {db, clock} = dependencies;
  const maxChangedAt = new Date(clock.getNow().getTime() - TOMBSTONE_RETENTION_MS);
  const teams = await db.queryRows<{id: string}>(
    `SELECT DISTINCT team_id AS id FROM sync_changes WHERE changed_at <= $1 AND ${IS_TOMBSTONE}`,
    [maxChangedAt],
  );
  for (const team of teams)
    await runTeamTransaction(dependencies, team.id, transaction =>
      deleteTombstones(transaction, maxChangedAt),
    );
}
