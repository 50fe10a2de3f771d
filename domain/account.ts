import type {Instant} from './time';

/** Ordered by privilege: each role includes the roles before it. */
export const ROLES = ['driver', 'dispatcher', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const SUBSCRIPTION_STATES = ['trial', 'active', 'expired'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const TRIAL_DAY_COUNT = 30;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 200;

export function hasRole(role: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(requiredRole);
}

export function getSubscriptionState(
  team: {isSubscribed: boolean; trialEndsAt: Instant},
  now: Date,
): SubscriptionState {
  if (team.isSubscribed) return 'active';
  return now.getTime() > Date.parse(team.trialEndsAt) ? 'expired' : 'trial';
}
