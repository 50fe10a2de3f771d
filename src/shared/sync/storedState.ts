import {z} from 'zod';
import type {Mutation} from '@domain/sync/mutation';
import {ENTITY_TYPES, indexById, type EntityType, type SyncEntities} from '@domain/sync/protocol';
import type {Instant} from '@domain/time';
import {deserializeValue, serializeValue, type StoredFormat} from '@/shared/storage/storedFormat';
import {NO_ENTITIES, type EntityMaps} from './entityMaps';
import type {QueueEntry} from './queue';

export interface Checkpoint {
  /** Null when the next sync must download everything. */
  cursor: string | null;
  syncedAt: Instant | null;
}

export interface StoredState {
  /** The server's state at `checkpoint.cursor`, without local mutations. */
  serverEntities: EntityMaps;
  checkpoint: Checkpoint;
  queue: readonly QueueEntry[];
}

type Records = ReadonlyMap<string, string>;
type RecordChange = [key: string, text: string | null];

export const EMPTY_STATE: StoredState = {
  serverEntities: NO_ENTITIES,
  checkpoint: {cursor: null, syncedAt: null},
  queue: [],
};

const CHECKPOINT_KEY = 'checkpoint';
const QUEUE_COLLECTION = 'queue';

/** The server validates entities and mutations in full, so the app checks only that a stored one is intact. */
function hasId(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'id' in value && typeof value.id === 'string';
}

const CHECKPOINT_FORMAT: StoredFormat<Checkpoint> = {
  schema: z.object({cursor: z.string().nullable(), syncedAt: z.iso.datetime().nullable()}),
  migrations: [],
};

const ENTITY_FORMATS: {[Type in EntityType]: StoredFormat<SyncEntities[Type]>} = {
  orders: {schema: z.custom<SyncEntities['orders']>(hasId), migrations: []},
  routes: {schema: z.custom<SyncEntities['routes']>(hasId), migrations: []},
  plans: {schema: z.custom<SyncEntities['plans']>(hasId), migrations: []},
  scanLists: {schema: z.custom<SyncEntities['scanLists']>(hasId), migrations: []},
  pods: {schema: z.custom<SyncEntities['pods']>(hasId), migrations: []},
};

const mutationEnvelopeSchema = z.object({id: z.string(), type: z.string(), createdAt: z.iso.datetime()});

const QUEUE_ENTRY_FORMAT: StoredFormat<QueueEntry> = {
  schema: z.object({
    id: z.string(),
    sequenceNumber: z.int(),
    mutation: z.custom<Mutation>(value => mutationEnvelopeSchema.safeParse(value).success),
    subject: z.string(),
    rejection: z
      .object({code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional()})
      .nullable(),
  }),
  migrations: [],
};

function parseCollection<Value>(records: Records, collection: string, format: StoredFormat<Value>) {
  const prefix = `${collection}/`;
  const values: Value[] = [];
  const corruptIds: string[] = [];
  for (const [key, text] of records) {
    if (!key.startsWith(prefix)) continue;
    const value = deserializeValue(format, text);
    if (value) values.push(value);
    else corruptIds.push(key.slice(prefix.length));
  }
  return {values, corruptIds};
}

function createCorruptEntry(id: string): QueueEntry {
  const rejection = {code: 'corrupt_entry', message: `Queue entry ${id} cannot be parsed`};
  return {id, sequenceNumber: 0, mutation: null, subject: '', rejection};
}

/** `repairs` deletes corrupt entities, together with the cursor, so that the next sync downloads them again. */
export function parseStoredState(records: Records): {state: StoredState; repairs: Map<string, null>} {
  const repairs = new Map<string, null>();
  function parseEntities<Type extends EntityType>(type: Type): Map<string, SyncEntities[Type]> {
    const {values, corruptIds} = parseCollection(records, type, ENTITY_FORMATS[type]);
    for (const id of corruptIds) repairs.set(`${type}/${id}`, null).set(CHECKPOINT_KEY, null);
    return indexById(values);
  }
  const serverEntities = {
    orders: parseEntities('orders'),
    routes: parseEntities('routes'),
    plans: parseEntities('plans'),
    scanLists: parseEntities('scanLists'),
    pods: parseEntities('pods'),
  };

  const checkpointText = repairs.has(CHECKPOINT_KEY) ? null : (records.get(CHECKPOINT_KEY) ?? null);
  const checkpoint = deserializeValue(CHECKPOINT_FORMAT, checkpointText) ?? EMPTY_STATE.checkpoint;

  const {values: entries, corruptIds} = parseCollection(records, QUEUE_COLLECTION, QUEUE_ENTRY_FORMAT);
  const queue = [...corruptIds.map(createCorruptEntry), ...entries];
  queue.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  return {state: {serverEntities, checkpoint, queue}, repairs};
}

function getCollectionChanges<Value>(
  collection: string,
  format: StoredFormat<Value>,
  previousValues: ReadonlyMap<string, Value>,
  values: ReadonlyMap<string, Value>,
): RecordChange[] {
  if (values === previousValues) return [];
  const changes: RecordChange[] = [];
  for (const [id, value] of values) {
    if (value !== previousValues.get(id))
      changes.push([`${collection}/${id}`, serializeValue(format, value)]);
  }
  for (const id of previousValues.keys()) {
    if (!values.has(id)) changes.push([`${collection}/${id}`, null]);
  }
  return changes;
}

/** Returns the records to write or delete. Values are immutable, so they are compared by identity. */
export function getRecordChanges(previous: StoredState, next: StoredState): Map<string, string | null> {
  const getEntityChanges = <Type extends EntityType>(type: Type) =>
    getCollectionChanges(
      type,
      ENTITY_FORMATS[type],
      previous.serverEntities[type],
      next.serverEntities[type],
    );
  const changes = new Map([
    ...ENTITY_TYPES.flatMap(getEntityChanges),
    ...getCollectionChanges(
      QUEUE_COLLECTION,
      QUEUE_ENTRY_FORMAT,
      indexById(previous.queue),
      indexById(next.queue),
    ),
  ]);
  if (next.checkpoint !== previous.checkpoint)
    changes.set(CHECKPOINT_KEY, serializeValue(CHECKPOINT_FORMAT, next.checkpoint));
  return changes;
}
