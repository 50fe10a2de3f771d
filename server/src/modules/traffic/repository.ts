import type {Instant} from '@domain/time';
import type {Database} from '../../db/database';
import type {TrafficEvent} from './trafficEvent';

export interface FeedStatus {
  id: string;
  isAvailable: boolean;
  succeededAt: Instant;
  version: string;
}

export type StoredEvent = TrafficEvent & {fingerprint: string};

export function listFeeds(db: Database): Promise<FeedStatus[]> {
  return db.queryRows<FeedStatus>(
    'SELECT id, is_available AS "isAvailable", succeeded_at AS "succeededAt", version FROM traffic_feeds ORDER BY id',
  );
}

export async function markFeedAvailable(db: Database, feedId: string, now: Date): Promise<void> {
  await db.execute(
    `INSERT INTO traffic_feeds (id, is_available, succeeded_at) VALUES ($1, true, $2)
     ON CONFLICT (id) DO UPDATE SET is_available = true, succeeded_at = $2`,
    [feedId, now],
  );
}

export async function markFeedUnavailable(db: Database, feedId: string): Promise<void> {
  await db.execute('UPDATE traffic_feeds SET is_available = false WHERE id = $1', [feedId]);
}

export async function renewFeedVersion(db: Database, feedId: string): Promise<void> {
  await db.execute('UPDATE traffic_feeds SET version = DEFAULT WHERE id = $1', [feedId]);
}

export async function deleteOtherFeeds(db: Database, feedIds: string[]): Promise<void> {
  await db.execute('DELETE FROM traffic_feeds WHERE id <> ALL($1)', [feedIds]);
}

export function listMatchedEvents(db: Database): Promise<TrafficEvent[]> {
  return db.queryRows<TrafficEvent>(`SELECT impact, sections FROM traffic_events WHERE sections <> '[]'`);
}

export async function listFingerprints(db: Database, feedId: string): Promise<string[]> {
  const rows = await db.queryRows<{fingerprint: string}>(
    'SELECT fingerprint FROM traffic_events WHERE feed_id = $1',
    [feedId],
  );
  return rows.map(row => row.fingerprint);
}

/** Returns the number of inserted events. */
export function insertEvents(db: Database, feedId: string, events: StoredEvent[]): Promise<number> {
  return db.execute(
    `INSERT INTO traffic_events (feed_id, fingerprint, impact, sections)
     SELECT $1, fingerprint, impact, sections
     FROM jsonb_to_recordset($2) AS event (fingerprint text, impact jsonb, sections jsonb)
     ON CONFLICT DO NOTHING`,
    [feedId, JSON.stringify(events)],
  );
}

/** Returns the number of deleted events. */
export function deleteOtherEvents(db: Database, feedId: string, fingerprints: string[]): Promise<number> {
  return db.execute('DELETE FROM traffic_events WHERE feed_id = $1 AND fingerprint <> ALL($2)', [
    feedId,
    fingerprints,
  ]);
}

/** Deletes the events that the feed last confirmed before the cutoff of their effect, and returns their number. */
export function deleteUnconfirmedEvents(
  db: Database,
  feedId: string,
  cutoffs: {closure: Date; delay: Date},
): Promise<number> {
  return db.execute(
    `DELETE FROM traffic_events USING traffic_feeds
     WHERE feed_id = $1 AND traffic_feeds.id = feed_id
       AND succeeded_at < CASE impact #>> '{effect,type}' WHEN 'closure' THEN $2::timestamptz ELSE $3 END`,
    [feedId, cutoffs.closure, cutoffs.delay],
  );
}
