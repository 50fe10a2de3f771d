import fs from 'node:fs';
import path from 'node:path';
import {runner} from 'node-pg-migrate';
import {expect, it} from 'vitest';
import {buildMutation, buildStopEvent} from '../../test/factories/mutation';
import {SERVER_DIRECTORY} from '../src/paths';
import {createTeamWithPod} from './pods/podSupport';
import {createTeamWithRoute} from './support/syncTeam';
import {setUpTestServer} from './support/testServer';

const MIGRATION_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
/** These create the tables that hold users' data. */
const INITIAL_MIGRATION_COUNT = 16;

const server = setUpTestServer();

/** Reduces the stored rows to the initial schema, and applies all later migrations to them. */
async function repeatLaterMigrations() {
  const options = {
    databaseUrl: server.dependencies.config.DATABASE_URL,
    dir: MIGRATION_DIRECTORY,
    migrationsTable: 'migrations',
    count: fs.readdirSync(MIGRATION_DIRECTORY).length - INITIAL_MIGRATION_COUNT,
    log: () => undefined,
  };
  await runner({...options, direction: 'down'});
  await runner({...options, direction: 'up'});
}

it('keeps orders, routes, plans and PODs through the migrations', async () => {
  const {driver} = await createTeamWithPod(server);
  const {changes} = await driver.postSync();

  await repeatLaterMigrations();

  expect((await driver.postSync()).changes).toEqual(changes);
});

it('does not apply a mutation from before the migrations again', async () => {
  const {driver, route, order} = await createTeamWithRoute(server);
  const mutation = buildMutation(buildStopEvent(route, order.pickup));
  const {cursor} = await driver.applyMutations(mutation);

  await repeatLaterMigrations();

  expect(await driver.synchronize(mutation)).toMatchObject({cursor, results: [{error: null}]});
});

it('replaces the cache of a phone whose cursor has no prunedVersion', async () => {
  const {driver, route} = await createTeamWithRoute(server);
  const cursor = (await driver.postSync()).cursor.replace(':0:', ':');

  expect(await driver.postSync({cursor})).toMatchObject({
    isReset: true,
    changes: {routes: {updated: [{id: route.id}]}},
  });
});
