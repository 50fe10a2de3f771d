import {getRouteOrderIds, isRouteLive} from '@domain/route';
import {isPlanStale} from '@domain/routePlan';
import {deriveOrderFromRoute} from '@domain/routeStatus';
import {ENTITY_TYPES, indexById} from '@domain/sync/protocol';
import {createEntityDraft, mergeChanges, NO_ENTITIES} from '@/shared/sync/entityMaps';
import {buildPlan} from '../factories/route';
import {buildVehicle} from '../factories/vehicle';

export const PHOTO_UPLOAD = 'PUT /pods/{podId}/photos/{photoId}';

function getChanges(previousEntities, entities) {
  const getEntityChanges = type => ({
    updated: [...entities[type].values()].filter(entity => entity !== previousEntities[type].get(entity.id)),
    removedIds: [...previousEntities[type].keys()].filter(id => !entities[type].has(id)),
  });
  return Object.fromEntries(ENTITY_TYPES.map(type => [type, getEntityChanges(type)]));
}

/** An in-memory `POST /sync` for one user, on the domain's rules, with straight-line plans. */
export function createFakeSyncServer({actor, vehicles = []}) {
  const context = {actor, trialExpiredAt: null, vehicles: indexById(vehicles)};
  const resultsById = new Map();
  /** A cursor is an index into this list. */
  const snapshots = [NO_ENTITIES];
  const mutations = [];
  let entities = NO_ENTITIES;

  /** Adds or replaces entities as another device would. A draft order on one of `routes` takes its status from it. */
  function publish({routes = [], orders = [], scanLists = [], pods = []}) {
    const deriveOrder = order => {
      const route = routes.find(candidate => getRouteOrderIds(candidate).includes(order.id));
      return route && order.status === 'draft' ? deriveOrderFromRoute(order, route) : order;
    };
    entities = mergeChanges(entities, {
      orders: {updated: orders.map(deriveOrder), removedIds: []},
      routes: {updated: routes.map(({plan, ...record}) => record), removedIds: []},
      scanLists: {updated: scanLists, removedIds: []},
      pods: {updated: pods, removedIds: []},
      plans: {
        updated: routes.filter(route => route.plan).map(({id, plan}) => ({...plan, id})),
        removedIds: routes.filter(route => !route.plan).map(route => route.id),
      },
    });
  }

  function getRoute(routeId) {
    const record = entities.routes.get(routeId);
    return record && {...record, plan: entities.plans.get(routeId) ?? null};
  }

  function refreshPlan(route) {
    const vehicle =
      context.vehicles.get(route.vehicleId) ?? route.plan?.vehicle ?? buildVehicle({id: route.vehicleId});
    if (!isRouteLive(route) || !isPlanStale(route, entities.orders, vehicle)) return;
    publish({routes: [{...route, plan: buildPlan(route, {vehicle, orders: [...entities.orders.values()]})}]});
  }

  function getResult(mutation) {
    mutations.push(mutation);
    try {
      const draft = createEntityDraft(entities, context);
      draft.applyMutation(mutation);
      entities = draft.getEntities();
    } catch ({code, message, details}) {
      return {id: mutation.id, error: {code, message, details}};
    }
    if (['createRoute', 'updateRoute'].includes(mutation.type)) refreshPlan(getRoute(mutation.routeId));
    return {id: mutation.id, error: null};
  }

  return {
    /** Every distinct mutation that has been received. */
    mutations,
    publish,
    getRoute,
    getOrder: orderId => entities.orders.get(orderId),
    getPods: () => [...entities.pods.values()],

    /** Handles `PUT /pods/{podId}/photos/{photoId}`. */
    handlePhotoUpload({url}) {
      const [, , podId, , photoId] = url.split('/');
      const pod = entities.pods.get(podId);
      publish({pods: [{...pod, pendingPhotoIds: pod.pendingPhotoIds.filter(id => id !== photoId)}]});
    },

    handleRequest(request) {
      for (const mutation of request.mutations) {
        if (!resultsById.has(mutation.id)) resultsById.set(mutation.id, getResult(mutation));
      }
      const knownEntities = request.cursor === null ? undefined : snapshots[Number(request.cursor)];
      return {
        results: request.mutations.map(mutation => resultsById.get(mutation.id)),
        changes: getChanges(knownEntities ?? NO_ENTITIES, entities),
        cursor: String(snapshots.push(entities) - 1),
        hasMore: false,
        isReset: !knownEntities,
      };
    },
  };
}
