import type {RouteRecord} from '@domain/route';
import type {Database} from '../../db/database';

interface ArchiveSearch {
  /** Letters and digits only, so they are no LIKE patterns. */
  words: string[];
  /** Null searches the routes of the whole team. */
  viewerId: string | null;
  limit: number;
}

const ARCHIVABLE_ROUTES = `sync_changes JOIN routes USING (team_id)
  WHERE entity_type = 'routes' AND entity_id = routes.id AND changed_at <= $1 AND NOT is_archived AND NOT is_live`;

export async function listTeamIdsToArchive(db: Database, maxChangedAt: Date): Promise<string[]> {
  const rows = await db.queryRows<{teamId: string}>(
    `SELECT DISTINCT team_id AS "teamId" FROM ${ARCHIVABLE_ROUTES}`,
    [maxChangedAt],
  );
  return rows.map(row => row.teamId);
}

export async function listArchivableRoutes(
  db: Database,
  teamId: string,
  maxChangedAt: Date,
  limit: number,
): Promise<RouteRecord[]> {
  const rows = await db.queryRows<{record: RouteRecord}>(
    `SELECT record FROM ${ARCHIVABLE_ROUTES} AND team_id = $2 LIMIT $3`,
    [maxChangedAt, teamId, limit],
  );
  return rows.map(row => row.record);
}

export async function insertArchivedRoute(
  db: Database,
  teamId: string,
  routeId: string,
  searchTexts: string[],
): Promise<void> {
  await db.execute(
    `INSERT INTO archived_routes (team_id, route_id, search_texts) VALUES ($1, $2, $3)
     ON CONFLICT (team_id, route_id) DO UPDATE SET search_texts = $3`,
    [teamId, routeId, searchTexts],
  );
}

/** Returns those of `routeIds` that were archived. */
export async function deleteArchivedRoutes(
  db: Database,
  teamId: string,
  routeIds: string[],
): Promise<string[]> {
  if (routeIds.length === 0) return [];
  const rows = await db.queryRows<{id: string}>(
    'DELETE FROM archived_routes WHERE team_id = $1 AND route_id = ANY($2) RETURNING route_id AS id',
    [teamId, routeIds],
  );
  return rows.map(row => row.id);
}

export async function searchArchivedRouteIds(
  db: Database,
  teamId: string,
  {words, viewerId, limit}: ArchiveSearch,
): Promise<string[]> {
  const rows = await db.queryRows<{id: string}>(
    `SELECT id FROM archived_routes JOIN routes USING (team_id)
     WHERE team_id = $1 AND route_id = id
       AND ($2::text IS NULL OR $2 IN (record ->> 'createdBy', record ->> 'driverId'))
       AND EXISTS (SELECT FROM unnest(search_texts) AS search_text WHERE search_text LIKE ALL($3))
     ORDER BY record ->> 'startAt' DESC LIMIT $4`,
    [teamId, viewerId, words.map(word => `%${word}%`), limit],
  );
  return rows.map(row => row.id);
}
