import {randomInt} from 'node:crypto';
import {getSubscriptionState, TRIAL_DAY_COUNT} from '@domain/account';
import {INVITE_CODE_LENGTH} from '@domain/accountRules';
import type {FuelPrices} from '@domain/cost';
import {DAY_MS, formatInstant} from '@domain/time';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {createNotFoundError} from '../../http/apiError';
import {
  findTeamRow,
  findTeamRowByInviteCode,
  insertTeam,
  updateTeamRow,
  type TeamChanges,
  type TeamRow,
} from './repository';
import type {Team} from './schemas';

type TeamDependencies = Pick<Dependencies, 'db' | 'clock'>;

// Omits 0, 1, I, L and O, which are misread when a code is copied by hand.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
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

export async function findTeamByInviteCode(
  {db, clock}: TeamDependencies,
  inviteCode: string,
): Promise<Team | null> {
  const row = await findTeamRowByInviteCode(db, inviteCode);
  return row && convertTeamRow(row, clock.getNow());
}

export async function updateTeam(
  {db, clock}: TeamDependencies,
  teamId: string,
  changes: TeamChanges,
): Promise<Team> {
  const row = await updateTeamRow(db, teamId, changes);
  if (!row) throw createNotFoundError('teamId', teamId);
  return convertTeamRow(row, clock.getNow());
}

export async function getInviteCode(db: Database, teamId: string): Promise<string> {
  const row = await findTeamRow(db, teamId);
  if (!row) throw createNotFoundError('teamId', teamId);
  return row.inviteCode;
}

export async function rotateInviteCode(db: Database, teamId: string): Promise<string> {
  const inviteCode = generateInviteCode();
  await updateTeamRow(db, teamId, {inviteCode});
  return inviteCode;
}
