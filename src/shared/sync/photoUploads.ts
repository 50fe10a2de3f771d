import type {Rejection} from '@domain/sync/protocol';
import {ApiError} from '@/shared/api/apiError';
import type {PhotoStore} from './photoStore';
import type {PhotoUpload, QueueEntry} from './queue';
import type {StoredState} from './storedState';

/** Errors that a repetition of the upload cannot resolve. */
const REFUSAL_CODES = ['photo_missing', 'photo_unreadable', 'payload_too_large', 'not_found', 'forbidden'];

/** Returns the waiting uploads whose POD the server has accepted. */
export function getReadyUploads(queue: readonly QueueEntry[]): PhotoUpload[] {
  const queuedPodIds = new Set(
    queue.map(({mutation}) => (mutation?.type === 'recordPod' ? mutation.podId : null)),
  );
  return queue.flatMap(({mutation, rejection}) =>
    mutation?.type === 'uploadPhoto' && !rejection && !queuedPodIds.has(mutation.podId) ? [mutation] : [],
  );
}

/** Returns the rejected entry `entryId`, and for a POD also the uploads of its photos. */
export function getDiscardedEntries(queue: readonly QueueEntry[], entryId: string): QueueEntry[] {
  const entry = queue.find(({id, rejection}) => id === entryId && rejection);
  const podId = entry?.mutation?.type === 'recordPod' ? entry.mutation.podId : null;
  return queue.filter(
    other => other === entry || (other.mutation?.type === 'uploadPhoto' && other.mutation.podId === podId),
  );
}

/** Deletes the files of an earlier app run that no upload in `queue` refers to, as after a crash during a capture. */
export async function removeOrphanedPhotos(
  photoStore: PhotoStore,
  queue: readonly QueueEntry[],
): Promise<void> {
  // A corrupt entry may refer to any file.
  if (queue.some(({mutation}) => mutation === null)) return;
  const queuedIds = new Set(
    queue.map(({mutation}) => (mutation?.type === 'uploadPhoto' ? mutation.photoId : null)),
  );
  for (const photoId of await photoStore.listEarlierPhotoIds()) {
    if (!queuedIds.has(photoId)) await photoStore.removePhoto(photoId);
  }
}

/** Deletes the file once the server holds it. Resolves to the rejection, if any, and rejects if a retry can succeed. */
export async function sendPhoto(
  photoStore: PhotoStore,
  {serverEntities}: StoredState,
  {podId, photoId}: PhotoUpload,
): Promise<Rejection | null> {
  // The response to an earlier attempt may have been lost.
  const isOnServer = serverEntities.pods.get(podId)?.pendingPhotoIds.includes(photoId) === false;
  try {
    if (!isOnServer) await photoStore.uploadPhoto(podId, photoId);
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_CODES.includes(error.code))) throw error;
    return {code: error.code, message: error.message};
  }
  await photoStore.removePhoto(photoId);
  return null;
}
