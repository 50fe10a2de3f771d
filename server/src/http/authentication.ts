import type {Request} from 'express';
import {hasRole} from '@domain/account';
import type {Dependencies} from '../dependencies';
import {findSession} from '../modules/auth/sessions';
import type {Team} from '../modules/teams/schemas';
import type {User} from '../modules/users/schemas';
import {ApiError} from './apiError';
import type {Operation} from './operation';

export interface Account {
  token: string;
  user: User;
  team: Team | null;
}

export interface Member extends Account {
  team: Team;
}

async function authenticateRequest(dependencies: Dependencies, request: Request): Promise<Account> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await findSession(dependencies, token));
  if (!session) throw new ApiError(401, 'unauthorized', 'Bearer token is missing, expired or revoked');
  return {token, ...session};
}

/** Returns the caller, or throws 401 or 403 if the caller may not use `operation`. */
export async function authorizeRequest(
  dependencies: Dependencies,
  {access, method, operationId, isAllowedAfterTrial}: Operation,
  request: Request,
): Promise<Account | null> {
  if (access === 'public') return null;
  const account = await authenticateRequest(dependencies, request);
  if (access === 'account') return account;

  const {user, team} = account;
  if (!team) throw new ApiError(403, 'team_required', `${operationId} requires membership of a team`);
  if (!hasRole(user.role, access)) {
    throw new ApiError(403, 'forbidden', `${operationId} requires role ${access}, got ${user.role}`);
  }
  if (team.subscriptionState === 'expired' && method !== 'get' && !isAllowedAfterTrial) {
    throw new ApiError(403, 'trial_expired', `The team is read-only since trialEndsAt ${team.trialEndsAt}`);
  }
  return account;
}
