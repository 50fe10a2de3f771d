import {normalizeBarcode} from '../barcode';
import {findScanList, MAX_SCAN_COUNT, type ScanList} from '../checklist';
import type {Order} from '../order';
import {hasLocationWarning, validatePodEvidence, type Pod} from '../pod';
import {MutationError, type MutationContext, type MutationEffect, type MutationOfType} from './mutation';
import {findStopOrder, recordStopEvent, requireReportableRoute} from './progressMutations';

type ScanMutation = MutationOfType<'recordScan' | 'removeScan'>;

function requireStopOrder(context: MutationContext, routeId: string, stopId: string): Order {
  const order = findStopOrder(context, requireReportableRoute(context, routeId), stopId);
  if (!order)
    throw new MutationError('not_found', `stopId ${stopId} belongs to no order of routeId ${routeId}`);
  return order;
}

/** A stop's list takes the ID of its first mutation. */
function requireScanList(context: MutationContext, {id, routeId, stopId}: ScanMutation): ScanList {
  requireStopOrder(context, routeId, stopId);
  return findScanList(context.scanLists, routeId, stopId) ?? {id, routeId, stopId, scans: []};
}

export function recordScan(context: MutationContext, mutation: MutationOfType<'recordScan'>): MutationEffect {
  const {barcode, createdAt, stopId} = mutation;
  const {scans, ...scanList} = requireScanList(context, mutation);
  const key = normalizeBarcode(barcode);
  if (scans.some(scan => normalizeBarcode(scan.barcode) === key)) return {};
  if (scans.length >= MAX_SCAN_COUNT)
    throw new MutationError('too_many_scans', `stopId ${stopId} has ${MAX_SCAN_COUNT} scans`, {
      max: MAX_SCAN_COUNT,
    });
  return {scanLists: [{...scanList, scans: [...scans, {barcode, scannedAt: createdAt}]}]};
}

export function removeScan(context: MutationContext, mutation: MutationOfType<'removeScan'>): MutationEffect {
  const {scans, ...scanList} = requireScanList(context, mutation);
  const key = normalizeBarcode(mutation.barcode);
  return {scanLists: [{...scanList, scans: scans.filter(scan => normalizeBarcode(scan.barcode) !== key)}]};
}

/** Stores a POD and completes its stop. A POD is immutable, so a known `podId` changes nothing. */
export function recordPod(
  context: MutationContext,
  {id, createdAt, routeId, stopId, podId, fields}: MutationOfType<'recordPod'>,
): MutationEffect {
  const order = requireStopOrder(context, routeId, stopId);
  if (context.pods.has(podId)) return {};
  if (order.delivery.id !== stopId)
    throw new MutationError('validation_failed', `stopId ${stopId} is not a delivery`);
  const issues = validatePodEvidence(fields);
  if (issues.length > 0)
    throw new MutationError('validation_failed', `fields of podId ${podId} are invalid`, {issues});

  const pod: Pod = {
    ...fields,
    id: podId,
    routeId,
    stopId,
    orderId: order.id,
    capturedAt: createdAt,
    capturedBy: context.actor.id,
    hasLocationWarning: hasLocationWarning(fields.location),
    pendingPhotoIds: fields.photoIds,
  };
  const completion = recordStopEvent(context, {
    type: 'recordStopEvent',
    id,
    createdAt,
    routeId,
    stopId,
    event: {type: 'done'},
  });
  return {...completion, pods: [pod]};
}
