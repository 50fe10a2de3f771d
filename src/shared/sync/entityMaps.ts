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

export const NO_ENTITIES: EntityMaps = {orders: new Map(), routes: new Map(), plans: new Map()};

/** Returns `entities` itself when nothing changes, so that its subscribers do not render. */
function mergeEntities<Entity extends {id: string}>(
  entities: ReadonlyMap<string, Entity>,
  {updated = [], removedIds = []}: Partial<EntityChanges<Entity>>,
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
  };
  return ENTITY_TYPES.every(type => mergedEntities[type] === entities[type]) ? entities : mergedEntities;
}

/** Throws a `MutationError` if a rule refuses `mutation`. */
export function applyLocalMutation(
  entities: EntityMaps,
  context: RuleContext,
  mutation: Mutation,
): EntityMaps {
  const effect = applyMutation({...context, ...entities, deletedOrders: NO_ENTITIES.orders}, mutation);
  const deletedOrderIds = effect.deletedOrders?.map(order => order.id);
  return {
    ...entities,
    orders: mergeEntities(entities.orders, {updated: effect.orders, removedIds: deletedOrderIds}),
    routes: mergeEntities(entities.routes, {updated: effect.routes}),
  };
}

/** Applies unsent mutations on top of the server's state. */
export function replayMutations(
  entities: EntityMaps,
  context: RuleContext,
  mutations: readonly Mutation[],
): EntityMaps {
  return mutations.reduce((currentEntities, mutation) => {
    try {
      return applyLocalMutation(currentEntities, context, mutation);
    } catch {
      // It stays queued: the server, which also knows deleted and reassigned entities, decides and reports.
      return currentEntities;
    }
  }, entities);
}
