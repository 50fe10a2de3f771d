import type {Order} from '@domain/order';
import type {Database} from '../../db/database';

export interface OrderRow {
  order: Order;
  isDeleted: boolean;
}

/** Includes deleted orders. */
export async function listOrderRows(
  db: Database,
  teamId: string,
  orderIds: readonly string[],
): Promise<OrderRow[]> {
  if (orderIds.length === 0) return [];
  return db.queryRows<OrderRow>(
    'SELECT record AS "order", is_deleted AS "isDeleted" FROM orders WHERE team_id = $1 AND id = ANY($2)',
    [teamId, orderIds],
  );
}

export async function listOrders(
  db: Database,
  teamId: string,
  orderIds: readonly string[],
): Promise<Order[]> {
  const rows = await listOrderRows(db, teamId, orderIds);
  return rows.filter(row => !row.isDeleted).map(row => row.order);
}

export async function upsertOrders(db: Database, teamId: string, rows: readonly OrderRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(
    `INSERT INTO orders (team_id, id, record, is_deleted)
     SELECT $1, ("order" ->> 'id')::uuid, "order", "isDeleted"
     FROM jsonb_to_recordset($2) AS given ("order" jsonb, "isDeleted" boolean)
     ON CONFLICT (team_id, id) DO UPDATE SET record = excluded.record, is_deleted = excluded.is_deleted`,
    [teamId, JSON.stringify(rows)],
  );
}
