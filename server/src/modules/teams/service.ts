import {randomInt} from 'node:crypto';
import {getSubscriptionState, TRIAL_DAY_COUNT} from '@domain/account';
import type {FuelPrices} from '@domain/cost';
import {DAY_MS, formatInstant} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {findTeamRow, insertTeam, type TeamRow} from './repository';
import type {Team} from './schemas';

type TeamDependencies = Pick<Dependencies, 'db' | 'clock'>;

// Omits 0, 1, I, L and O, which are misread when a code is copied by hand.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_CODE_LENGTH = 8;
const INITIAL_FUEL_PRICES: FuelPrices = {diesel: 1.8, petrol: 1.85, electric: 0.45, lng: 1.4};

function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({length: INVITE_CODE_LENGTH}, pickCharacter).join('');
}

function convertTeamRow(row: TeamRow, now: Date): Team {
  const {id, name, trialEndsAt, fuelPrices} = row;
  return {id, name, trialEndsAt, fuelPrices, subscriptionState: getSubscriptionState(row, now)};
}

export async function createTeam({db, clock}: TeamDependencies, name: string): Promise<Team> {
  const now = clock.getNow();
  const row = await insertTeam(db, {
    name,
    inviteCode: generateInviteCode(),
    trialEndsAt: formatInstant(now.getTime() + TRIAL_DAY_COUNT * DAY_MS),
    fuelPrices: INITIAL_FUEL_PRICES,
  });
  return convertTeamRow(row, now);
}

export async function findTeam({db, clock}: TeamDependencies, teamId: string | null): Promise<Team | null> {
  const row = teamId === null ? null : await findTeamRow(db, teamId);
  return row && convertTeamRow(row, clock.getNow());
}
