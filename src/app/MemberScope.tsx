import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useMemo, useState, type PropsWithChildren} from 'react';
import {OfflineMapScope} from '@/entities/offline-map/ui/OfflineMapScope';
import {createMember, isTrialExpired, MemberProvider, type Member} from '@/entities/user/model/member';
import {useSessionStore} from '@/entities/user/model/useSession';
import {isPersistedQuery} from '@/shared/api/queryClient';
import {useNow} from '@/shared/lib/useNow';
import {TileScope} from '@/shared/map/tiles/TileScope';
import {useServices} from '@/shared/services/services';
import {createMemberStorage, MemberStorageProvider} from '@/shared/storage/memberStorage';
import {SyncScope} from './SyncScope';
import {useScopedQueryClient} from './useScopedQueryClient';

/** Provides the storage and the cache of one user in one team. */
export function MemberScope({user, team, children}: PropsWithChildren<Pick<Member, 'user' | 'team'>>) {
  const services = useServices();
  const queryClient = useScopedQueryClient();
  const [storage] = useState(() => createMemberStorage(services.storage, user.id, team.id));
  const sessionStore = useSessionStore();

  // The persister defers writes, so a last one could restore data that has just been erased.
  async function writeCache(key: string, value: string): Promise<void> {
    const {session} = sessionStore.getState();
    if (session?.user.id === user.id && session.team?.id === team.id) await storage.setItem(key, value);
  }

  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({
      storage: {...storage, setItem: writeCache},
      key: 'queries',
      throttleTime: 0,
    }),
    maxAge: Infinity,
    dehydrateOptions: {shouldDehydrateQuery: isPersistedQuery},
  }));

  const isReadOnly = isTrialExpired(team, useNow());
  const member = useMemo(() => createMember(user, team, isReadOnly), [isReadOnly, team, user]);

  return (
    <MemberProvider value={member}>
      <MemberStorageProvider value={storage}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SyncScope>
            <TileScope>
              <OfflineMapScope>{children}</OfflineMapScope>
            </TileScope>
          </SyncScope>
        </PersistQueryClientProvider>
      </MemberStorageProvider>
    </MemberProvider>
  );
}
