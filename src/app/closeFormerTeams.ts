import {createEmptyPage} from '@domain/sync/protocol';
import {eraseMemberData} from '@/entities/user/model/localData';
import type {Session} from '@/entities/user/model/sessionStore';
import {hasErrorCode} from '@/shared/api/apiError';
import {createApiClient} from '@/shared/api/client';
import type {Services} from '@/shared/services/services';
import {createMemberStorage, getMemberDirectory, listStoredTeamIds} from '@/shared/storage/memberStorage';
import {createPhotoStore} from '@/shared/sync/photoStore';
import type {QueueEntry} from '@/shared/sync/queue';
import {createSyncEngine} from '@/shared/sync/syncEngine';
import {createSyncTransport} from '@/shared/sync/syncTransport';

/** Returns the PODs that the team will not accept, or null if the upload has failed and must be repeated. */
async function flushQueue(
  services: Services,
  {token, user}: Session,
  teamId: string,
): Promise<QueueEntry[] | null> {
  const {apiUrl, httpAdapter, clock, files, storage, system} = services;
  const api = createApiClient({apiUrl, httpAdapter, token, teamId});
  const transport = createSyncTransport(api, () => system.getDeviceId());
  const engine = createSyncEngine({
    clock,
    storage: createMemberStorage(storage, user.id, teamId),
    photoStore: createPhotoStore({files, directory: getMemberDirectory(user.id, teamId), getApi: () => api}),
    // The server refuses a former member's poll, which would stop the photo uploads that follow it.
    transport: request =>
      request.mutations.length > 0
        ? transport(request)
        : Promise.resolve({results: [], ...createEmptyPage(request.cursor)}),
    getRuleContext: () => ({actor: user, trialExpiredAt: null, vehicles: new Map()}),
  });

  await engine.synchronize();
  const {error, queue} = engine.store.getState();
  if (error !== null && !hasErrorCode(error, 'team_required')) return null;
  return queue.filter(({mutation}) => mutation?.type === 'recordPod');
}

/**
 * Uploads the proof that is queued for teams that the user has left, and then erases their data from the phone.
 * A team with refused PODs is erased only if `confirmDiscard` resolves to true.
 * Returns the number of former teams whose upload must be repeated.
 */
export async function closeFormerTeams(
  services: Services,
  session: Session,
  signal: AbortSignal,
  confirmDiscard: (refusedPods: QueueEntry[]) => Promise<boolean>,
): Promise<number> {
  const teamIds = await listStoredTeamIds(services.storage, session.user.id);
  let remainingCount = 0;
  for (const teamId of teamIds.filter(id => id !== session.team?.id)) {
    const refusedPods = await flushQueue(services, session, teamId);
    if (refusedPods === null) {
      remainingCount++;
      continue;
    }
    const canErase = refusedPods.length === 0 || (await confirmDiscard(refusedPods));
    // After an abort, the user may have joined the same team again.
    if (canErase && !signal.aborted) await eraseMemberData(services, session.user.id, teamId);
  }
  return remainingCount;
}
