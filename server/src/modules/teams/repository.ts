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

export function findTeamRowByInviteCode(db: Database, inviteCode: string): Promise<TeamRow | null> {
  return db.queryOptionalRow<TeamRow>(`SELECT ${TEAM_COLUMNS} FROM teams WHERE invite_code = $1`, [
    inviteCode,
  ]);
}

export type TeamChanges = Partial<
  Pick<TeamRow, 'name' | 'inviteCode' | 'isSubscribed' | 'trialEndsAt' | 'fuelPrices'>
>;

export function updateTeamRow(db: Database, teamId: string, changes: TeamChanges): Promise<TeamRow | null> {
  return db.queryOptionalRow<TeamRow>(
    `UPDATE teams SET name = COALESCE($2, name), invite_code = COALESCE($3, invite_code),
       is_subscribed = COALESCE($4, is_subscribed), fuel_prices = COALESCE($5, fuel_prices),
       trial_ends_at = COALESCE($6, trial_ends_at)
     WHERE id = $1 RETURNING ${TEAM_COLUMNS}`,
    [teamId, changes.name, changes.inviteCode, changes.isSubscribed, changes.fuelPrices, changes.trialEndsAt],
  );
}

/** The foreign keys delete the team's data, and leave its users without a team. */
export async function deleteTeamRow(db: Database, teamId: string): Promise<void> {
  await db.execute('DELETE FROM teams WHERE id = $1', [teamId]);
}
