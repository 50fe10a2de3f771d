import type {RouteRecord} from '@domain/route';
import {getRouteViewerIds} from '@domain/sync/permissions';
import type {EntityType} from '@domain/sync/protocol';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import {runInTeamQueue} from './teamQueue';

/** A transaction that holds the team's lock. Every write of a synchronised entity happens in one. */
export interface TeamTransaction {
  db: Database;
  teamId: string;
  now: Date;
}

export interface Change {
  entityType: EntityType;
  entityId: string;
  /** The users who see the entity even as drivers. */
  viewerIds: string[];
}

export interface LoggedChange extends Omit<Change, 'viewerIds'> {
  version: number;
  isVisible: boolean;
  /** The compressed size of a plan, and 0 for other entities. */
  planByteCount: number;
}

export interface LogPosition {
  epoch: string;
  version: number;
  /** The highest version that has been deleted from the log. */
  prunedVersion: number;
}

function createTeamDeletedError(teamId: string): ApiError {
  return new ApiError(403, 'team_required', `teamId ${teamId} has been deleted`);
}

export function runTeamTransaction<Result>(
  {db: pool, clock}: Pick<Dependencies, 'db' | 'clock'>,
  teamId: string,
  run: (transaction: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  return runInTeamQueue(teamId, () =>
    pool.runTransaction(async db => {
      // Unlike FOR UPDATE, this mode does not block inserts that reference the team.
      const rowCount = await db.execute('SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE', [teamId]);
      if (rowCount === 0) throw createTeamDeletedError(teamId);
      return run({db, teamId, now: clock.getNow()});
    }),
  );
}

export function createRouteChange(entityType: 'routes' | 'plans', route: RouteRecord): Change {
  return {entityType, entityId: route.id, viewerIds: getRouteViewerIds(route)};
}

/** Gives each entity the next version. Call it when an entity is written or deleted, or its viewers change. */
export async function recordChanges(
  {db, teamId, now}: TeamTransaction,
  changes: readonly Change[],
  {isArchived = false} = {},
): Promise<void> {
  if (changes.length === 0) return;
  await db.execute(
    `WITH team AS (UPDATE teams SET sync_version = sync_version + $3 WHERE id = $1 RETURNING sync_version)
     INSERT INTO sync_changes AS stored
       (team_id, entity_type, entity_id, version, viewer_ids, recipient_ids, changed_at, is_archived)
     SELECT $1, "entityType", "entityId", sync_version - $3 + ordinality, "viewerIds", "viewerIds", $4, $5
     FROM team, ROWS FROM (jsonb_to_recordset($2) AS ("entityType" text, "entityId" uuid, "viewerIds" uuid[]))
       WITH ORDINALITY
     ON CONFLICT (team_id, entity_type, entity_id) DO UPDATE SET
       version = excluded.version,
       changed_at = $4,
       is_archived = $5,
       viewer_ids = excluded.viewer_ids,
       recipient_ids = ARRAY(SELECT DISTINCT unnest(stored.recipient_ids || excluded.viewer_ids))`,
    [teamId, JSON.stringify(changes), changes.length, now, isArchived],
  );
}

export async function getViewerIds(
  db: Database,
  teamId: string,
  entityType: EntityType,
  entityId: string,
): Promise<string[]> {
  const change = await db.queryOptionalRow<Pick<Change, 'viewerIds'>>(
    'SELECT viewer_ids AS "viewerIds" FROM sync_changes WHERE team_id = $1 AND entity_type = $2 AND entity_id = $3',
    [teamId, entityType, entityId],
  );
  return change?.viewerIds ?? [];
}

export async function getLogPosition(db: Database, teamId: string): Promise<LogPosition> {
  const position = await db.queryOptionalRow<LogPosition>(
    `SELECT sync_epoch AS epoch, sync_version AS version, sync_pruned_version AS "prunedVersion"
     FROM teams WHERE id = $1`,
    [teamId],
  );
  if (!position) throw createTeamDeletedError(teamId);
  return position;
}

/** `viewerId` null lists the changes of the whole team. */
export function listChanges(
  db: Database,
  teamId: string,
  {viewerId, afterVersion, limit}: {viewerId: string | null; afterVersion: number; limit: number},
): Promise<LoggedChange[]> {
  return db.queryRows<LoggedChange>(
    `SELECT entity_type AS "entityType", entity_id AS "entityId", version,
       NOT is_archived AND ($2::uuid IS NULL OR $2 = ANY(viewer_ids)) AS "isVisible",
       COALESCE((SELECT pg_column_size(plan) FROM route_plans
         WHERE entity_type = 'plans' AND route_plans.team_id = $1 AND route_id = entity_id), 0) AS "planByteCount"
     FROM sync_changes
     WHERE team_id = $1 AND version > $3 AND ($2::uuid IS NULL OR $2 = ANY(recipient_ids))
     ORDER BY version LIMIT $4`,
    [teamId, viewerId, afterVersion, limit],
  );
}
