import {v4 as generateUuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {getItem} from '@domain/arrays';
import {MutationError, type Mutation, type MutationBody} from '@domain/sync/mutation';
import type {Rejection} from '@domain/sync/protocol';
import type {Clock, Instant} from '@domain/time';
import {ApiError, throwStorageError} from '@/shared/api/apiError';
import type {KeyValueStorage} from '@/shared/services/storage';
import {
  createEntityDraft,
  mergeChanges,
  NO_ENTITIES,
  replayMutations,
  type EntityMaps,
  type RuleContext,
} from './entityMaps';
import type {PhotoStore} from './photoStore';
import {getDiscardedEntries, getReadyUploads, removeOrphanedPhotos, sendPhoto} from './photoUploads';
import {
  appendMutation,
  createMutation,
  getWaitingMutations,
  requeueEntry,
  selectBatch,
  settleEntries,
  type QueueEntry,
} from './queue';
import {createRecordStorage} from './recordStorage';
import {EMPTY_STATE, getRecordChanges, parseStoredState, type StoredState} from './storedState';
import type {SyncTransport} from './syncTransport';

export interface SyncState {
  /** The first attempt to read the storage has ended. */
  isLoaded: boolean;
  /** The server's state with the waiting mutations applied. An unchanged entity or map keeps its identity. */
  entities: EntityMaps;
  queue: readonly QueueEntry[];
  syncedAt: Instant | null;
  isSyncing: boolean;
  /** Why the last load or sync failed; null if it succeeded. */
  error: unknown;
}

export interface SyncEngine {
  store: Pick<StoreApi<SyncState>, 'getState' | 'getInitialState' | 'subscribe'>;
  photoStore: PhotoStore;
  /** Never rejects: a failure is stored in `error`. */
  load: () => Promise<void>;
  /**
   * Checks the mutations, stores them in one write and applies them locally: all or none.
   * Rejects with an `ApiError` when a rule refuses one or the write fails. `createdAt` defaults to the present.
   */
  enqueue: (bodies: readonly MutationBody[], createdAt?: Instant) => Promise<void>;
  /** Sends the queue and downloads all changes. Never rejects: a failure is stored in `error`. */
  synchronize: () => Promise<void>;
  /** Queues a rejected mutation again. */
  retryEntry: (entryId: string) => Promise<void>;
  discardEntry: (entryId: string) => Promise<void>;
}

interface SyncEngineOptions {
  storage: KeyValueStorage;
  transport: SyncTransport;
  photoStore: PhotoStore;
  clock: Clock;
  getRuleContext: () => RuleContext;
}

/** The pages of one download. They are published together, so that a route never appears without its orders. */
interface Download {
  serverEntities: EntityMaps;
  cursor: string | null;
  rejections: Map<string, Rejection | null>;
}

/** The server still stores a POD whose order was deleted, or whose route was reassigned, during the capture. */
function isPodOfRemovedStop(mutation: Mutation, error: unknown): boolean {
  return mutation.type === 'recordPod' && error instanceof MutationError && error.code === 'not_found';
}

function throwAsApiError(error: unknown): never {
  throw error instanceof MutationError ? new ApiError(error, null) : error;
}

export function createSyncEngine({
  storage,
  transport,
  photoStore,
  clock,
  getRuleContext,
}: SyncEngineOptions): SyncEngine {
  const recordStorage = createRecordStorage(storage, 'sync/');
  const store = createStore<SyncState>(() => ({
    isLoaded: false,
    entities: NO_ENTITIES,
    queue: EMPTY_STATE.queue,
    syncedAt: null,
    isSyncing: false,
    error: null,
  }));
  const getNow = () => clock.getNow().toISOString();

  let storedState: StoredState | null = null;
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let runningSync: Promise<void> | null = null;
  let isSyncRequested = false;
  let interruptedDownload: Download | null = null;
  let uploadIndex = 0;

  function publishState(state: StoredState, knownEntities?: EntityMaps): StoredState {
    const {serverEntities, queue, checkpoint} = state;
    const isUnchanged = serverEntities === storedState?.serverEntities && queue === storedState.queue;
    const entities = isUnchanged
      ? store.getState().entities
      : (knownEntities ?? replayMutations(serverEntities, getRuleContext(), getWaitingMutations(queue)));
    storedState = state;
    store.setState({isLoaded: true, entities, queue, syncedAt: checkpoint.syncedAt});
    return state;
  }

  async function readState(): Promise<StoredState> {
    const {state, repairs} = parseStoredState(await recordStorage.readAll());
    if (repairs.size > 0) await recordStorage.write(repairs);
    // A failed removal is repeated at the next start.
    await Promise.allSettled([removeOrphanedPhotos(photoStore, state.queue)]);
    return publishState(state);
  }

  /** Runs `task` on the loaded state, after all earlier tasks have ended. */
  function runExclusively<Result>(task: (state: StoredState) => Result | Promise<Result>): Promise<Result> {
    const result = lastUpdate.then(async () =>
      task(storedState ?? (await readState().catch(throwStorageError))),
    );
    lastUpdate = Promise.allSettled([result]);
    return result;
  }

  async function commitState(previous: StoredState, next: StoredState, entities?: EntityMaps): Promise<void> {
    await recordStorage.write(getRecordChanges(previous, next)).catch(throwStorageError);
    publishState(next, entities);
  }

  function enqueue(bodies: readonly MutationBody[], createdAt = getNow()): Promise<void> {
    return runExclusively(state => {
      const draft = createEntityDraft(store.getState().entities, getRuleContext());
      let {queue} = state;
      for (const body of bodies) {
        const mutation = createMutation(draft.getEntities(), body, generateUuid(), createdAt);
        queue = appendMutation(queue, draft.getEntities(), mutation);
        try {
          draft.applyMutation(mutation);
        } catch (error) {
          if (!isPodOfRemovedStop(mutation, error)) throw error;
        }
      }
      return commitState(state, {...state, queue}, draft.getEntities());
    }).catch(throwAsApiError);
  }

  /** Returns whether more pages follow. */
  async function requestPage(download: Download, mutations: Mutation[]): Promise<boolean> {
    const {results, changes, cursor, hasMore, isReset} = await transport({
      cursor: download.cursor,
      mutations,
    });
    download.serverEntities = mergeChanges(isReset ? NO_ENTITIES : download.serverEntities, changes);
    download.cursor = cursor;
    mutations.forEach(({id}, index) => download.rejections.set(id, getItem(results, index).error));
    return hasMore;
  }

  async function exchangeBatch(): Promise<void> {
    isSyncRequested = false;
    const {serverEntities, checkpoint, queue} = await runExclusively(state => state);
    const download = interruptedDownload ?? {
      serverEntities,
      cursor: checkpoint.cursor,
      rejections: new Map(),
    };
    let hasMore = await requestPage(download, selectBatch(queue));
    interruptedDownload = download;
    while (hasMore) hasMore = await requestPage(download, []);
    interruptedDownload = null;

    await runExclusively(state =>
      commitState(state, {
        serverEntities: download.serverEntities,
        checkpoint: {cursor: download.cursor, syncedAt: getNow()},
        queue: settleEntries(state.queue, download.rejections),
      }),
    );
  }

  async function sendNextPhoto(): Promise<void> {
    const state = await runExclusively(current => current);
    const uploads = getReadyUploads(state.queue);
    const upload = getItem(uploads, uploadIndex % uploads.length);
    const rejection = await sendPhoto(photoStore, state, upload).catch((error: unknown) => {
      // The retry starts with another photo, so that one failing upload blocks no other.
      uploadIndex++;
      throw error;
    });
    await updateQueue(queue => settleEntries(queue, new Map([[upload.id, rejection]])));
    // After its last photo, the POD is downloaded again as complete.
    if (uploads.filter(({podId}) => podId === upload.podId).length === 1) isSyncRequested = true;
  }

  /** Mutations are small and go first, so that photos on a slow connection delay no status. */
  function getNextStep(): (() => Promise<void>) | null {
    const {queue} = store.getState();
    if (isSyncRequested || getWaitingMutations(queue).length > 0) return exchangeBatch;
    return getReadyUploads(queue).length > 0 ? sendNextPhoto : null;
  }

  async function runSync(): Promise<void> {
    let error: unknown = null;
    try {
      for (let runStep = getNextStep(); runStep; runStep = getNextStep()) await runStep();
    } catch (syncError) {
      error = syncError;
    }
    runningSync = null;
    store.setState({isLoaded: true, isSyncing: false, error});
  }

  function synchronize(): Promise<void> {
    // A request that is already under way may have missed the change that the caller is waiting for.
    isSyncRequested = true;
    const sync = (runningSync ??= runSync());
    store.setState({isSyncing: true});
    return sync;
  }

  function updateQueue(getQueue: (queue: readonly QueueEntry[]) => readonly QueueEntry[]): Promise<void> {
    return runExclusively(state => commitState(state, {...state, queue: getQueue(state.queue)}));
  }

  async function discardEntry(entryId: string): Promise<void> {
    const entries = getDiscardedEntries(store.getState().queue, entryId);
    await updateQueue(queue => queue.filter(entry => !entries.includes(entry)));
    for (const {mutation} of entries) {
      if (mutation?.type === 'uploadPhoto') await photoStore.removePhoto(mutation.photoId);
    }
  }

  return {
    store,
    photoStore,
    enqueue,
    synchronize,
    load: () =>
      runExclusively(() => undefined).catch((error: unknown) => store.setState({isLoaded: true, error})),
    retryEntry: entryId => updateQueue(queue => requeueEntry(queue, entryId, generateUuid(), getNow())),
    discardEntry,
  };
}
