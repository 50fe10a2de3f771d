import {useState} from 'react';
import type {Services} from '@/shared/services/services';
import testLogins from '../test-logins.json';
import {storeTestSession} from '../simulator/testSession';

export function SignInSection({services}: {services: Services}) {
  const [error, setError] = useState<Error | null>(null);

  function signIn(role: string) {
    storeTestSession(services, role).then(() => location.reload(), setError);
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {testLogins.map(({role}) => (
        <button key={role} onClick={() => signIn(role)}>
          {role}
        </button>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
