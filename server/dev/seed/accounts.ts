import {TRIAL_DAY_COUNT, type Role} from '@domain/account';
import {DAY_MS} from '@domain/time';
import testLogins from '../../../dev/test-logins.json';
import type {Dependencies} from '../../src/dependencies';
import {hashPassword} from '../../src/modules/auth/passwords';

// Fixed IDs keep stored sessions and app caches valid across restarts of the server.
export const SEED_TEAM_ID = '00000000-0000-4000-8000-000000000001';

export const SEED_USERS = {
  owner: {id: '00000000-0000-4000-8000-000000000011', displayName: 'Anna Berger'},
  dispatcher: {id: '00000000-0000-4000-8000-000000000012', displayName: 'Lukas Hofer'},
  driver: {id: '00000000-0000-4000-8000-000000000013', displayName: 'Marek Wiśniewski'},
} satisfies Record<Role, object>;

/** Creates or resets the team and the users of `dev/test-logins.json`, and restarts the trial. */
export async function seedAccounts({db, clock}: Dependencies): Promise<void> {
  const now = clock.getNow();
  await db.execute(
    `INSERT INTO teams (id, name, invite_code, trial_ends_at, fuel_prices)
     VALUES ($1, 'Berger Transporte', 'BERGER27', $2, $3)
     ON CONFLICT (id) DO UPDATE SET trial_ends_at = $2`,
    [
      SEED_TEAM_ID,
      new Date(now.getTime() + TRIAL_DAY_COUNT * DAY_MS),
      {diesel: 1.8, petrol: 1.85, electric: 0.45, lng: 1.4},
    ],
  );

  for (const {role, email, password} of testLogins) {
    const {id, displayName} = SEED_USERS[role as Role];
    // A test login may have been deleted and signed up again under another ID.
    await db.execute('DELETE FROM users WHERE email = $1 AND id <> $2', [email, id]);
    await db.execute('DELETE FROM deleted_users WHERE id = $1', [id]);
    await db.execute(
      `INSERT INTO users (id, email, password_hash, display_name, locale, team_id, role, created_at)
       VALUES ($1, $2, $3, $4, 'en', $5, $6, $7)
       ON CONFLICT (id) DO UPDATE SET email = $2, password_hash = $3, team_id = $5, role = $6`,
      [id, email, await hashPassword(password), displayName, SEED_TEAM_ID, role, now],
    );
  }
}
