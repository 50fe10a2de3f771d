import type {Order} from '@domain/order';
import {getRouteOrderIds, type RouteRecord} from '@domain/route';
import type {MutationEffect} from '@domain/sync/mutation';
import {getOrderViewerIds} from '@domain/sync/permissions';
import {indexById} from '@domain/sync/protocol';
import {upsertOrders} from '../orders/repository';
import {requestPlan} from '../routes/planRequests';
import {listOrderRoutes, upsertRoute} from '../routes/repository';
import {createRouteChange, recordChanges, type Change, type TeamTransaction} from './changeLog';
import type {LoadedEntities} from './loadEntities';
import {createProofChanges, loadRouteProof, storeProof} from './storeProof';

function isReassigned(route: RouteRecord, previousRoute: RouteRecord | undefined): boolean {
  return previousRoute !== undefined && previousRoute.driverId !== route.driverId;
}

/** Returns the orders that a driver may gain or lose through the change of a route. */
function getOrderIdsWithNewViewers(route: RouteRecord, previousRoute: RouteRecord | undefined): string[] {
  const orderIds = getRouteOrderIds(route);
  const previousOrderIds = previousRoute ? getRouteOrderIds(previousRoute) : [];
  const allOrderIds = [...orderIds, ...previousOrderIds];
  if (isReassigned(route, previousRoute)) return allOrderIds;
  return allOrderIds.filter(id => orderIds.includes(id) !== previousOrderIds.includes(id));
}

export async function createOrderChanges({db, teamId}: TeamTransaction, orders: Order[]): Promise<Change[]> {
  const routes = await listOrderRoutes(
    db,
    teamId,
    orders.map(order => order.id),
  );
  return orders.map(order => ({
    entityType: 'orders',
    entityId: order.id,
    viewerIds: getOrderViewerIds(
      order,
      routes.filter(route => route.orderIds.includes(order.id)),
    ),
  }));
}

/** ETAs affect neither plans nor viewers. They are the most frequent write, so they hold the team's lock briefly. */
export async function storeEtas(transaction: TeamTransaction, {routes = []}: MutationEffect): Promise<void> {
  for (const route of routes) {
    await upsertRoute(transaction.db, transaction.teamId, route);
    await recordChanges(transaction, [createRouteChange('routes', route)]);
  }
}

/** Writes `effect` and logs its changes. Returns the IDs of the routes that need a new plan. */
export async function storeEffect(
  transaction: TeamTransaction,
  previous: LoadedEntities,
  effect: MutationEffect,
): Promise<string[]> {
  const {orders = [], deletedOrders = [], routes = []} = effect;
  const {db, teamId} = transaction;
  await upsertOrders(db, teamId, [
    ...orders.map(order => ({order, isDeleted: false})),
    ...deletedOrders.map(order => ({order, isDeleted: true})),
  ]);

  const ordersById = indexById([...previous.orders.values(), ...orders, ...deletedOrders]);
  const changedOrderIds = new Set([...orders, ...deletedOrders].map(order => order.id));
  const routeChanges: Change[] = [];
  const unplannedRouteIds: string[] = [];
  for (const route of routes) {
    const previousRoute = previous.routes.get(route.id);
    await upsertRoute(db, teamId, route);
    if (await requestPlan(transaction, route, ordersById, previous.vehicles.get(route.vehicleId)))
      unplannedRouteIds.push(route.id);

    routeChanges.push(createRouteChange('routes', route));
    if (isReassigned(route, previousRoute)) routeChanges.push(createRouteChange('plans', route));
    for (const orderId of getOrderIdsWithNewViewers(route, previousRoute)) changedOrderIds.add(orderId);
  }

  const newProof = await storeProof(transaction, effect);
  for (const route of indexById([...previous.routes.values(), ...routes]).values()) {
    const proof = isReassigned(route, previous.routes.get(route.id))
      ? await loadRouteProof(transaction, route.id)
      : newProof;
    routeChanges.push(...createProofChanges(proof, route, ordersById));
  }

  const changedOrders = [...changedOrderIds].flatMap(id => ordersById.get(id) ?? []);
  await recordChanges(transaction, [
    ...(await createOrderChanges(transaction, changedOrders)),
    ...routeChanges,
  ]);
  return unplannedRouteIds;
}
