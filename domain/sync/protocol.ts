// The body and the response of `POST /sync`.
import type {ScanList} from '../checklist';
import type {Order} from '../order';
import type {Pod} from '../pod';
import type {RoutePlan, RouteRecord} from '../route';
import type {Mutation} from './mutation';

export const MAX_MUTATION_COUNT = 100;

export interface SyncEntities {
  orders: Order;
  routes: RouteRecord;
  /** `id` is the ID of the route. */
  plans: RoutePlan & {id: string};
  scanLists: ScanList;
  pods: Pod;
}

export type EntityType = keyof SyncEntities;
export const ENTITY_TYPES: readonly EntityType[] = ['orders', 'routes', 'plans', 'scanLists', 'pods'];

export interface EntityChanges<Entity> {
  updated: Entity[];
  /** Deleted, or no longer visible to the caller. */
  removedIds: string[];
}

export type SyncChanges = {[Type in EntityType]: EntityChanges<SyncEntities[Type]>};

export interface Rejection {
  code: string;
  message: string;
  details?: Record<string, unknown>;
}

export interface MutationResult {
  /** Null for a malformed mutation without a valid ID. */
  id: string | null;
  /** Null when the mutation has been applied. */
  error: Rejection | null;
}

export interface SyncRequest {
  /** Opaque; null before the first sync. */
  cursor: string | null;
  mutations: Mutation[];
}

export interface SyncResponse {
  /** In the order of `SyncRequest.mutations`. */
  results: MutationResult[];
  changes: SyncChanges;
  cursor: string;
  /** The changes continue on another page. */
  hasMore: boolean;
  /** The cursor was not usable, so the changes replace the cache instead of adding to it. */
  isReset: boolean;
}

/** A page that leaves the client's cache and cursor as they are. */
export function createEmptyPage(cursor: string | null): Omit<SyncResponse, 'results'> {
  const none = {updated: [], removedIds: []};
  return {
    changes: {orders: none, routes: none, plans: none, scanLists: none, pods: none},
    cursor: cursor ?? '',
    hasMore: false,
    isReset: false,
  };
}

export function indexById<Entity extends {id: string}>(entities: readonly Entity[]): Map<string, Entity> {
  return new Map(entities.map(entity => [entity.id, entity]));
}
