import {ApiError} from '@/shared/api/apiError';
import {createApiClient} from '@/shared/api/client';
import {createPhotoStore} from '@/shared/sync/photoStore';
import {createSyncEngine} from '@/shared/sync/syncEngine';
import {buildSession} from './factories/session';
import {TEST_NOW} from './factories/time';
import {createFakeFiles} from './fakes/files';
import {createFakeNetwork} from './fakes/network';
import {createFakeStorage} from './fakes/storage';
import {createFakeSyncServer, PHOTO_UPLOAD} from './fakes/syncServer';

export const NETWORK_ERROR = new ApiError({code: 'needs_connection', message: 'Network Error'}, null);

const actor = buildSession().user;

/** Creates a sync engine on fakes. Passing an earlier result again simulates a restart of the app. */
export function createTestEngine({
  storage = createFakeStorage(),
  files = createFakeFiles(),
  server = createFakeSyncServer({actor}),
} = {}) {
  const transport = jest.fn(async request => JSON.parse(JSON.stringify(server.handleRequest(request))));
  const network = createFakeNetwork();
  network.setResponse(PHOTO_UPLOAD, server.handlePhotoUpload);
  const api = createApiClient({apiUrl: 'http://localhost', httpAdapter: network.httpAdapter});
  const engine = createSyncEngine({
    storage,
    transport,
    photoStore: createPhotoStore({files, directory: 'photos', getApi: () => api}),
    clock: {getNow: () => new Date(TEST_NOW)},
    getRuleContext: () => ({actor, trialExpiredAt: null, vehicles: new Map()}),
  });
  return {engine, storage, files, server, network, transport, getState: engine.store.getState};
}
