import supertest from 'supertest';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {TEST_NOW} from '../../../test/factories/time';
import {createSignedInUser} from '../../dev/createSignedInUser';
import {dropDatabase, generateTemporaryDatabaseUrl} from '../../dev/databaseAdmin';
import {createDevMailer} from '../../dev/devMailer';
import {DEV_DEFAULTS, readDevEnvironment} from '../../dev/environment';
import {createApp} from '../../src/app';
import {parseConfig} from '../../src/config';
import {openDependencies} from '../../src/dependencies';
import {createLogger} from '../../src/logger';
import {hashPassword} from '../../src/modules/auth/passwords';
import {createTeam} from '../../src/modules/teams/service';
import {startHttpServer} from '../../src/server';
import {createTestDatabase} from './testDatabase';

export const TEST_PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(TEST_PASSWORD);

function createTestClock() {
  let nowMs = Date.parse(TEST_NOW);
  return {
    getNow: () => new Date(nowMs),
    setNow: instant => void (nowMs = Date.parse(instant)),
    advanceBy: durationMs => void (nowMs += durationMs),
  };
}

/**
 * Runs the API on its own database for the tests of one file. Tests isolate themselves by creating teams.
 * `settings` are environment variables, and `overrides` replace dependencies. `region` is 'sample' or the
 * path of an extract to import.
 */
export function setUpTestServer({settings = {}, overrides = {}, region} = {}) {
  const databaseUrl = generateTemporaryDatabaseUrl(readDevEnvironment().DATABASE_URL);
  let httpServer;

  const server = {
    url: '',
    dependencies: undefined,
    clock: createTestClock(),
    mailer: createDevMailer(),
    logLines: [],

    /** Returns a supertest agent that sends `token`, if given. */
    createClient(token) {
      const agent = supertest.agent(server.url);
      return token ? agent.auth(token, {type: 'bearer'}) : agent;
    },

    /** Creates a signed-in user in `team`: a new team by default, and none for null. */
    async createMember({role = 'owner', team} = {}) {
      const {dependencies} = server;
      const memberTeam = team === undefined ? await createTeam(dependencies, 'Test Haulage') : team;
      const session = await createSignedInUser(
        dependencies,
        {teamId: memberTeam?.id ?? null, role},
        passwordHash,
      );
      return {...session, client: server.createClient(session.token)};
    },
  };

  beforeAll(async () => {
    await createTestDatabase(databaseUrl, region);
    const config = parseConfig({...DEV_DEFAULTS, DATABASE_URL: databaseUrl, ...settings});
    const logger = createLogger('info', {write: line => server.logLines.push(line)});
    server.dependencies = await openDependencies(config, {
      clock: server.clock,
      mailer: server.mailer,
      logger,
      ...overrides,
    });
    httpServer = await startHttpServer(createApp(server.dependencies), '127.0.0.1', 0);
    server.url = httpServer.url;
  });

  beforeEach(({onTestFailed}) => {
    server.clock.setNow(TEST_NOW);
    server.logLines.length = 0;
    onTestFailed(() => console.error(server.logLines.slice(-10).join('')));
  });

  afterAll(async () => {
    await httpServer?.stop();
    await server.dependencies?.close();
    await dropDatabase(databaseUrl);
  });

  return server;
}
