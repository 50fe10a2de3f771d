import type {Mutation, MutationBody} from '@domain/sync/mutation';
import {MAX_MUTATION_COUNT, type Rejection} from '@domain/sync/protocol';
import {getLaterInstant, type Instant} from '@domain/time';
import type {EntityMaps} from './entityMaps';

/** Is queued like a mutation, but sent in a request of its own, after its POD. */
export interface PhotoUpload {
  type: 'uploadPhoto';
  id: string;
  createdAt: Instant;
  podId: string;
  photoId: string;
}

export interface QueueEntry {
  /** The ID of the mutation. */
  id: string;
  /** Orders the queue independently of the clock, which can be set back. */
  sequenceNumber: number;
  /** Null when the stored entry is corrupt. */
  mutation: Mutation | PhotoUpload | null;
  /** The customer or stop that the change concerns, kept because the entity may be gone when it is shown. */
  subject: string;
  /** Null while the entry waits to be sent. */
  rejection: Rejection | null;
}

// Small enough to upload within the request timeout on a poor connection.
const MAX_BATCH_CHARACTER_COUNT = 200_000;

function getMutationSubject({orders, routes}: EntityMaps, body: MutationBody): string {
  if (body.type === 'saveOrder') return body.fields.customer;
  if (body.type === 'recordPod') return body.fields.consignment.customer;
  if (body.type === 'deleteOrder') return orders.get(body.orderId)?.customer ?? '';
  const stops = body.type === 'createRoute' ? body.stops : (routes.get(body.routeId)?.stops ?? []);
  const stop = 'stopId' in body ? stops.find(({id}) => id === body.stopId) : stops[0];
  return stop?.name ?? '';
}

/** An edit is never dated before the version that it changes, so it also wins on a phone whose clock is slow. */
function getMutationTime({orders, routes}: EntityMaps, body: MutationBody, now: Instant): Instant {
  const editedOrder =
    body.type === 'saveOrder' || body.type === 'deleteOrder' ? orders.get(body.orderId) : undefined;
  const editedRoute = body.type === 'updateRoute' ? routes.get(body.routeId) : undefined;
  return getLaterInstant(now, (editedOrder ?? editedRoute)?.updatedAt ?? now);
}

export function createMutation(entities: EntityMaps, body: MutationBody, id: string, now: Instant): Mutation {
  // The round trip drops undefined properties, so the app applies exactly what it stores and sends.
  return JSON.parse(
    JSON.stringify({...body, id, createdAt: getMutationTime(entities, body, now)}),
  ) as Mutation;
}

function getNextSequenceNumber(queue: readonly QueueEntry[]): number {
  return (queue.at(-1)?.sequenceNumber ?? 0) + 1;
}

function getPhotoUploads(mutation: Mutation): PhotoUpload[] {
  if (mutation.type !== 'recordPod') return [];
  const {podId, createdAt, fields} = mutation;
  return fields.photoIds.map(photoId => ({type: 'uploadPhoto', id: photoId, createdAt, podId, photoId}));
}

/** A POD is followed by the uploads of its photos. An ETA report replaces the unsent report of the same route. */
export function appendMutation(
  queue: readonly QueueEntry[],
  entities: EntityMaps,
  mutation: Mutation,
): QueueEntry[] {
  const isReplaced = ({mutation: queued}: QueueEntry) =>
    mutation.type === 'reportEtas' && queued?.type === 'reportEtas' && queued.routeId === mutation.routeId;
  const entries = [mutation, ...getPhotoUploads(mutation)].map((change, index) => ({
    id: change.id,
    sequenceNumber: getNextSequenceNumber(queue) + index,
    mutation: change,
    subject: getMutationSubject(entities, mutation),
    rejection: null,
  }));
  return [...queue.filter(queuedEntry => !isReplaced(queuedEntry)), ...entries];
}

export function getWaitingMutations(queue: readonly QueueEntry[]): Mutation[] {
  return queue.flatMap(({mutation, rejection}) =>
    mutation && mutation.type !== 'uploadPhoto' && !rejection ? [mutation] : [],
  );
}

/** Returns the oldest waiting mutations that fit one request; at least one, whatever its size. */
export function selectBatch(queue: readonly QueueEntry[]): Mutation[] {
  const batch: Mutation[] = [];
  let characterCount = 0;
  for (const mutation of getWaitingMutations(queue).slice(0, MAX_MUTATION_COUNT)) {
    characterCount += JSON.stringify(mutation).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    batch.push(mutation);
  }
  return batch;
}

/** ETA reports are automatic and soon outdated, so the user sees neither waiting nor rejected ones. */
export function isUserChange({mutation}: QueueEntry): boolean {
  return mutation?.type !== 'reportEtas';
}

/** Removes the applied entries and marks the rejected ones. `rejections` holds null for an applied mutation. */
export function settleEntries(
  queue: readonly QueueEntry[],
  rejections: ReadonlyMap<string, Rejection | null>,
): readonly QueueEntry[] {
  if (rejections.size === 0) return queue;
  return queue.flatMap(entry => {
    const rejection = rejections.get(entry.id);
    if (rejection === undefined) return [entry];
    return rejection && isUserChange(entry) ? [{...entry, rejection}] : [];
  });
}

/** Moves a rejected entry to the end under `newId`, because the server repeats its result for a known ID. */
export function requeueEntry(
  queue: readonly QueueEntry[],
  entryId: string,
  newId: string,
  now: Instant,
): QueueEntry[] {
  const entry = queue.find(({id}) => id === entryId);
  if (!entry?.mutation || !entry.rejection) return [...queue];
  // Resending a superseded edit is a decision to overwrite the later one. Other mutations keep their capture time.
  const createdAt = entry.rejection.code === 'superseded' ? now : entry.mutation.createdAt;
  const mutation = {...entry.mutation, id: newId, createdAt};
  const sequenceNumber = getNextSequenceNumber(queue);
  return [
    ...queue.filter(other => other !== entry),
    {...entry, id: newId, sequenceNumber, mutation, rejection: null},
  ];
}
