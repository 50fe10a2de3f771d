import {randomUUID} from 'node:crypto';
import type {Order} from '@domain/order';
import {createConsignment, type PodFields} from '@domain/pod';

export const SIGNATURE_PATH = 'M40 200Q120 40 180.5 150L420 120';

export function buildPodFields(order: Order, overrides: Partial<PodFields> = {}): PodFields {
  return {
    signerName: 'K. Brandt',
    signaturePath: SIGNATURE_PATH,
    photoIds: [],
    remarks: '',
    location: {lat: order.delivery.lat, lon: order.delivery.lon, accuracyM: 8},
    consignment: createConsignment(order, order.delivery, []),
    ...overrides,
  };
}

export function buildRecordPod(route: {id: string}, order: Order, overrides?: Partial<PodFields>) {
  const fields = buildPodFields(order, overrides);
  return {
    type: 'recordPod' as const,
    routeId: route.id,
    stopId: order.delivery.id,
    podId: randomUUID(),
    fields,
  };
}

export function buildRecordScan(route: {id: string}, stop: {id: string}, barcode: string) {
  return {type: 'recordScan' as const, routeId: route.id, stopId: stop.id, barcode};
}
