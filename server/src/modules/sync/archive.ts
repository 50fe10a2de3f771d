// A phone holds everything that its user sees, so old routes leave the change log. Their rows stay in the database.
import type {Order} from '@domain/order';
import {getOrderSearchText} from '@domain/orderSearch';
import {getRouteOrderIds, type RouteRecord} from '@domain/route';
import {splitSearchWords} from '@domain/searchText';
import {canDispatch} from '@domain/sync/permissions';
import {indexById} from '@domain/sync/protocol';
import {DAY_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import type {Member} from '../../http/authentication';
import {listOrders} from '../orders/repository';
import {listRoutes} from '../routes/repository';
import {
  deleteArchivedRoutes,
  insertArchivedRoute,
  listArchivableRoutes,
  listTeamIdsToArchive,
  searchArchivedRouteIds,
} from './archiveRepository';
import {
  createRouteChange,
  recordChanges,
  runTeamTransaction,
  type Change,
  type TeamTransaction,
} from './changeLog';
import {createOrderChanges} from './storeEffect';
import {createProofChanges, loadRouteProof} from './storeProof';

/** Counts from the last change of a closed route. */
export const ARCHIVE_DELAY_MS = 60 * DAY_MS;
export const MAX_RESTORED_ROUTE_COUNT = 10;
// Bounds the time for which the job holds a team's lock.
const MAX_JOB_ROUTE_COUNT = 50;

/** A failed order that has been planned again belongs to its new route. */
async function listRouteChanges(
  transaction: TeamTransaction,
  route: RouteRecord,
  orders: Order[],
): Promise<Change[]> {
  const ownOrders = orders.filter(order => order.routeId === route.id);
  return [
    createRouteChange('routes', route),
    createRouteChange('plans', route),
    ...(await createOrderChanges(transaction, ownOrders)),
    ...createProofChanges(await loadRouteProof(transaction, route.id), route, indexById(orders)),
  ];
}

async function archiveRoute(transaction: TeamTransaction, route: RouteRecord): Promise<void> {
  const {db, teamId} = transaction;
  const orders = await listOrders(db, teamId, getRouteOrderIds(route));
  await insertArchivedRoute(db, teamId, route.id, orders.map(getOrderSearchText));
  await recordChanges(transaction, await listRouteChanges(transaction, route, orders), {isArchived: true});
}

/** Sends those of `routeIds` that are archived to the phones again, with their plans, orders and proof. */
export async function restoreRoutes(transaction: TeamTransaction, routeIds: string[]): Promise<void> {
  const {db, teamId} = transaction;
  const restoredIds = await deleteArchivedRoutes(db, teamId, routeIds);
  for (const route of await listRoutes(db, teamId, restoredIds)) {
    const orders = await listOrders(db, teamId, getRouteOrderIds(route));
    await recordChanges(transaction, await listRouteChanges(transaction, route, orders));
  }
}

export async function archiveOldRoutes(dependencies: Dependencies): Promise<void> {
  const maxChangedAt = new Date(dependencies.clock.getNow().getTime() - ARCHIVE_DELAY_MS);
  for (const teamId of await listTeamIdsToArchive(dependencies.db, maxChangedAt)) {
    await runTeamTransaction(dependencies, teamId, async transaction => {
      const routes = await listArchivableRoutes(transaction.db, teamId, maxChangedAt, MAX_JOB_ROUTE_COUNT);
      for (const route of routes) await archiveRoute(transaction, route);
    });
  }
}

/** Restores the latest routes that the caller may see and on which an order matches `query`. Returns their number. */
export async function restoreMatchingRoutes(
  dependencies: Dependencies,
  {team, user}: Member,
  query: string,
): Promise<number> {
  const routeIds = await searchArchivedRouteIds(dependencies.db, team.id, {
    words: splitSearchWords(query),
    viewerId: canDispatch(user) ? null : user.id,
    limit: MAX_RESTORED_ROUTE_COUNT,
  });
  await runTeamTransaction(dependencies, team.id, transaction => restoreRoutes(transaction, routeIds));
  return routeIds.length;
}
