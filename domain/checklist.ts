import {findMatchingBarcode, normalizeBarcode} from './barcode';
import type {OrdersById} from './order';
import type {RouteRecord} from './route';
import {isStopOpen, type RouteStop} from './stop';
import type {Instant} from './time';

export const MAX_SCAN_COUNT = 300;

export interface BarcodeScan {
  barcode: string;
  scannedAt: Instant;
}

/** The codes that have been scanned at one stop of one route. */
export interface ScanList {
  id: string;
  routeId: string;
  stopId: string;
  scans: BarcodeScan[];
}

export interface ChecklistItem {
  barcode: string;
  scannedAt: Instant | null;
  /** False for a code that was first seen at this stop. */
  isExpected: boolean;
}

interface ChecklistSources {
  orders: OrdersById;
  scanLists: ReadonlyMap<string, ScanList>;
}

/** `barcode` has the checklist's spelling if the code is on it. */
type ScanOutcome =
  | {type: 'matched' | 'repeated' | 'new'; barcode: string}
  | {type: 'wrongStop'; barcode: string; otherStop: RouteStop};

type ChecklistRoute = Pick<RouteRecord, 'id' | 'stops'>;

export function findScanList(
  scanLists: ChecklistSources['scanLists'],
  routeId: string,
  stopId: string,
): ScanList | undefined {
  return [...scanLists.values()].find(scanList => scanList.routeId === routeId && scanList.stopId === stopId);
}

/** A delivery expects the references of its order, and the codes that were added at the pickup. */
export function getChecklist(
  {orders, scanLists}: ChecklistSources,
  routeId: string,
  stop: RouteStop,
): ChecklistItem[] {
  const order = stop.orderId === null ? undefined : orders.get(stop.orderId);
  if (!order) return [];
  const getScans = (stopId: string) => findScanList(scanLists, routeId, stopId)?.scans ?? [];
  const loadedBarcodes = stop.kind === 'delivery' ? getScans(order.pickup.id).map(scan => scan.barcode) : [];

  const itemsByKey = new Map<string, ChecklistItem>();
  for (const barcode of [...order.barcodes, ...loadedBarcodes])
    itemsByKey.set(normalizeBarcode(barcode), {barcode, scannedAt: null, isExpected: true});
  for (const {barcode, scannedAt} of getScans(stop.id)) {
    const key = normalizeBarcode(barcode);
    itemsByKey.set(key, {...(itemsByKey.get(key) ?? {barcode, isExpected: false}), scannedAt});
  }
  return [...itemsByKey.values()];
}

export function countScannedItems(items: readonly ChecklistItem[]): number {
  return items.filter(item => item.scannedAt !== null).length;
}

export function classifyScan(
  sources: ChecklistSources,
  route: ChecklistRoute,
  stop: RouteStop,
  barcode: string,
): ScanOutcome {
  function findItem(candidateStop: RouteStop): ChecklistItem | undefined {
    const items = getChecklist(sources, route.id, candidateStop);
    const match = findMatchingBarcode(
      items.map(item => item.barcode),
      barcode,
    );
    return items.find(item => item.barcode === match);
  }

  const item = findItem(stop);
  if (item) return {type: item.scannedAt ? 'repeated' : 'matched', barcode: item.barcode};

  const otherStops = route.stops.filter(other => other.orderId !== stop.orderId && findItem(other));
  const otherStop = otherStops.find(isStopOpen) ?? otherStops.at(-1);
  return otherStop ? {type: 'wrongStop', barcode, otherStop} : {type: 'new', barcode};
}
