import {emptyDirectory} from '@/shared/services/files';
import type {Services} from '@/shared/services/services';
import {SHARED_DIRECTORY} from '@/shared/services/sharing';
import {createMemberStorage, getMemberDirectory, listStoredTeamIds} from '@/shared/storage/memberStorage';
import {splitKeys} from '@/shared/sync/recordStorage';

/** The query that uploads and then erases the data of the user's former teams. */
export const FORMER_TEAMS_QUERY_KEY = ['remainingFormerTeamCount'];

type LocalStores = Pick<Services, 'storage' | 'files'>;

/** Deletes what the phone holds for one user in one team. */
export async function eraseMemberData(
  {storage, files}: LocalStores,
  userId: string,
  teamId: string,
): Promise<void> {
  // Files go first, because the keys are what identifies the team for a retry.
  await emptyDirectory(files.documents, getMemberDirectory(userId, teamId));

  const memberStorage = createMemberStorage(storage, userId, teamId);
  for (const keys of splitKeys(await memberStorage.getAllKeys())) await memberStorage.removeMany(keys);
}

export async function eraseUserData(stores: LocalStores, userId: string): Promise<void> {
  for (const teamId of await listStoredTeamIds(stores.storage, userId))
    await eraseMemberData(stores, userId, teamId);
  await emptyDirectory(stores.files.cache, SHARED_DIRECTORY);
}
