import type {Database} from '../../db/database';
import type {Team} from './schemas';

export interface TeamRow extends Omit<Team, 'subscriptionState'> {
  inviteCode: string;
  isSubscribed: boolean;
}

const TEAM_COLUMNS = `id, name, invite_code AS "inviteCode", trial_ends_at AS "trialEndsAt",
  is_subscribed AS "isSubscribed", fuel_prices AS "fuelPrices"`;

export function insertTeam(db: Database, team: Omit<TeamRow, 'id' | 'isSubscribed'>): Promise<TeamRow> {
  return db.queryRow<TeamRow>(
    `INSERT INTO teams (name, invite_code, trial_ends_at, fuel_prices) VALUES ($1, $2, $3, $4)
     RETURNING ${TEAM_COLUMNS}`,
    [team.name, team.inviteCode, team.trialEndsAt, team.fuelPrices],
  );
}

export function findTeamRow(db: Database, teamId: string): Promise<TeamRow | null> {
  return db.queryOptionalRow<TeamRow>(`SELECT ${TEAM_COLUMNS} FROM teams WHERE id = $1`, [teamId]);
}
