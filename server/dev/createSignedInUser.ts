import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../src/dependencies';
import type {NewSession} from '../src/modules/auth/schemas';
import {createSession} from '../src/modules/auth/sessions';
import {insertUser} from '../src/modules/users/repository';
import type {User} from '../src/modules/users/schemas';

/** Writes directly to the database, because sign-up needs a mail and is rate limited. */
export async function createSignedInUser(
  dependencies: Pick<Dependencies, 'db' | 'clock'>,
  {teamId, role}: Pick<User, 'teamId' | 'role'>,
  passwordHash = 'unused',
): Promise<NewSession> {
  const fields: Omit<User, 'id'> = {
    email: `${randomUUID()}@example.com`,
    displayName: `Test ${role}`,
    locale: 'en',
    teamId,
    role,
    createdAt: dependencies.clock.getNow().toISOString(),
  };
  return createSession(dependencies, await insertUser(dependencies.db, fields, passwordHash));
}
