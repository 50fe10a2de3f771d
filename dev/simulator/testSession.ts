import {loadSessionStore} from '@/entities/user/model/sessionStore';
import {createApiClient} from '@/shared/api/client';
import type {Services} from '@/shared/services/services';
import testLogins from '../test-logins.json';

/** Signs in with the test login of `role` and stores the session for the next start of the app. */
export async function storeTestSession(services: Services, role: string): Promise<void> {
  const login = testLogins.find(testLogin => testLogin.role === role);
  if (!login) throw new RangeError(`role must be listed in test-logins.json, got ${role}`);
  const session = await createApiClient(services).post('/auth/sign-in', {body: login});
  await (await loadSessionStore(services)).getState().startSession(session);
}
