import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {SyncEngine, SyncState} from './syncEngine';

export const [SyncEngineProvider, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngine');

export function useSyncState<Selection>(select: (state: SyncState) => Selection): Selection {
  return useStore(useSyncEngine().store, select);
}

/** While `isPending`, nothing has been downloaded, so an empty list does not mean that there is no data. */
export function useInitialSync() {
  const engine = useSyncEngine();
  const isPending = useSyncState(state => state.syncedAt === null);
  const error = useSyncState(state => (state.syncedAt === null ? state.error : null));
  return {isPending, error, retry: () => void engine.synchronize()};
}
