import {useQuery} from '@tanstack/react-query';
import {eraseUserData} from '@/entities/user/model/localData';
import {useSession} from '@/entities/user/model/useSession';
import {useApi} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';
import {listStoredUserIds} from '@/shared/storage/memberStorage';

/** Erases the data of signed-out users who have deleted their account on another phone. */
export function useDeletedAccountCleanup(): void {
  const services = useServices();
  const api = useApi();
  const {session} = useSession();

  useQuery({
    queryKey: ['deletedAccountCleanup'],
    async queryFn({signal}) {
      const userIds = await listStoredUserIds(services.storage);
      for (const userId of userIds.filter(id => id !== session?.user.id)) {
        const {isDeleted} = await api.get('/account/deletion', {query: {userId}, signal});
        if (isDeleted) await eraseUserData(services, userId);
      }
      return null;
    },
  });
}
