import {getRouteOrderIds, isRouteLive, type RouteRecord} from '@domain/route';
import type {MutationOfType} from '@domain/sync/mutation';
import type {Database} from '../../db/database';

async function queryRoutes(db: Database, sql: string, parameters: unknown[]): Promise<RouteRecord[]> {
  return (await db.queryRows<{record: RouteRecord}>(sql, parameters)).map(row => row.record);
}

export async function listRoutes(
  db: Database,
  teamId: string,
  routeIds: readonly string[],
): Promise<RouteRecord[]> {
  if (routeIds.length === 0) return [];
  return queryRoutes(db, 'SELECT record FROM routes WHERE team_id = $1 AND id = ANY($2)', [teamId, routeIds]);
}

export function listLiveRoutes(
  db: Database,
  teamId: string,
  filter: Partial<Pick<RouteRecord, 'vehicleId' | 'driverId'>>,
): Promise<RouteRecord[]> {
  return queryRoutes(db, 'SELECT record FROM routes WHERE team_id = $1 AND is_live AND record @> $2', [
    teamId,
    filter,
  ]);
}

/** Returns the creator, the driver and the orders of each route that holds one of `orderIds`. */
export async function listOrderRoutes(
  db: Database,
  teamId: string,
  orderIds: readonly string[],
): Promise<(Pick<RouteRecord, 'createdBy' | 'driverId'> & {orderIds: string[]})[]> {
  if (orderIds.length === 0) return [];
  return db.queryRows(
    `SELECT record ->> 'createdBy' AS "createdBy", record ->> 'driverId' AS "driverId", order_ids AS "orderIds"
     FROM routes WHERE team_id = $1 AND order_ids && $2`,
    [teamId, orderIds],
  );
}

export async function upsertRoute(db: Database, teamId: string, route: RouteRecord): Promise<void> {
  await db.execute(
    `INSERT INTO routes (team_id, id, record, is_live, order_ids) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (team_id, id) DO UPDATE SET record = $3, is_live = $4, order_ids = $5`,
    [teamId, route.id, route, isRouteLive(route), getRouteOrderIds(route)],
  );
}

export async function insertStopEvent(
  db: Database,
  teamId: string,
  userId: string,
  {id, routeId, stopId, event, createdAt}: MutationOfType<'recordStopEvent'>,
): Promise<void> {
  await db.execute(
    `INSERT INTO stop_events (team_id, id, route_id, stop_id, event, occurred_at, user_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [teamId, id, routeId, stopId, event, createdAt, userId],
  );
}
