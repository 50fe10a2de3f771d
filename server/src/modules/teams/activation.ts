import {getLaterInstant} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {OperatorError} from '../../operatorError';
import {findUserWithPasswordHash} from '../users/repository';
import type {Team} from './schemas';
import {findTeam, updateTeam} from './service';

/** Identifies the team by a member's address, because team names are not unique. */
export async function setTeamSubscription(
  dependencies: Pick<Dependencies, 'db' | 'clock'>,
  memberEmail: string,
  isSubscribed: boolean,
): Promise<Team> {
  const user = await findUserWithPasswordHash(dependencies.db, memberEmail.trim().toLowerCase());
  const team = await findTeam(dependencies, user?.teamId ?? null);
  if (!team) throw new OperatorError(`No team has a member with the address ${memberEmail}.`);
  if (isSubscribed || team.subscriptionState !== 'active')
    return updateTeam(dependencies, team.id, {isSubscribed});

  // Work that phones have captured during the subscription must count as earlier than the expiry.
  const trialEndsAt = getLaterInstant(team.trialEndsAt, dependencies.clock.getNow().toISOString());
  return updateTeam(dependencies, team.id, {isSubscribed, trialEndsAt});
}
