import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Account} from './sessionStore';
import {ACCOUNT_QUERY_KEY} from './useAccountRefresh';
import {useSessionStore} from './useSession';

/** Returns a function that stores the user or the team that a request has changed. */
export function useApplyAccount(): (changes: Partial<Account>) => Promise<void> {
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();

  return useCallback(
    async changes => {
      // A refresh that is under way would bring back the previous values.
      await queryClient.cancelQueries({queryKey: ACCOUNT_QUERY_KEY});
      const {session, updateAccount} = sessionStore.getState();
      if (!session) return;
      const account = {user: session.user, team: session.team, ...changes};
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      await updateAccount(account);
    },
    [queryClient, sessionStore],
  );
}
