import {skipToken, useQuery} from '@tanstack/react-query';
import {MINUTE_MS} from '@domain/time';
import {useSession} from '@/entities/user/model/useSession';
import {useServices} from '@/shared/services/services';
import {closeFormerTeams} from './closeFormerTeams';

/** Runs `closeFormerTeams` when the user or the team changes, and repeats it until no former team remains. */
export function useFormerTeamCleanup(): void {
  const services = useServices();
  const {session} = useSession();
  useQuery({
    queryKey: ['remainingFormerTeamCount'],
    queryFn: session ? ({signal}) => closeFormerTeams(services, session, signal) : skipToken,
    staleTime: query => (query.state.data === 0 ? Infinity : 0),
    refetchInterval: query => (query.state.data === 0 ? false : MINUTE_MS),
  });
}
