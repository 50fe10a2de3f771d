import {useShallow} from 'zustand/react/shallow';
import type {Pod} from '@domain/pod';
import {useSyncState} from '@/shared/sync/useSync';

export function usePod(podId: string): Pod | undefined {
  return useSyncState(state => state.entities.pods.get(podId));
}

/** An order has several PODs if two drivers have each delivered it without a connection. */
export function useOrderPods(orderId: string): Pod[] {
  return useSyncState(
    useShallow(state => [...state.entities.pods.values()].filter(pod => pod.orderId === orderId)),
  );
}

/** `isQueued` means that the POD or one of its photos is still in this phone's queue. */
export function usePodSyncState(pod: Pod) {
  const isQueued = useSyncState(({queue}) =>
    queue.some(({mutation}) => mutation && 'podId' in mutation && mutation.podId === pod.id),
  );
  return {isQueued, isSynced: !isQueued && pod.pendingPhotoIds.length === 0};
}
