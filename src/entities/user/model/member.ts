import {getSubscriptionState} from '@domain/account';
import {canDispatch} from '@domain/sync/permissions';
import type {Schemas} from '@/shared/api/types';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';

/** The signed-in user as a member of a team. */
export interface Member {
  user: Schemas['User'];
  team: Schemas['Team'];
  canDispatch: boolean;
  /** The trial has expired. */
  isReadOnly: boolean;
}

export function createMember(user: Schemas['User'], team: Schemas['Team'], isReadOnly: boolean): Member {
  return {user, team, isReadOnly, canDispatch: canDispatch(user)};
}

/** Also compares with `now`, because the trial can end while the phone is offline. */
export function isTrialExpired({subscriptionState, trialEndsAt}: Schemas['Team'], now: Date): boolean {
  if (subscriptionState === 'expired') return true;
  return getSubscriptionState({isSubscribed: subscriptionState === 'active', trialEndsAt}, now) === 'expired';
}

export const [MemberProvider, useMember] = createRequiredContext<Member>('Member');
