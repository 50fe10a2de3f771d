import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo, type PropsWithChildren} from 'react';
import {useSession} from '@/entities/user/model/useSession';
import {createApiClient} from '@/shared/api/client';
import {ApiProvider} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';
import {MemberScope} from './MemberScope';
import {useScopedQueryClient} from './useScopedQueryClient';

function GuestScope({children}: PropsWithChildren) {
  return <QueryClientProvider client={useScopedQueryClient()}>{children}</QueryClientProvider>;
}

/** Remounts `children` with a new cache when the user or the team changes, so that no data carries across. */
export function SessionScope({children}: PropsWithChildren) {
  const {apiUrl, httpAdapter} = useServices();
  const {session, markTokenRejected} = useSession();
  const token = session?.token;
  const teamId = session?.team?.id;

  const api = useMemo(
    () =>
      createApiClient({
        apiUrl,
        httpAdapter,
        token,
        teamId,
        onUnauthorized: () => token && markTokenRejected(token),
      }),
    [apiUrl, httpAdapter, markTokenRejected, teamId, token],
  );

  return (
    <ApiProvider value={api}>
      {session?.team ? (
        <MemberScope key={`${session.user.id}/${session.team.id}`} user={session.user} team={session.team}>
          {children}
        </MemberScope>
      ) : (
        <GuestScope key={session?.user.id}>{children}</GuestScope>
      )}
    </ApiProvider>
  );
}
