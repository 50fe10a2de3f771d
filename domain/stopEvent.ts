import {isStopOpen, NO_STOP_PROGRESS, type FailReason, type RouteStop} from './stop';
import {getEarlierInstant, type Instant} from './time';

export type StopEvent =
  {type: 'arrived'} | {type: 'done'} | {type: 'failed'; reason: FailReason; note: string};

/** `done` outranks `failed`, which outranks `arrived`. Among events of one type, the earliest counts. */
function mergeStopEvent(stop: RouteStop, event: StopEvent, occurredAt: Instant): RouteStop {
  if (event.type === 'arrived') {
    const status = stop.status === 'pending' ? 'arrived' : stop.status;
    return {...stop, status, arrivedAt: getEarlierInstant(stop.arrivedAt ?? occurredAt, occurredAt)};
  }
  const isRepeated = stop.status === event.type && stop.failReason !== 'pickup_failed';
  if (isRepeated && stop.finishedAt !== null && stop.finishedAt <= occurredAt) return stop;
  if (event.type === 'done')
    return {...stop, status: 'done', finishedAt: occurredAt, failReason: null, failNote: ''};
  if (stop.status === 'done') return stop;
  return {...stop, status: 'failed', finishedAt: occurredAt, failReason: event.reason, failNote: event.note};
}

/** A delivery without an outcome of its own is failed for as long as its pickup is. */
function applyPickupOutcome(delivery: RouteStop, pickup: RouteStop): RouteStop {
  if (!isStopOpen(delivery) && delivery.failReason !== 'pickup_failed') return delivery;
  if (pickup.status === 'failed')
    return {...delivery, status: 'failed', finishedAt: pickup.finishedAt, failReason: 'pickup_failed'};
  if (isStopOpen(delivery)) return delivery;
  const {arrivedAt} = delivery;
  return {...delivery, ...NO_STOP_PROGRESS, arrivedAt, status: arrivedAt ? 'arrived' : 'pending'};
}

/** The result of a set of events does not depend on the order in which they are applied. */
export function applyStopEvent(
  stops: readonly RouteStop[],
  stopId: string,
  event: StopEvent,
  occurredAt: Instant,
): RouteStop[] {
  const mergedStops = stops.map(stop =>
    stop.id === stopId ? mergeStopEvent(stop, event, occurredAt) : stop,
  );
  const pickup = mergedStops.find(stop => stop.id === stopId && stop.kind === 'pickup');
  if (!pickup) return mergedStops;
  return mergedStops.map(stop =>
    stop.kind === 'delivery' && stop.orderId === pickup.orderId ? applyPickupOutcome(stop, pickup) : stop,
  );
}
