import {getRouteOrderIds, type Route} from '@domain/route';
import {canDispatch, getRouteViewerIds} from '@domain/sync/permissions';
import {indexById} from '@domain/sync/protocol';
import type {Vehicle} from '@domain/vehicle';
import type {Database} from '../../db/database';
import {createNotFoundError} from '../../http/apiError';
import type {Member} from '../../http/authentication';
import {listOrders} from '../orders/repository';
import type {TeamTransaction} from '../sync/changeLog';
import {listPlans} from './planRepository';
import {requestPlan} from './planRequests';
import {listLiveRoutes, listRoutes} from './repository';

/** Throws 404 for a route that does not exist or that the caller may not see. */
export async function getVisibleRoute(db: Database, {team, user}: Member, routeId: string): Promise<Route> {
  const [route] = await listRoutes(db, team.id, [routeId]);
  if (!route || !(canDispatch(user) || getRouteViewerIds(route).includes(user.id)))
    throw createNotFoundError('routeId', routeId);
  const [plan = null] = await listPlans(db, team.id, [routeId]);
  return {...route, plan};
}

/** Returns the IDs of the live routes that need a new plan after an edit of `vehicle`. */
export async function requestVehiclePlans(transaction: TeamTransaction, vehicle: Vehicle): Promise<string[]> {
  const {db, teamId} = transaction;
  const routes = await listLiveRoutes(db, teamId, {vehicleId: vehicle.id});
  const orders = indexById(await listOrders(db, teamId, routes.flatMap(getRouteOrderIds)));
  const routeIds: string[] = [];
  for (const route of routes) {
    if (await requestPlan(transaction, route, orders, vehicle)) routeIds.push(route.id);
  }
  return routeIds;
}
