import {getRouteOrderIds, type RouteRecord} from '@domain/route';
import type {Mutation, MutationContext} from '@domain/sync/mutation';
import {indexById} from '@domain/sync/protocol';
import type {Vehicle} from '@domain/vehicle';
import {listOrderRows} from '../orders/repository';
import {listPods} from '../pods/repository';
import {listRouteScanLists} from '../pods/scanListRepository';
import {listRoutes} from '../routes/repository';
import {findVehicle} from '../vehicles/repository';
import type {TeamTransaction} from './changeLog';

export type LoadedEntities = Omit<MutationContext, 'actor' | 'trialExpiredAt' | 'isBacklogClosed'>;

const NO_ENTITIES: LoadedEntities = {
  routes: new Map(),
  scanLists: new Map(),
  pods: new Map(),
  orders: new Map(),
  deletedOrders: new Map(),
  vehicles: new Map(),
};

function getReferencedOrderIds(mutation: Mutation, route: RouteRecord | undefined): string[] {
  if ('orderId' in mutation) return [mutation.orderId];
  if ('stops' in mutation) return mutation.stops.flatMap(stop => stop.orderId ?? []);
  if ('stopEdits' in mutation)
    return mutation.stopEdits.flatMap(edit => (edit.type === 'insertStop' ? (edit.stop.orderId ?? []) : []));
  // The stop may belong to an order that has left the route.
  return 'stopId' in mutation && route ? route.formerOrderIds : [];
}

async function loadVehicles({db, teamId}: TeamTransaction, vehicleIds: string[]): Promise<Vehicle[]> {
  const vehicles: Vehicle[] = [];
  for (const vehicleId of new Set(vehicleIds)) {
    const vehicle = await findVehicle(db, teamId, vehicleId);
    if (vehicle) vehicles.push(vehicle);
  }
  return vehicles;
}

/** Loads what `mutation` refers to, the routes of those orders, and the orders and vehicles of all those routes. */
export async function loadMutationEntities(
  transaction: TeamTransaction,
  mutation: Mutation,
): Promise<LoadedEntities> {
  const {db, teamId} = transaction;
  const routes = await listRoutes(db, teamId, 'routeId' in mutation ? [mutation.routeId] : []);
  if (mutation.type === 'reportEtas') return {...NO_ENTITIES, routes: indexById(routes)};
  const [route] = routes;
  const orderIds = [...getReferencedOrderIds(mutation, route), ...routes.flatMap(getRouteOrderIds)];
  const orderRows = await listOrderRows(db, teamId, orderIds);

  const otherRouteIds = orderRows.flatMap(({order}) => order.routeId ?? []).filter(id => id !== route?.id);
  routes.push(...(await listRoutes(db, teamId, otherRouteIds)));
  const otherOrderIds = routes.flatMap(getRouteOrderIds).filter(id => !orderIds.includes(id));
  orderRows.push(...(await listOrderRows(db, teamId, otherOrderIds)));

  const vehicleIds = routes.map(({vehicleId}) => vehicleId);
  const hasRouteFields = mutation.type === 'createRoute' || mutation.type === 'updateRoute';
  if (hasRouteFields && mutation.fields.vehicleId) vehicleIds.push(mutation.fields.vehicleId);

  return {
    routes: indexById(routes),
    scanLists: indexById('barcode' in mutation ? await listRouteScanLists(db, teamId, mutation) : []),
    pods: indexById(await listPods(db, teamId, 'podId' in mutation ? [mutation.podId] : [])),
    orders: indexById(orderRows.filter(row => !row.isDeleted).map(row => row.order)),
    deletedOrders: indexById(orderRows.filter(row => row.isDeleted).map(row => row.order)),
    vehicles: indexById(await loadVehicles(transaction, vehicleIds)),
  };
}
