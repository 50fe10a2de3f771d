import type {Role} from '@domain/account';
import {MINUTE_MS} from '@domain/time';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import {createTrialExpiredError} from '../../http/authentication';
import {limitFailures, type AttemptLimits} from '../auth/attemptLimits';
import type {Session} from '../auth/schemas';
import {runTeamTransaction} from '../sync/changeLog';
import type {User} from '../users/schemas';
import {insertMembership} from './members';
import type {Team} from './schemas';
import {createTeam, findTeamByInviteCode, getInviteCode} from './service';

const INVITE_LIMITS: AttemptLimits = {
  name: 'joinTeam',
  perSubject: 10,
  perIpAddress: 50,
  windowMs: 15 * MINUTE_MS,
};

function createInvalidInviteError(): ApiError {
  return new ApiError(422, 'invalid_invite_code', 'inviteCode belongs to no team');
}

async function addMember(db: Database, team: Team, user: User, role: Role): Promise<Session> {
  if (!(await insertMembership(db, team.id, user.id, role)))
    throw new ApiError(409, 'already_member', `userId ${user.id} already belongs to a team`);
  return {user: {...user, teamId: team.id, role}, team};
}

export function createOwnTeam({db: pool, clock}: Dependencies, user: User, name: string): Promise<Session> {
  return pool.runTransaction(async db => addMember(db, await createTeam({db, clock}, name), user, 'owner'));
}

export async function joinTeam(
  dependencies: Dependencies,
  user: User,
  inviteCode: string,
  ipAddress: string,
): Promise<Session> {
  const team = await limitFailures(dependencies, INVITE_LIMITS, {subject: user.id, ipAddress}, async () => {
    const invitingTeam = await findTeamByInviteCode(dependencies, inviteCode);
    if (!invitingTeam) throw createInvalidInviteError();
    return invitingTeam;
  });
  if (team.subscriptionState === 'expired') throw createTrialExpiredError(team);
  return runTeamTransaction(dependencies, team.id, async ({db}) => {
    // Otherwise a member who is removed during this request would join again with the rotated code.
    if ((await getInviteCode(db, team.id)) !== inviteCode) throw createInvalidInviteError();
    return addMember(db, team, user, 'driver');
  });
}
