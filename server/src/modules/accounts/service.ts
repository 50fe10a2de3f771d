import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import type {Account} from '../../http/authentication';
import {hashPassword} from '../auth/passwords';
import {verifyCredentials} from '../auth/service';
import {revokeOtherSessions} from '../auth/sessions';
import {runTeamTransaction} from '../sync/changeLog';
import {endMembership} from '../teams/membership';
import {deleteUserWithoutTeam, updatePasswordHash} from '../users/repository';

/** A token alone does not suffice, because phones are shared and left unlocked in cabs. */
export async function requirePassword(
  dependencies: Dependencies,
  {user}: Account,
  password: string,
  ipAddress: string,
): Promise<void> {
  const refusal = new ApiError(422, 'wrong_password', 'currentPassword is incorrect');
  await verifyCredentials(dependencies, {email: user.email, password}, ipAddress, refusal);
}

export async function changePassword({db}: Dependencies, caller: Account, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.runTransaction(async transaction => {
    await updatePasswordHash(transaction, caller.user.email, passwordHash);
    await revokeOtherSessions(transaction, caller);
  });
}

async function deleteUser(db: Database, userId: string): Promise<void> {
  if (!(await deleteUserWithoutTeam(db, userId)))
    throw new ApiError(409, 'already_member', `userId ${userId} has joined a team during the request`);
}

/** The foreign keys delete the user's personal rows, and detach those that belong to the team. */
export function deleteAccount(dependencies: Dependencies, {user, team}: Account): Promise<void> {
  if (!team) return deleteUser(dependencies.db, user.id);
  return runTeamTransaction(dependencies, team.id, async transaction => {
    await endMembership(transaction, user.id);
    await deleteUser(transaction.db, user.id);
  });
}
