import {applyMutation} from '@domain/sync/applyMutation';
import type {Mutation, MutationContext} from '@domain/sync/mutation';
import {
  ENTITY_TYPES,
  type EntityChanges,
  type EntityType,
  type SyncChanges,
  type SyncEntities,
} from '@domain/sync/protocol';

export type EntityMaps = {[Type in EntityType]: ReadonlyMap<string, SyncEntities[Type]>};

/** What the rules need to know apart from the synchronised entities. */
export type RuleContext = Pick<MutationContext, 'actor' | 'trialExpiredAt' | 'vehicles'>;

export const NO_ENTITIES: EntityMaps = {
  orders: new Map(),
  routes: new Map(),
  plans: new Map(),
  scanLists: new Map(),
  pods: new Map(),
};

/** Returns `entities` itself when nothing changes, so that its subscribers do not render. */
function mergeEntities<Entity extends {id: string}>(
  entities: ReadonlyMap<string, Entity>,
  {updated, removedIds}: EntityChanges<Entity>,
): ReadonlyMap<string, Entity> {
  if (updated.length === 0 && removedIds.length === 0) return entities;
  const mergedEntities = new Map(entities);
  for (const entity of updated) mergedEntities.set(entity.id, entity);
  for (const id of removedIds) mergedEntities.delete(id);
  return mergedEntities;
}

export function mergeChanges(entities: EntityMaps, changes: SyncChanges): EntityMaps {
  const mergedEntities = {
    orders: mergeEntities(entities.orders, changes.orders),
    routes: mergeEntities(entities.routes, changes.routes),
    plans: mergeEntities(entities.plans, changes.plans),
    scanLists: mergeEntities(entities.scanLists, changes.scanLists),
    pods: mergeEntities(entities.pods, changes.pods),
  };
  return ENTITY_TYPES.every(type => mergedEntities[type] === entities[type]) ? entities : mergedEntities;
}

/** Copies `base` at the first write. */
function createMapDraft<Entity extends {id: string}>(base: ReadonlyMap<string, Entity>) {
  let copy: Map<string, Entity> | undefined;
  return {
    getMap: () => copy ?? base,
    setEntity: (entity: Entity) => void (copy ??= new Map(base)).set(entity.id, entity),
    deleteEntity: (entity: Entity) => void (copy ??= new Map(base)).delete(entity.id),
  };
}

/** Applies any number of mutations with one copy of each map that they change. `base` is not modified. */
export function createEntityDraft(base: EntityMaps, context: RuleContext) {
  const orders = createMapDraft(base.orders);
  const routes = createMapDraft(base.routes);
  const scanLists = createMapDraft(base.scanLists);
  const pods = createMapDraft(base.pods);
  const getEntities = (): EntityMaps => ({
    ...base,
    orders: orders.getMap(),
    routes: routes.getMap(),
    scanLists: scanLists.getMap(),
    pods: pods.getMap(),
  });

  return {
    getEntities,
    /** Throws a `MutationError`, and changes nothing, if a rule refuses `mutation`. */
    applyMutation(mutation: Mutation): void {
      const effect = applyMutation(
        {...context, ...getEntities(), deletedOrders: NO_ENTITIES.orders},
        mutation,
      );
      effect.orders?.forEach(orders.setEntity);
      effect.deletedOrders?.forEach(orders.deleteEntity);
      effect.routes?.forEach(routes.setEntity);
      effect.scanLists?.forEach(scanLists.setEntity);
      effect.pods?.forEach(pods.setEntity);
    },
  };
}

/** Applies unsent mutations on top of the server's state. */
export function replayMutations(
  entities: EntityMaps,
  context: RuleContext,
  mutations: readonly Mutation[],
): EntityMaps {
  const draft = createEntityDraft(entities, context);
  for (const mutation of mutations) {
    try {
      draft.applyMutation(mutation);
    } catch {
      // It stays queued: the server, which also knows deleted and reassigned entities, decides and reports.
    }
  }
  return draft.getEntities();
}
