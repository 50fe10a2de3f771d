import {randomUUID} from 'node:crypto';
import type {Order} from '@domain/order';
import type {Stop} from '@domain/stop';
import {TEST_NOW} from './time';

export const PAINT_HAZMAT = {hazardClass: '3', unNumber: '1263', tunnelCode: 'D'} as const;

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: randomUUID(),
    address: 'Friedrich-Karl-Straße 24, Berlin',
    lat: 52.51,
    lon: 13.4,
    timeZone: 'Europe/Berlin',
    windowStart: null,
    windowEnd: null,
    serviceMin: 15,
    contactPhone: null,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: randomUUID(),
    customer: 'Spree Lacke GmbH',
    pickup: buildStop(),
    delivery: buildStop({address: 'Lahnstraße 50, Berlin', lat: 52.53}),
    weightKg: 1200,
    hazardClass: null,
    unNumber: null,
    tunnelCode: null,
    barcodes: [],
    notes: '',
    sourceScanId: null,
    status: 'draft',
    routeId: null,
    createdBy: randomUUID(),
    updatedAt: TEST_NOW,
    ...overrides,
  };
}
