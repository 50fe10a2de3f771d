import type {Request} from 'express';
import {hasRole} from '@domain/account';
import {TEAM_HEADER} from '@domain/accountRules';
import type {Instant} from '@domain/time';
import type {Dependencies} from '../dependencies';
import {findSession} from '../modules/auth/sessions';
import {findFormerMembership} from '../modules/teams/members';
import type {Team} from '../modules/teams/schemas';
import {findTeam} from '../modules/teams/service';
import type {User} from '../modules/users/schemas';
import {ApiError} from './apiError';
import type {Operation} from './operation';
import {idSchema} from './schemas';

export interface Account {
  token: string;
  user: User;
  team: Team | null;
}

export interface Member extends Account {
  team: Team;
  /** Set for a former member, whom only an operation with `isAllowedAfterRemoval` admits. */
  removedAt?: Instant;
}

export function createTrialExpiredError({trialEndsAt}: Team): ApiError {
  return new ApiError(403, 'trial_expired', `The team is read-only since trialEndsAt ${trialEndsAt}`);
}

async function authenticateRequest(dependencies: Dependencies, request: Request): Promise<Account> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await findSession(dependencies, token));
  if (!session) throw new ApiError(401, 'unauthorized', 'Bearer token is missing, expired or revoked');
  return {token, ...session};
}

/** Returns the caller as a member of the team that `TEAM_HEADER` names; by default, of their current team. */
async function findMember(
  dependencies: Dependencies,
  {isAllowedAfterRemoval}: Operation,
  {token, user, team}: Account,
  request: Request,
): Promise<Member | null> {
  const teamId = idSchema.safeParse(request.get(TEAM_HEADER) ?? team?.id).data;
  if (!teamId) return null;
  if (teamId === team?.id) return {token, user, team};
  if (!isAllowedAfterRemoval) return null;

  const membership = await findFormerMembership(
    dependencies.db,
    teamId,
    user.id,
    dependencies.clock.getNow(),
  );
  const formerTeam = membership && (await findTeam(dependencies, teamId));
  if (!formerTeam) return null;
  return {
    token,
    user: {...user, teamId, role: membership.role},
    team: formerTeam,
    removedAt: membership.removedAt,
  };
}

/** Returns the caller, or throws 401 or 403 if the caller may not use `operation`. */
export async function authorizeRequest(
  dependencies: Dependencies,
  operation: Operation,
  request: Request,
): Promise<Account | null> {
  const {access, method, operationId, isAllowedAfterTrial} = operation;
  if (access === 'public') return null;
  const account = await authenticateRequest(dependencies, request);
  if (access === 'account') return account;

  const member = await findMember(dependencies, operation, account, request);
  if (!member) throw new ApiError(403, 'team_required', `${operationId} requires membership of a team`);
  const {user, team} = member;
  if (!hasRole(user.role, access)) {
    throw new ApiError(403, 'forbidden', `${operationId} requires role ${access}, got ${user.role}`);
  }
  if (team.subscriptionState === 'expired' && method !== 'get' && !isAllowedAfterTrial)
    throw createTrialExpiredError(team);
  return member;
}
