import {randomUUID} from 'node:crypto';
import {getItem} from '@domain/arrays';
import {NO_HAZMAT} from '@domain/hazmat';
import {createOrderStop, type OrderFields} from '@domain/order';
import {createPlaceStop, type Stop} from '@domain/stop';
import type {Mutation, MutationBody} from '@domain/sync/mutation';
import {formatInstant, HOUR_MS, MINUTE_MS, type Instant} from '@domain/time';
import {SEED_USERS} from './accounts';
import {createSamplePod} from './sampleProof';
import type {SampleOrder, SampleRoute, Scenario, WindowHours} from './scenarios';
import type {SiteName, Sites} from './sites';
import {SEED_VEHICLES} from './vehicles';

interface SeedContext {
  sites: Sites;
  now: Date;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const SERVICE_MIN = 15;
const HOURS_PER_STOP = 0.6;
const ENTRY_LEAD_HOURS = 5;

/** Counts from the next quarter hour, so that windows have round times. */
function addHours({now}: SeedContext, hourCount: number): Instant {
  const quarterHourMs = Math.ceil((now.getTime() - MINUTE_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return formatInstant(quarterHourMs + Math.round(hourCount * HOUR_MS));
}

function createMutation(context: SeedContext, hourCount: number, body: MutationBody): Mutation {
  return {...body, id: randomUUID(), createdAt: addHours(context, hourCount)};
}

function createStop(
  context: SeedContext,
  siteName: SiteName,
  [start, end]: WindowHours = [null, null],
): Stop {
  const {name, ...place} = context.sites[siteName];
  return {
    ...place,
    id: randomUUID(),
    windowStart: start === null ? null : addHours(context, start),
    windowEnd: end === null ? null : addHours(context, end),
    serviceMin: SERVICE_MIN,
    // The Bundesnetzagentur reserves 089 99998 000 to 999 for fiction.
    contactPhone: `+49 89 99998 ${100 + Object.keys(context.sites).indexOf(siteName)}`,
  };
}

function createOrderFields(
  context: SeedContext,
  {from, to, pickupHours, deliveryHours, ...fields}: SampleOrder,
): OrderFields {
  return {
    customer: context.sites[from].name,
    pickup: createStop(context, from, pickupHours),
    delivery: createStop(context, to, deliveryHours),
    hazardClass: null,
    unNumber: null,
    tunnelCode: null,
    barcodes: [],
    sourceScanId: null,
    ...fields,
  };
}

function createRouteMutations(
  context: SeedContext,
  route: SampleRoute,
  orders: (OrderFields & {id: string})[],
): Mutation[] {
  const orderStops = [
    ...orders.map(order => createOrderStop(order, 'pickup')),
    ...orders.map(order => createOrderStop(order, 'delivery')),
  ];
  const routeId = randomUUID();
  const {depot} = context.sites;
  const {name, ...start} = depot;
  const stops = route.returnsToDepot
    ? [...orderStops, createPlaceStop(randomUUID(), 'waypoint', depot)]
    : orderStops;
  const creation = createMutation(context, route.startHours - ENTRY_LEAD_HOURS, {
    type: 'createRoute',
    routeId,
    stops,
    fields: {
      vehicleId: SEED_VEHICLES[route.vehicle].id,
      driverId: SEED_USERS[route.driver].id,
      start,
      startAt: addHours(context, route.startHours),
      preference: 'fastest',
      declaredHazmat: NO_HAZMAT,
      drivenMin: route.vehicle === 'truck' ? 0 : null,
    },
  });
  const events = (route.outcomes ?? []).flatMap((event, stopIndex) => {
    const hourCount = route.startHours + (stopIndex + 1) * HOURS_PER_STOP;
    const {id: stopId, kind, orderId} = getItem(stops, stopIndex);
    const order = event.type === 'done' ? orders.find(({id}) => id === orderId) : undefined;
    const scans = (order?.barcodes ?? []).map<MutationBody>(barcode => ({
      type: 'recordScan',
      routeId,
      stopId,
      barcode,
    }));
    const fields =
      order && kind === 'delivery' && createSamplePod(order, stopIndex, addHours(context, hourCount));
    const outcome: MutationBody = fields
      ? {type: 'recordPod', routeId, stopId, podId: randomUUID(), fields}
      : {type: 'recordStopEvent', routeId, stopId, event};
    return [...scans, outcome].map(body => createMutation(context, hourCount, body));
  });
  return [creation, ...events];
}

/** Returns the mutations with which users would have entered `scenario`. */
export function createScenarioMutations(
  context: SeedContext,
  {orders: sampleOrders, route}: Scenario,
): Mutation[] {
  const orders = sampleOrders.map(order => ({id: randomUUID(), ...createOrderFields(context, order)}));
  const entryHours = (route?.startHours ?? 0) - ENTRY_LEAD_HOURS;
  const orderMutations = orders.map(({id, ...fields}) =>
    createMutation(context, entryHours, {type: 'saveOrder', orderId: id, fields}),
  );
  return route ? [...orderMutations, ...createRouteMutations(context, route, orders)] : orderMutations;
}
