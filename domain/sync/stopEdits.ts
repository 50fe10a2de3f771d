import {createRouteStop, isStopOpen, type RouteStop, type RouteStopFields} from '../stop';
import {MutationError} from './mutation';

export interface StopPosition {
  /** Null for the end of the route. */
  beforeStopId: string | null;
  /** Applies when someone else has removed `beforeStopId`. */
  fallbackIndex: number;
}

/** Edits refer to stops by ID, so that concurrent edits of one route all take effect. */
export type StopEdit =
  | {type: 'insertStop'; stop: RouteStopFields; position: StopPosition}
  | {type: 'moveStop'; stopId: string; position: StopPosition}
  | {type: 'removeStop'; stopId: string};

export function getStopPosition(stops: readonly {id: string}[], beforeStopId: string | null): StopPosition {
  const index = stops.findIndex(stop => stop.id === beforeStopId);
  return {beforeStopId, fallbackIndex: index === -1 ? stops.length : index};
}

function insertStop(
  stops: RouteStop[],
  stop: RouteStop,
  {beforeStopId, fallbackIndex}: StopPosition,
): RouteStop[] {
  const firstOpenIndex = stops.findIndex(isStopOpen);
  if (beforeStopId === null || firstOpenIndex === -1) return [...stops, stop];
  const anchorIndex = stops.findIndex(other => other.id === beforeStopId);
  const index = Math.max(firstOpenIndex, anchorIndex === -1 ? fallbackIndex : anchorIndex);
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

/** Removing a pickup or a delivery removes both stops of its order. */
function removeStop(stops: RouteStop[], {id, orderId, name}: RouteStop): RouteStop[] {
  const isRemoved = (stop: RouteStop) => stop.id === id || (orderId !== null && stop.orderId === orderId);
  if (!stops.filter(isRemoved).every(isStopOpen))
    throw new MutationError('stop_finished', `stopId ${id} or its paired stop is already finished`, {name});
  return stops.filter(stop => !isRemoved(stop));
}

/** An edit that someone else has already made, or has made pointless, changes nothing. */
export function applyStopEdit(stops: RouteStop[], edit: StopEdit): RouteStop[] {
  if (edit.type === 'insertStop') {
    const isPresent = stops.some(stop => stop.id === edit.stop.id);
    return isPresent ? stops : insertStop(stops, createRouteStop(edit.stop), edit.position);
  }
  const stop = stops.find(({id}) => id === edit.stopId);
  if (!stop) return stops;
  if (edit.type === 'removeStop') return removeStop(stops, stop);
  if (!isStopOpen(stop)) return stops;
  const otherStops = stops.filter(other => other !== stop);
  return insertStop(otherStops, stop, edit.position);
}

/** Returns the edits that turn `originalStops` into `editedStops`. */
export function getStopEdits(
  originalStops: readonly RouteStop[],
  editedStops: readonly RouteStop[],
): StopEdit[] {
  const editedIds = new Set(editedStops.map(stop => stop.id));
  const edits = originalStops
    .filter(stop => !editedIds.has(stop.id))
    .map((stop): StopEdit => ({type: 'removeStop', stopId: stop.id}));

  let stops = originalStops.filter(stop => editedIds.has(stop.id));
  let beforeStopId: string | null = null;
  // From the last stop to the first, so that each edit refers to a stop that is already in position.
  for (const stop of [...editedStops].reverse()) {
    const index = stops.findIndex(({id}) => id === stop.id);
    const position = getStopPosition(stops, beforeStopId);
    if (index === -1 || index > position.fallbackIndex) {
      const edit: StopEdit =
        index === -1 ? {type: 'insertStop', stop, position} : {type: 'moveStop', stopId: stop.id, position};
      edits.push(edit);
      stops = applyStopEdit(stops, edit);
    }
    beforeStopId = stop.id;
  }
  return edits;
}
