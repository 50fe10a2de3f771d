import type {SyncRequest, SyncResponse} from '@domain/sync/protocol';
import type {ApiClient} from '@/shared/api/client';

/** Rejects with an `ApiError`. */
export type SyncTransport = (request: SyncRequest) => Promise<SyncResponse>;

export function createSyncTransport(api: ApiClient, getDeviceId: () => Promise<string>): SyncTransport {
  return async request => api.post('/sync', {body: {...request, deviceId: await getDeviceId()}});
}
