import {randomUUID} from 'node:crypto';
import {getStopPosition} from '@domain/sync/stopEdits';
import {TEST_NOW} from './time';

export const DONE = {type: 'done'};
export const REFUSED = {type: 'failed', reason: 'refused', note: 'Wrong colour'};

export function buildMutation(body) {
  return {id: randomUUID(), createdAt: TEST_NOW, ...body};
}

export function buildSaveOrder(order, changes = {}) {
  return {type: 'saveOrder', orderId: order.id, fields: {...order, ...changes}};
}

export function buildDeleteOrder(order) {
  return {type: 'deleteOrder', orderId: order.id};
}

export function buildCreateRoute(route) {
  const {vehicleId, driverId, start, startAt, preference, declaredHazmat, drivenMin} = route;
  const fields = {vehicleId, driverId, start, startAt, preference, declaredHazmat, drivenMin};
  return {type: 'createRoute', routeId: route.id, fields, stops: route.stops};
}

export function buildUpdateRoute(route, fields, stopEdits = []) {
  return {type: 'updateRoute', routeId: route.id, fields, stopEdits};
}

export function buildInsertStops(route, stops, beforeStopId = null) {
  const position = getStopPosition(route.stops, beforeStopId);
  return buildUpdateRoute(
    route,
    {},
    stops.map(stop => ({type: 'insertStop', stop, position})),
  );
}

export function buildStartRoute(route) {
  return {type: 'startRoute', routeId: route.id};
}

export function buildCancelRoute(route) {
  return {type: 'cancelRoute', routeId: route.id};
}

export function buildStopEvent(route, stop, event = DONE) {
  return {type: 'recordStopEvent', routeId: route.id, stopId: stop.id, event};
}

export function buildEtaReport(route, eta) {
  return {type: 'reportEtas', routeId: route.id, etas: route.stops.map(stop => ({stopId: stop.id, eta}))};
}
