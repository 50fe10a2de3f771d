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
  };
  return ENTITY_TYPES.every(type => mergedEntities[type] === entities[type]) ? entities : mergedEntities;
}

/** Applies any number of mutations with one copy of each map that they change. `base` is not modified. */
export function createEntityDraft(base: EntityMaps, context: RuleContext) {
  let orders: Map<string, SyncEntities['orders']> | undefined;
  let routes: Map<string, SyncEntities['routes']> | undefined;
  const getWritableOrders = () => (orders ??= new Map(base.orders));
  const getWritableRoutes = () => (routes ??= new Map(base.routes));
  const getEntities = (): EntityMaps => ({
    ...base,
    orders: orders ?? base.orders,
    routes: routes ?? base.routes,
  });

  return {
    getEntities,
    /** Throws a `MutationError`, and changes nothing, if a rule refuses `mutation`. */
    applyMutation(mutation: Mutation): void {
      const effect = applyMutation(
        {...context, ...getEntities(), deletedOrders: NO_ENTITIES.orders},
        mutation,
      );
      effect.orders?.forEach(order => getWritableOrders().set(order.id, order));
      effect.deletedOrders?.forEach(order => getWritableOrders().delete(order.id));
      effect.routes?.forEach(route => getWritableRoutes().set(route.id, route));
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
