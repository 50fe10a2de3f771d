// Each change reads the members under the team's lock, so that concurrent requests cannot leave a team without an owner.
import {randomUUID} from 'node:crypto';
import type {Role} from '@domain/account';
import {matchesTeamName} from '@domain/accountRules';
import type {Dependencies} from '../../dependencies';
import {ApiError, createNotFoundError} from '../../http/apiError';
import type {Member} from '../../http/authentication';
import {listLiveRoutes} from '../routes/repository';
import {runTeamTransaction, type TeamTransaction} from '../sync/changeLog';
import {executeMutation} from '../sync/executeMutation';
import {deleteMembership, isTeamMember, listTeamMembers, updateMemberRole} from './members';
import {deleteTeamRow} from './repository';
import {rotateInviteCode} from './service';

async function listOwnerIds({db, teamId}: TeamTransaction): Promise<string[]> {
  const members = await listTeamMembers(db, teamId);
  return members.filter(member => member.role === 'owner').map(member => member.id);
}

function runOwnerTransaction(
  dependencies: Dependencies,
  {team, user}: Member,
  run: (transaction: TeamTransaction) => Promise<void>,
): Promise<void> {
  return runTeamTransaction(dependencies, team.id, async transaction => {
    if (!(await listOwnerIds(transaction)).includes(user.id))
      throw new ApiError(403, 'forbidden', `userId ${user.id} is no longer an owner`);
    await run(transaction);
  });
}

async function requireMember({db, teamId}: TeamTransaction, userId: string): Promise<void> {
  if (!(await isTeamMember(db, teamId, userId))) throw createNotFoundError('userId', userId);
}

async function requireNotLastOwner(transaction: TeamTransaction, userId: string): Promise<void> {
  const ownerIds = await listOwnerIds(transaction);
  if (ownerIds.length === 1 && ownerIds.includes(userId))
    throw new ApiError(409, 'last_owner', `userId ${userId} must transfer ownership or delete the team`);
}

/** The routes keep the user as a former driver, which permits the upload of their earlier stop events. */
async function unassignLiveRoutes(transaction: TeamTransaction, userId: string): Promise<void> {
  const {db, teamId, now} = transaction;
  const author = {actor: {id: userId, role: 'owner'}, trialExpiredAt: null} as const;
  for (const route of await listLiveRoutes(db, teamId, {driverId: userId})) {
    await executeMutation(transaction, author, {
      id: randomUUID(),
      createdAt: now.toISOString(),
      type: 'updateRoute',
      routeId: route.id,
      fields: {driverId: null},
      stopEdits: [],
    });
  }
}

export async function endMembership(transaction: TeamTransaction, userId: string): Promise<void> {
  await requireNotLastOwner(transaction, userId);
  await unassignLiveRoutes(transaction, userId);
  await deleteMembership(transaction.db, transaction.teamId, userId, transaction.now);
}

export function setMemberRole(
  dependencies: Dependencies,
  caller: Member,
  userId: string,
  role: Role,
): Promise<void> {
  return runOwnerTransaction(dependencies, caller, async transaction => {
    await requireMember(transaction, userId);
    await requireNotLastOwner(transaction, userId);
    await updateMemberRole(transaction.db, transaction.teamId, userId, role);
  });
}

export function transferOwnership(dependencies: Dependencies, caller: Member, userId: string): Promise<void> {
  return runOwnerTransaction(dependencies, caller, async transaction => {
    await requireMember(transaction, userId);
    await updateMemberRole(transaction.db, transaction.teamId, caller.user.id, 'dispatcher');
    await updateMemberRole(transaction.db, transaction.teamId, userId, 'owner');
  });
}

/** Also rotates the invite code, which the removed member knows. */
export function removeMember(dependencies: Dependencies, caller: Member, userId: string): Promise<void> {
  return runOwnerTransaction(dependencies, caller, async transaction => {
    await requireMember(transaction, userId);
    await endMembership(transaction, userId);
    await rotateInviteCode(transaction.db, transaction.teamId);
  });
}

export function leaveTeam(dependencies: Dependencies, {team, user}: Member): Promise<void> {
  return runTeamTransaction(dependencies, team.id, transaction => endMembership(transaction, user.id));
}

export async function deleteTeam(
  dependencies: Dependencies,
  caller: Member,
  typedName: string,
): Promise<void> {
  if (!matchesTeamName(typedName, caller.team.name))
    throw new ApiError(422, 'team_name_mismatch', 'name does not match the name of the team');
  await runOwnerTransaction(dependencies, caller, ({db, teamId}) => deleteTeamRow(db, teamId));
}
