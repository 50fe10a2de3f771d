import {sumBy} from '@domain/arrays';
import type {OrdersById} from '@domain/order';
import {getRouteOrders, type Route} from '@domain/route';
import {MINUTE_MS} from '@domain/time';

export function getDaySummary({stops, startedAt}: Route, orders: OrdersById) {
  const doneStops = stops.filter(stop => stop.status === 'done');
  const deliveries = doneStops.filter(stop => stop.kind === 'delivery');
  const eventTimesMs = [startedAt, ...stops.map(stop => stop.finishedAt)].flatMap(instant =>
    instant ? Date.parse(instant) : [],
  );
  return {
    deliveredCount: deliveries.length,
    pickedUpCount: doneStops.filter(stop => stop.kind === 'pickup').length,
    failedCount: stops.filter(stop => stop.status === 'failed').length,
    deliveredKg: sumBy(getRouteOrders({stops: deliveries}, orders), order => order.weightKg),
    durationMin: (Math.max(...eventTimesMs) - Math.min(...eventTimesMs)) / MINUTE_MS,
  };
}
