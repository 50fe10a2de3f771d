import {MAX_PASSWORD_LENGTH, TRIAL_DAY_COUNT} from './account';
import type {FuelPrices} from './cost';
import {DAY_MS, type Instant} from './time';
import {validateRequiredText, type ValidationIssue} from './validation';
import {FUEL_TYPES} from './vehicle';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_NAME_LENGTH = 80;
export const INVITE_CODE_LENGTH = 8;
export const TRIAL_NOTICE_DAY_COUNT = 7;

/** Names the team that a request is meant for, so that work queued in one team never reaches another. */
export const TEAM_HEADER = 'X-Team-Id';

export const FUEL_PRICE_RANGE_EUR = {min: 0.01, max: 10};

/** Removes the spaces and hyphens that group a code, and ignores letter case. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Groups a code by four characters, for reading aloud or copying by hand. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

export function validatePassword({password}: {password: string}): ValidationIssue[] {
  if (password.length < MIN_PASSWORD_LENGTH)
    return [{path: ['password'], code: 'too_short', params: {min: MIN_PASSWORD_LENGTH}}];
  if (password.length > MAX_PASSWORD_LENGTH)
    return [{path: ['password'], code: 'too_long', params: {max: MAX_PASSWORD_LENGTH}}];
  return [];
}

/** Applies to the name of a user and of a team. */
export function validateName({name}: {name: string}): ValidationIssue[] {
  return validateRequiredText('name', name, MAX_NAME_LENGTH);
}

export function validateFuelPrices(prices: FuelPrices): ValidationIssue[] {
  const {min, max} = FUEL_PRICE_RANGE_EUR;
  return FUEL_TYPES.filter(fuelType => prices[fuelType] < min || prices[fuelType] > max).map(fuelType => ({
    path: [fuelType],
    code: 'range',
    params: FUEL_PRICE_RANGE_EUR,
  }));
}

/** Ignores letter case, spacing and quotation marks, which phone keyboards change by themselves. */
export function matchesTeamName(typedName: string, teamName: string): boolean {
  const normalizeName = (name: string) =>
    name
      .normalize('NFKC')
      .replace(/[\s'"‘’‚“”„«»]/g, '')
      .toUpperCase();
  return normalizeName(typedName) === normalizeName(teamName);
}

/** A day that has begun counts as a whole day. */
export function getRemainingTrialDayCount(trialEndsAt: Instant, now: Date): number {
  const dayCount = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / DAY_MS);
  return Math.min(TRIAL_DAY_COUNT, Math.max(0, dayCount));
}
