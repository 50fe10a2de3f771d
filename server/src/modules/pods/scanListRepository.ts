import type {ScanList} from '@domain/checklist';
import type {Database} from '../../db/database';

const SCAN_LIST_COLUMNS = 'id, route_id AS "routeId", stop_id AS "stopId", scans';

export async function listScanLists(db: Database, teamId: string, ids: string[]): Promise<ScanList[]> {
  if (ids.length === 0) return [];
  return db.queryRows<ScanList>(
    `SELECT ${SCAN_LIST_COLUMNS} FROM scan_lists WHERE team_id = $1 AND id = ANY($2)`,
    [teamId, ids],
  );
}

/** Without `stopId`, returns the lists of all stops of the route. */
export function listRouteScanLists(
  db: Database,
  teamId: string,
  {routeId, stopId}: {routeId: string; stopId?: string},
): Promise<ScanList[]> {
  return db.queryRows<ScanList>(
    `SELECT ${SCAN_LIST_COLUMNS} FROM scan_lists
     WHERE team_id = $1 AND route_id = $2 AND ($3::uuid IS NULL OR stop_id = $3)`,
    [teamId, routeId, stopId],
  );
}

export async function upsertScanList(
  db: Database,
  teamId: string,
  {id, routeId, stopId, scans}: ScanList,
): Promise<void> {
  await db.execute(
    `INSERT INTO scan_lists (team_id, id, route_id, stop_id, scans) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (team_id, id) DO UPDATE SET scans = excluded.scans`,
    [teamId, id, routeId, stopId, JSON.stringify(scans)],
  );
}
