import type {Dependencies} from '../../dependencies';
import {OperatorError} from '../../operatorError';
import {findUserWithPasswordHash} from '../users/repository';
import type {Team} from './schemas';
import {updateTeam} from './service';

/** Identifies the team by a member's address, because team names are not unique. */
export async function setTeamSubscription(
  dependencies: Pick<Dependencies, 'db' | 'clock'>,
  memberEmail: string,
  isSubscribed: boolean,
): Promise<Team> {
  const user = await findUserWithPasswordHash(dependencies.db, memberEmail.trim().toLowerCase());
  if (!user?.teamId) throw new OperatorError(`No team has a member with the address ${memberEmail}.`);
  return updateTeam(dependencies, user.teamId, {isSubscribed});
}
