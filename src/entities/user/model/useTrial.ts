import type {SubscriptionState} from '@domain/account';
import {getRemainingTrialDayCount, TRIAL_NOTICE_DAY_COUNT} from '@domain/accountRules';
import {useNow} from '@/shared/lib/useNow';
import {useMember} from './member';

export function useTrial() {
  const {team, isReadOnly} = useMember();
  const remainingDayCount = getRemainingTrialDayCount(team.trialEndsAt, useNow());
  const state: SubscriptionState = isReadOnly ? 'expired' : team.subscriptionState;
  return {
    state,
    endsAt: team.trialEndsAt,
    remainingDayCount,
    isEndingSoon: state === 'trial' && remainingDayCount <= TRIAL_NOTICE_DAY_COUNT,
  };
}
