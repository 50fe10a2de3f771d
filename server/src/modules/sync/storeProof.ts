import type {ScanList} from '@domain/checklist';
import type {OrdersById} from '@domain/order';
import type {Pod} from '@domain/pod';
import type {RouteRecord} from '@domain/route';
import type {MutationEffect} from '@domain/sync/mutation';
import {getPodViewerIds, getRouteViewerIds} from '@domain/sync/permissions';
import {insertPod, listRoutePods} from '../pods/repository';
import {listRouteScanLists, upsertScanList} from '../pods/scanListRepository';
import type {Change, TeamTransaction} from './changeLog';

interface Proof {
  pods: Pod[];
  scanLists: ScanList[];
}

export async function storeProof(
  {db, teamId, now}: TeamTransaction,
  {pods = [], scanLists = []}: MutationEffect,
): Promise<Proof> {
  for (const pod of pods) await insertPod(db, teamId, pod, now);
  for (const scanList of scanLists) await upsertScanList(db, teamId, scanList);
  return {pods, scanLists};
}

export async function loadRouteProof({db, teamId}: TeamTransaction, routeId: string): Promise<Proof> {
  return {
    pods: await listRoutePods(db, teamId, routeId),
    scanLists: await listRouteScanLists(db, teamId, {routeId}),
  };
}

/** Returns a change for each part of `proof` that belongs to `route`. */
export function createProofChanges(
  {pods, scanLists}: Proof,
  route: RouteRecord,
  orders: OrdersById,
): Change[] {
  const isOnRoute = ({routeId}: Pod | ScanList) => routeId === route.id;
  return [
    ...pods.filter(isOnRoute).map<Change>(pod => ({
      entityType: 'pods',
      entityId: pod.id,
      viewerIds: getPodViewerIds(pod, route, orders.get(pod.orderId)),
    })),
    ...scanLists
      .filter(isOnRoute)
      .map<Change>(({id}) => ({entityType: 'scanLists', entityId: id, viewerIds: getRouteViewerIds(route)})),
  ];
}
