import type {Pod} from '@domain/pod';
import type {EntityMaps} from '@/shared/sync/entityMaps';
import {useSyncState} from '@/shared/sync/useSync';

const NO_PODS: Pod[] = [];
const orderIndexes = new WeakMap<EntityMaps['pods'], Map<string, Pod[]>>();

/** Every row of the order list looks up its PODs, so they are indexed once per change. */
function getPodsByOrderId(pods: EntityMaps['pods']): Map<string, Pod[]> {
  const cachedIndex = orderIndexes.get(pods);
  if (cachedIndex) return cachedIndex;
  const index = new Map<string, Pod[]>();
  for (const pod of pods.values()) index.set(pod.orderId, [...(index.get(pod.orderId) ?? []), pod]);
  orderIndexes.set(pods, index);
  return index;
}

export function usePod(podId: string): Pod | undefined {
  return useSyncState(state => state.entities.pods.get(podId));
}

/** An order has several PODs if two drivers have each delivered it without a connection. */
export function useOrderPods(orderId: string): Pod[] {
  return useSyncState(state => getPodsByOrderId(state.entities.pods).get(orderId) ?? NO_PODS);
}

/** `isQueued` means that the POD or one of its photos is still in this phone's queue. */
export function usePodSyncState(pod: Pod) {
  const isQueued = useSyncState(({queue}) =>
    queue.some(({mutation}) => mutation && 'podId' in mutation && mutation.podId === pod.id),
  );
  return {isQueued, isSynced: !isQueued && pod.pendingPhotoIds.length === 0};
}
