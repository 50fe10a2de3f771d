import pg from 'pg';
import type {Logger} from '../logger';
import {rethrowDatabaseError} from './unavailableError';

type Parameters = readonly unknown[];

/** Query methods whose names state the expected row count. */
export interface Database {
  queryRows<Row>(sql: string, parameters?: Parameters): Promise<Row[]>;
  queryOptionalRow<Row>(sql: string, parameters?: Parameters): Promise<Row | null>;
  queryRow<Row>(sql: string, parameters?: Parameters): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(sql: string, parameters?: Parameters): Promise<number>;
  /** Commits if `run` resolves and rolls back if it rejects. Inside a transaction, uses a savepoint. */
  runTransaction<Result>(run: (transaction: Database) => Promise<Result>): Promise<Result>;
}

export interface DatabasePool extends Database {
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const TRANSACTION_SQL = {begin: 'BEGIN', commit: 'COMMIT', rollback: 'ROLLBACK'};
const SAVEPOINT_SQL = {
  begin: 'SAVEPOINT nested',
  commit: 'RELEASE nested',
  rollback: 'ROLLBACK TO nested; RELEASE nested',
};

/** Reads timestamptz as `Instant`, and bigint as number: counters and OSM IDs stay below 2^53. */
function createTypeOverrides(): pg.CustomTypesConfig {
  const {INT8, TIMESTAMPTZ} = pg.types.builtins;
  const parseDate = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const overrides = new pg.TypeOverrides();
  overrides.setTypeParser(TIMESTAMPTZ, (text: string) => parseDate(text).toISOString());
  overrides.setTypeParser(INT8, Number);
  return overrides;
}

function runQuery(
  connection: pg.Pool | pg.PoolClient,
  sql: string,
  parameters: Parameters = [],
): Promise<pg.QueryResult> {
  return connection.query(sql, [...parameters]).catch(rethrowDatabaseError);
}

function createQueryMethods(connection: pg.Pool | pg.PoolClient): Omit<Database, 'runTransaction'> {
  async function queryRows<Row>(sql: string, parameters?: Parameters): Promise<Row[]> {
    return (await runQuery(connection, sql, parameters)).rows as Row[];
  }

  async function queryOptionalRow<Row>(sql: string, parameters?: Parameters): Promise<Row | null> {
    const rows = await queryRows<Row>(sql, parameters);
    if (rows.length > 1) throw new Error(`Expected at most 1 row, got ${rows.length} from: ${sql}`);
    return rows[0] ?? null;
  }

  async function queryRow<Row>(sql: string, parameters?: Parameters): Promise<Row> {
    const row = await queryOptionalRow<Row>(sql, parameters);
    if (row === null) throw new Error(`Expected 1 row, got 0 from: ${sql}`);
    return row;
  }

  async function execute(sql: string, parameters?: Parameters): Promise<number> {
    return (await runQuery(connection, sql, parameters)).rowCount ?? 0;
  }

  return {queryRows, queryOptionalRow, queryRow, execute};
}

async function runAtomically<Result>(
  client: pg.PoolClient,
  statements: typeof TRANSACTION_SQL,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  await runQuery(client, statements.begin);
  try {
    const result = await run({
      ...createQueryMethods(client),
      runTransaction: runNested => runAtomically(client, SAVEPOINT_SQL, runNested),
    });
    await runQuery(client, statements.commit);
    return result;
  } catch (error) {
    await runQuery(client, statements.rollback);
    throw error;
  }
}

export function createDatabasePool(databaseUrl: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that has failed without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeOverrides(),
  });
  // Without both listeners, a PostgreSQL restart ends the process. The pool replaces lost connections.
  pool.on('error', error => logger.debug({err: error}, 'Idle PostgreSQL connection removed'));
  pool.on('connect', client =>
    client.on('error', error => logger.warn({err: error}, 'PostgreSQL connection lost')),
  );

  return {
    ...createQueryMethods(pool),
    async runTransaction(run) {
      const client = await pool.connect().catch(rethrowDatabaseError);
      try {
        return await runAtomically(client, TRANSACTION_SQL, run);
      } finally {
        client.release();
      }
    },
    close: () => pool.end(),
  };
}
