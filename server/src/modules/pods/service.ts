import type {Locale} from '@domain/locale';
import type {Pod} from '@domain/pod';
import {canDispatch} from '@domain/sync/permissions';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {ApiError, createNotFoundError} from '../../http/apiError';
import type {Member} from '../../http/authentication';
import {restoreRoutes} from '../sync/archive';
import {getViewerIds, recordChanges, runTeamTransaction, type TeamTransaction} from '../sync/changeLog';
import {encodePhoto} from './encodePhoto';
import {renderPodPdf} from './pdf/renderPodPdf';
import {findDriverName, findPhoto, insertPhoto, listPods, type PhotoAddress} from './repository';

async function getVisiblePod(db: Database, {team, user}: Member, podId: string): Promise<Pod> {
  const [pod] = await listPods(db, team.id, [podId]);
  // An archived POD has no viewers in the change log, but its photos can still arrive.
  const isVisible =
    canDispatch(user) ||
    pod?.capturedBy === user.id ||
    (await getViewerIds(db, team.id, 'pods', podId)).includes(user.id);
  if (!pod || !isVisible) throw createNotFoundError('podId', podId);
  return pod;
}

export async function storePhoto(
  transaction: TeamTransaction,
  address: PhotoAddress,
  jpeg: Buffer,
): Promise<void> {
  const {db, teamId} = transaction;
  await insertPhoto(db, teamId, address, jpeg);
  const viewerIds = await getViewerIds(db, teamId, 'pods', address.podId);
  await recordChanges(transaction, [{entityType: 'pods', entityId: address.podId, viewerIds}]);
}

/** Accepts each photo that a POD lists once, from the user who captured it. A repeated upload changes nothing. */
export async function receivePhoto(
  dependencies: Dependencies,
  caller: Member,
  address: PhotoAddress,
  upload: Buffer,
): Promise<void> {
  const {podId, photoId} = address;
  const pod = await getVisiblePod(dependencies.db, caller, podId);
  if (pod.capturedBy !== caller.user.id)
    throw new ApiError(403, 'forbidden', `podId ${podId} was captured by another user`);
  if (!pod.photoIds.includes(photoId)) throw createNotFoundError('photoId', photoId);
  if (!pod.pendingPhotoIds.includes(photoId)) return;

  const jpeg = await encodePhoto(upload);
  await runTeamTransaction(dependencies, caller.team.id, async transaction => {
    await restoreRoutes(transaction, [pod.routeId]);
    await storePhoto(transaction, address, jpeg);
  });
}

export async function getPhoto(db: Database, caller: Member, address: PhotoAddress): Promise<Buffer> {
  await getVisiblePod(db, caller, address.podId);
  const jpeg = await findPhoto(db, caller.team.id, address);
  if (!jpeg) throw createNotFoundError('photoId', address.photoId);
  return jpeg;
}

export async function createPodPdf(
  db: Database,
  caller: Member,
  podId: string,
  locale: Locale,
): Promise<Buffer> {
  const {team} = caller;
  const pod = await getVisiblePod(db, caller, podId);
  const photos = await Promise.all(pod.photoIds.map(photoId => findPhoto(db, team.id, {podId, photoId})));
  const driverName = await findDriverName(db, team.id, podId);
  return renderPodPdf({pod, photos, carrierName: team.name, driverName, locale});
}
