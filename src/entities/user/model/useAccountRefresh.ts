import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@domain/time';
import {useApi} from '@/shared/api/useApi';
import {useToast} from '@/shared/ui/ToastProvider';
import {useSession} from './useSession';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Keeps the stored user and team up to date with changes made on other devices. */
export function useAccountRefresh(): void {
  const {t} = useTranslation();
  const api = useApi();
  const {showToast, showError} = useToast();
  const {session, updateAccount} = useSession();
  const {data: account} = useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({signal}) => api.get('/auth/session', {signal}),
    enabled: session !== null,
    refetchInterval: MINUTE_MS,
  });

  const isTeamLost = Boolean(session?.team) && account?.team === null;
  useEffect(() => {
    if (isTeamLost) showToast({message: t('errors.team_required')});
  }, [isTeamLost, showToast, t]);

  useEffect(() => {
    if (account) updateAccount(account).catch(showError);
  }, [account, showError, updateAccount]);
}
