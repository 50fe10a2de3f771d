import {beforeEach, describe, expect, it} from 'vitest';
import {connectDatabase} from '../src/db/connect';
import {startHttpServer} from '../src/server';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();

describe('connectDatabase', () => {
  it('reports an unreachable server in one line that names DATABASE_URL and omits the password', async () => {
    const stoppedServer = await startHttpServer(() => undefined, '127.0.0.1', 0);
    await stoppedServer.stop();
    const databaseUrl = `postgres://user:secret@${new URL(stoppedServer.url).host}/gabarit`;

    const {message} = await connectDatabase(databaseUrl, server.dependencies.logger).catch(error => error);

    expect(message).toContain('DATABASE_URL');
    expect(message).not.toMatch(/secret|\n/);
  });
});

describe('runTransaction', () => {
  const listValues = () => server.dependencies.db.queryRows('SELECT value FROM numbers');

  async function insertAndThrow(transaction) {
    await transaction.execute('INSERT INTO numbers VALUES (1)');
    throw new Error('rollback requested');
  }

  beforeEach(async () => {
    await server.dependencies.db.execute(
      'DROP TABLE IF EXISTS numbers; CREATE TABLE numbers (value integer)',
    );
  });

  it('rolls back when the callback rejects', async () => {
    await expect(server.dependencies.db.runTransaction(insertAndThrow)).rejects.toThrow('rollback requested');

    expect(await listValues()).toEqual([]);
  });

  it('rolls back only the nested transaction that rejects', async () => {
    await server.dependencies.db.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO numbers VALUES (2)');
      await expect(transaction.runTransaction(insertAndThrow)).rejects.toThrow('rollback requested');
    });

    expect(await listValues()).toEqual([{value: 2}]);
  });
});
