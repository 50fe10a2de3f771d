import pg from 'pg';
import type {Database} from '../../../db/database';

export interface TeamTable {
  name: string;
  /** The primary key, in index order. */
  keyColumns: string[];
}

/** Bookkeeping of the sync. `users` is exported as members.json, without credentials. */
const EXCLUDED_TABLES = ['sync_changes', 'mutation_results', 'archived_routes', 'users'];

/**
 * Reads the exported tables from the schema, so that a new one cannot be forgotten: every table with a team_id
 * column, except those whose rows are deleted with a user and are therefore personal.
 */
export function listTeamTables(db: Database): Promise<TeamTable[]> {
  return db.queryRows<TeamTable>(
    `SELECT relname AS name,
       ARRAY(SELECT attname::text FROM pg_attribute WHERE attrelid = pg_class.oid AND attnum = ANY(primary_key.conkey)
         ORDER BY array_position(primary_key.conkey, attnum)) AS "keyColumns"
     FROM pg_class LEFT JOIN pg_constraint AS primary_key ON conrelid = pg_class.oid AND contype = 'p'
     WHERE relkind = 'r' AND pg_table_is_visible(pg_class.oid) AND relname <> ALL($1)
       AND EXISTS (SELECT FROM pg_attribute WHERE attrelid = pg_class.oid AND attname = 'team_id')
       AND NOT EXISTS (SELECT FROM pg_constraint
         WHERE conrelid = pg_class.oid AND confrelid = 'users'::regclass AND confdeltype = 'c')
     ORDER BY relname`,
    [EXCLUDED_TABLES],
  );
}

interface TableQuery {
  /** An SQL expression over the row, whose alias is `stored`. */
  valueSql: string;
  pageRowCount: number;
}

/** Pages by primary key, so that a slow download holds neither a whole table in memory nor a connection. */
export async function* readTeamRows<Value>(
  db: Database,
  teamId: string,
  table: TeamTable,
  {valueSql, pageRowCount}: TableQuery,
): AsyncGenerator<{key: string[]; value: Value}> {
  const keyColumns = table.keyColumns.map(pg.escapeIdentifier);
  const keySql = keyColumns.join(', ');
  const afterKeySql = `(${keySql}) > (${keyColumns.map((_column, index) => `$${index + 3}`).join(', ')})`;

  let previousKey: string[] | undefined = [];
  while (previousKey) {
    const rows: {key: string[]; value: Value}[] = await db.queryRows(
      `SELECT ARRAY[${keySql}]::text[] AS key, ${valueSql} AS value FROM ${pg.escapeIdentifier(table.name)} AS stored
       WHERE team_id = $1 AND ${previousKey.length > 0 ? afterKeySql : 'true'} ORDER BY ${keySql} LIMIT $2`,
      [teamId, pageRowCount, ...previousKey],
    );
    yield* rows;
    previousKey = rows.at(-1)?.key;
  }
}
