import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Logger} from '../logger';
import {OperatorError} from '../operatorError';
import {SERVER_DIRECTORY} from '../paths';
import {createDatabasePool, type DatabasePool} from './database';

function createConnectionError(databaseUrl: string, reason: string): OperatorError {
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Set DATABASE_URL in server/.env. ` +
      'Homebrew: postgres://<your login>@localhost:5432/gabarit. ' +
      'Debian: run "sudo -u postgres createuser --createdb --pwprompt gabarit", ' +
      'then use postgres://gabarit:<password>@localhost:5432/gabarit.',
  );
}

/** Returns a pool whose connection is verified. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<DatabasePool> {
  const db = createDatabasePool(databaseUrl, logger);
  try {
    await db.execute('SELECT 1');
    return db;
  } catch (error) {
    await db.close();
    throw createConnectionError(databaseUrl, (error as Error).message);
  }
}

/** Connects and applies pending migrations. Concurrent processes wait for each other. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<DatabasePool> {
  const db = await connectDatabase(databaseUrl, logger);
  const logMigration = (message: string) => logger.debug(message);
  await runner({
    databaseUrl,
    dir: path.join(SERVER_DIRECTORY, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    logger: {info: logMigration, warn: logMigration, error: logMigration},
  });
  return db;
}
