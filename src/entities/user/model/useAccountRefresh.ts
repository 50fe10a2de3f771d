import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {MINUTE_MS} from '@domain/time';
import {useApi} from '@/shared/api/useApi';
import {useToast} from '@/shared/ui/ToastProvider';
import {useSession} from './useSession';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Keeps the stored user and team up to date with changes made on other devices. */
export function useAccountRefresh(): void {
  const api = useApi();
  const {showError} = useToast();
  const {session, updateAccount} = useSession();
  const {data: account} = useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({signal}) => api.get('/auth/session', {signal}),
    enabled: session !== null,
    refetchInterval: MINUTE_MS,
  });

  useEffect(() => {
    if (account) updateAccount(account).catch(showError);
  }, [account, showError, updateAccount]);
}
