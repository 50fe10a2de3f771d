import {z} from 'zod';
import type {HoursLog} from '@domain/guidance/driverHours';
import type {ItineraryPosition} from '@domain/guidance/itinerary';
import type {KeyValueStorage} from '@/shared/services/storage';
import {deserializeValue, serializeValue, type StoredFormat} from '@/shared/storage/storedFormat';
import {createRecordStorage} from '@/shared/sync/recordStorage';

const sessionSchema = z.object({
  routeId: z.string(),
  /** Remains true when the process is killed. */
  isRunning: z.boolean(),
  savedAtMs: z.number(),
  position: z.custom<ItineraryPosition>().nullable(),
  /** The stop to which the server last refused the cached road. */
  refusedStopId: z.string().nullable(),
  hoursLog: z.custom<HoursLog>().nullable(),
});

/** What guidance needs to continue after a restart without a connection. */
export type GuidanceSession = z.output<typeof sessionSchema>;

export const GUIDANCE_KEY_PREFIX = 'guidance/';
export const SESSION_FORMAT: StoredFormat<GuidanceSession> = {schema: sessionSchema, migrations: []};
const RECORD_KEY = 'session';

/** Neither method rejects: without a stored session, guidance starts from the route's plan. */
export function createGuidanceStorage(memberStorage: KeyValueStorage) {
  const records = createRecordStorage(memberStorage, GUIDANCE_KEY_PREFIX);
  let lastWrite = Promise.resolve();

  return {
    loadSession: (): Promise<GuidanceSession | null> =>
      records.readAll().then(
        texts => deserializeValue(SESSION_FORMAT, texts.get(RECORD_KEY) ?? null),
        () => null,
      ),

    saveSession: (session: GuidanceSession): Promise<void> => {
      lastWrite = lastWrite
        .then(() => records.write(new Map([[RECORD_KEY, serializeValue(SESSION_FORMAT, session)]])))
        .catch((error: unknown) => console.warn('Storing the guidance session failed', error));
      return lastWrite;
    },
  };
}
