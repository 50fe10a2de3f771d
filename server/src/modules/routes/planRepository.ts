import type {RoutePlan, RouteRecord} from '@domain/route';
import type {SyncEntities} from '@domain/sync/protocol';
import type {Database} from '../../db/database';

export interface RouteKey {
  teamId: string;
  routeId: string;
}

export interface PlanRequest {
  route: RouteRecord;
  inputHash: Buffer;
}

export async function listPlans(
  db: Database,
  teamId: string,
  routeIds: readonly string[],
): Promise<SyncEntities['plans'][]> {
  if (routeIds.length === 0) return [];
  const rows = await db.queryRows<{id: string; plan: RoutePlan}>(
    'SELECT route_id AS id, plan FROM route_plans WHERE team_id = $1 AND route_id = ANY($2)',
    [teamId, routeIds],
  );
  return rows.map(({id, plan}) => ({...plan, id}));
}

export async function upsertPlan(
  db: Database,
  teamId: string,
  routeId: string,
  plan: RoutePlan,
  compactAt: Date | null,
): Promise<void> {
  await db.execute(
    `INSERT INTO route_plans (team_id, route_id, plan, compact_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (team_id, route_id) DO UPDATE SET plan = $3, compact_at = $4`,
    [teamId, routeId, plan, compactAt],
  );
}

export async function deletePlan(db: Database, teamId: string, routeId: string): Promise<void> {
  await db.execute('DELETE FROM route_plans WHERE team_id = $1 AND route_id = $2', [teamId, routeId]);
}

/** Returns whether `inputHash` is new. A null hash withdraws an open request. */
export async function updatePlanInputHash(
  db: Database,
  teamId: string,
  routeId: string,
  inputHash: Buffer | null,
  dueAt: Date,
): Promise<boolean> {
  const rowCount = await db.execute(
    `UPDATE routes SET plan_input_hash = $3, plan_due_at = $4
     WHERE team_id = $1 AND id = $2 AND plan_input_hash IS DISTINCT FROM $3`,
    [teamId, routeId, inputHash, inputHash && dueAt],
  );
  return rowCount > 0;
}

/** Returns null if the route's plan is up to date. */
export function findPlanRequest(db: Database, teamId: string, routeId: string): Promise<PlanRequest | null> {
  return db.queryOptionalRow<PlanRequest>(
    `SELECT record AS route, plan_input_hash AS "inputHash" FROM routes
     WHERE team_id = $1 AND id = $2 AND plan_due_at IS NOT NULL`,
    [teamId, routeId],
  );
}

export async function updatePlanDueAt(
  db: Database,
  teamId: string,
  routeId: string,
  dueAt: Date | null,
): Promise<void> {
  await db.execute('UPDATE routes SET plan_due_at = $3 WHERE team_id = $1 AND id = $2', [
    teamId,
    routeId,
    dueAt,
  ]);
}

/** Across all teams, longest waiting first. */
export function listDuePlanRequests(db: Database, now: Date, limit: number): Promise<RouteKey[]> {
  return db.queryRows(
    'SELECT team_id AS "teamId", id AS "routeId" FROM routes WHERE plan_due_at <= $1 ORDER BY plan_due_at LIMIT $2',
    [now, limit],
  );
}

/** Across all teams. */
export function listCompactablePlans(db: Database, now: Date, limit: number): Promise<RouteKey[]> {
  return db.queryRows(
    `SELECT routes.team_id AS "teamId", route_id AS "routeId"
     FROM route_plans JOIN routes ON routes.team_id = route_plans.team_id AND routes.id = route_id
     WHERE compact_at <= $1 AND NOT is_live LIMIT $2`,
    [now, limit],
  );
}
