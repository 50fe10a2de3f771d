import {useQuery} from '@tanstack/react-query';
import {PERSISTED_QUERY_OPTIONS} from '@/shared/api/queryClient';
import {useApi} from '@/shared/api/useApi';

export const TEAM_MEMBERS_QUERY_KEY = ['teamMembers'];

/** Returns the team's members by name. `members` is undefined until they load from storage or from the server. */
export function useTeamMembers() {
  const api = useApi();
  const {data, error, refetch} = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: TEAM_MEMBERS_QUERY_KEY,
    // A driver who has just joined must appear when the list is opened.
    staleTime: 0,
    queryFn: ({signal}) => api.get('/team/members', {signal}),
  });
  return {members: data?.members, error, reload: () => void refetch()};
}
