import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {connectDatabase} from '../src/db/connect';
import type {Database} from '../src/db/database';
import {createLogger} from '../src/logger';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runOnMaintenanceDatabase(
  databaseUrl: string,
  run: (db: Database) => Promise<unknown>,
): Promise<void> {
  const db = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), createLogger('silent'));
  try {
    await run(db);
  } finally {
    await db.close();
  }
}

/** Returns the URL of a database with a unique name on the same PostgreSQL server. */
export function generateTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `gabarit_test_${randomBytes(6).toString('hex')}`);
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnMaintenanceDatabase(databaseUrl, async db => {
    const existingRow = await db.queryOptionalRow('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (!existingRow)
      await db.execute(`CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);
  });
}

/** Fails while `templateUrl` has a connection. */
export function copyDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, db =>
    db.execute(
      `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} TEMPLATE ${getDatabaseIdentifier(templateUrl)}`,
    ),
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, db =>
    db.execute(`DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`),
  );
}
