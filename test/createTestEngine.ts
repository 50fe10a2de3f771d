import {ApiError} from '@/shared/api/apiError';
import {createSyncEngine} from '@/shared/sync/syncEngine';
import {buildSession} from './factories/session';
import {TEST_NOW} from './factories/time';
import {createFakeStorage} from './fakes/storage';
import {createFakeSyncServer} from './fakes/syncServer';

export const NETWORK_ERROR = new ApiError({code: 'needs_connection', message: 'Network Error'}, null);

const actor = buildSession().user;

/** Creates a sync engine on fakes. Passing an earlier result again simulates a restart of the app. */
export function createTestEngine({
  storage = createFakeStorage(),
  server = createFakeSyncServer({actor}),
} = {}) {
  const transport = jest.fn(async request => JSON.parse(JSON.stringify(server.handleRequest(request))));
  const engine = createSyncEngine({
    storage,
    transport,
    clock: {getNow: () => new Date(TEST_NOW)},
    getRuleContext: () => ({actor, trialExpiredAt: null, vehicles: new Map()}),
  });
  return {engine, storage, server, transport, getState: engine.store.getState};
}
